import { LRUCache } from 'lru-cache';

const BUSY_REQUESTS_PER_SECOND = 50;
const LONGEST_KEPT_MS = 10_000;
const EARLIEST_RENEWAL_MS = 3000;

interface Entry<Value> {
  /** When the work on it began, by `performance.now()`. */
  since: number;
  renewAt: number;
  value: Promise<Value>;
}

type Shelf<Value> = LRUCache<string, Entry<Value>>;

function begin<Value>(work: () => Promise<Value>): Entry<Value> {
  const since = performance.now();
  // Spread out, so that answers kept together are not all renewed together.
  return { since, renewAt: since + EARLIEST_RENEWAL_MS * (1 + Math.random()), value: work() };
}

/**
 * Spares a busy embedded database from answering the same read again and again. A user's own changes
 * show at once; anything else, such as a price, within ten seconds. A quiet server keeps nothing.
 */
export class RecentAnswers {
  private readonly owners: Shelf<string | undefined> = new LRUCache({ maxSize: 2 ** 20 });
  private readonly bodies: Shelf<Buffer> = new LRUCache({ max: 10_000, maxSize: 32 * 2 ** 20 });
  private readonly changedAt = new LRUCache<string, number>({ ttl: 2 * LONGEST_KEPT_MS, ttlAutopurge: true });
  private requests = { since: 0, count: 0 };
  private busyUntil = 0;

  /** Only a process that sees every write may keep answers. */
  constructor(private readonly enabled: boolean) {}

  forget(userId: string): void {
    if (this.enabled) this.changedAt.set(userId, performance.now());
  }

  forgetAll(): void {
    this.owners.clear();
    this.bodies.clear();
  }

  async ownerOf(token: string, look: () => Promise<string | undefined>): Promise<string | undefined> {
    // Counted on arrival: an overloaded server finishes too few requests to seem busy.
    this.countRequest();
    if (!this.isBusy()) return look();
    const known = this.owners.get(token);
    const userId = await known?.value.catch(() => undefined);
    // Another request that found it stale may already be looking again.
    const newer = this.owners.get(token);
    if (newer && newer !== known) return newer.value;
    return this.answer(this.owners, token, userId, look);
  }

  async bodyOf(userId: string, url: string, answer: () => Promise<Buffer>): Promise<Buffer> {
    return this.isBusy() ? this.answer(this.bodies, userId + url, userId, answer) : answer();
  }

  /** An answer that is still asked for is renewed before it lapses, so that nobody waits for it. */
  private answer<Value extends { length: number } | undefined>(
    shelf: Shelf<Value>,
    key: string,
    userId: string | undefined,
    work: () => Promise<Value>,
  ): Promise<Value> {
    const replaceWhenDone = (former: Entry<Value>, next: Entry<Value>): void =>
      void next.value.then(
        (value) =>
          shelf.peek(key) === former &&
          shelf.set(key, { ...next }, { size: key.length + (value?.length ?? 0) }),
        () => shelf.peek(key) === former && shelf.delete(key),
      );

    const known = shelf.get(key);
    if (known && userId !== undefined && this.isCurrent(known, userId)) {
      if (performance.now() > known.renewAt) {
        known.renewAt = Infinity;
        replaceWhenDone(known, begin(work));
      }
      return known.value;
    }
    const entry = begin(work);
    shelf.set(key, entry, { size: key.length });
    replaceWhenDone(entry, entry);
    return entry.value;
  }

  private isCurrent({ since }: Entry<unknown>, userId: string): boolean {
    return since > Math.max(this.changedAt.get(userId) ?? 0, performance.now() - LONGEST_KEPT_MS);
  }

  private isBusy(): boolean {
    return this.enabled && performance.now() < this.busyUntil;
  }

  private countRequest(): void {
    const now = performance.now();
    if (now - this.requests.since > 1000) this.requests = { since: now, count: 0 };
    if (++this.requests.count > BUSY_REQUESTS_PER_SECOND) this.busyUntil = now + LONGEST_KEPT_MS;
  }
}
