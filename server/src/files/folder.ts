import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { checkedKey, type FileStore } from './store';

const ABANDONED_MS = 15 * 60_000;

function ignoreMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function syncFolder(path: string): Promise<void> {
  // Windows cannot sync a folder, and journals their entries by itself.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** Fills a hidden draft, flushes it and renames it, then flushes each folder that gained an entry. */
export async function writeDurably(
  path: string,
  content: Parameters<typeof writeFile>[1],
  draftFolder: string = dirname(path),
): Promise<void> {
  const folder = dirname(path);
  const firstCreated = await mkdir(folder, { recursive: true, mode: 0o700 });
  const draft = join(draftFolder, `.${randomUUID()}.draft`);
  try {
    const file = await open(draft, 'wx', 0o600);
    await writeFile(file, content)
      .then(() => file.sync())
      .finally(() => file.close());
    await rename(draft, path);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
  const top = firstCreated ? dirname(firstCreated) : folder;
  for (let changed = folder; changed !== top; changed = dirname(changed)) await syncFolder(changed);
  await syncFolder(top);
}

/** A younger draft may be another process's, and still growing. */
async function removeAbandonedDrafts(drafts: string): Promise<void> {
  for (const name of await readdir(drafts)) {
    const draft = await stat(join(drafts, name)).catch(ignoreMissing);
    if (draft && Date.now() - draft.mtimeMs > ABANDONED_MS) await rm(join(drafts, name), { force: true });
  }
}

export async function openFolderStore(root: string): Promise<FileStore> {
  const drafts = join(root, '.drafts');
  const firstCreated = await mkdir(drafts, { recursive: true, mode: 0o700 });
  if (firstCreated) await syncFolder(dirname(root));
  await removeAbandonedDrafts(drafts);
  const pathOf = (key: string): string => join(root, checkedKey(key));

  async function* list(prefix: string): AsyncIterable<string> {
    const entries = await readdir(prefix ? pathOf(prefix) : root, { withFileTypes: true }).catch(
      ignoreMissing,
    );
    for (const entry of entries ?? []) {
      if (entry.name.startsWith('.')) continue;
      const key = prefix ? `${prefix}/${entry.name}` : entry.name;
      if (entry.isDirectory()) yield* list(key);
      else yield key;
    }
  }

  return {
    put: async (key, bytes) => writeDurably(pathOf(key), bytes, drafts),
    get: async (key) => readFile(pathOf(key)).catch(ignoreMissing),
    remove: async (key) => rm(pathOf(key), { force: true }),
    removeAll: async (prefix) => rm(pathOf(prefix), { recursive: true, force: true }),
    list,
  };
}
