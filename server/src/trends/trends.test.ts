import { randomUUID } from 'node:crypto';
import {
  type Color,
  DEFAULT_NOTIFICATION_PREFS,
  type GarmentType,
  listNotices,
  listTrendOffers,
  listTrends,
  putNotificationPrefs,
  putProfile,
} from '@outfit/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { stockShop } from '../../test/outside/stocked-shop';
import { startTestServer, type TestServer, type TestUser } from '../../test/support';
import { DAY, fromNow } from '../accounts/time';
import { scanItems, scans } from '../scans/tables';
import type { Appearance } from '../vision/describe/types';
import { announceTask } from './command';
import { countTrends } from './counting';

let server: TestServer;
let user: TestUser;

const PLAIN_PICTURE = 'a'.repeat(32);
const striped: Omit<Appearance, 'embedding'> = {
  type: 'blazer',
  color: 'navy',
  lab: [20, 0, -20],
  pattern: 'striped',
};

beforeAll(async () => {
  server = await startTestServer();
  user = await server.signIn();
  // Asked first, so that the tests also show that a new shop replaces a kept answer.
  expect(await user.call(listTrends)).toEqual({ trends: [] });
  await stockShop(server.platform.db, [
    { color: 'red', type: 'dress', department: 'women', price: '50.00' },
    { color: 'red', type: 'dress', department: 'women', price: '30.00' },
    { color: 'red', type: 'dress', department: 'women', price: '40.00' },
    { color: 'red', type: 'dress', department: 'women', inStock: false },
    { color: 'navy', type: 'blazer', appearance: striped },
    { color: 'navy', type: 'blazer', pictureId: PLAIN_PICTURE, createdAt: fromNow(-DAY) },
    { color: 'grey', type: 'blazer' },
    { color: 'pink', type: 'scarf', inStock: false },
    { color: 'olive', type: 'parka', createdAt: fromNow(-90 * DAY) },
  ]);
});
afterAll(() => server.close());

async function scanned({ userId }: TestUser, color: Color, type: GarmentType, createdAt = new Date()) {
  const { db } = server.platform;
  const scanId = randomUUID();
  await db
    .insert(scans)
    .values({ userId, id: scanId, source: 'share', status: 'done', imageHash: '', width: 1, height: 1 });
  await db.insert(scanItems).values({
    ...{
      id: randomUUID(),
      userId,
      scanId,
      position: 0,
      confidence: 1,
      category: 'outerwear',
      color,
      type,
      createdAt,
    },
    ...{ box: { x: 0, y: 0, w: 1, h: 1 }, maskWidth: 1, maskHeight: 1, mask: new Uint8Array(1) },
  });
}

test('new products in stock make the cards, the largest group first and one of each type', async () => {
  expect((await user.call(listTrends, { query: { locale: 'en-GB' } })).trends).toMatchObject([
    {
      id: 'red-dress',
      title: 'Red dress',
      reason: 'new',
      locale: 'en',
      imageUrl: expect.stringMatching(/^\/product-pictures\//),
    },
    {
      id: 'navy-blazer',
      tags: ['outerwear', 'blazer', 'navy'],
      imageUrl: expect.stringContaining(PLAIN_PICTURE),
    },
  ]);
});

test('titles follow the locale, and an unknown one gives English', async () => {
  const firstIn = async (locale: string) => (await user.call(listTrends, { query: { locale } })).trends[0];
  expect(await firstIn('ar-EG')).toMatchObject({ locale: 'ar', title: expect.stringContaining('فستان') });
  expect(await firstIn('tlh')).toMatchObject({ locale: 'en', title: 'Red dress' });
});

test('a card opens its products in stock, cheapest first', async () => {
  const { offers } = await user.call(listTrendOffers, { params: { trend: 'red-dress' } });
  expect(offers.map(({ price }) => price)).toEqual(['30.00', '40.00', '50.00']);
});

test("`trends notify` tells each user their department's top trend, unless Trends is off", async () => {
  const [man, quiet] = [await server.signIn(), await server.signIn()];
  await man.call(putProfile, { body: { genderPresentation: 'masculine' } });
  await quiet.call(putNotificationPrefs, {
    body: { ...DEFAULT_NOTIFICATION_PREFS, trends: false, updatedAt: undefined },
  });

  expect(await server.runTask(announceTask, {})).toEqual([
    expect.stringContaining('Left in the app: 2. Trends off: 1.'),
  ]);
  expect((await user.call(listNotices)).notices).toMatchObject([{ news: { trendId: 'red-dress' } }]);
  expect((await man.call(listNotices)).notices).toMatchObject([{ news: { trendId: 'navy-blazer' } }]);
  expect((await quiet.call(listNotices)).notices).toEqual([]);
});

test('scans make a trend only from five different users, recently, and of something on sale', async () => {
  const counted = async () =>
    (await countTrends(server.platform.db, undefined)).map(({ id, reason }) => `${id} ${reason}`);
  const four = await Promise.all([1, 2, 3, 4].map(() => server.signIn()));
  for (const scanner of [...four, ...four]) await scanned(scanner, 'olive', 'parka');
  for (const scanner of [...four, user]) await scanned(scanner, 'pink', 'scarf');
  await scanned(user, 'olive', 'parka', fromNow(-20 * DAY));
  expect(await counted()).toEqual(['red-dress new', 'navy-blazer new']);

  await scanned(user, 'olive', 'parka');
  expect(await counted()).toEqual(['olive-parka scanned', 'red-dress new', 'navy-blazer new']);
});
