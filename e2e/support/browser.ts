import { execFileSync } from 'node:child_process';
import { chromium, type Browser } from 'playwright-core';

const chromiumOnPath = () =>
  execFileSync(
    'sh',
    ['-c', 'command -v chromium || command -v chromium-browser || command -v google-chrome'],
    { encoding: 'utf8' },
  ).trim();

export const launchBrowser = (): Promise<Browser> =>
  chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? chromiumOnPath(),
    args: ['--disable-gpu', '--disable-quic'],
  });
