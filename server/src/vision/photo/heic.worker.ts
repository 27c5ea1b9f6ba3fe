import { parentPort, workerData } from 'node:worker_threads';
import { PHOTO_LIMITS } from '@outfit/contract';
import decodeHeif from 'heic-decode';
import sharp from 'sharp';
import { withProfile } from './colour-profile';
import type { HeicJob } from './heic';
import type { Size } from './pixels';

type Decodable = Awaited<ReturnType<typeof decodeHeif.all>>[number];

async function convert({ bytes, longestSide, icc }: HeicJob): Promise<Buffer | null> {
  // The library gives each picture's size before decoding it, though its published types leave that out.
  const [image] = (await decodeHeif.all({ buffer: bytes })) as (Size & Decodable)[];
  // Only the primary picture's size has been checked, and a file may hold several.
  if (!image || image.width * image.height > PHOTO_LIMITS.pixels) return null;
  const { data, width, height } = await image.decode();
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .flatten({ background: 'white' })
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 98, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  return icc ? withProfile(jpeg, icc) : jpeg;
}

parentPort!.postMessage(await convert(workerData as HeicJob).catch(() => null));
