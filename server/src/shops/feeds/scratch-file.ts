import { randomUUID } from 'node:crypto';
import { type FileHandle, open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The open file outlives its name, so even a killed import leaves nothing behind. */
export async function openScratchFile(): Promise<FileHandle> {
  const path = join(tmpdir(), `outfit-finder-feed-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  await unlink(path);
  return file;
}
