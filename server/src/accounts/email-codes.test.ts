import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createSession, sendEmailCode } from '@outfit/contract';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer, type TestServer } from '../../test/support';
import { MINUTE } from './time';

const inbox: ParsedMail[] = [];
let refusing = false;
let server: TestServer;

const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth: ({ username, password }, _, done) =>
    password === 'p@ss word' ? done(null, { user: username }) : done(new Error('Wrong password')),
  onRcptTo: (_address, _session, done) => done(refusing ? new Error('Try later') : null),
  onData: (stream, _, done) => void simpleParser(stream).then((mail) => (inbox.push(mail), done())),
});

beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  server = await startTestServer({
    SMTP_URL: `smtp://outfit:p%40ss%20word@127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    PUBLIC_URL: 'https://outfit.example',
    LOG_LEVEL: 'silent',
  });
});
afterEach(() => {
  vi.useRealTimers();
  refusing = false;
});
afterAll(() => server.close().then(() => smtp.close()));

const wait = (ms: number) => vi.setSystemTime(Date.now() + ms);
const send = (email: string) => server.anonymous.call(sendEmailCode, { body: { email } });
const enter = (email: string, code: string) =>
  server.anonymous.call(createSession, { body: { provider: 'email', email, code } });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

async function codeFor(email: string) {
  await send(email);
  return inbox.at(-1)!.subject!.match(/^\d{6}(?= is your sign-in code$)/)![0];
}

test("mails a code that works, in the user's language, and prints nothing", async () => {
  const email = 'layla@example.com';
  expect(await server.anonymous.call(sendEmailCode, { body: { email, language: 'ar' } })).toEqual({
    delivery: 'mail',
  });
  const mail = inbox.at(-1)!;
  const [code] = mail.text!.match(/\d{6}/)!;
  expect(mail).toMatchObject({
    subject: `${code} هو رمز تسجيل دخولك`,
    to: { text: email },
    from: { value: [{ address: 'no-reply@outfit.example' }] },
  });
  expect(server.printed).toEqual([]);
  await expect(enter(email, code)).resolves.toHaveProperty('userId');
});

test('an outage is reported, uses up no sends, and leaves the earlier code working', async () => {
  const code = await codeFor('patient@example.com');
  refusing = true;
  for (let tries = 0; tries < 6; tries++)
    await expect(send('patient@example.com')).rejects.toMatchObject({ code: 'mail_failed' });
  await expect(enter('patient@example.com', code)).resolves.toHaveProperty('userId');
});

test('an address reaches the same account however it is typed', async () => {
  const { userId } = await enter('same@example.com', await codeFor('same@example.com'));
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
