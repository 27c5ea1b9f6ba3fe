import { hash } from 'node:crypto';
import sharp from 'sharp';
import { preparePhoto } from '../vision/photo/decode';
import { fromPixels, toPixels } from '../vision/photo/pixels';

/** Our own copy of a shop's picture. */
export interface ProductPicture {
  id: string;
  jpeg: Uint8Array;
  signature: string;
}

const LONGEST_SIDE = 768;
const SIGNATURE_SIDE = 16;

/** In two steps, because one large step shifts the picture by an amount that depends on its size. */
async function signatureOf(jpeg: Uint8Array): Promise<string> {
  const side = 16 * SIGNATURE_SIDE;
  const square = await toPixels(
    sharp(jpeg).resize(side, side, { fit: 'fill', kernel: 'linear', fastShrinkOnLoad: false }),
  );
  const thumbnail = await fromPixels(square)
    .resize(SIGNATURE_SIDE, SIGNATURE_SIDE, { kernel: 'linear' })
    .raw()
    .toBuffer();
  return thumbnail.toString('base64');
}

/** Throws `PhotoError` for bytes that are no photo, or a broken one. */
export async function copyPicture(bytes: Uint8Array): Promise<ProductPicture> {
  const { jpeg } = await preparePhoto(bytes, LONGEST_SIDE);
  return { id: hash('sha256', jpeg).slice(0, 32), jpeg, signature: await signatureOf(jpeg) };
}

const MEAN_DIFFERENCE = 1.3;
const LARGEST_DIFFERENCE = { least: 3, most: 9, shareOfContrast: 1 / 15 };

/** True for one picture resized or saved again; false for the same picture recoloured. */
export function signaturesAgree(first: string, second: string): boolean {
  const [values, others] = [Buffer.from(first, 'base64'), Buffer.from(second, 'base64')];
  const differences = [...values].map((value, at) => Math.abs(value - others[at]!));
  const mean = differences.reduce((sum, difference) => sum + difference, 0) / differences.length;
  // A faint picture, such as an earring on grey, differs little from any other.
  const { least, most, shareOfContrast } = LARGEST_DIFFERENCE;
  const allowed = Math.min(
    most,
    Math.max(least, shareOfContrast * (Math.max(...values) - Math.min(...values))),
  );
  return mean <= MEAN_DIFFERENCE && Math.max(...differences) <= allowed;
}
