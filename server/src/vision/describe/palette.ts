import type { Pixels } from '../photo/pixels';
import { labOfBytes } from './color';
import type { Lab, Palette, Shade } from './types';
import { best } from './vectors';

/** Pixels from one sample to the next, each way. */
const STRIDE = 6;
const ROUNDS = 5;
/** Beyond this a shade is simply absent. */
const FARTHEST = 40;

interface Sample {
  lab: Lab;
  weight: number;
}

function gapToNearest(
  [l, a, b]: Lab | Shade,
  shades: readonly (Lab | Shade)[],
): [gap: number, index: number] {
  let [least, index] = [Infinity, 0];
  shades.forEach((shade, at) => {
    const squared = (l - shade[0]) ** 2 + (a - shade[1]) ** 2 + (b - shade[2]) ** 2;
    if (squared < least) [least, index] = [squared, at];
  });
  return [Math.sqrt(least), index];
}

function samplesOf({ data, width, height }: Pixels, weights?: Float32Array): Sample[] {
  const samples: Sample[] = [];
  for (let y = STRIDE / 2; y < height; y += STRIDE) {
    for (let x = STRIDE / 2; x < width; x += STRIDE) {
      const pixel = y * width + x;
      const lab = labOfBytes(data[3 * pixel]!, data[3 * pixel + 1]!, data[3 * pixel + 2]!);
      // The trace of weight lets an empty mask fall back on the whole picture.
      samples.push({ lab, weight: (weights?.[pixel] ?? 1) + 1e-9 });
    }
  }
  return samples;
}

/** Moves each centre to the mean of the samples nearest to it, and drops those that have none. */
function regroup(samples: Sample[], centres: Lab[]): Sample[] {
  const groups = centres.map((): Sample => ({ lab: [0, 0, 0], weight: 0 }));
  for (const { lab, weight } of samples) {
    const group = groups[gapToNearest(lab, centres)[1]]!;
    group.weight += weight;
    for (let axis = 0; axis < 3; axis++) group.lab[axis]! += weight * lab[axis]!;
  }
  return groups
    .filter(({ weight }) => weight > 0)
    .map(({ lab, weight }) => ({ lab: lab.map((sum) => sum / weight) as Lab, weight }));
}

/** Up to `size` shades, by k-means from `first`. Each further start is the farthest colour, so that a trim gets its own. */
export function paletteOf(picture: Pixels, first: Lab, size: number, weights?: Float32Array): Palette {
  const samples = samplesOf(picture, weights);
  const starts = [first];
  while (starts.length < size)
    starts.push(best(samples, ({ lab, weight }) => weight * gapToNearest(lab, starts)[0]).lab);

  let groups = regroup(samples, starts);
  for (let round = 1; round < ROUNDS; round++)
    groups = regroup(
      samples,
      groups.map(({ lab }) => lab),
    );
  const total = groups.reduce((sum, { weight }) => sum + weight, 0);
  return groups
    .map(({ lab, weight }) => [...lab, (100 * weight) / total].map(Math.round) as Shade)
    .filter(([, , , percent]) => percent > 0);
}

/**
 * The mean CIE76 distance from each shade that is seen to the nearest in `whole`. It goes one way, since a close-up or
 * a back shows only some of a garment's shades. Small areas count for more than their size, as they tell more.
 */
export function paletteGap(seen: Palette, whole: Palette): number {
  let [sum, total] = [0, 0];
  for (const shade of seen) {
    const weight = Math.sqrt(shade[3]);
    sum += weight * Math.min(FARTHEST, gapToNearest(shade, whole)[0]);
    total += weight;
  }
  return sum / total;
}
