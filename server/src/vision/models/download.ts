import { createWriteStream, existsSync, statSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { ModelPin, PinnedFile } from './pins';
import { ModelError, sha256Of, withFileLock, type ModelStore } from './store';

const ATTEMPTS_WITHOUT_PROGRESS = 3;
const MEGABYTE = 1_000_000;

interface Download extends PinnedFile {
  label: string;
  url: string;
  partPath: string;
}

const sizeOf = (path: string): number => statSync(path, { throwIfNoEntry: false })?.size ?? 0;

/** The path of a pinned file whose checksum has just been verified; downloads it if it is missing or damaged. */
export async function modelFile<Name extends string>(
  store: ModelStore,
  pin: ModelPin<Name>,
  name: Name,
): Promise<string> {
  const path = join(store.dir, pin.repo, name);
  const isIntact = async (): Promise<boolean> =>
    existsSync(path) && (await sha256Of(path)) === pin.files[name].sha256;
  if (await isIntact()) return path;

  return withFileLock(path, async () => {
    if (await isIntact()) return path;
    if (existsSync(path)) store.report(`${path} is damaged (wrong checksum); downloading it again.`);
    const download: Download = {
      ...pin.files[name],
      label: `${pin.repo}/${name}`,
      url: `${store.hubUrl}/${pin.repo}/resolve/${pin.revision}/${name}`,
      partPath: `${path}.part`,
    };
    await downloadVerified(store, download);
    await rename(download.partPath, path);
    return path;
  });
}

async function downloadVerified(store: ModelStore, download: Download): Promise<void> {
  const resumed = sizeOf(download.partPath) > 0;
  await downloadWhole(store, download);
  if ((await sha256Of(download.partPath)) === download.sha256) return;
  await rm(download.partPath);
  if (resumed) return downloadVerified(store, download);
  throw new ModelError(`${download.url} does not match its pinned checksum, so it was discarded.`);
}

async function downloadWhole(store: ModelStore, download: Download): Promise<void> {
  let failures = 0;
  let furthest = sizeOf(download.partPath);
  while (furthest < download.bytes) {
    const problem = await downloadRest(store, download).then(
      () => 'the reply was cut short',
      (error: Error) => error.message,
    );
    const size = sizeOf(download.partPath);
    failures = size > furthest ? 0 : failures + 1;
    furthest = Math.max(furthest, size);
    if (failures === ATTEMPTS_WITHOUT_PROGRESS) {
      throw new ModelError(
        `Could not download ${download.url} (${problem}). Start again to resume, or put the file at ${join(store.dir, download.label)}.`,
      );
    }
  }
}

async function downloadRest(store: ModelStore, download: Download): Promise<void> {
  const offset = sizeOf(download.partPath);
  const response = await fetch(download.url, { headers: offset ? { range: `bytes=${offset}-` } : {} });
  if (!response.ok || !response.body) throw new Error(`HTTP ${response.status}`);
  const resumed = response.status === 206;

  async function* reporting(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
    let received = resumed ? offset : 0;
    let reported = -1;
    for await (const chunk of chunks) {
      received += chunk.length;
      const percent = Math.floor((10 * received) / download.bytes) * 10;
      if (percent > reported && download.bytes >= MEGABYTE) {
        store.report(
          `Downloading ${download.label}: ${percent}% of ${Math.round(download.bytes / MEGABYTE)} MB`,
        );
      }
      reported = percent;
      yield chunk;
      if (received > download.bytes) return;
    }
  }

  await pipeline(
    reporting(response.body),
    createWriteStream(download.partPath, { flags: resumed ? 'a' : 'w' }),
  );
}
