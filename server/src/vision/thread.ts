import type { Worker } from 'node:worker_threads';
import type { FoundItem } from './types';
import type { Tasks } from './vision.worker';

export interface Request<Name extends keyof Tasks = keyof Tasks> {
  task: Name;
  args: Parameters<Tasks[Name]>;
}

export type Result<Name extends keyof Tasks> = Tasks[Name] extends (...args: never) => Promise<infer Value>
  ? Value
  : never;

export type Reply =
  | { kind: 'progress'; line: string }
  | { kind: 'boxes'; items: FoundItem[] }
  | { kind: 'done'; value: unknown }
  | { kind: 'failed'; error: unknown };

export type OnBoxes = (items: FoundItem[]) => void;

interface Running {
  resolve(value: unknown): void;
  reject(error: unknown): void;
  onBoxes: OnBoxes | undefined;
}

/** One worker that runs one task at a time. If it dies, that task fails and the next starts a new worker. */
export class Thread {
  private worker: Worker | undefined;
  private running: Running | undefined;

  constructor(
    private readonly spawn: () => Worker,
    private readonly onProgress: (line: string) => void,
  ) {}

  async run<Name extends keyof Tasks>(request: Request<Name>, onBoxes?: OnBoxes): Promise<Result<Name>> {
    const worker = (this.worker ??= this.start());
    worker.ref();
    try {
      return await new Promise<Result<Name>>((resolve, reject) => {
        this.running = { resolve: resolve as Running['resolve'], reject, onBoxes };
        worker.postMessage(request);
      });
    } finally {
      this.running = undefined;
      worker.unref();
    }
  }

  async stop(): Promise<void> {
    await this.worker?.terminate();
  }

  private start(): Worker {
    let cause: Error | undefined;
    return this.spawn()
      .on('message', (reply: Reply) => this.receive(reply))
      .on('error', (error: Error) => (cause = error))
      .on('exit', (code) => {
        this.worker = undefined;
        this.running?.reject(
          new Error(`The vision worker stopped: ${cause?.message ?? `exit code ${code}`}`, { cause }),
        );
      });
  }

  private receive(reply: Reply): void {
    if (reply.kind === 'progress') this.onProgress(reply.line);
    else if (reply.kind === 'boxes') this.running?.onBoxes?.(reply.items);
    else if (reply.kind === 'done') this.running?.resolve(reply.value);
    else this.running?.reject(reply.error);
  }
}
