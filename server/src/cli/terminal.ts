import { DrizzleQueryError } from 'drizzle-orm/errors';
import { rootCause } from '../log';
import type { Terminal } from '../task';

// Whatever takes longer, such as a download, is safe to cut short.
const GRACE_MS = 8000;

/** A failed query's message is its SQL; the reason lies in its cause. */
export function messageOf(error: unknown): string {
  const reason = error instanceof DrizzleQueryError ? rootCause(error) : error;
  return reason instanceof Error ? reason.message : String(reason);
}

/** This process's own terminal. Ctrl-C asks the work to stop; a second one, or a few seconds, ends the process. */
export function openTerminal(): Terminal {
  const interrupted = new AbortController();
  const interrupt = (): void => {
    if (interrupted.signal.aborted) process.exit(130);
    interrupted.abort(new Error('Stopped.'));
    setTimeout(interrupt, GRACE_MS).unref();
  };
  process.on('SIGINT', interrupt).on('SIGTERM', interrupt);
  // The reader of a pipe has seen enough, as `head` does.
  process.stdout.on('error', () => interrupted.abort(new Error('The output was closed.')));
  process.stderr.on('error', () => {});
  return {
    result: (line) => void process.stdout.write(`${line}\n`),
    progress: (line) => void process.stderr.write(`${line}\n`),
    signal: interrupted.signal,
  };
}

export const untilAborted = (signal: AbortSignal): Promise<void> =>
  new Promise((resolve) => (signal.aborted ? resolve() : signal.addEventListener('abort', () => resolve())));
