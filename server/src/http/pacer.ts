const REQUESTS_PER_ROUND = 8;

/**
 * Starts only a few requests in each round of the event loop. The database answers once a round, so with
 * hundreds of requests to a round, each query of a scan or a read would wait for them all.
 */
export class Pacer {
  private readonly waiting: (() => void)[] = [];
  private started = 0;

  async next(): Promise<void> {
    if (this.started === REQUESTS_PER_ROUND) return new Promise((start) => this.waiting.push(start));
    if (this.started++ === 0) setImmediate(() => this.newRound());
  }

  private newRound(): void {
    const due = this.waiting.splice(0, REQUESTS_PER_ROUND);
    this.started = due.length;
    if (due.length > 0) setImmediate(() => this.newRound());
    for (const start of due) start();
  }
}
