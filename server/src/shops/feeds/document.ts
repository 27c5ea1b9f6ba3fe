import { createReadStream } from 'node:fs';
import { pipeline, Readable, type Transform } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { DecodeStream } from 'encoding-sniffer';
import { type Web, WebError, type WebReply } from '../../web';
import { cutOff, ShopError } from '../shop-error';
import { unzipped } from './zip';

export const LONGEST_RECORD = 20_000_000;
export const DEEPEST_NESTING = 64;
const LARGEST_FEED = 4 * 1024 ** 3;
const LONGEST_DOWNLOAD_MS = 60 * 60_000;
const HEAD_LENGTH = 64 * 1024;

/** One file or reply, unpacked and decoded, with its start at hand to tell what it is. */
export interface FeedText {
  head: string;
  rest: AsyncIterable<string>;
  url?: URL;
  headers?: WebReply<unknown>['headers'];
  /** Known once `rest` is used up. */
  endsWithLineBreak(): boolean;
  close(): Promise<unknown>;
}

export async function* chunksOf(text: FeedText): AsyncGenerator<string> {
  yield text.head;
  yield* text.rest;
}

/** Takes chunks until they hold `length`, and leaves the iterator at the next. */
async function take<Chunk extends { length: number }>(
  chunks: AsyncIterator<Chunk>,
  length: number,
): Promise<Chunk[]> {
  const taken: Chunk[] = [];
  for (let total = 0; total < length;) {
    const { done, value } = await chunks.next();
    if (done) break;
    taken.push(value);
    total += value.length;
  }
  return taken;
}

// A failure destroys the last stream with its error, which its reader then meets.
const through = <Chunk>(source: AsyncIterable<Uint8Array>, step: Transform): AsyncIterable<Chunk> =>
  pipeline(Readable.from(source, { objectMode: false }), step, () => {});

async function* capped(source: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  let size = 0;
  for await (const chunk of source) {
    size += chunk.length;
    if (size > LARGEST_FEED) throw new ShopError('The feed is larger than 4 GB.');
    yield chunk;
  }
}

async function* unpacked(source: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  const chunks = source[Symbol.asyncIterator]();
  const start = Buffer.concat(await take(chunks, 4));
  async function* whole(): AsyncGenerator<Uint8Array> {
    yield start;
    yield* { [Symbol.asyncIterator]: () => chunks };
  }
  const signature = start.toString('hex', 0, 4);
  if (signature === '504b0304') yield* capped(unzipped(capped(whole())));
  else yield* capped(signature.startsWith('1f8b') ? through(whole(), createGunzip()) : whole());
}

function explained(error: unknown): unknown {
  const { code, path, message } = error as NodeJS.ErrnoException;
  if (error instanceof WebError || !code) return error;
  if (code === 'Z_BUF_ERROR') return cutOff('its gzip data ends too soon');
  return new ShopError(
    code === 'ENOENT' ? `There is no file ${path}.` : `The feed cannot be read: ${message}.`,
  );
}

export async function openDocument(
  source: string | URL,
  web: Web,
  encoding?: string,
  signal?: AbortSignal,
): Promise<FeedText> {
  const reply =
    source instanceof URL
      ? await web.stream(source, { maxBytes: LARGEST_FEED, timeoutMs: LONGEST_DOWNLOAD_MS, signal })
      : undefined;
  const decoder = new DecodeStream({
    userEncoding: encoding,
    transportLayerEncodingLabel: /charset="?([\w-]+)/i.exec(reply?.headers.get('content-type') ?? '')?.[1],
    defaultEncoding: 'utf-8',
  });
  let last = '';
  async function* decoded(): AsyncGenerator<string> {
    try {
      for await (const chunk of through<string>(unpacked(reply?.body ?? createReadStream(source)), decoder)) {
        signal?.throwIfAborted();
        yield (last = chunk);
      }
    } catch (error) {
      throw signal?.aborted ? signal.reason : explained(error);
    }
  }
  const rest = decoded();
  const head = (await take(rest, HEAD_LENGTH)).join('');
  return {
    head,
    rest,
    url: reply?.url,
    headers: reply?.headers,
    endsWithLineBreak: () => /[\r\n]/.test(last.at(-1) ?? ''),
    close: () => rest.return(undefined),
  };
}
