import { hash } from 'node:crypto';
import sharp from 'sharp';
import { preparePhoto } from '../vision/photo/decode';

/** Our own copy of a shop's picture. */
export interface ProductPicture {
  id: string;
  jpeg: Uint8Array;
  signature: string;
}

const LONGEST_SIDE = 768;
const SIGNATURE_SIDE = 16;

/** Throws `PhotoError` for bytes that are no photo, or a broken one. */
export async function copyPicture(bytes: Uint8Array): Promise<ProductPicture> {
  const { jpeg } = await preparePhoto(bytes, LONGEST_SIDE);
  const thumbnail = await sharp(jpeg)
    .resize(SIGNATURE_SIDE, SIGNATURE_SIDE, { fit: 'fill', fastShrinkOnLoad: false })
    .raw()
    .toBuffer();
  return { id: hash('sha256', jpeg).slice(0, 32), jpeg, signature: thumbnail.toString('base64') };
}

const MEAN_DIFFERENCE = 1.2;
const LARGEST_DIFFERENCE = 10;

/** True for one picture resized or saved again; false for the same picture recoloured. */
export function signaturesAgree(first: string, second: string): boolean {
  const other = Buffer.from(second, 'base64');
  const differences = [...Buffer.from(first, 'base64')].map((value, at) => Math.abs(value - other[at]!));
  const mean = differences.reduce((sum, difference) => sum + difference, 0) / differences.length;
  return mean <= MEAN_DIFFERENCE && Math.max(...differences) <= LARGEST_DIFFERENCE;
}
