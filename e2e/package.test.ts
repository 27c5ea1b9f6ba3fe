import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from '../server/test/support';

const run = promisify(execFile);
const data = process.env.TEST_DATA_DIR;

test.skipIf(!data)(
  'the packed tarball installs outside the checkout and scans a photo',
  { timeout: 600_000 },
  async () => {
    const folder = await scratchFolder();
    onTestFinished(() => rm(folder, { recursive: true, force: true }));
    const packed = await run('npm', ['pack', '--json', '--ignore-scripts', '--pack-destination', folder]);
    const [{ filename, files }] = JSON.parse(packed.stdout);
    expect(files.map(({ path }) => path)).toContain('app/dist/index.html');

    const outside = { cwd: folder, env: { ...process.env, ONNXRUNTIME_NODE_INSTALL: 'skip' } };
    await run(
      'npm',
      ['install', '--global', '--prefer-offline', '--prefix', folder, `./${filename}`],
      outside,
    );
    const photo = join(data!, 'formats/photos/jacket-and-jeans.heic');
    const { stdout } = await run(
      join(folder, 'bin/outfit-finder'),
      ['scan', '--json', '--data', 'data', photo],
      outside,
    );

    const served = JSON.parse(stdout).items.filter(({ offers }) => offers.length > 0);
    expect(served.map(({ category }) => category)).toEqual(expect.arrayContaining(['outerwear', 'bottom']));
  },
);
