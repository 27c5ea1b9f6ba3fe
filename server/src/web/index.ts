import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { Agent, fetch, type Headers, type Response } from 'undici';
import { guardedLookup, namedHostRule, refusePrivateLiteral } from './addresses';
import { WebError } from './web-error';

export { WebError } from './web-error';

export interface WebOptions {
  /** Hosts that the operator named, as `URL.host` spells them. Only these may be private. */
  namedHosts?: readonly string[];
  /** Further tries after 429 or a passing server error. */
  retries?: number;
}

export interface Limits {
  /** Counted after any content encoding is undone. */
  maxBytes: number;
  /** For the whole exchange: redirects, waits and body. */
  timeoutMs: number;
  accept?: string;
  signal?: AbortSignal;
}

export interface WebReply<Body> {
  /** After redirects. */
  url: URL;
  headers: Headers;
  body: Body;
}

/** Fetches addresses that strangers chose. Every failure is a `WebError`. */
export interface Web {
  stream(url: string | URL, limits: Limits): Promise<WebReply<AsyncIterable<Uint8Array>>>;
  get(url: string | URL, limits: Limits): Promise<WebReply<Buffer>>;
  close(): Promise<void>;
}

export const USER_AGENT = 'AiOutfitFinder/0.1';
const CONNECTIONS_PER_HOST = 4;
const SILENCE_MS = 60_000;
const MOST_REDIRECTS = 5;
const LONGEST_WAIT_MS = 120_000;
const REDIRECTS = [301, 302, 303, 307, 308];
const PASSING_ERRORS = [429, 502, 503, 504];

function asWebError(error: unknown, { host }: URL): WebError {
  const cause = error instanceof Error && error.cause instanceof Error ? error.cause : error;
  if (cause instanceof WebError) return cause;
  const { name, message, code } = cause as NodeJS.ErrnoException;
  return name.includes('Timeout')
    ? new WebError('timeout', `${host} took too long`)
    : new WebError('unreachable', `the connection to ${host} failed (${message || code})`);
}

/** Retry-After holds seconds or a date. */
function waitBeforeRetry(headers: Headers, attempt: number): number {
  const asked = headers.get('retry-after') ?? '';
  const wait = /^\d+$/.test(asked) ? Number(asked) * 1000 : Date.parse(asked) - Date.now();
  return Number.isNaN(wait) ? 500 * 2 ** attempt : wait;
}

async function* cappedBody(response: Response, url: URL, maxBytes: number): AsyncGenerator<Uint8Array> {
  let bytes = 0;
  try {
    for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
      bytes += chunk.length;
      if (bytes > maxBytes) throw new WebError('too_large', `${url.host} sent more than ${maxBytes} bytes`);
      yield chunk;
    }
  } catch (error) {
    throw asWebError(error, url);
  }
}

export function createWeb({ namedHosts = [], retries = 0 }: WebOptions = {}): Web {
  const agent = (permits: Parameters<typeof guardedLookup>[0]): Agent =>
    new Agent({
      connections: CONNECTIONS_PER_HOST,
      headersTimeout: SILENCE_MS,
      bodyTimeout: SILENCE_MS,
      // The family option makes Node ask the lookup for all addresses.
      connect: { autoSelectFamily: true, lookup: guardedLookup(permits) },
    });
  const toAnyone = agent((_hostname, isPrivate) => !isPrivate);
  const toNamed = agent(namedHostRule());
  // One request's Retry-After holds back every request to that host.
  const quietUntil = new Map<string, number>();

  async function send(url: URL, accept: string, signal: AbortSignal): Promise<Response> {
    if (!/^https?:$/.test(url.protocol))
      throw new WebError('refused', 'only http and https addresses are fetched');
    const isNamed = namedHosts.includes(url.host);
    if (!isNamed) refusePrivateLiteral(url);
    const headers: Record<string, string> = { 'user-agent': USER_AGENT, accept };
    if (url.username)
      headers.authorization = `Basic ${btoa(decodeURIComponent(`${url.username}:${url.password}`))}`;

    for (let attempt = 0; ; attempt++) {
      const wait = (quietUntil.get(url.host) ?? 0) - Date.now();
      if (wait > LONGEST_WAIT_MS)
        throw new WebError(
          'status',
          `${url.host} asks us to come back in ${Math.ceil(wait / 60_000)} minutes`,
          429,
        );
      if (wait > 0) await sleep(wait, undefined, { signal });
      const dispatcher = isNamed ? toNamed : toAnyone;
      const response = await fetch(url.origin + url.pathname + url.search, {
        headers,
        signal,
        dispatcher,
        redirect: 'manual',
      });
      if (!PASSING_ERRORS.includes(response.status) || attempt >= retries) return response;
      await response.body?.cancel();
      quietUntil.set(url.host, Date.now() + waitBeforeRetry(response.headers, attempt));
    }
  }

  const stream: Web['stream'] = async (address, { maxBytes, timeoutMs, accept = '*/*', signal }) => {
    if (!URL.canParse(String(address))) throw new WebError('refused', 'that is not a web address');
    let url = new URL(address);
    // Not `AbortSignal.any`: Node 20 keeps a trace of every signal made from a long-lived one.
    const stop = new AbortController();
    const abort = (): void => stop.abort(signal?.reason);
    const timer = setTimeout(
      () => stop.abort(new WebError('timeout', `${url.host} took too long`)),
      timeoutMs,
    ).unref();
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    function release(): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
    async function* bodyOf(response: Response): AsyncGenerator<Uint8Array> {
      try {
        yield* cappedBody(response, url, maxBytes);
      } finally {
        release();
      }
    }
    try {
      for (let hop = 0; hop <= MOST_REDIRECTS; hop++) {
        const response = await send(url, accept, stop.signal);
        const { ok, status, headers } = response;
        if (ok) return { url, headers, body: bodyOf(response) };
        await response.body?.cancel();
        const location = REDIRECTS.includes(status) && headers.get('location');
        if (!location) throw new WebError('status', `${url.host} answered ${status}`, status);
        url = new URL(location, url);
      }
      throw new WebError('unreachable', `${url.host} redirects too often`);
    } catch (error) {
      release();
      throw asWebError(error, url);
    }
  };

  return {
    stream,
    async get(url, limits) {
      const reply = await stream(url, limits);
      return { ...reply, body: await buffer(reply.body) };
    },
    async close() {
      await Promise.all([toAnyone.destroy(), toNamed.destroy()]);
    },
  };
}
