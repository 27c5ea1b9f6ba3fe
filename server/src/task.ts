import type { z } from 'zod';

/** The terminal of whoever typed the command, which may belong to another process. */
export interface Terminal {
  /** A line of stdout. */
  result(line: string): void;
  /** A line of stderr. */
  progress(line: string): void;
  /** Aborts when the user gives up, or the process is stopping. */
  signal: AbortSignal;
}

/**
 * Work that runs in whichever process holds the data folder. Its input travels as JSON, so make
 * paths absolute first. To fail, throw: the message is printed and the exit code is 1.
 */
export interface Task<Input> {
  name: string;
  input: z.ZodType<unknown, Input>;
}

export interface TaskHandler {
  name: string;
  /** Waits until the service is ready to scan. */
  scans?: boolean;
  run(input: unknown, terminal: Terminal): Promise<void>;
}

/** What a command's action calls to have its task run on the folder of `--data`. */
export type RunTask = <Input>(task: Task<Input>, input: Input) => Promise<void>;

export function defineTask<Schema extends z.ZodType>(
  name: string,
  input: Schema,
): Task<z.input<Schema>> & {
  handle(run: (input: z.output<Schema>, terminal: Terminal) => Promise<void>): TaskHandler;
} {
  return {
    name,
    input: input as z.ZodType<unknown, z.input<Schema>>,
    handle: (run) => ({ name, run: async (given, terminal) => run(input.parse(given), terminal) }),
  };
}
