import { PHOTO_LIMITS, type ErrorCode } from '@outfit/contract';

export type PhotoErrorCode = Extract<ErrorCode, `photo_${string}`>;

const MESSAGES: Record<PhotoErrorCode, string> = {
  photo_empty: 'The file is empty.',
  photo_too_large: `The photo is larger than ${PHOTO_LIMITS.bytes / 2 ** 20} MB.`,
  photo_too_many_pixels: `The photo has more than ${PHOTO_LIMITS.pixels / 1e6} megapixels.`,
  photo_unsupported: 'The file is not a JPEG, PNG, HEIC, WebP or AVIF picture.',
  photo_damaged: 'The photo is damaged or incomplete.',
};

export class PhotoError extends Error {
  constructor(
    readonly code: PhotoErrorCode,
    options?: ErrorOptions,
  ) {
    super(MESSAGES[code], options);
  }
}
