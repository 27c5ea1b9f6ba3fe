import { ERROR_STATUS, PHOTO_LIMITS, type ErrorCode } from '@outfit/contract';
import { imageMeta } from 'image-meta';
import { RequestError } from '../api';

export interface Size {
  width: number;
  height: number;
}

export const JPEG_QUALITY = 0.88;

const FORMATS = ['jpg', 'png', 'heic', 'webp', 'avif'] as const;
type Format = (typeof FORMATS)[number];

/** The error that the server would give for the same file. */
export const refusal = (code: ErrorCode): RequestError => new RequestError(code, ERROR_STATUS[code]);

function readHeader(bytes: Uint8Array): ReturnType<typeof imageMeta> {
  try {
    return imageMeta(bytes);
  } catch (error) {
    throw refusal(String(error).includes('Unsupported') ? 'photo_unsupported' : 'photo_damaged');
  }
}

/** Goes by content, and before decoding: a 2 MB file can hold enough pixels to take all memory. */
export async function checkPhoto(size: number, read: () => Promise<ArrayBuffer>): Promise<Format> {
  if (size === 0) throw refusal('photo_empty');
  if (size > PHOTO_LIMITS.bytes) throw refusal('photo_too_large');
  const { type, width = 0, height = 0 } = readHeader(new Uint8Array(await read()));
  const format = FORMATS.find((known) => known === type);
  if (!format) throw refusal('photo_unsupported');
  if (width * height > PHOTO_LIMITS.pixels) throw refusal('photo_too_many_pixels');
  return format;
}

export function uploadSize({ width, height }: Size): Size {
  const scale = Math.min(1, PHOTO_LIMITS.longestSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
