import { randomUUID } from 'node:crypto';
import {
  DEFAULT_NOTIFICATION_PREFS,
  dismissNotice,
  endSession,
  getNotificationPrefs,
  listNotices,
  type News,
  type NotificationPrefs,
  type PushPlatform,
  putNotificationPrefs,
  putProfile,
  registerDevice,
} from '@outfit/contract';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startPushServices } from '../../test/outside/push';
import { startTestServer, type TestServer, type TestUser } from '../../test/support';
import { openPush } from '../push';
import type { Notify } from '.';
import { secondTryJob } from './delivery';
import { devicesOf } from './devices';

let server: TestServer;
let push: Awaited<ReturnType<typeof startPushServices>>;
let notify: Notify;

const TREND: News = { category: 'trends', trendId: 'navy-blazer' };
const SCAN: News = { category: 'scanReady', scanId: randomUUID(), itemCount: 2 };

beforeAll(async () => {
  push = await startPushServices();
  server = await startTestServer({ ...push.env, LOG_LEVEL: 'silent' });
  ({ notify } = server.service.features.find((feature) => 'notify' in feature) as { notify: Notify });
});
afterAll(() => server.close().then(push.close));

async function userWithPhone(platform: PushPlatform, state = 'live') {
  const user = await server.signIn();
  const token = `${state}-${randomUUID()}`;
  await user.call(registerDevice, { body: { platform, token } });
  return { ...user, token };
}
const noticesOf = async (user: TestUser) => (await user.call(listNotices)).notices;
const toggle = (user: TestUser, changes: Partial<NotificationPrefs>) =>
  user.call(putNotificationPrefs, {
    body: { ...DEFAULT_NOTIFICATION_PREFS, updatedAt: undefined, ...changes },
  });

test('every category starts on, and the newest toggles win', async () => {
  const user = await server.signIn();
  expect(await user.call(getNotificationPrefs)).toMatchObject({
    scanReady: true,
    lookReminder: true,
    plannerReminder: true,
    trends: true,
  });
  await toggle(user, { trends: false });
  expect(await toggle(user, { trends: true, updatedAt: '2020-01-01T00:00:00Z' })).toMatchObject({
    trends: false,
  });
});

test('APNs gets the words in aps.alert and our data under body', async () => {
  const { userId, token } = await userWithPhone('ios');
  expect(await notify(userId, SCAN)).toBe('pushed');
  expect(push.sentTo(token)).toEqual([
    {
      aps: { alert: { title: 'Scan ready', body: 'See where to buy this look.' }, 'thread-id': 'scanReady' },
      body: SCAN,
    },
  ]);
});

test('FCM gets a data message as expo-notifications reads it', async () => {
  const { userId, token } = await userWithPhone('android');
  expect(await notify(userId, TREND)).toBe('pushed');
  expect(push.sentTo(token)).toMatchObject([
    { data: { title: 'Trends', message: 'Navy blazer', channelId: 'trends', body: JSON.stringify(TREND) } },
  ]);
});

test("speaks the profile's language, or else the phone's", async () => {
  const user = await server.signIn();
  await user.call(registerDevice, { body: { platform: 'android', token: 'arabic', language: 'ar' } });
  await notify(user.userId, SCAN);
  await user.call(putProfile, { body: { language: 'en' } });
  await notify(user.userId, SCAN);
  expect(push.sentTo('arabic').map(({ data }) => data.title)).toEqual(['المسح جاهز', 'Scan ready']);
});

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  test('a category that is off is skipped, and the others are not', async () => {
    const user = await userWithPhone(platform);
    await toggle(user, { trends: false });
    expect([await notify(user.userId, TREND), await notify(user.userId, SCAN)]).toEqual(['off', 'pushed']);
    expect(push.sentTo(user.token)).toHaveLength(1);
    expect(await noticesOf(user)).toEqual([]);
  });

  test.each([
    ['gone', 0],
    ['misplaced', 1],
  ])('a token that is %s leaves %i devices, and the news waits in the app', async (state, devices) => {
    const user = await userWithPhone(platform, state);
    expect(await notify(user.userId, TREND)).toBe('notice');
    expect(await devicesOf(server.platform.db, user.userId)).toHaveLength(devices);
    expect(await noticesOf(user)).toMatchObject([{ news: TREND }]);
  });

  test('a busy service is tried once more, as late as it asks', async () => {
    const user = await userWithPhone(platform, 'busy');
    expect(await notify(user.userId, TREND)).toBe('delayed');
    const { rows } = await server.platform.db.execute<{ minutes: number }>(
      sql`select round(extract(epoch from start_after - created_on) / 60)::int as minutes from pgboss.job where data ->> 'userId' = ${user.userId}`,
    );
    expect(rows).toEqual([{ minutes: 15 }]);
    await server.platform.jobs.enqueue(secondTryJob, { userId: user.userId, news: TREND });
    await expect.poll(() => noticesOf(user)).toHaveLength(1);
  });

  test('a phone hears nothing of whoever has left it', async () => {
    const [signedOut, replaced] = [await userWithPhone(platform), await userWithPhone(platform)];
    await server.anonymous.call(endSession, { body: { refreshToken: signedOut.refreshToken } });
    await (await server.signIn()).call(registerDevice, { body: { platform, token: replaced.token } });
    expect([await notify(signedOut.userId, SCAN), await notify(replaced.userId, SCAN)]).toEqual([
      'notice',
      'notice',
    ]);
  });
});

test('one credential serves many pushes, also after Apple has closed the connection', async () => {
  const [iphone, android] = [await userWithPhone('ios'), await userWithPhone('android')];
  await notify(android.userId, SCAN);
  await push.hangUp();
  expect(await notify(iphone.userId, SCAN)).toBe('pushed');
  expect(push.credentialsUsed()).toEqual({ apple: 1, google: 1 });
});

test('the app keeps the latest notice of each category until it is dismissed or switched off', async () => {
  const user = await server.signIn();
  for (const news of [{ ...SCAN, itemCount: 0 }, TREND, SCAN]) await notify(user.userId, news);
  const notices = await noticesOf(user);
  expect(notices.map(({ news }) => news)).toEqual([SCAN, TREND]);
  await user.call(dismissNotice, { params: { id: notices[0]!.id } });
  await toggle(user, { trends: false });
  expect(await noticesOf(user)).toEqual([]);
});

test('news for an account that has just been deleted is dropped', async () => {
  expect(await notify(randomUUID(), SCAN)).toBe('off');
});

test.each(['APNS_KEY_FILE', 'FCM_SERVICE_ACCOUNT_FILE'])('a wrong %s is refused by name', (name) => {
  const opening = (path: string) => () => openPush({ ...push.env, [name]: path });
  expect(opening('missing.p8')).toThrow(`${name}: missing.p8 cannot be read`);
  expect(opening(import.meta.filename)).toThrow(`${name}: ${import.meta.filename} is not a`);
});
