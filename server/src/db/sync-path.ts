import { closeSync, fsyncSync, openSync } from 'node:fs';

export function syncPath(path: string): void {
  // Windows cannot sync a folder, and journals their entries by itself.
  if (process.platform === 'win32') return;
  const descriptor = openSync(path, 'r');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}
