import type { Box } from '@outfit/contract';
import sharp, { type Region, type Sharp } from 'sharp';

export interface Size {
  width: number;
  height: number;
}

/** Three sRGB bytes per pixel, row by row. */
export interface Pixels extends Size {
  data: Uint8Array;
}

export const WHOLE: Box = { x: 0, y: 0, w: 1, h: 1 };

export const fromPixels = ({ data, width, height }: Pixels): Sharp =>
  sharp(data, { raw: { width, height, channels: 3 } });

export async function toPixels(image: Sharp): Promise<Pixels> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** The box in whole pixels: inside the picture, and at least one pixel each way. */
export function regionOf(box: Box, { width, height }: Size): Region {
  const span = (start: number, length: number, size: number): [number, number] => {
    const first = Math.min(Math.max(Math.round(start * size), 0), size - 1);
    return [first, Math.min(Math.max(Math.round((start + length) * size) - first, 1), size - first)];
  };
  const [left, regionWidth] = span(box.x, box.w, width);
  const [top, regionHeight] = span(box.y, box.h, height);
  return { left, top, width: regionWidth, height: regionHeight };
}

/** What lies in the box, stretched to the given size. */
export function resample(image: Pixels, box: Box, { width, height }: Size): Promise<Pixels> {
  return toPixels(
    fromPixels(image).extract(regionOf(box, image)).resize(width, height, { fit: 'fill', kernel: 'cubic' }),
  );
}
