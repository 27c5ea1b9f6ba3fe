import type { Category } from '@outfit/contract';
import { unit } from '../../vision/describe/vectors';
import type { Garment } from './garment';

/** Few pieces say little about what is usual, so their mean is shrunk as if there were this many more. */
const PRIOR_PIECES = 3;

/**
 * What sets a piece apart from the others of its category at hand, as a unit vector; undefined without a picture.
 * That leaves out its being a shoe or a top, and whatever all of someone's photos have in common.
 */
export function characterAmong(pool: readonly Garment[]): (garment: Garment) => Float32Array | undefined {
  const totals = new Map<Category, { sum: Float32Array; count: number }>();
  for (const { category, embedding } of pool) {
    if (!embedding) continue;
    const total = totals.get(category) ?? { sum: new Float32Array(embedding.length), count: PRIOR_PIECES };
    for (let axis = 0; axis < embedding.length; axis++) total.sum[axis]! += embedding[axis]!;
    total.count++;
    totals.set(category, total);
  }

  const known = new Map<Garment, Float32Array>();
  return (garment) => {
    const [{ embedding }, total] = [garment, totals.get(garment.category)];
    if (!embedding || !total) return embedding;
    if (!known.has(garment))
      known.set(garment, unit(embedding.map((value, axis) => value - total.sum[axis]! / total.count)));
    return known.get(garment);
  };
}
