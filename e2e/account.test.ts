import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';
import { getAccount, getProfile, putProfile, SYNC_ROUTES } from '@outfit/contract';
import { eq } from 'drizzle-orm';
import type { Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { tokens } from '../server/src/accounts/tables';
import { startOpenIdProvider } from '../server/test/outside/openid';
import type { TestUser } from '../server/test/support';
import { codeIn } from '../server/test/support/client';
import { anItem } from '../server/test/support/records';
import { openTab, press, restart, startTestApp, type TestApp } from './support';

let app: TestApp;
let provider: Awaited<ReturnType<typeof startOpenIdProvider>>;
let publicUrl: string;

// The server must be told its public address before it has a port of its own.
const front = createServer((client) => {
  const server = connect(Number(new URL(app.server.url).port), '127.0.0.1');
  client
    .on('error', () => server.destroy())
    .pipe(server.on('error', () => client.destroy()))
    .pipe(client);
});

beforeAll(async () => {
  await once(front.listen(0, '127.0.0.1'), 'listening');
  publicUrl = `http://127.0.0.1:${(front.address() as AddressInfo).port}`;
  provider = await startOpenIdProvider();
  app = await startTestApp({ ...provider.env, PUBLIC_URL: publicUrl });
});
afterEach(() => expect(app.faults).toEqual([]));
afterAll(async () => {
  front.close();
  await Promise.all([app.close(), provider.close()]);
});

const pressRow = (page: Page, title: string) => page.getByRole('button', { name: title }).click();

/** Every key and value that the browser keeps for the app, as text. */
const keptOnDevice = async (page: Page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

async function settingsWithWardrobe(user: TestUser) {
  await user.call(SYNC_ROUTES.wardrobe.push, { body: { records: [anItem({ name: 'Green coat' })] } });
  const page = await app.open(user);
  await openTab(page, 'Settings');
  await expect.poll(() => keptOnDevice(page)).toContain('Green coat');
  return page;
}

test('a new user signs in by e-mail, is told of mistakes, and answers some of the onboarding', async () => {
  const email = 'newcomer@example.com';
  const page = await app.open(undefined, { locale: 'en-GB' });
  await page.getByLabel('E-mail').fill('newcomer');
  await press(page, 'Send me a code');
  await page.getByText('Enter a valid e-mail address.').waitFor();

  await page.getByLabel('E-mail').fill(email);
  await page.route('**/auth/email', (route) => route.abort(), { times: 1 });
  await press(page, 'Send me a code');
  await page.getByText('Can’t reach the server').waitFor();
  await press(page, 'Try again');

  await page.getByText('printed in the terminal').waitFor();
  const code = codeIn(app.server.printed, email)!;
  await page.getByLabel('Six-digit code').fill(code === '000000' ? '000001' : '000000');
  await page.getByText('That code isn’t right.').waitFor();
  await page.getByLabel('Six-digit code').fill(code);

  await page.getByRole('checkbox', { name: 'Classic' }).click();
  await press(page, 'Continue');
  await page.getByLabel('Height (cm)').fill('300');
  await press(page, 'Continue');
  await page.getByText('Enter a height from 100 to 230.').waitFor();
  await page.getByLabel('Height (cm)').fill('160');
  await press(page, 'Skip');
  await openTab(page, 'Settings');

  const user = await app.server.signIn(email);
  await expect
    .poll(() => user.call(getProfile))
    .toMatchObject({ heightCm: 160, styleTags: ['classic'], currency: 'GBP', units: 'metric' });
  await page.context().close();
});

test('Google signs a known user in through a pop-up, straight to Home', async () => {
  await (await app.server.signIn('known@gmail.com')).call(putProfile, { body: {} });
  provider.actAs({ email: 'known@gmail.com', email_verified: true });
  const page = await app.open();
  await page.goto(publicUrl);
  await press(page, 'Continue with Google');
  await openTab(page, 'Settings');
  await page.getByText('known@gmail.com').waitFor();
  await page.context().close();
});

test('a profile edited offline survives a restart, and then reaches the server', async () => {
  const user = await app.newUser({ city: 'Oslo', heightCm: 170 });
  const page = await app.open(user);
  await openTab(page, 'Settings');
  await page.route('**/profile', (route) => route.abort());
  await pressRow(page, 'Profile');
  await page.getByLabel('City').fill('Bergen');
  await press(page, 'Save');
  await expect.poll(() => keptOnDevice(page)).toContain('Bergen');
  expect(await user.call(getProfile)).toMatchObject({ city: 'Oslo' });

  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto(app.server.url);
  await expect.poll(() => user.call(getProfile)).toMatchObject({ city: 'Bergen', heightCm: 170 });
  await page.context().close();
});

test('with the access token expired and the first refresh answer lost, the user stays signed in', async () => {
  const user = await app.newUser();
  const page = await app.open(user);
  await openTab(page, 'Settings');
  await page.goto('about:blank');
  await app.server.platform.db.delete(tokens).where(eq(tokens.kind, 'access'));
  let refreshes = 0;
  await page.route('**/auth/refresh', (route) =>
    refreshes++ === 0 ? route.fetch().then(() => route.abort()) : route.continue(),
  );

  const profileRead = page.waitForResponse(
    (response) => response.url().endsWith('/profile') && response.ok(),
  );
  await page.goto(app.server.url);
  await profileRead;
  await openTab(page, 'Settings');
  expect(refreshes).toBe(2);
  await page.context().close();
});

test('signing out warns of unsent changes, and leaves nothing for the next person', async () => {
  const user = await app.newUser();
  const page = await settingsWithWardrobe(user);
  await page.route('**/profile', (route) => route.abort());
  await pressRow(page, 'Units');
  await press(page, 'Metric');
  await press(page, 'Sign out');
  await page.getByText('They will be lost.').waitFor();
  await press(page, 'Sign out');

  await page.getByLabel('E-mail').waitFor();
  await expect
    .poll(() => keptOnDevice(page))
    .not.toMatch(new RegExp(`Green coat|${user.userId}|${user.email}|${user.refreshToken}`));
  await expect.poll(async () => (await user.send(getAccount)).status).toBe(401);
  await page.context().close();
});

test('a user exports their data, then deletes the account from the server and both devices', async () => {
  const user = await app.newUser();
  const page = await settingsWithWardrobe(user);
  const otherDevice = await settingsWithWardrobe(await app.server.signIn(user.email));
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export my data')]);
  expect(download.suggestedFilename()).toMatch(/^outfit-finder-[\d-]+\.zip$/);

  await press(page, 'Delete account');
  await press(page, 'Delete');
  await page.getByLabel('E-mail').waitFor();
  await restart(otherDevice);
  for (const device of [page, otherDevice]) {
    await expect.poll(() => keptOnDevice(device)).not.toMatch(new RegExp(`Green coat|${user.userId}`));
    await device.context().close();
  }
  expect((await app.server.signIn(user.email)).userId).not.toBe(user.userId);
});

test('a device set to Arabic starts in Arabic, mirrored; a chosen language overrules it', async () => {
  const page = await app.open(await app.newUser(), { locale: 'ar-EG' });
  const firstTabIsRightmost = async () => {
    const [first, last] = [page.getByRole('tab').first(), page.getByRole('tab').last()];
    return (await first.boundingBox())!.x > (await last.boundingBox())!.x;
  };
  await openTab(page, 'الإعدادات');
  expect(await firstTabIsRightmost()).toBe(true);

  await pressRow(page, 'اللغة');
  await page.getByRole('textbox').fill('engl');
  await press(page, 'English');
  await openTab(page, 'Settings');
  expect(await firstTabIsRightmost()).toBe(false);
  await page.context().close();
});
