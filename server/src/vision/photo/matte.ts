import type { Pixels, Size } from './pixels';

/** The squared RGB distance between garment and surroundings at which colour counts as much as the mask. */
const TELLING_CONTRAST = 30 ** 2;

const clamp = (value: number): number => Math.min(1, Math.max(0, value));

function eighthPower(value: number): number {
  const fourth = value * value * value * value;
  return fourth * fourth;
}

/** Averages each row over a sliding window, and transposes, so that two calls blur both ways. */
function blurRows(values: Float32Array, width: number, height: number, radius: number): Float32Array {
  const out = new Float32Array(values.length);
  const sums = new Float64Array(width + 1);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) sums[x + 1] = sums[x]! + values[y * width + x]!;
    for (let x = 0; x < width; x++) {
      const from = Math.max(0, x - radius);
      const to = Math.min(width, x + radius + 1);
      out[x * height + y] = (sums[to]! - sums[from]!) / (to - from);
    }
  }
  return out;
}

function blur(values: Float32Array, { width, height }: Size, radius: number): Float32Array {
  return blurRows(blurRows(values, width, height, radius), height, width, radius);
}

/** For each channel, the weighted mean colour around every pixel. */
function coloursAround(image: Pixels, weights: Float32Array, radius: number): Float32Array[] {
  const total = blur(weights, image, radius);
  const weighted = new Float32Array(weights.length);
  return [0, 1, 2].map((channel) => {
    for (let i = 0; i < weights.length; i++) weighted[i] = weights[i]! * image.data[3 * i + channel]!;
    const means = blur(weighted, image, radius);
    for (let i = 0; i < means.length; i++) means[i]! /= total[i]! + 1e-9;
    return means;
  });
}

/**
 * Moves a rough mask's edge, by up to `reach` pixels, to where the photo's colour changes from the garment's
 * to that of its surroundings. Where the two look alike, the rough edge stays.
 */
export function refineMatte(image: Pixels, rough: Uint8Array, reach: number): Uint8Array {
  // Plain loops, since a typed array's `map` and `from` take several times as long.
  const { length } = rough;
  const shape = new Float32Array(length);
  for (let i = 0; i < length; i++) shape[i] = clamp((rough[i]! - 128) / 64 + 0.5);
  const depth = blur(shape, image, reach);

  const [within, without] = [new Float32Array(length), new Float32Array(length)];
  for (let i = 0; i < length; i++) {
    within[i] = eighthPower(depth[i]!);
    without[i] = eighthPower(1 - depth[i]!);
  }
  const inside = coloursAround(image, within, 2 * reach);
  const outside = coloursAround(image, without, 2 * reach);

  const votes = new Float32Array(length);
  for (let i = 0; i < length; i++) {
    const prior = depth[i]!;
    let along = 0;
    let contrast = 1e-6;
    for (let channel = 0; channel < 3; channel++) {
      const step = inside[channel]![i]! - outside[channel]![i]!;
      along += step * (image.data[3 * i + channel]! - outside[channel]![i]!);
      contrast += step * step;
    }
    const nearEdge = clamp(8 * prior * (1 - prior));
    const trust = (0.85 * nearEdge * contrast) / (contrast + TELLING_CONTRAST);
    votes[i] = trust * clamp(along / contrast) + (1 - trust) * clamp(2 * prior - 0.5);
  }

  const smooth = blur(votes, image, Math.ceil(reach / 6));
  const alpha = new Uint8Array(length);
  for (let i = 0; i < length; i++) alpha[i] = 255 * clamp((smooth[i]! - 0.55) * 5 + 0.5);
  return alpha;
}
