import { once } from 'node:events';
import { type ClientHttp2Session, connect, type IncomingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { privateKeyFile } from '../settings';
import { renewed } from './renewed';
import { type Push, PUSH_TIMEOUT_MS, type PushOutcome, type PushSender } from './types';

export const ApnsSettings = z.object({
  APNS_KEY_FILE: privateKeyFile,
  APNS_KEY_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_BUNDLE_ID: z.string(),
  APNS_URL: z.url().default('https://api.push.apple.com'),
});

// Apple refuses a token older than an hour, and tokens that change more often than every 20 minutes.
const TOKEN_AGE_MS = 40 * 60_000;

function outcomeOf(status: number, reason: string): PushOutcome {
  // BadDeviceToken is a 400, and may only mean that APNS_URL names the other environment.
  if (status === 410) return { status: 'gone' };
  if (status === 429) return { status: 'busy', reason, retryAfterSeconds: 60 };
  if (status >= 500) return { status: 'busy', reason, retryAfterSeconds: 15 * 60 };
  return { status: 'refused', reason };
}

export function apnsSender(settings: z.output<typeof ApnsSettings>): PushSender {
  const bearer = renewed(TOKEN_AGE_MS, () =>
    new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: settings.APNS_KEY_ID })
      .setIssuer(settings.APPLE_TEAM_ID)
      .setIssuedAt()
      .sign(settings.APNS_KEY_FILE),
  );
  let connection: ClientHttp2Session | undefined;

  async function post(token: string, { title, body, category, data }: Push): Promise<PushOutcome> {
    const authorization = `bearer ${await bearer()}`;
    if (!connection || connection.closed || connection.destroyed) {
      // Each of its requests reports the error too.
      connection = connect(settings.APNS_URL).on('error', () => {});
    }
    const signal = AbortSignal.timeout(PUSH_TIMEOUT_MS);
    const request = connection.request(
      {
        ':method': 'POST',
        ':path': `/3/device/${token}`,
        authorization,
        'apns-topic': settings.APPLE_BUNDLE_ID,
        'apns-push-type': 'alert',
      },
      { signal },
    );
    // expo-notifications reads the app's data from the top-level `body`.
    request.end(JSON.stringify({ aps: { alert: { title, body }, 'thread-id': category }, body: data }));
    const [headers] = (await once(request, 'response', { signal })) as [IncomingHttpHeaders];
    const status = Number(headers[':status']);
    // Read to its end even when empty, or a late reset would be an error that nobody handles.
    const answer = await text(request);
    return status === 200 ? { status: 'sent' } : outcomeOf(status, answer);
  }

  return {
    send: (token, push) =>
      post(token, push).catch((error: Error) => {
        connection?.close();
        return { status: 'busy', reason: error.message, retryAfterSeconds: 60 };
      }),
    close: async () => connection?.destroy(),
  };
}
