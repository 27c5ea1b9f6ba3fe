import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import { SIGNAL_CHANNEL } from './connection';
import type { Db } from './index';

/** Send it when something of a user's changes outside a request of theirs. */
export const userTopic = (userId: string): string => `user:${userId}`;

/** Stands for every user's topic at once. */
export const EVERYBODY = 'everybody';

const ANY = Symbol('any');

/** Wakes whoever waits on a topic, in any process. A signal can be lost, so waiters also look on a timer. */
export class Signals {
  private readonly emitter = new EventEmitter().setMaxListeners(0);

  /** Inside a transaction, the signal goes out when it commits. */
  async send(db: Db, topic: string): Promise<void> {
    await db.execute(sql`select pg_notify(${SIGNAL_CHANNEL}, ${topic})`);
  }

  /** Wakes this process's waiters alone. */
  deliver(topic: string): void {
    this.emitter.emit(ANY, topic);
    this.emitter.emit(topic);
  }

  onChange(ofUser: (userId: string) => void, ofEverybody: () => void): void {
    const prefix = userTopic('');
    this.emitter.on(ANY, (topic: string) => topic.startsWith(prefix) && ofUser(topic.slice(prefix.length)));
    this.emitter.on(EVERYBODY, ofEverybody);
  }

  /** Asks `look` now, after each signal and every `everyMs`, until it answers or `stop` aborts. */
  async waitFor<T>(
    topic: string,
    look: () => Promise<T | undefined>,
    { everyMs, stop }: { everyMs?: number; stop: AbortSignal },
  ): Promise<T | undefined> {
    while (!stop.aborted) {
      let wake = (): void => {};
      const woken = new Promise<void>((resolve) => (wake = () => resolve()));
      const timer = everyMs === undefined ? undefined : setTimeout(wake, everyMs);
      this.emitter.once(topic, wake);
      stop.addEventListener('abort', wake);
      try {
        const found = await look();
        if (found !== undefined) return found;
        await woken;
      } finally {
        clearTimeout(timer);
        this.emitter.off(topic, wake);
        stop.removeEventListener('abort', wake);
      }
    }
    return undefined;
  }
}
