import { z } from 'zod';

/** Each error's HTTP status. Each code is also a translation key under `errors`. */
export const ERROR_STATUS = {
  invalid_request: 400,
  unauthorized: 401,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  storage_full: 507,

  code_wrong: 401,
  code_expired: 401,
  provider_refused: 401,
  mail_failed: 503,

  photo_empty: 400,
  photo_too_large: 413,
  photo_too_many_pixels: 413,
  photo_unsupported: 415,
  photo_damaged: 422,
  scan_timeout: 408,

  link_unreachable: 422,
  link_needs_login: 422,
  link_no_picture: 422,
} as const;

export const ErrorCode = z.enum(Object.keys(ERROR_STATUS) as (keyof typeof ERROR_STATUS)[]);
export type ErrorCode = z.infer<typeof ErrorCode>;

export const ErrorBody = z.object({ code: ErrorCode, message: z.string() });
export type ErrorBody = z.infer<typeof ErrorBody>;
