import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { dot } from './describe/vectors';
import { overlap } from './detect/boxes';
import { openVision, type FoundItem } from './index';

const vision = openVision({ cores: 2 });
afterAll(() => vision.close());

const blank = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });
const scan = async (bytes: Uint8Array) => vision.scanPhoto((await vision.preparePhoto(bytes)).jpeg, () => {});

it.each([
  [600, 800],
  [1, 1],
  [2000, 2],
])('finds nothing in a blank picture of %i by %i', async (width, height) => {
  expect(await scan(await blank(width, height).png().toBuffer())).toEqual([]);
});

const data = process.env.TEST_DATA_DIR;

describe.skipIf(!data)('with real photos', () => {
  const read = (path: string) => readFileSync(join(data!, 'detect', path));
  const man = () => read('ccp/dev/images/0046.jpg');
  const bottoms = (items: FoundItem[]) => items.filter((item) => item.category === 'bottom');

  it('announces the boxes of an outfit, then describes the same items', async () => {
    let announced: FoundItem[] = [];
    const items = await vision.scanPhoto(man(), (boxes) => (announced = boxes));
    expect(items).toMatchObject(announced.map((item) => ({ ...item, confidence: expect.any(Number) })));
    expect(items.map((item) => item.category)).toEqual(
      expect.arrayContaining(['outerwear', 'bottom', 'shoes']),
    );
    expect(new Set(items.map((item) => item.person))).toEqual(new Set([0]));
  });

  it('gives each of two people their own items, numbered from the left', async () => {
    const pair = blank(1070, 800).composite([0, 535].map((left) => ({ input: man(), left, top: 0 })));
    const found = bottoms(await scan(await pair.jpeg().toBuffer()));
    expect(found.map(({ person, box }) => [person, box.x > 0.5])).toEqual([
      [0, false],
      [1, true],
    ]);
  });

  it('finds the same garment when the photo is a small part of a screen', async () => {
    const { box } = bottoms(await scan(man()))[0]!;
    const screen = blank(1070, 2400).composite([{ input: man(), left: 0, top: 800 }]);
    const [inScreen] = bottoms(await scan(await screen.jpeg().toBuffer()));
    expect(
      overlap(inScreen!.box, { x: box.x / 2, y: (1 + box.y) / 3, w: box.w / 2, h: box.h / 3 }),
    ).toBeGreaterThan(0.75);
  });

  it('gives one item that nobody wears for a garment laid flat', async () => {
    const { images, annotations } = JSON.parse(read('flatlay/dev/annotations.json').toString());
    const { image_id } = annotations.find((note: any) => note.label === 'Pants');
    const items = await scan(
      read(`flatlay/dev/images/${images.find((image: any) => image.id === image_id).file_name}`),
    );
    expect(items).toMatchObject([{ category: 'bottom', person: null }]);
  });

  it.each([
    ['long trousers', '51040639-99', { type: 'trousers' }],
    ['a long dress', '57000405-43', { type: 'dress' }],
    ['a small sandal on an empty ground', '43047752-99', { type: 'sandals', color: 'black' }],
  ])('names %s in a product shot', async (_, id, appearance) => {
    expect(await scan(read(`../shop/catalog/mango-synthetic/images/${id}.jpg`))).toMatchObject([
      { appearance },
    ]);
  });

  it('reads a drawn box, keeps what the user said, and cuts the garment out', async () => {
    const { box } = bottoms(await scan(man()))[0]!;
    const drawn = await vision.readRegion(man(), box, {});
    expect(drawn).toMatchObject({ category: 'bottom', person: 0, box });
    expect(await vision.readRegion(man(), box, { type: 'jumpsuit' })).toMatchObject({
      category: 'dress',
      appearance: { type: 'jumpsuit' },
    });

    const [cutOut] = await vision.cutOut(man(), [drawn]);
    const { channels } = await sharp(cutOut).stats();
    expect(channels[3]!.mean / 255).toBeGreaterThan(0.3);
    expect(channels[3]!.mean / 255).toBeLessThan(0.9);
  });

  it('reads a box alike, whether or not its photo has just been scanned', async () => {
    const { box } = bottoms(await scan(man()))[0]!;
    const jpeg = await sharp(man()).jpeg({ quality: 97 }).toBuffer();
    const unscanned = await vision.readRegion(jpeg, box, {});
    await vision.scanPhoto(jpeg, () => {});
    const scanned = await vision.readRegion(jpeg, box, {});
    expect(scanned).toMatchObject({ category: unscanned.category, person: unscanned.person });
    expect(dot(scanned.appearance.embedding, unscanned.appearance.embedding)).toBeGreaterThan(0.98);
  });

  it('keeps all of a box drawn where there is no clothing', async () => {
    const { mask, person } = await vision.readRegion(
      man(),
      { x: 0, y: 0, w: 0.1, h: 0.1 },
      { category: 'bag' },
    );
    expect([person, ...mask.data]).toEqual([null, 255]);
  });
});
