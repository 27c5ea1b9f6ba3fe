import sharp from 'sharp';
import { expect, it } from 'vitest';
import { cutOut } from './cut-out';
import { WHOLE } from './pixels';

const SIDE = 200;
const fromCentre = (index: number, side: number) =>
  Math.hypot((index % side) + 0.5 - side / 2, Math.floor(index / side) + 0.5 - side / 2) / side;
const discPhoto = (radius: number) => ({
  width: SIDE,
  height: SIDE,
  data: new Uint8Array(3 * SIDE * SIDE).map((_, i) =>
    fromCentre(Math.floor(i / 3), SIDE) < radius ? [30, 40, 120][i % 3]! : 220,
  ),
});
const discMask = (radius: number) => ({
  width: 25,
  height: 25,
  data: new Uint8Array(625).map((_, i) => (fromCentre(i, 25) < radius ? 255 : 0)),
});
const alphaOf = (webp: Uint8Array) => sharp(webp).ensureAlpha().extractChannel('alpha').raw().toBuffer();

it.each([0.28, 0.32])('moves the edge of a mask of radius %f onto the garment', async (radius) => {
  const alpha = await alphaOf(await cutOut(discPhoto(0.3), { box: WHOLE, mask: discMask(radius) }));
  const wrong = alpha.filter((value, i) => Number(value > 127 !== fromCentre(i, SIDE) < 0.3)).length;
  const wrongInMask = Math.PI * SIDE ** 2 * Math.abs(radius ** 2 - 0.3 ** 2);
  expect(wrong).toBeLessThan(wrongInMask / 4);
});

it('keeps the shape of the mask where garment and background look alike', async () => {
  const alpha = await alphaOf(await cutOut(discPhoto(0), { box: WHOLE, mask: discMask(0.3) }));
  expect(alpha.filter((value) => Number(value > 127)).length / SIDE ** 2).toBeCloseTo(Math.PI * 0.3 ** 2, 1);
});

it('cuts out an empty box in the corner as one pixel', async () => {
  const webp = await cutOut(discPhoto(0.3), {
    box: { x: 1, y: 1, w: 0, h: 0 },
    mask: { width: 1, height: 1, data: Uint8Array.of(255) },
  });
  expect([...(await alphaOf(webp))]).toEqual([255]);
});
