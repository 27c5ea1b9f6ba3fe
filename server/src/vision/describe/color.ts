import { COLOR_SWATCHES, COLORS, type Color } from '@outfit/contract';
import { differenceCiede2000, lab65 } from 'culori';
import type { Pixels } from '../photo/pixels';
import type { Lab } from './types';
import { best } from './vectors';

/** Beside its swatch, the shades that people also call by a colour's name. */
const SHADES: Record<Color, string[]> = {
  black: ['#0A0A0A', '#2B2A2C'],
  grey: ['#4A4B4F', '#69696B', '#B4B4B6'],
  white: ['#DCDDE2'],
  cream: ['#E2DACB'],
  beige: ['#B0A08A', '#D8C7B4', '#968672'],
  camel: ['#A07A52', '#C49A6C'],
  brown: ['#3F2C22', '#7C5238', '#6B5848'],
  burgundy: ['#45171F', '#7E2A44'],
  red: ['#96202A', '#E5403C'],
  pink: ['#E0457F', '#F0CFD0', '#C78B90', '#F08A85'],
  orange: ['#B9562B', '#F59B6B'],
  yellow: ['#C59A2C', '#F3E58C'],
  olive: ['#42442F', '#85835C'],
  green: ['#1E3D2E', '#9CC3A0', '#A8D651', '#3FA562'],
  teal: ['#174F58', '#57C2C4'],
  light_blue: ['#8AA2BC', '#C5D8EA'],
  blue: ['#4F6887', '#2438A5', '#2B8AD3'],
  navy: ['#1B2030', '#2F3C58'],
  purple: ['#452A55', '#B7A0D0', '#CBC2D8', '#9A3A8C'],
};

function toLab(color: Parameters<typeof lab65>[0]): Lab {
  const { l, a, b } = lab65(color)!;
  return [l, a, b].map((value) => Math.round(10 * value) / 10) as Lab;
}

const perceivedDifference = differenceCiede2000();
const NAMED_SHADES = COLORS.map((color) =>
  [COLOR_SWATCHES[color], ...SHADES[color]].map((shade) => lab65(shade)!),
);

export const labOfColor = (color: Color): Lab => toLab(COLOR_SWATCHES[color]);

export function labOfBytes(red: number, green: number, blue: number): Lab {
  return toLab({ mode: 'rgb', r: red / 255, g: green / 255, b: blue / 255 });
}

/** CIE76: about 2 is barely visible, and above 25 is another colour. */
export const colorDistance = (a: Lab, b: Lab): number => Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);

/** `leanings`, in the order of `COLORS` and in units of colour difference, favour names that other evidence supports. */
export function nameColor([l, a, b]: Lab, leanings?: ArrayLike<number>): Color {
  const distanceTo = (index: number): number =>
    Math.min(...NAMED_SHADES[index]!.map((shade) => perceivedDifference(shade, { mode: 'lab65', l, a, b })));
  return best(COLORS, (_, index) => (leanings?.[index] ?? 0) - distanceTo(index));
}

/** The weighted median of each channel, which folds, highlights and a loose mask barely move. */
export function mainColor({ data }: Pixels, weights: Float32Array): Lab {
  const medians = [0, 1, 2].map((channel) => {
    const histogram = new Float64Array(256);
    // The trace of weight lets an empty mask fall back on the whole picture.
    for (let pixel = 0; pixel < weights.length; pixel++)
      histogram[data[3 * pixel + channel]!]! += weights[pixel]! + 1e-9;
    let left = histogram.reduce((sum, weight) => sum + weight, 0) / 2;
    return histogram.findIndex((weight) => (left -= weight) <= 0);
  }) as [number, number, number];
  return labOfBytes(...medians);
}
