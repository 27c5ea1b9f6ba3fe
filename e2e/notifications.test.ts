import { randomUUID } from 'node:crypto';
import { getNotificationPrefs, listNotices, SYNC_ROUTES } from '@outfit/contract';
import type { Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { announceTask } from '../server/src/trends/command';
import { stockShop } from '../server/test/outside/stocked-shop';
import { blankPhoto, scanPhoto } from '../server/test/support/samples';
import { openTab, press, startTestApp, type TestApp } from './support';

let app: TestApp;

beforeAll(async () => {
  app = await startTestApp();
  await stockShop(app.server.platform.db, [{ color: 'navy', type: 'blazer', title: 'Harbour blazer' }]);
});
afterEach(() => expect(app.faults).toEqual([]));
afterAll(() => app.close());

async function openNotificationSettings(page: Page) {
  await openTab(page, 'Settings');
  await press(page, 'Notifications');
}

/** Has the app look for news, as it does on waking. */
async function wake(page: Page) {
  const fetched = page.waitForResponse('**/notices');
  await page.evaluate(`document.dispatchEvent(new Event('visibilitychange'))`);
  return (await fetched).json();
}

test('a trend notice appears and opens its products, but not with Trends off', async () => {
  const user = await app.newUser();
  const page = await app.open(user);
  const notice = page.getByRole('button', { name: 'Trends, Navy blazer' });
  await page.getByRole('button', { name: 'Navy blazer, New' }).waitFor();
  await app.server.runTask(announceTask, {});
  await wake(page);
  await notice.click();
  await page.getByText('Harbour blazer').waitFor();
  await expect.poll(() => user.call(listNotices)).toEqual({ notices: [] });
  await press(page, 'Back');

  await openNotificationSettings(page);
  await page.getByRole('switch', { name: 'Trends' }).click();
  await expect.poll(() => user.call(getNotificationPrefs)).toMatchObject({ trends: false, scanReady: true });
  await press(page, 'Back');
  expect(await app.server.runTask(announceTask, {})).toEqual([
    expect.stringContaining('Left in the app: 0. Trends off: 1.'),
  ]);
  expect(await wake(page)).toEqual({ notices: [] });
  expect(await notice.count()).toBe(0);
  await page.context().close();
});

test('"Scan ready" is shown for a scan that ended out of sight, and not for one that was watched', async () => {
  const user = await app.newUser();
  const page = await app.open(user);
  const notice = page.getByRole('button', { name: 'Scan ready, No clothing found' });
  const noticeCount = async () => (await wake(page)).notices.length;
  const buffer = await blankPhoto();

  let dismissed = false;
  page.on('response', (response) => (dismissed ||= response.request().method() === 'DELETE'));
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose photo')]);
  await chooser.setFiles({ name: 'wall.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByText('No clothing found').filter({ visible: true }).waitFor();
  await press(page, 'Back');
  await expect.poll(() => wake(page).then(() => dismissed)).toBe(true);
  expect(await notice.count()).toBe(0);

  await scanPhoto(user, buffer);
  await expect.poll(noticeCount).toBe(1);
  await notice.waitFor();
  await page.context().close();
});

test('with permission denied, Notification Settings shows the banner and its button', async () => {
  // An empty list denies every permission.
  const page = await app.open(await app.newUser(), { permissions: [] });
  await openNotificationSettings(page);
  await page.getByText('Notifications are turned off in the system settings.').waitFor();
  await press(page, 'Open system settings');
  await page.getByText('Allow notifications for this site').waitFor();
  expect(await page.getByRole('switch').count()).toBe(4);
  await page.context().close();
});

// On that date the clocks go forward in Los Angeles.
test.each([
  ['America/Los_Angeles', '2031-03-09T08:00:00-07:00'],
  ['Pacific/Auckland', '2031-03-09T08:00:00+13:00'],
])("in %s a plan's reminder comes at 08:00 on its own date", async (timezoneId, eight) => {
  const user = await app.newUser();
  const plan = {
    id: randomUUID(),
    date: '2031-03-09',
    kind: 'event' as const,
    label: 'Opera',
    updatedAt: '2026-01-01T23:30:00-08:00',
  };
  await user.call(SYNC_ROUTES.plans.push, { body: { records: [plan] } });
  const page = await app.open(user, { timezoneId });
  const reminder = page.getByRole('button', { name: 'Today’s look, Opera' });
  await openTab(page, 'Settings');

  await page.clock.setFixedTime(Date.parse(eight));
  await wake(page);
  await reminder.waitFor();
  await page.clock.setFixedTime(Date.parse(eight) - 60_000);
  await wake(page);
  await reminder.waitFor({ state: 'hidden' });
  await page.context().close();
});
