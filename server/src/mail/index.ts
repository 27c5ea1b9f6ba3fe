import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { type Environment, readSettings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  language: string;
}

export type SendMail = (mail: Mail) => Promise<void>;

const MailSettings = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  PUBLIC_URL: z.url().optional(),
});

// Somebody is watching a spinner, and Nodemailer would wait for minutes.
const TIMEOUTS = { connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 15_000 };

/** Nothing when no mail server is set. */
export function openMail(env: Environment): SendMail | undefined {
  const { SMTP_URL, MAIL_FROM, PUBLIC_URL } = readSettings(MailSettings, env);
  if (!SMTP_URL) return undefined;
  const url = new URL(SMTP_URL);
  // A password never crosses a network in the clear, unless the address says requireTLS=false.
  const requireTLS = url.password !== '' && !/^(localhost|127\.0\.0\.1|\[::1\])$/.test(url.hostname);
  for (const [name, value] of Object.entries({ ...TIMEOUTS, requireTLS })) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  const transport = createTransport(url.href);
  const from =
    MAIL_FROM ?? `Ai Outfit Finder <no-reply@${PUBLIC_URL ? new URL(PUBLIC_URL).hostname : 'localhost'}>`;
  return async ({ language, ...mail }) => {
    await transport.sendMail({ ...mail, from, headers: { 'Content-Language': language } });
  };
}
