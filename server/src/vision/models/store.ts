import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import envPaths from 'env-paths';
import { lock } from 'proper-lockfile';

/** Where weights, and the graphs built from them, are kept. */
export interface ModelStore {
  dir: string;
  hubUrl: string;
  /** Receives progress, one line at a time. */
  report: (line: string) => void;
}

export class ModelError extends Error {}

export function modelStore(overrides: Partial<ModelStore> = {}): ModelStore {
  return {
    dir:
      overrides.dir ??
      (process.env.MODELS_DIR || join(envPaths('ai-outfit-finder', { suffix: '' }).cache, 'models')),
    hubUrl: overrides.hubUrl ?? (process.env.HF_ENDPOINT || 'https://huggingface.co'),
    report: overrides.report ?? ((line) => process.stderr.write(`${line}\n`)),
  };
}

export async function sha256Of(...paths: string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const path of paths)
    await pipeline(createReadStream(path, { highWaterMark: 1 << 20 }), hash, { end: false });
  return hash.digest('hex');
}

/** Runs `work` while no other thread or process works on `path`. A killed holder's lock lapses. */
export async function withFileLock<T>(path: string, work: () => Promise<T>): Promise<T> {
  await mkdir(dirname(path), { recursive: true });
  const release = await lock(path, {
    realpath: false,
    stale: 30_000,
    retries: { forever: true, factor: 1, minTimeout: 200 },
    // Results are checksummed before use, so a lock lost to a suspended laptop need not end the process.
    onCompromised: () => undefined,
  });
  try {
    return await work();
  } finally {
    await release().catch(() => undefined);
  }
}
