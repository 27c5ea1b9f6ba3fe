import { ApiError } from './api-error';

const MB = 2 ** 20;

export const LOAD_LIMITS = {
  /** Requests of one caller that are worked on at once; the rest wait their turn, unread. */
  turns: 6,
  openByCaller: 500,
  open: 5000,
  /** Request bodies being worked on. One caller's turns cannot fill it. */
  bodyBytes: 192 * MB,
};

interface Caller {
  open: number;
  working: number;
  waiting: (() => void)[];
}

export interface Turn {
  /** Lets the caller's next request go ahead, while this one stays open. */
  pass(): void;
  end(): void;
}

/** Shares the server between callers, so that a busy one slows only itself. */
export class Turns {
  private readonly callers = new Map<string, Caller>();
  private open = 0;
  private bodyBytes = 0;

  constructor(private readonly limits: typeof LOAD_LIMITS = LOAD_LIMITS) {}

  async take(name: string, bodyBytes: number): Promise<Turn> {
    const { limits } = this;
    const caller = this.callers.get(name) ?? { open: 0, working: 0, waiting: [] };
    if (caller.open >= limits.openByCaller)
      throw new ApiError('rate_limited', 'You have too many requests open.', 1);
    if (this.open >= limits.open) throw new ApiError('unavailable', 'The server is overloaded.');
    this.callers.set(name, caller);
    caller.open++;
    this.open++;
    if (caller.working < limits.turns) caller.working++;
    else await new Promise<void>((resolve) => caller.waiting.push(resolve));

    this.bodyBytes += bodyBytes;
    const pass = once(() => {
      const next = caller.waiting.shift();
      if (next) next();
      else caller.working--;
    });
    const end = once(() => {
      pass();
      this.bodyBytes -= bodyBytes;
      this.open--;
      if (--caller.open === 0) this.callers.delete(name);
    });
    if (this.bodyBytes <= limits.bodyBytes) return { pass, end };
    end();
    throw new ApiError('unavailable', 'The server is receiving too many uploads.');
  }
}

function once(action: () => void): () => void {
  let done = false;
  return () => {
    if (!done) action();
    done = true;
  };
}
