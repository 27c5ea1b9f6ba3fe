import { execSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { lastChange } from './last-change';
import { subsetIcons } from './subset-icons';

const SOURCES = ['app', 'contract'];
const COMPRESSIBLE = /\.(js|css|html|json|ttf|svg|webmanifest)$/;
const output = resolve(process.env.WEB_DIR ?? 'app/dist');
const builtMarker = join(output, 'index.html.gz');

async function compress(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(
    `${path}.br`,
    await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  );
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
}

const builtAt = await lastChange(builtMarker).catch(() => 0);
const changedAt = await lastChange(...SOURCES, 'package-lock.json');

if (builtAt < changedAt) {
  console.error('Building the web app…');
  const ICON_SUBSET = resolve('app/generated');
  await subsetIcons(ICON_SUBSET);
  execSync(`npx expo export --platform web --output-dir ${JSON.stringify(output)}`, {
    cwd: 'app',
    stdio: ['ignore', 'ignore', 2],
    env: { ...process.env, ICON_SUBSET, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const files = (await readdir(output, { recursive: true })).filter(
    (file) => COMPRESSIBLE.test(file) && file !== 'index.html',
  );
  await Promise.all(files.map((file) => compress(join(output, file))));
  await compress(join(output, 'index.html'));
}
