import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const onPath = (name: string): string[] =>
  (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name));

export const findChromium = (): string | undefined =>
  process.env.CHROMIUM_PATH ??
  [...['chromium', 'chromium-browser', 'google-chrome'].flatMap(onPath), chromium.executablePath()].find(
    (path) => existsSync(path),
  );

export const launchBrowser = (): Promise<Browser> =>
  chromium.launch({ executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] });
