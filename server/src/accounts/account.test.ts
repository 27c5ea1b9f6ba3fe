import {
  deleteAccount,
  exportAccount,
  getAccount,
  getProfile,
  listNotices,
  putNotificationPrefs,
  putProfile,
  refreshSession,
  registerDevice,
  SYNC_ROUTES,
} from '@outfit/contract';
import { sql } from 'drizzle-orm';
import { unzipSync } from 'fflate';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { startTestServer, type TestServer, type TestUser } from '../../test/support';
import { anItem } from '../../test/support/records';
import { blankPhoto, scanPhoto } from '../../test/support/samples';
import { userKey } from '../files';
import { issueCode } from './email-codes';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

describe('the profile', () => {
  const at = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();

  test('is missing until saved, and can be saved with every field skipped', async () => {
    const user = await server.signIn();
    await expect(user.call(getProfile)).rejects.toMatchObject({ status: 404 });
    await user.call(putProfile, { body: {} });
    expect(await user.call(getProfile)).toMatchObject({ userId: user.userId, styleTags: [] });
  });

  test('the newest edit wins, in whatever order they arrive', async () => {
    const user = await server.signIn();
    const edits = [170, 150, 180, 160].map((heightCm) => ({ heightCm, updatedAt: at(heightCm - 200) }));
    await Promise.all(edits.map((body) => user.call(putProfile, { body })));
    expect(await user.call(putProfile, { body: edits[1] })).toMatchObject({ heightCm: 180 });
  });

  test.each([
    ['de-AT', 'de'],
    ['zh-TW', 'zh-Hant'],
    ['pt-PT', 'pt-PT'],
  ])('takes the language %s as %s', async (tag, language) => {
    const user = await server.signIn();
    expect(await user.call(putProfile, { body: { language: tag } })).toMatchObject({ language });
  });

  test('keeps style tags that the app does not offer', async () => {
    const body = { styleTags: ['classic', 'smart casual'] };
    expect(await (await server.signIn()).call(putProfile, { body })).toMatchObject(body);
  });

  test('a clock far in the future cannot pin it', async () => {
    const user = await server.signIn();
    await user.call(putProfile, { body: { city: 'Oslo', updatedAt: '2099-01-01T00:00:00Z' } });
    expect(await user.call(putProfile, { body: { city: 'Lima', updatedAt: at(1) } })).toMatchObject({
      city: 'Lima',
    });
  });

  test.each([{ heightCm: 99 }, { heightCm: 231 }, { currency: 'euro' }, { city: 'a\0b' }])(
    'refuses %j',
    async (body) => {
      await expect((await server.signIn()).call(putProfile, { body })).rejects.toMatchObject({
        code: 'invalid_request',
      });
    },
  );
});

describe('leaving', () => {
  let leaver: TestUser;
  let stayer: TestUser;

  async function livedInAccount(itemName: string) {
    const user = await server.signIn();
    const prefs = { scanReady: true, lookReminder: false, plannerReminder: true, trends: true };
    await user.call(putProfile, { body: { city: 'Porto' } });
    await user.call(putNotificationPrefs, { body: prefs });
    await user.call(registerDevice, { body: { platform: 'ios', token: user.userId } });
    await user.call(SYNC_ROUTES.wardrobe.push, { body: { records: [anItem({ name: itemName })] } });
    await scanPhoto(user, await blankPhoto());
    await vi.waitUntil(async () => (await user.call(listNotices)).notices.length > 0, 30_000);
    await issueCode(server.platform.db, user.email, async () => {});
    return user;
  }

  async function tracesOf({ userId, email }: TestUser) {
    const { db, files } = server.platform;
    const { rows: tables } = await db.execute<{ tablename: string }>(
      sql`select tablename from pg_tables where schemaname = 'public'`,
    );
    const traces = [];
    for (const { tablename } of tables) {
      const { rows } = await db.execute(
        sql`select 1 from ${sql.identifier(tablename)} t where t::text ~ ${`${userId}|${email}`}`,
      );
      if (rows.length > 0) traces.push(tablename);
    }
    for await (const key of files.list(userKey(userId))) traces.push(key);
    return traces;
  }

  beforeAll(async () => {
    leaver = await livedInAccount('Green coat');
    stayer = await livedInAccount('Red scarf');
  });

  test("the export holds the account's records and photos, and nobody else's", async () => {
    const response = await leaver.send(exportAccount);
    const { 'account.json': records, ...pictures } = unzipSync(new Uint8Array(await response.arrayBuffer()));
    const text = Buffer.from(records!).toString();
    expect(JSON.parse(text)).toMatchObject({
      account: { email: leaver.email },
      profile: { city: 'Porto' },
      notificationPrefs: { lookReminder: false },
      wardrobe: [{ name: 'Green coat' }],
      scans: [{ source: 'library' }],
    });
    expect(text).not.toMatch(`Red scarf`);
    expect(Object.keys(pictures)).not.toEqual([]);
    for (const [name, bytes] of Object.entries(pictures)) {
      expect(Buffer.from(bytes)).toEqual(await server.platform.files.get(userKey(leaver.userId, name)));
    }
  });

  test('deleting removes every row and file at once, and ends every session', async () => {
    const kept = await tracesOf(stayer);
    expect(await tracesOf(leaver)).toEqual(
      expect.arrayContaining(['users', 'scans', 'devices', 'email_codes']),
    );
    await leaver.call(deleteAccount);

    expect(await tracesOf(leaver)).toEqual([]);
    expect(await tracesOf(stayer)).toEqual(kept);
    await expect(leaver.call(getAccount)).rejects.toMatchObject({ status: 401 });
    await expect(
      leaver.call(refreshSession, { body: { refreshToken: leaver.refreshToken } }),
    ).rejects.toMatchObject({ status: 401 });
    expect((await server.signIn(leaver.email)).userId).not.toBe(leaver.userId);
  });
});
