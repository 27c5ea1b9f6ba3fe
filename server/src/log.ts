import { type Logger, pino } from 'pino';
import type { Settings } from './settings';

export type Log = Logger;

/** The error at the bottom of a chain of causes. */
export const rootCause = (error: unknown): unknown =>
  error instanceof Error && error.cause ? rootCause(error.cause) : error;

/** A failed query's own message lists its parameters, which may be tokens or users' text; its cause does not. */
function describeError(error: unknown): object {
  const cause = rootCause(error);
  if (!(cause instanceof Error)) return { message: String(cause) };
  return { message: cause.message, code: (cause as NodeJS.ErrnoException).code, stack: cause.stack };
}

/** JSON lines on stderr, since stdout carries results. Log an error as `{ err }`. */
export const createLog = (level: Settings['LOG_LEVEL']): Log =>
  pino(
    {
      level,
      base: undefined,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
    },
    process.stderr,
  );
