import { endSession, getAccount, refreshSession, sendEmailCode } from '@outfit/contract';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { createClient, startTestServer, type TestServer } from '../../test/support';
import { tidyJob } from '.';
import { issueCode } from './email-codes';
import { emailCodes, sessions } from './tables';
import { DAY, HOUR, MINUTE } from './time';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterEach(() => void vi.useRealTimers());
afterAll(() => server.close());

const wait = (ms: number) => vi.setSystemTime(Date.now() + ms);
const refresh = (refreshToken: string) => server.anonymous.call(refreshSession, { body: { refreshToken } });
const accountOf = (accessToken: string) => createClient(server.url, accessToken).call(getAccount);

test('without a mail server a code is printed beside its address, unless the database is a shared one', async () => {
  const response = await server.anonymous.send(sendEmailCode, { body: { email: ' Ada@Example.com ' } });
  expect([await response.json(), server.printed]).toMatchObject(
    server.platform.database.embedded
      ? [{ delivery: 'terminal' }, [expect.stringMatching(/^Sign-in code for ada@example\.com: \d{6}$/)]]
      : [{ code: 'mail_failed' }, []],
  );
});

test('an access token lasts an hour, and the refresh token then gives a new pair', async () => {
  const user = await server.signIn();
  wait(HOUR + MINUTE);
  await expect(accountOf(user.accessToken)).rejects.toMatchObject({ status: 401 });
  const renewed = await refresh(user.refreshToken);
  expect(renewed.refreshToken).not.toBe(user.refreshToken);
  expect(await accountOf(renewed.accessToken)).toMatchObject({ id: user.userId, email: user.email });
});

test('neither token does the work of the other', async () => {
  const user = await server.signIn();
  await expect(accountOf(user.refreshToken)).rejects.toMatchObject({ status: 401 });
  await expect(refresh(user.accessToken)).rejects.toMatchObject({ status: 401 });
});

test('a refresh whose answer was lost can be repeated at once', async () => {
  const user = await server.signIn();
  await refresh(user.refreshToken);
  const second = await refresh(user.refreshToken);
  wait(DAY);
  expect(await refresh(second.refreshToken)).toMatchObject({ userId: user.userId });
});

test('reuse after the grace period ends that session and no other', async () => {
  const phone = await server.signIn();
  const laptop = await server.signIn(phone.email);
  const renewed = await refresh(phone.refreshToken);
  wait(3 * MINUTE);
  await expect(refresh(phone.refreshToken)).rejects.toMatchObject({ status: 401 });
  await expect(accountOf(renewed.accessToken)).rejects.toMatchObject({ status: 401 });
  await expect(accountOf(laptop.accessToken)).resolves.toMatchObject({ id: phone.userId });
});

test('signing out ends both tokens at once', async () => {
  const user = await server.signIn();
  await server.anonymous.call(endSession, { body: { refreshToken: user.refreshToken } });
  await expect(accountOf(user.accessToken)).rejects.toMatchObject({ status: 401 });
  await expect(refresh(user.refreshToken)).rejects.toMatchObject({ status: 401 });
});

test('the hourly job forgets old codes and sessions, and keeps live ones', async () => {
  await issueCode(server.platform.db, 'idle@example.com', async () => {});
  wait(100 * DAY);
  const { userId } = await server.signIn();
  const { db, jobs } = server.platform;
  await jobs.enqueue(tidyJob, {});
  await expect.poll(() => db.select().from(emailCodes)).toEqual([]);
  expect(await db.select().from(sessions)).toMatchObject([{ userId }]);
});
