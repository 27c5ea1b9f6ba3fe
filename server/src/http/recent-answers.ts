import { LRUCache } from 'lru-cache';

const BUSY_READS_PER_SECOND = 50;
const LONGEST_KEPT_MS = 10_000;

interface Entry<Value> {
  /** When the work on it began, on the clock of `RecentAnswers`. */
  since: number;
  value: Promise<Value>;
}

/**
 * Spares a busy embedded database from answering the same read again and again. A user's own changes
 * show at once; anything else, such as a price, within ten seconds. A quiet server keeps nothing.
 */
export class RecentAnswers {
  private readonly owners = new LRUCache<string, Entry<string | undefined>>({ max: 10_000 });
  private readonly bodies = new LRUCache<string, Entry<Buffer>>({ max: 10_000, maxSize: 32 * 2 ** 20 });
  private readonly changedAt = new LRUCache<string, number>({ ttl: LONGEST_KEPT_MS, ttlAutopurge: true });
  private clock = 0;
  private reads = { since: 0, count: 0 };
  private busyUntil = 0;

  /** Only a process that sees every write may keep answers. */
  constructor(private readonly enabled: boolean) {}

  forget(userId: string): void {
    if (this.enabled) this.changedAt.set(userId, ++this.clock);
  }

  forgetAll(): void {
    this.owners.clear();
    this.bodies.clear();
  }

  async ownerOf(token: string, look: () => Promise<string | undefined>): Promise<string | undefined> {
    if (!this.isBusy()) return look();
    const known = this.owners.get(token);
    const userId = await known?.value.catch(() => undefined);
    if (known && userId && this.isCurrent(known, userId)) return userId;
    // Another request that found it stale may already be looking again.
    const newer = this.owners.get(token);
    if (newer && newer !== known) return newer.value;
    const entry = { since: ++this.clock, value: look() };
    this.owners.set(token, entry, { ttl: keptFor() });
    return entry.value;
  }

  async bodyOf(userId: string, url: string, answer: () => Promise<Buffer>): Promise<Buffer> {
    this.countRead();
    if (!this.isBusy()) return answer();
    const key = userId + url;
    const known = this.bodies.get(key);
    if (known && this.isCurrent(known, userId)) return known.value;

    const entry = { since: ++this.clock, value: answer() };
    const remainingTtl = (): number =>
      this.bodies.peek(key) === entry ? this.bodies.getRemainingTTL(key) : 0;
    this.bodies.set(key, entry, { ttl: keptFor(), size: key.length });
    try {
      const body = await entry.value;
      const ttl = Math.floor(remainingTtl());
      if (ttl > 0) this.bodies.set(key, { ...entry }, { ttl, size: key.length + body.length });
      return body;
    } catch (error) {
      this.bodies.delete(key);
      throw error;
    }
  }

  private isCurrent({ since }: Entry<unknown>, userId: string): boolean {
    return since > (this.changedAt.get(userId) ?? 0);
  }

  private isBusy(): boolean {
    return this.enabled && performance.now() < this.busyUntil;
  }

  private countRead(): void {
    const now = performance.now();
    if (now - this.reads.since > 1000) this.reads = { since: now, count: 0 };
    if (++this.reads.count > BUSY_READS_PER_SECOND) this.busyUntil = now + LONGEST_KEPT_MS;
  }
}

/** Spread out, so that answers kept together are not all asked for again together. */
const keptFor = (): number => Math.floor(LONGEST_KEPT_MS * (0.5 + Math.random() / 2));
