import { COLORS } from '@outfit/contract';
import { expect, it } from 'vitest';
import { labOfColor, mainColor, nameColor } from './color';

const strip = (...pixels: number[][]) => ({
  data: Uint8Array.from(pixels.flat()),
  width: pixels.length,
  height: 1,
});

it('gives every swatch its own name', () => {
  expect(COLORS.map((color) => nameColor(labOfColor(color)))).toEqual(COLORS);
});

it.each([
  ['washed denim', [88, 112, 143], 'blue'],
  ['charcoal', [66, 66, 70], 'grey'],
  ['bottle green', [24, 66, 44], 'green'],
  ['fuchsia', [226, 58, 132], 'pink'],
])('names %s as people do', (_, rgb, name) => {
  expect(nameColor(mainColor(strip(rgb), Float32Array.of(1)))).toBe(name);
});

it('takes the colour under the mask, unmoved by a highlight', () => {
  const [red, white, blue] = [
    [255, 0, 0],
    [255, 255, 255],
    [0, 0, 255],
  ];
  const lab = mainColor(strip(red, red, white, blue, blue, blue, blue), Float32Array.of(1, 1, 1, 0, 0, 0, 0));
  expect(lab).toEqual([53.2, 80.1, 67.2]);
});

it('falls back on the whole picture when the mask is empty', () => {
  expect(nameColor(mainColor(strip([255, 255, 255]), Float32Array.of(0)))).toBe('white');
});
