import { listScans } from '@outfit/contract';
import type { Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import type { TestUser } from '../server/test/support';
import { codeIn } from '../server/test/support/client';
import { press, restart, startTestApp, type TestApp } from './support';
import { drawnShirt, givePhoto, heading, scanEnded, shown } from './support/scanning';

let app: TestApp;
let photo: Buffer;

beforeAll(async () => {
  [app, photo] = await Promise.all([startTestApp(), drawnShirt()]);
  await app.server.platform.vision.ready();
});
afterEach(() => expect(app.faults).toEqual([]));
afterAll(() => app.close());

const scansOf = async (user: TestUser) => (await user.call(listScans)).scans;

/** Hands photos to the page as a browser does. The Web Share Target is a form that the browser posts to the app. */
function share(page: Page, way: 'paste' | 'drop' | 'target', photos: Buffer[], text = '') {
  const payload = { way, text, files: photos.map((bytes) => [...bytes]) };
  return page.evaluate(async ({ way, text, files }) => {
    const data = new DataTransfer();
    for (const bytes of files)
      data.items.add(new File([new Uint8Array(bytes)], 'image.png', { type: 'image/png' }));
    data.setData('text/plain', text);
    if (way === 'paste')
      document.body.dispatchEvent(new ClipboardEvent('paste', { clipboardData: data, bubbles: true }));
    if (way === 'drop')
      document.body.dispatchEvent(new DragEvent('drop', { dataTransfer: data, bubbles: true }));
    if (way !== 'target') return;
    await navigator.serviceWorker.ready;
    const { share_target: target } = await (await fetch('/manifest.webmanifest')).json();
    const form = Object.assign(document.createElement('form'), {
      action: target.action,
      method: target.method,
      enctype: target.enctype,
    });
    form.append(
      Object.assign(document.createElement('input'), {
        type: 'file',
        name: target.params.files[0].name,
        files: data.files,
      }),
    );
    document.body.appendChild(form).submit();
  }, payload);
}

async function openHome(user: TestUser, locale = 'en-US') {
  const page = await app.open(user, { locale });
  await page.getByRole('tab').first().waitFor();
  return page;
}

test('a shared image shows Share Landing in the device’s language, then Results', async () => {
  const user = await app.newUser();
  const page = await openHome(user, 'ar');
  await share(page, 'target', [photo]);
  await heading(page, 'جارٍ البحث عن هذه الإطلالة…').waitFor();
  await heading(page, 'النتائج').waitFor();
  await restart(page);
  await shown(page, 'scan').waitFor();
  expect(await scansOf(user)).toMatchObject([{ source: 'share' }]);
  await page.context().close();
});

test('the same image shared again makes a new scan, and several images make several', async () => {
  const user = await app.newUser();
  const page = await openHome(user);
  await share(page, 'paste', [photo]);
  await heading(page, 'Finding this look…').waitFor();
  await scanEnded(page);
  await press(page, 'Back');
  await share(page, 'drop', [photo, photo]);
  await scanEnded(page);
  await press(page, 'Back');
  await expect.poll(() => shown(page, 'scan').count()).toBe(3);
  const scans = await scansOf(user);
  expect(new Set(scans.map(({ imageHash }) => imageHash)).size).toBe(1);
  expect(scans[0]!.createdAt > scans[2]!.createdAt).toBe(true);

  await press(page, 'Select');
  for (const index of [0, 1]) await shown(page, 'scan').nth(index).click();
  await press(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect.poll(() => shown(page, 'scan').count()).toBe(1);
  expect(await scansOf(user)).toMatchObject([{ id: scans[2]!.id }]);
  await page.context().close();
});

test('offline, a photo stays queued, also over a restart, and is scanned once when the network returns', async () => {
  const user = await app.newUser();
  const page = await openHome(user);
  await expect.poll(() => page.evaluate(async () => Boolean(await caches.match('/')))).toBe(true);
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  await page.context().setOffline(true);
  await givePhoto(page, 'Take photo', photo);
  await page.getByText('This scan will be sent when you’re back online.').waitFor();
  await shown(page, 'photo').locator('img').waitFor();

  await restart(page);
  await page.getByRole('button', { name: /^Queued/ }).click();
  expect(await scansOf(user)).toEqual([]);
  await page.context().setOffline(false);
  await scanEnded(page);
  expect(await scansOf(user)).toMatchObject([{ source: 'camera' }]);
  await page.context().close();
});

test('a share while signed out survives a restart and is scanned after sign-in', async () => {
  const user = await app.newUser();
  const page = await app.open();
  await page.getByRole('textbox').waitFor();
  await share(page, 'drop', [photo]);
  await page.getByText('Sign in to scan what you shared.').waitFor();
  await restart(page);

  app.server.printed.length = 0;
  await page.getByRole('textbox').fill(user.email);
  await page.keyboard.press('Enter');
  await expect.poll(() => codeIn(app.server.printed, user.email)).toBeDefined();
  await page.getByRole('textbox', { name: /code/i }).fill(codeIn(app.server.printed, user.email)!);
  await scanEnded(page);
  expect(await scansOf(user)).toMatchObject([{ source: 'share' }]);
  await page.context().close();
});

test('a shared link to a private address fails with its reason', async () => {
  const page = await openHome(await app.newUser());
  await share(page, 'paste', [], `Look at this: ${app.server.url}/icon-512.png.`);
  await page.getByRole('alert').getByText('This link couldn’t be opened.').waitFor();
  await page.context().close();
});
