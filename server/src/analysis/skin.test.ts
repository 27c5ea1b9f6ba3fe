import { join } from 'node:path';
import { SkinTone } from '@outfit/contract';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { openVision } from '../vision';
import { toPixels } from '../vision/photo/pixels';
import { readSkin } from './skin';

const SIDE = 64;
const face = (color: string, wall: string) =>
  sharp(
    Buffer.from(
      `<svg width="${SIDE}" height="${SIDE}"><rect width="64" height="64" fill="${wall}"/><circle cx="32" cy="32" r="22" fill="${color}"/></svg>`,
    ),
  ).removeAlpha();
const mask = {
  width: SIDE,
  height: SIDE,
  data: await face('#fff', '#000').extractChannel(0).raw().toBuffer(),
};
const read = async (color: string, gains = [1, 1, 1]) =>
  readSkin(await toPixels(face(color, '#ececec').linear(gains, [0, 0, 0])), mask);

const SKINS = ['#eccab6', '#d4a68a', '#bd8b68', '#a06f4e', '#7c5138', '#452c22'];

test('tells all six tones apart, and warm from cool', async () => {
  expect(await Promise.all(SKINS.map((skin) => read(skin)))).toMatchObject(
    SkinTone.options.map((skinTone) => ({ skinTone })),
  );
  const pairs = await Promise.all(['#e3bd92', '#e6b7ae', '#63431f', '#5e3b36'].map((skin) => read(skin)));
  expect(pairs).toMatchObject(['warm', 'cool', 'warm', 'cool'].map((undertone) => ({ undertone })));
});

test.each(SKINS)('asks %s skin for a retake in dim or tinted light', async (skin) => {
  expect(await read(skin, [0.35, 0.35, 0.35])).toEqual({ retake: 'too_dark' });
  expect(await read(skin, [1, 0.7, 0.3])).toEqual({ retake: 'tinted' });
});

const vision = openVision();
afterAll(() => vision.close());

test.skipIf(!process.env.TEST_DATA_DIR).each([
  ['0617', 203, 48, /deep|brown/],
  ['0501', 197, 34, /deep|brown/],
  ['0074', 224, 37, /fair|light/],
  ['0074', 0, 0, /no_face/],
])('reads the photo %s at %i, %i as %s', async (name, left, top, expected) => {
  const file = join(process.env.TEST_DATA_DIR!, `detect/ccp/dev/images/${name}.jpg`);
  const photo = await toPixels(sharp(file).extract({ left, top, width: 110, height: 146 }).resize(384));
  expect(JSON.stringify(await readSkin(photo, await vision.findSkin(photo)))).toMatch(expected);
});
