import type { Page } from 'playwright-core';
import { afterAll, afterEach, expect, test } from 'vitest';
import { openTab, press, startTestApp } from './support';
import { heading } from './support/scanning';
import { giveRecords, seeText, someClothes } from './support/wardrobe';

const app = await startTestApp();
afterEach(() => expect(app.faults.splice(0)).toEqual([]));
afterAll(() => app.close());

const atDepth = (page: Page, depth: number) =>
  expect.poll(() => page.evaluate(() => history.state?.depth ?? 0)).toBe(depth);

async function backFrom(page: Page, depth: number) {
  await atDepth(page, depth);
  await page.goBack();
}

test('Back closes a sheet or a selection, asks before dropping an edit, and leaves the app only from Scan', async () => {
  const user = await app.newUser();
  await giveRecords(user, { wardrobe: [someClothes().shirt] });
  const page = await app.open(user);
  await openTab(page, 'Settings');
  await press(page, /^Language/);
  await backFrom(page, 2);
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await openTab(page, 'Wardrobe');
  await press(page, 'Select');
  await backFrom(page, 2);
  await press(page, 'White shirt');
  await page.getByLabel('Notes').fill('Iron it');
  await backFrom(page, 2);
  await press(page, 'Cancel');
  expect(await page.getByLabel('Notes').inputValue()).toBe('Iron it');
  await backFrom(page, 2);
  await press(page, 'Discard');
  await heading(page, 'Wardrobe').waitFor();
  await backFrom(page, 1);
  await heading(page, 'Scan').waitFor();

  await openTab(page, 'Wardrobe');
  await press(page, 'White shirt');
  await atDepth(page, 2);
  expect(page.url()).toBe(`${app.server.url}/`);
  await page.reload();
  await heading(page, 'Scan').waitFor();
  await backFrom(page, 0);
  expect(page.url()).toBe('about:blank');
  await page.context().close();
});

test('when the device’s storage cannot be read, the app says so and can try again', async () => {
  const page = await app.open(await app.newUser());
  await heading(page, 'Scan').waitFor();
  await page.addInitScript(
    `if (sessionStorage.broken) indexedDB.open = () => { throw new Error('Blocked'); }`,
  );
  await page.evaluate(() => sessionStorage.setItem('broken', 'yes'));
  await page.reload();
  await seeText(page, 'That didn’t work');
  await page.evaluate(() => sessionStorage.clear());
  await press(page, 'Try again');
  await heading(page, 'Scan').waitFor();
});
