import { readdirSync } from 'node:fs';
import { CATEGORY_OF_TYPE, type Category } from '@outfit/contract';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { modelStore } from '../models/store';
import { toPixels, WHOLE } from '../photo/pixels';
import { loadDescriber } from '.';
import { findForeground } from './backdrop';
import { shareOutGrids } from './item';
import { EMBEDDING_SIZE } from './types';
import { dot } from './vectors';

const describer = await loadDescriber(modelStore(), 2);
const everywhere = { width: 1, height: 1, data: Uint8Array.of(255) };

const drawn = (shapes: string) =>
  toPixels(
    sharp(
      Buffer.from(
        `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400"><rect width="400" height="400" fill="#eee"/>${shapes}</svg>`,
      ),
    ).removeAlpha(),
  );
const tShirt = (fill: string, placement = '') =>
  `<path transform="${placement}" fill="${fill}" d="M160 60q40 36 80 0l70 26 50 76-54 30-24-34v182H118V158l-24 34-54-30 50-76z"/>`;
const trousers = (fill: string) => `<path fill="${fill}" d="M135 30h130l22 345h-62l-25-245-25 245h-62z"/>`;
const read = async (shapes: string, category: Category) =>
  (await describer.readProduct(await drawn(shapes), { category })).appearance;

it('crops a product out of a wide backdrop', async () => {
  const { box } = await findForeground(await drawn('<rect x="200" y="280" width="100" height="60"/>'));
  expect(box).toEqual({
    x: expect.closeTo(0.48, 1),
    y: expect.closeTo(0.68, 1),
    w: expect.closeTo(0.29, 1),
    h: expect.closeTo(0.19, 1),
  });
});

it('sees one product in a large picture and a small one, and not in another garment', async () => {
  const large = await read(tShirt('#c2262e'), 'top');
  const small = await read(tShirt('#c2262e', 'translate(130 200) scale(.35)'), 'top');
  const other = await read(trousers('#1f2a48'), 'bottom');
  expect([large, small, other]).toMatchObject([
    { type: 't_shirt', color: 'red', pattern: 'plain' },
    { color: 'red' },
    { color: 'navy' },
  ]);
  expect(large.embedding).toHaveLength(EMBEDDING_SIZE);
  expect(dot(large.embedding, small.embedding)).toBeGreaterThan(0.8);
  expect(dot(large.embedding, other.embedding)).toBeLessThan(0.6);
});

it('puts words near the pictures that they describe', async () => {
  const words = await describer.embedText('a green t-shirt');
  const [green, red] = [await read(tShirt('#2f7d4b'), 'top'), await read(tShirt('#c2262e'), 'top')];
  expect(dot(words, green.embedding)).toBeGreaterThan(dot(words, red.embedding));
});

it("keeps an item's type within a category that it doubts, and believes a given type", async () => {
  const item = { box: WHOLE, mask: everywhere };
  const [guessed, told] = await describer.describeItems(await drawn(tShirt('navy')), [
    { ...item, category: 'bag' },
    { ...item, category: 'top', type: 'polo' },
  ]);
  expect([CATEGORY_OF_TYPE[guessed!.appearance.type], told!.appearance.type]).toEqual(['bag', 'polo']);
  expect([guessed!.agreement, told!.agreement].map(Math.round)).toEqual([0, 1]);
});

it('describes a box of no size at the very edge', async () => {
  const [description] = await describer.describeItems(await drawn(''), [
    { category: 'top', box: { x: 1, y: 1, w: 0, h: 0 }, mask: everywhere },
  ]);
  const { embedding, lab } = description!.appearance;
  expect([...embedding, ...lab].every(Number.isFinite)).toBe(true);
});

it('gives a lone item the finest grid, and garments a finer one than accessories', () => {
  expect(shareOutGrids(['accessory'])).toEqual([10]);
  expect(shareOutGrids(['outerwear', 'top', 'bottom', 'shoes', 'bag', 'accessory'])).toEqual([
    8, 8, 8, 7, 6, 6,
  ]);
});

const data = process.env.TEST_DATA_DIR;

describe.skipIf(!data)('on real pictures', () => {
  const picture = (path: string) => toPixels(sharp(`${data}/${path}`));

  it('reads the colour of a worn top, not of its wearer or backdrop', async () => {
    const outfit = await picture('shop/catalog/luma-synthlinks/images/MS04-BLACK.jpg');
    expect(await describer.readProduct(outfit, { category: 'top' })).toMatchObject({
      wearable: true,
      appearance: { color: 'black' },
    });
  });

  it('tells clothes from other things', async () => {
    const share = async (set: string) => {
      const files = readdirSync(`${data}/detect/${set}/dev/images`).sort().slice(0, 10);
      const seen = await Promise.all(
        files.map(async (file) => describer.classify(await picture(`detect/${set}/dev/images/${file}`))),
      );
      return seen.filter(({ clothing }) => clothing > 0.5).length / files.length;
    };
    expect(await share('flatlay')).toBeGreaterThanOrEqual(0.9);
    expect(await share('negatives')).toBeLessThanOrEqual(0.1);
  });
});
