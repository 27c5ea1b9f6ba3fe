export interface JobOptions {
  /** How many run at once in one process; 1 unless given. */
  concurrency?: number;
  /** 3 unless given, with growing pauses. */
  retries?: number;
  /** A job that runs longer is taken to have died with its process, and is run again; 15 minutes unless given. */
  timeoutSeconds?: number;
  /** Also runs at about this interval, with `{}` as its data. A run that is missed is made up at the next start. */
  everyMinutes?: number;
}

/** A kind of job. A job runs at least once, so its handler must bear being repeated. */
export interface Job<Data extends object> extends JobOptions {
  name: string;
  handle(run: (data: Data, stopping: AbortSignal, isLastTry: boolean) => Promise<void>): JobHandler;
}

export interface JobHandler extends JobOptions {
  name: string;
  run(data: object, stopping: AbortSignal, isLastTry: boolean): Promise<void>;
}

export function defineJob<Data extends object = object>(name: string, options: JobOptions = {}): Job<Data> {
  return { name, ...options, handle: (run) => ({ name, ...options, run }) };
}
