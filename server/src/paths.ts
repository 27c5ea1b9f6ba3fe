import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// One level up is the server's root both from src/ and from the bundle in dist/.
const serverRoot = fileURLToPath(new URL('..', import.meta.url));

export const migrationsPath = join(serverRoot, 'migrations');
export const webAppPath = join(serverRoot, '..', 'app', 'dist');

export const assetPath = (...parts: string[]): string => join(serverRoot, 'assets', ...parts);

/** The bundle of `NAME.worker.ts`; worker threads cannot load TypeScript. */
export const workerPath = (name: string): string => join(serverRoot, 'dist', `${name}.worker.mjs`);
