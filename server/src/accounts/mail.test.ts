import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createSession, sendEmailCode } from '@outfit/contract';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../test/support';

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
afterAll(() => server.close().then(() => smtp.close()));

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
  await expect(
    server.anonymous.call(createSession, { body: { provider: 'email', email, code } }),
  ).resolves.toHaveProperty('userId');
});

test('an outage is reported, uses up no sends, and leaves the earlier code working', async () => {
  const email = 'patient@example.com';
  const send = () => server.anonymous.call(sendEmailCode, { body: { email } });
  await send();
  const [code] = inbox.at(-1)!.subject!.match(/^\d{6}(?= is your sign-in code$)/)!;
  refusing = true;
  for (let tries = 0; tries < 6; tries++) await expect(send()).rejects.toMatchObject({ code: 'mail_failed' });
  await expect(
    server.anonymous.call(createSession, { body: { provider: 'email', email, code } }),
  ).resolves.toHaveProperty('userId');
});
