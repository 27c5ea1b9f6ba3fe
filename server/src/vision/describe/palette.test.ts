import { expect, it } from 'vitest';
import { labOfBytes } from './color';
import { paletteGap, paletteOf } from './palette';

const SIDE = 24;
const isInFirstQuarter = (pixel: number) => pixel < (SIDE * SIDE) / 4;
const pixels = Array.from({ length: SIDE * SIDE }, (_, pixel) => pixel);
const redOverWhite = {
  width: SIDE,
  height: SIDE,
  data: Uint8Array.from(pixels.flatMap((pixel) => (isInFirstQuarter(pixel) ? [255, 0, 0] : [255, 255, 255]))),
};
const paletteUnder = (weightOf: (pixel: number) => number) =>
  paletteOf(redOverWhite, labOfBytes(255, 255, 255), 4, Float32Array.from(pixels, weightOf));
const [both, red] = [paletteUnder(() => 1), paletteUnder((pixel) => Number(isInFirstQuarter(pixel)))];

it('gives each colour under the mask once, with its share', () => {
  expect(both).toEqual([
    [100, 0, 0, 75],
    [53, 80, 67, 25],
  ]);
  expect(red).toEqual([[53, 80, 67, 100]]);
  expect(paletteUnder(() => 0)).toEqual(both);
});

it('finds a part in the whole, but not the whole in a part', () => {
  expect(paletteGap(red, both)).toBe(0);
  expect(paletteGap(both, red)).toBeGreaterThan(20);
});
