import type { Box } from '@outfit/contract';
import sharp from 'sharp';
import { regionOf } from './pixels';

const LONGEST_SIDE = 1024;

/** What lies in a box of a prepared photo, as a JPEG. */
export async function cropPhoto(jpeg: Uint8Array, box: Box): Promise<Uint8Array> {
  const photo = sharp(jpeg);
  return photo
    .extract(regionOf(box, await photo.metadata()))
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 85 })
    .toBuffer();
}
