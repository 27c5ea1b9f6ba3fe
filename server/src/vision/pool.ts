import { setTimeout as sleep } from 'node:timers/promises';
import PQueue from 'p-queue';
import type { OnBoxes, Request, Result, Thread } from './thread';
import type { Tasks } from './vision.worker';

/** A scan is several steps with short gaps between them; catalogue work stays out of those gaps. */
const GRACE_MS = 150;
/** However busy people keep the server, a catalogue picture gets a turn this often. */
const LONGEST_WAIT_MS = 5000;

/** Shares threads between work that a person waits for and catalogue work, which gives way to it. */
export class Pool {
  private readonly idle: Thread[];
  private readonly queue: PQueue;
  private readonly background: PQueue;
  private urgentSteps = 0;
  private quietFrom = 0;
  private closed = false;

  constructor(private readonly threads: Thread[]) {
    this.idle = [...threads];
    this.queue = new PQueue({ concurrency: threads.length });
    this.background = new PQueue({ concurrency: threads.length });
  }

  /** Holds catalogue work back while `step` runs. */
  async urgently<T>(step: () => Promise<T>): Promise<T> {
    this.urgentSteps++;
    try {
      return await step();
    } finally {
      this.urgentSteps--;
      this.quietFrom = performance.now() + GRACE_MS;
    }
  }

  run<Name extends keyof Tasks>(request: Request<Name>, onBoxes?: OnBoxes): Promise<Result<Name>> {
    return this.queue.add(async () => {
      if (this.closed) throw new Error('Vision is closed.');
      const thread = this.idle.pop()!;
      try {
        return await thread.run(request, onBoxes);
      } finally {
        this.idle.push(thread);
      }
    });
  }

  runWhenQuiet<Name extends keyof Tasks>(request: Request<Name>): Promise<Result<Name>> {
    return this.background.add(async () => {
      const deadline = performance.now() + LONGEST_WAIT_MS;
      while (!this.isQuiet() && performance.now() < deadline) await sleep(GRACE_MS / 5);
      return this.run(request);
    });
  }

  /** Lets running tasks finish, since ending a thread in the middle of native code can crash the process. */
  async close(): Promise<void> {
    this.closed = true;
    await this.queue.onIdle();
    await Promise.all(this.threads.map((thread) => thread.stop()));
  }

  private isQuiet(): boolean {
    return this.closed || (this.urgentSteps === 0 && performance.now() >= this.quietFrom);
  }
}
