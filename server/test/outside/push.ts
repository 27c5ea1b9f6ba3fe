import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { createServer as createHttp2Server } from 'node:http2';
import type { AddressInfo, Server } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { scratchFolder } from '../support';

// Stand-ins written from Apple's and Google's documents. The start of a device token chooses the answer.

type Answer = [status: number, body?: object, headers?: Record<string, string>];

const fcmError = (code: number, errorCode?: string): object => ({
  error: {
    code,
    message: errorCode ?? 'Requested entity was not found.',
    details: errorCode
      ? [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }]
      : undefined,
  },
});

const APNS_REFUSALS: Record<string, Answer> = {
  gone: [410, { reason: 'Unregistered', timestamp: 1 }],
  misplaced: [400, { reason: 'BadDeviceToken' }],
  busy: [503, { reason: 'ServiceUnavailable' }],
};
const FCM_REFUSALS: Record<string, Answer> = {
  gone: [404, fcmError(404, 'UNREGISTERED')],
  misplaced: [404, fcmError(404)],
  busy: [429, fcmError(429, 'QUOTA_EXCEEDED'), { 'retry-after': '900' }],
};

async function listen(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export async function startPushServices() {
  const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const googleKey = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const received: { token: string; payload: any }[] = [];
  const credentials = new Set<string>();
  let grants = 0;

  async function answerAsApple(headers: Record<string, any>, body: string): Promise<Answer> {
    const token = /^\/3\/device\/(.+)$/.exec(headers[':path'])?.[1];
    const jwt = headers.authorization.replace(/^bearer /, '');
    const verified = await jwtVerify(jwt, appleKey.publicKey, {
      issuer: 'TEAM123456',
      maxTokenAge: '1h',
    }).catch(() => {});
    if (!token || headers[':method'] !== 'POST') return [404, { reason: 'BadPath' }];
    if (verified?.protectedHeader.kid !== 'PUSHKEY123') return [403, { reason: 'InvalidProviderToken' }];
    if (headers['apns-topic'] !== 'example.outfit') return [400, { reason: 'BadTopic' }];
    if (headers['apns-push-type'] !== 'alert') return [400, { reason: 'InvalidPushType' }];
    if (Buffer.byteLength(body) > 4096) return [413, { reason: 'PayloadTooLarge' }];
    credentials.add(jwt);
    const refusal = APNS_REFUSALS[token.split('-')[0]!];
    if (!refusal) received.push({ token, payload: JSON.parse(body) });
    return refusal ?? [200];
  }

  async function answerAsGoogle(
    path: string,
    authorization: string | undefined,
    body: string,
  ): Promise<Answer> {
    if (path === '/token') {
      const form = new URLSearchParams(body);
      const expected = { issuer: 'push@example.com', audience: `${googleUrl}/token` };
      const verified = await jwtVerify(form.get('assertion')!, googleKey.publicKey, expected).catch(() => {});
      const valid =
        form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
        verified?.payload.scope === 'https://www.googleapis.com/auth/firebase.messaging';
      grants++;
      return valid ? [200, { access_token: 'granted', expires_in: 3599 }] : [400, { error: 'invalid_grant' }];
    }
    if (authorization !== 'Bearer granted') return [401, fcmError(401)];
    if (path !== '/v1/projects/outfit/messages:send') return [404, fcmError(404)];
    const { token, ...payload } = JSON.parse(body).message;
    if (Object.values(payload.data).some((value) => typeof value !== 'string'))
      return [400, fcmError(400, 'INVALID_ARGUMENT')];
    const refusal = FCM_REFUSALS[token.split('-')[0]];
    if (!refusal) received.push({ token, payload });
    return refusal ?? [200, { name: 'projects/outfit/messages/1' }];
  }

  const apple = createHttp2Server(async (request, response) => {
    const [status, body] = await answerAsApple(request.headers, await text(request));
    response.writeHead(status).end(body ? JSON.stringify(body) : '');
  });
  const connections: { close(done: () => void): void }[] = [];
  apple.on('session', (session) => connections.push(session));
  const google = createServer(async (request, response) => {
    const [status, body, headers] = await answerAsGoogle(
      request.url!,
      request.headers.authorization,
      await text(request),
    );
    response.writeHead(status, headers).end(JSON.stringify(body));
  });
  const [appleUrl, googleUrl] = await Promise.all([listen(apple), listen(google)]);

  const folder = await scratchFolder();
  const pem = { type: 'pkcs8', format: 'pem' } as const;
  const account = {
    project_id: 'outfit',
    client_email: 'push@example.com',
    private_key: googleKey.privateKey.export(pem),
    token_uri: `${googleUrl}/token`,
  };
  await writeFile(join(folder, 'apns.p8'), appleKey.privateKey.export(pem));
  await writeFile(join(folder, 'fcm.json'), JSON.stringify(account));

  return {
    env: {
      APNS_URL: appleUrl,
      APNS_KEY_FILE: join(folder, 'apns.p8'),
      APNS_KEY_ID: 'PUSHKEY123',
      APPLE_TEAM_ID: 'TEAM123456',
      APPLE_BUNDLE_ID: 'example.outfit',
      FCM_URL: googleUrl,
      FCM_SERVICE_ACCOUNT_FILE: join(folder, 'fcm.json'),
    },
    sentTo: (token: string) => received.filter((push) => push.token === token).map(({ payload }) => payload),
    credentialsUsed: () => ({ apple: credentials.size, google: grants }),
    hangUp: () =>
      Promise.all(connections.splice(0).map((session) => new Promise<void>((done) => session.close(done)))),
    async close() {
      apple.close();
      google.close();
      google.closeAllConnections();
      await rm(folder, { recursive: true });
    },
  };
}
