import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { type DetectedItem, PHOTO_LIMITS, type ScanResult } from '@outfit/contract';
import { NIL as NOBODY } from 'uuid';
import { ApiError, toApiError } from '../http/api-error';
import type { Platform } from '../platform';
import type { Terminal } from '../task';
import { PhotoError } from '../vision';
import { findAndMatch } from './analysis';
import { hashOf } from './photos';
import { toShown, withOffers } from './reading';
import { ANY_SHOPPER } from './shopper';

interface PhotoFile {
  /** As the user gave it. */
  file: string;
  path: string;
}

type ScanLine = ScanResult & { file: string; ms: number; message?: string };

const OFFERS_LISTED = 3;

async function readPhotoFile(path: string): Promise<Buffer> {
  const cannotRead = (error: NodeJS.ErrnoException): never => {
    throw new ApiError('not_found', `The file cannot be read (${error.code}).`);
  };
  const found = await stat(path).catch(cannotRead);
  if (!found.isFile()) throw new PhotoError('photo_unsupported');
  if (found.size > PHOTO_LIMITS.bytes) throw new PhotoError('photo_too_large');
  return readFile(path).catch(cannotRead);
}

/** Nothing is stored: the scan belongs to no account. */
async function scanFile(platform: Platform, { file, path }: PhotoFile): Promise<ScanLine> {
  const started = performance.now();
  const elapsed = (): number => Math.round(performance.now() - started);
  const scan = {
    ...{
      file,
      id: randomUUID(),
      userId: NOBODY,
      imageUri: pathToFileURL(path).href,
      source: 'library' as const,
    },
    ...{ createdAt: new Date().toISOString(), revision: 1 },
  };
  try {
    const { jpeg, width, height } = await platform.vision.preparePhoto(await readPhotoFile(path));
    const matched = await findAndMatch(platform, jpeg, ANY_SHOPPER);
    const items = await withOffers(
      platform.db,
      matched.map((item) => toShown(item, randomUUID(), scan.id)),
      ANY_SHOPPER,
    );
    const status = items.length > 0 ? 'done' : 'no_items';
    return { ...scan, status, errorCode: null, imageHash: hashOf(jpeg), width, height, items, ms: elapsed() };
  } catch (error) {
    const { code, message } = toApiError(error);
    if (code === 'internal') platform.log.error({ err: error }, 'A scan failed');
    return {
      ...scan,
      status: 'failed',
      errorCode: code,
      message,
      imageHash: '',
      width: 0,
      height: 0,
      items: [],
      ms: elapsed(),
    };
  }
}

function describeItem({ label, category, offers }: DetectedItem): string[] {
  const lines = offers
    .slice(0, OFFERS_LISTED)
    .map(
      ({ price, currency, title, store, url, matchType }) =>
        `    ${price} ${currency}  ${title}, ${store}${matchType === 'exact' ? ' (exact)' : ''}  ${url}`,
    );
  return [`  ${label} (${category})`, ...(lines.length > 0 ? lines : ['    No close match'])];
}

function describeScan({ file, items, ms, message }: ScanLine): string[] {
  if (message) return [`${file}: failed. ${message}`];
  const lines = [
    `${file}: ${items.length > 0 ? `${items.length} found` : 'no clothing found'} in ${ms} ms`,
    ...items.flatMap(describeItem),
  ];
  // Shops write the titles, and must not be able to steer the terminal.
  return lines.map((line) => line.replace(/\p{Cc}/gu, ' '));
}

export async function scanFiles(
  platform: Platform,
  photos: PhotoFile[],
  json: boolean,
  terminal: Terminal,
): Promise<void> {
  let failures = 0;
  for (const photo of photos) {
    terminal.signal.throwIfAborted();
    const line = await scanFile(platform, photo);
    if (line.status === 'failed') failures++;
    terminal.result(json ? JSON.stringify(line) : describeScan(line).join('\n'));
  }
  if (failures > 0) throw new Error(`${failures} of ${photos.length} photos could not be scanned.`);
}
