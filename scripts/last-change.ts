import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';

const BUILT = /^(node_modules|dist|generated|ios|android|\..*|.*\.tsbuildinfo)$/;

/** When any of these files, or any source in these folders, was last written. */
export async function lastChange(...paths: string[]): Promise<number> {
  const times = paths.map(async (path) => {
    const entry = await stat(path);
    if (!entry.isDirectory()) return entry.mtimeMs;
    const names = (await readdir(path)).filter((name) => !BUILT.test(name));
    return lastChange(...names.map((name) => join(path, name)));
  });
  return Math.max(0, ...(await Promise.all(times)));
}
