import sharp from 'sharp';
import type { FoundItem } from '../types';
import { refineMatte } from './matte';
import { fromPixels, regionOf, resample, type Pixels } from './pixels';

const LONGEST_SIDE = 640;

/** The item alone on transparency, as WebP. */
export async function cutOut(
  photo: Pixels,
  { box, mask }: Pick<FoundItem, 'box' | 'mask'>,
): Promise<Uint8Array> {
  const region = regionOf(box, photo);
  const scale = Math.min(1, LONGEST_SIDE / Math.max(region.width, region.height));
  const size = { width: Math.ceil(region.width * scale), height: Math.ceil(region.height * scale) };
  const crop = await resample(photo, box, size);
  const rough = await sharp(mask.data, { raw: { width: mask.width, height: mask.height, channels: 1 } })
    .resize({ ...size, fit: 'fill', kernel: 'cubic' })
    .extractChannel(0)
    .raw()
    .toBuffer();
  const maskCell = Math.max(size.width / mask.width, size.height / mask.height);
  const alpha = refineMatte(crop, rough, Math.ceil(1.5 * maskCell));
  return fromPixels(crop)
    .joinChannel(Buffer.from(alpha), { raw: { ...size, channels: 1 } })
    .webp({ quality: 88, effort: 2 })
    .toBuffer();
}
