import { ERROR_STATUS, ErrorCode } from '@outfit/contract';
import { rootCause } from '../log';

/** The app words an error from its code; these are for people who call the API or read a terminal. */
const MESSAGES: Partial<Record<ErrorCode, string>> = {
  unauthorized: 'Send a valid access token as "Authorization: Bearer".',
  not_found: 'There is no such thing, or it is not yours.',
  too_large: 'The request is too large.',
  rate_limited: 'Too many requests. Wait and try again.',
  internal: 'Something went wrong on the server.',
  unavailable: 'The server cannot do this right now. Try again shortly.',
  storage_full: "The server's disk is full. Nothing was saved.",
};

export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string = MESSAGES[code] ?? code.replaceAll('_', ' '),
    readonly retryAfterSeconds: number = 5,
  ) {
    super(message);
    this.status = ERROR_STATUS[code];
  }
}

// System error names, and PostgreSQL's classes for lost connections, shutdowns and lack of resources.
const DISK_FULL = /^(ENOSPC|EDQUOT|53100) |No space left on device/;
const DEPENDENCY_DOWN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|UND_ERR_\w+|08...|57P0.|53...) |Connection terminated|not queryable|timeout exceeded when trying to connect|The database stopped/;

/** What a caller is told of anything thrown. An error of our own, such as a bad photo, carries its code. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const {
    code,
    message,
    statusCode = 500,
  } = Object(error) as NodeJS.ErrnoException & { statusCode?: number };
  const ours = ErrorCode.safeParse(code);
  if (ours.success) return new ApiError(ours.data, message);
  if (statusCode === 404) return new ApiError('not_found');
  if (statusCode === 413) return new ApiError('too_large');
  if (statusCode < 500) return new ApiError('invalid_request', message.slice(0, 500));

  const cause = Object(rootCause(error)) as NodeJS.ErrnoException;
  const symptom = `${cause.code} ${cause.message}`;
  if (DISK_FULL.test(symptom)) return new ApiError('storage_full');
  return new ApiError(DEPENDENCY_DOWN.test(symptom) ? 'unavailable' : 'internal');
}
