import { createSession, endSession, getAccount, refreshSession, sendEmailCode } from '@outfit/contract';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { createClient, startTestServer, type TestServer } from '../../test/support';
import { codeIn } from '../../test/support/client';
import { tidyJob } from '.';
import { emailCodes, sessions } from './tables';
import { DAY, HOUR, MINUTE } from './time';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterEach(() => void vi.useRealTimers());
afterAll(() => server.close());

const wait = (ms: number) => vi.setSystemTime(Date.now() + ms);
const send = (email: string) => server.anonymous.call(sendEmailCode, { body: { email } });
const enter = (email: string, code: string) =>
  server.anonymous.call(createSession, { body: { provider: 'email', email, code } });
const refresh = (refreshToken: string) => server.anonymous.call(refreshSession, { body: { refreshToken } });
const accountOf = (accessToken: string) => createClient(server.url, accessToken).call(getAccount);
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

async function codeFor(email: string) {
  await send(email);
  return codeIn(server.printed, email)!;
}

describe('e-mail codes', () => {
  test('without a mail server the code and its address share one line of the terminal', async () => {
    expect(await send(' Ada@Example.com ')).toEqual({ delivery: 'terminal' });
    expect(server.printed.at(-1)).toMatch(/^Sign-in code for ada@example\.com: \d{6}$/);
  });

  test('an address reaches the same account however it is typed', async () => {
    const { userId } = await server.signIn('same@example.com');
    expect(await enter('SAME@example.com ', await codeFor('same@example.com'))).toMatchObject({ userId });
  });

  test('a code works once, even when sent twice at the same moment', async () => {
    const code = await codeFor('once@example.com');
    const outcomes = await Promise.allSettled([
      enter('once@example.com', code),
      enter('once@example.com', code),
    ]);
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('a code works only for its own address', async () => {
    await expect(enter('stranger@example.com', await codeFor('owner@example.com'))).rejects.toMatchObject({
      status: 401,
    });
  });

  test('a code expires after ten minutes', async () => {
    const code = await codeFor('late@example.com');
    wait(11 * MINUTE);
    await expect(enter('late@example.com', code)).rejects.toMatchObject({ code: 'code_expired' });
  });

  test('a typing mistake is forgiven', async () => {
    const code = await codeFor('typo@example.com');
    await expect(enter('typo@example.com', otherThan(code))).rejects.toMatchObject({ code: 'code_wrong' });
    await expect(enter('typo@example.com', code)).resolves.toHaveProperty('accessToken');
  });

  test('only five guesses are looked at, however many arrive together', async () => {
    const code = await codeFor('guess@example.com');
    const refusals = await Promise.all(
      Array.from({ length: 12 }, () =>
        enter('guess@example.com', otherThan(code)).catch((error) => error.code),
      ),
    );
    expect(refusals.filter((refusal) => refusal === 'code_wrong')).toHaveLength(5);
    await expect(enter('guess@example.com', code)).rejects.toMatchObject({ code: 'code_expired' });
  });

  test('an address gets five codes in a quarter of an hour and fifteen in a day', async () => {
    for (const hoursToWait of [0.25, 0.25, 23.5]) {
      for (let sent = 0; sent < 5; sent++) await send('flood@example.com');
      const refused = await server.anonymous.send(sendEmailCode, { body: { email: 'flood@example.com' } });
      expect(refused.status).toBe(429);
      expect(Number(refused.headers.get('retry-after')) / 3600).toBeCloseTo(hoursToWait, 1);
      wait(15 * MINUTE + 1000);
    }
  });

  test.each(['', 'nobody', 'a@b', 'a@example.com\nBcc: b@example.com', 'a@example.com, b@example.com'])(
    'refuses the address %j',
    (email) => expect(send(email)).rejects.toMatchObject({ code: 'invalid_request' }),
  );
});

describe('tokens', () => {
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
    wait(100 * DAY);
    const { userId } = await server.signIn();
    const { db, jobs } = server.platform;
    await jobs.enqueue(tidyJob, {});
    await expect.poll(() => db.select().from(emailCodes)).toEqual([]);
    expect(await db.select().from(sessions)).toMatchObject([{ userId }]);
  });
});
