import type { Box } from '@outfit/contract';
import { SIGLIP_PATCH } from '../models/siglip';
import { fromPixels, regionOf, resample, toPixels, type Pixels } from '../photo/pixels';
import type { Mask } from '../types';

/** A part of a picture, resized to a whole number of patches. */
export interface View extends Pixels {
  box: Box;
  /** Patches along each side. */
  grid: number;
}

/** Widens a box by `margin` of its size on every side, within the picture. */
export function widen(box: Box, margin: number): Box {
  const x = Math.max(0, box.x - margin * box.w);
  const y = Math.max(0, box.y - margin * box.h);
  return {
    x,
    y,
    w: Math.min(1, box.x + (1 + margin) * box.w) - x,
    h: Math.min(1, box.y + (1 + margin) * box.h) - y,
  };
}

/** Square whatever the box's shape, as the pictures that SigLIP learned from were. */
export async function viewOf(picture: Pixels, box: Box, grid: number): Promise<View> {
  const side = grid * SIGLIP_PATCH;
  return { ...(await resample(picture, box, { width: side, height: side })), box, grid };
}

/** The box in its true proportions, its edges drawn out to fill a square. */
export function unstretched(picture: Pixels, box: Box, grid: number): Promise<Pixels> {
  const side = grid * SIGLIP_PATCH;
  const region = regionOf(box, picture);
  const [left, top] = [region.width, region.height].map((length) =>
    Math.floor(((side - 1) * (1 - length / Math.max(region.width, region.height))) / 2),
  ) as [number, number];
  return toPixels(
    fromPixels(picture)
      .extract(region)
      .resize(side - 2 * left, side - 2 * top, { fit: 'fill', kernel: 'cubic' })
      .extend({ left, right: left, top, bottom: top, extendWith: 'copy' }),
  );
}

/** How much of each of the view's pixels, from 0 to 1, belongs to a mask that is stretched over `box`. */
export function coverageOf(view: View, box: Box, mask: Mask): Float32Array {
  const coverage = new Float32Array(view.width * view.height);
  for (let y = 0; y < view.height; y++) {
    const row = Math.floor(
      ((view.box.y + ((y + 0.5) / view.height) * view.box.h - box.y) / box.h) * mask.height,
    );
    if (!(row >= 0 && row < mask.height)) continue;
    for (let x = 0; x < view.width; x++) {
      const column = Math.floor(
        ((view.box.x + ((x + 0.5) / view.width) * view.box.w - box.x) / box.w) * mask.width,
      );
      if (column >= 0 && column < mask.width)
        coverage[y * view.width + x] = mask.data[row * mask.width + column]! / 255;
    }
  }
  return coverage;
}

/** The mean coverage of each patch. */
export function patchCoverage(view: View, coverage: Float32Array): Float32Array {
  const shares = new Float32Array(view.grid ** 2);
  for (let y = 0; y < view.height; y++) {
    const firstPatch = Math.floor(y / SIGLIP_PATCH) * view.grid;
    for (let x = 0; x < view.width; x++) {
      shares[firstPatch + Math.floor(x / SIGLIP_PATCH)]! += coverage[y * view.width + x]! / SIGLIP_PATCH ** 2;
    }
  }
  return shares;
}

/** Fades what is not covered towards white, by `strength` from 0 to 1. */
export function fadeAround(view: View, coverage: Float32Array, strength: number): View {
  const data = new Uint8Array(view.data.length);
  for (let index = 0; index < data.length; index++) {
    const value = view.data[index]!;
    data[index] = value + (255 - value) * strength * (1 - coverage[Math.floor(index / 3)]!);
  }
  return { ...view, data };
}
