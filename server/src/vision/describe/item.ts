import type { Box, Category } from '@outfit/contract';
import type { ImageEncoder } from '../models/siglip';
import type { Pixels } from '../photo/pixels';
import type { Mask } from '../types';
import { mainColor } from './color';
import { paletteOf } from './palette';
import type { Appearance } from './types';
import { coverageOf, patchCoverage, viewOf, widen, type View } from './view';

export const CONTEXT_MARGIN = 0.08;
/** What surrounds an item still says something about it, such as how long it is. */
const SURROUNDINGS_WEIGHT = 0.05;
const SHADES = { item: 4, crop: 6 };

/** A scan's time grows with its patches, so its items share this many. */
const PATCHES_PER_SCAN = 300;
const SMALLEST_GRID = 6;
export const LARGEST_GRID = 10;
const SHARE_OF_PATCHES: Record<Category, number> = {
  top: 2,
  bottom: 2,
  dress: 2.5,
  outerwear: 2.2,
  shoes: 1.4,
  bag: 1.3,
  accessory: 0.8,
};

/** The side of each item's grid of patches. */
export function shareOutGrids(categories: Category[]): number[] {
  const shares = categories.map((category) => SHARE_OF_PATCHES[category]);
  const total = shares.reduce((sum, share) => sum + share, 0);
  return shares.map((share) =>
    Math.min(
      LARGEST_GRID,
      Math.max(SMALLEST_GRID, Math.round(Math.sqrt((PATCHES_PER_SCAN * share) / total))),
    ),
  );
}

export interface Sighting extends Pick<Appearance, 'lab' | 'palettes'> {
  pooled: Float32Array;
}

/** What SigLIP and the pixels say of the covered part of a view. */
export async function focusOn(
  encoder: ImageEncoder,
  view: View,
  tokens: Float32Array,
  coverage: Float32Array,
): Promise<Sighting> {
  const focus = patchCoverage(view, coverage).map(
    (share) => SURROUNDINGS_WEIGHT + (1 - SURROUNDINGS_WEIGHT) * share,
  );
  const weights = coverage.map((share) => share * share);
  const lab = mainColor(view, weights);
  return {
    pooled: await encoder.pool(tokens, focus),
    lab,
    palettes: { item: paletteOf(view, lab, SHADES.item, weights), crop: paletteOf(view, lab, SHADES.crop) },
  };
}

export async function sightItem(
  encoder: ImageEncoder,
  photo: Pixels,
  { box, mask }: { box: Box; mask: Mask },
  grid: number,
): Promise<Sighting> {
  const view = await viewOf(photo, widen(box, CONTEXT_MARGIN), grid);
  return focusOn(encoder, view, await encoder.tokens(view), coverageOf(view, box, mask));
}
