import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { fileHolding } from '../settings';
import { renewed } from './renewed';
import { type Push, PUSH_TIMEOUT_MS, type PushOutcome, type PushSender } from './types';

const ServiceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().transform((key) => createPrivateKey(key)),
  token_uri: z.url(),
});

export const FcmSettings = z.object({
  FCM_SERVICE_ACCOUNT_FILE: fileHolding("a service account's JSON key", (text) =>
    ServiceAccount.parse(JSON.parse(text)),
  ),
  FCM_URL: z.url().default('https://fcm.googleapis.com'),
});

const Refusal = z.object({
  error: z.object({
    message: z.string(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

// Google's access tokens last an hour.
const TOKEN_AGE_MS = 45 * 60_000;

async function outcomeOf(response: Response): Promise<PushOutcome> {
  const text = await response.text();
  if (response.ok) return { status: 'sent' };
  if (response.status === 429 || response.status >= 500) {
    const retryAfterSeconds = Math.max(60, Number(response.headers.get('retry-after')) || 0);
    return { status: 'busy', reason: response.statusText, retryAfterSeconds };
  }
  // A bare 404 can also be a wrong project, which is no reason to forget a device.
  const { message, details } = Refusal.parse(JSON.parse(text)).error;
  return details.some(({ errorCode }) => errorCode === 'UNREGISTERED')
    ? { status: 'gone' }
    : { status: 'refused', reason: message };
}

export function fcmSender(settings: z.output<typeof FcmSettings>): PushSender {
  const account = settings.FCM_SERVICE_ACCOUNT_FILE;

  const bearer = renewed(TOKEN_AGE_MS, async () => {
    const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/firebase.messaging' })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(account.client_email)
      .setAudience(account.token_uri)
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign(account.private_key);
    const response = await fetch(account.token_uri, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
      signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Google refused the service account: ${await response.text()}`);
    return z.object({ access_token: z.string() }).parse(await response.json()).access_token;
  });

  async function post(token: string, { title, body, category, data }: Push): Promise<PushOutcome> {
    // expo-notifications shows `message`, and reads the app's data from `body`.
    const fields = { title, message: body, channelId: category, body: JSON.stringify(data) };
    const response = await fetch(`${settings.FCM_URL}/v1/projects/${account.project_id}/messages:send`, {
      method: 'POST',
      headers: { authorization: `Bearer ${await bearer()}`, 'content-type': 'application/json' },
      // At normal priority a dozing phone would hold a data message back.
      body: JSON.stringify({ message: { token, data: fields, android: { priority: 'HIGH' } } }),
      signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
    });
    return outcomeOf(response);
  }

  return {
    send: (token, push) =>
      post(token, push).catch((error: Error) => ({
        status: 'busy',
        reason: error.message,
        retryAfterSeconds: 60,
      })),
    close: async () => {},
  };
}
