import { hash } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { readFile, realpath, stat } from 'node:fs/promises';
import { dirname, isAbsolute, relative, resolve, sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PHOTO_LIMITS } from '@outfit/contract';
import { WebError } from '../../web';
import { webForFeed } from '../feeds';
import { webAddressOf } from '../feeds/address';
import { SKIP, type Skip } from '../rules/skip';
import { ShopError } from '../shop-error';
import type { FeedSettings } from '../types';

export interface FoundPicture {
  /** Changes when the picture may have: its address and the month, or a file's size and time. */
  stamp: string;
  load(): Promise<Uint8Array | Skip>;
}

/** Turns what a feed calls a picture into its bytes. */
export interface PictureSource {
  find(reference: string): Promise<FoundPicture | Skip>;
  close(): Promise<void>;
}

const TIMEOUT_MS = 180_000;
const FAILURES_IN_AN_OUTAGE = 40;
const REFETCH_MS = 30 * 86_400_000;

/** A shop may replace a picture at its address. Each address has its own day of renewal, to spread the fetching. */
function stampOfAddress({ href }: URL): string {
  const offset = hash('md5', href, 'buffer').readUInt32BE() / 2 ** 32;
  return `${href} ${Math.floor(Date.now() / REFETCH_MS + offset)}`;
}

function isInside(folder: string, path: string): boolean {
  const way = relative(folder, path);
  return way.split(sep)[0] !== '..' && !isAbsolute(way);
}

/** Undefined when there is no such file. Links are followed before the check. */
async function findFile(folder: string, reference: string): Promise<FoundPicture | Skip | undefined> {
  try {
    const named = reference.startsWith('file:')
      ? fileURLToPath(reference)
      : resolve(folder, reference.replaceAll('\\', '/'));
    const path = await realpath(named);
    if (!isInside(await realpath(folder), path)) return { reason: SKIP.pictureOutside, value: reference };
    const file = await stat(path);
    const unreadable = { reason: SKIP.pictureDamaged, value: reference };
    if (!file.isFile() || file.size > PHOTO_LIMITS.bytes) return unreadable;
    return {
      stamp: `${path} ${file.size} ${file.mtimeMs}`,
      load: () => readFile(path).catch(() => unreadable),
    };
  } catch {
    return undefined;
  }
}

export function feedPictures(source: string, settings: FeedSettings, signal: AbortSignal): PictureSource {
  const web = webForFeed(source, settings);
  const feedUrl = webAddressOf(source);
  let failuresInARow = 0;
  // Each download in flight listens to it.
  setMaxListeners(0, signal);

  async function download(url: URL): Promise<Uint8Array | Skip> {
    try {
      const { body } = await web.get(url, {
        maxBytes: PHOTO_LIMITS.bytes,
        timeoutMs: TIMEOUT_MS,
        accept: 'image/jpeg,image/png,image/webp,*/*;q=0.1',
        signal,
      });
      failuresInARow = 0;
      return body;
    } catch (error) {
      signal.throwIfAborted();
      if (!(error instanceof WebError)) throw error;
      const isOutage =
        error.kind === 'timeout' ||
        error.kind === 'unreachable' ||
        error.status === 429 ||
        Number(error.status) >= 500;
      if (isOutage && ++failuresInARow >= FAILURES_IN_AN_OUTAGE) {
        throw new ShopError(
          `Stopped fetching pictures after ${failuresInARow} failures in a row: ${error.message}. The next import goes on from here.`,
        );
      }
      return {
        reason: error.kind === 'refused' ? SKIP.picturePrivate : SKIP.pictureMissing,
        value: error.message,
      };
    }
  }

  return {
    async find(reference) {
      const address = reference.startsWith('//') ? `${feedUrl?.protocol ?? 'https:'}${reference}` : reference;
      const file = feedUrl || webAddressOf(address) ? undefined : await findFile(dirname(source), address);
      if (file) return file;
      const url = webAddressOf(URL.parse(address, feedUrl?.href ?? settings.baseUrl)?.href ?? '');
      return url
        ? { stamp: stampOfAddress(url), load: () => download(url) }
        : { reason: SKIP.pictureMissing, value: reference };
    },
    close: web.close,
  };
}
