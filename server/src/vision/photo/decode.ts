import { PHOTO_LIMITS } from '@outfit/contract';
import { fileTypeFromBuffer } from 'file-type';
import PQueue from 'p-queue';
import sharp, { type Sharp } from 'sharp';
import type { PreparedPhoto } from '../types';
import { decodeHeic } from './heic';
import { PhotoError } from './photo-error';
import { toPixels, type Pixels } from './pixels';

const ACCEPTED_TYPE = /^image\/(jpeg|a?png|webp|avif|hei[cf](-sequence)?)$/;

// Some formats are held whole while they decode, which takes hundreds of megabytes for a large photo.
const LARGE_PIXELS = 5_000_000;
const largePhotos = new PQueue({ concurrency: 1 });

// No picture is opened twice, so the library's cache would only hold memory.
sharp.cache(false);

const open = (bytes: Uint8Array): Sharp =>
  sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });

async function decode<T>(
  bytes: Uint8Array,
  longestSide: number,
  write: (image: Sharp) => Promise<T>,
): Promise<T> {
  if (bytes.length === 0) throw new PhotoError('photo_empty');
  if (bytes.length > PHOTO_LIMITS.bytes) throw new PhotoError('photo_too_large');
  const type = await fileTypeFromBuffer(bytes).catch(refuseAsDamaged);
  if (!ACCEPTED_TYPE.test(type?.mime ?? '')) throw new PhotoError('photo_unsupported');

  const { width, height, compression, icc } = await open(bytes).metadata().catch(refuseAsDamaged);
  if (width * height > PHOTO_LIMITS.pixels) throw new PhotoError('photo_too_many_pixels');

  const work = async (): Promise<T> => {
    const readable = compression === 'hevc' ? await decodeHeic({ bytes, longestSide, icc }) : bytes;
    const image = open(readable).resize(longestSide, longestSide, {
      fit: 'inside',
      withoutEnlargement: true,
    });
    return write(image.flatten({ background: 'white' }).toColourspace('srgb')).catch(refuseAsDamaged);
  };
  return width * height > LARGE_PIXELS || compression === 'hevc' ? largePhotos.add(work) : work();
}

function refuseAsDamaged(cause: unknown): never {
  throw new PhotoError('photo_damaged', { cause });
}

/** Any accepted picture, upright and on white, with no side longer than `longestSide`. */
export function decodePhoto(bytes: Uint8Array, longestSide: number): Promise<Pixels> {
  return decode(bytes, longestSide, toPixels);
}

export function preparePhoto(
  bytes: Uint8Array,
  longestSide: number = PHOTO_LIMITS.longestSide,
): Promise<PreparedPhoto> {
  return decode(bytes, longestSide, async (image) => {
    const { data, info } = await image
      .jpeg({ quality: 90, optimiseCoding: false })
      .toBuffer({ resolveWithObject: true });
    return { jpeg: data, width: info.width, height: info.height };
  });
}
