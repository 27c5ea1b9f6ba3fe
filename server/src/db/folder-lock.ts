// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- the package ships no types
/// <reference path="./fs-native-extensions.d.ts" />
import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
// Pinned to 1.4: version 1.6 crashes Node 20 as it loads.
import { tryLock } from 'fs-native-extensions';

/**
 * Takes the data folder and returns its release, or nothing if another process has it.
 * The lock is the operating system's, so it ends with its process however that ends, and never sooner.
 */
export function tryLockFolder(dataDir: string): (() => void) | undefined {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const descriptor = openSync(join(dataDir, 'lock'), 'a+');
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  return undefined;
}
