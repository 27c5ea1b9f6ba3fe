import { putProfile } from '@outfit/contract';
import type { BrowserContextOptions, Page } from 'playwright-core';
import type { Environment } from '../../server/src/settings';
import { startTestServer, type TestServer, type TestUser } from '../../server/test/support';
import { launchBrowser } from './browser';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-US' };

export interface TestApp {
  server: TestServer;
  /** Uncaught errors and requests to other hosts, from every device. */
  faults: string[];
  /** The app on a new device with empty storage, signed in as `user` if one is given. */
  open(user?: TestUser, options?: BrowserContextOptions): Promise<Page>;
  /** A new user who has been through onboarding. */
  newUser(profile?: object): Promise<TestUser>;
  close(): Promise<void>;
}

/** The real server with the built web app, and a real browser. */
export async function startTestApp(env: Environment = {}, options?: { ready: boolean }): Promise<TestApp> {
  const [server, browser] = await Promise.all([
    startTestServer({ WEB_DIR: process.env.WEB_DIR, ...env }, options),
    launchBrowser(),
  ]);
  const faults: string[] = [];

  return {
    server,
    faults,
    async open(user, device) {
      const session =
        user &&
        JSON.stringify({
          userId: user.userId,
          accessToken: user.accessToken,
          refreshToken: user.refreshToken,
        });
      const origins = session
        ? [{ origin: server.url, localStorage: [{ name: 'session', value: session }] }]
        : [];
      const context = await browser.newContext({
        ...PHONE,
        storageState: { cookies: [], origins },
        ...device,
      });
      context.setDefaultTimeout(60_000);
      context.on('weberror', (error) => faults.push(String(error.error().stack)));
      context.on('request', (request) => {
        const { protocol, hostname } = new URL(request.url());
        if (protocol.startsWith('http') && hostname !== '127.0.0.1')
          faults.push(`Requested ${request.url()}`);
      });
      const page = await context.newPage();
      await page.goto(server.url);
      return page;
    },
    async newUser(profile) {
      const user = await server.signIn();
      await user.call(putProfile, { body: { ...profile, updatedAt: new Date().toISOString() } });
      return user;
    },
    async close() {
      await browser.close();
      await server.close();
    },
  };
}

/** The browser drops or stalls a reload that meets the app's step back through its history, just after a screen has closed. */
export const restart = (page: Page) => page.reload({ timeout: 15_000 }).catch(() => page.reload());

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();
