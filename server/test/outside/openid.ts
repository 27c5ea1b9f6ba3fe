import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';
import { scratchFolder } from '../support';

/** A local OpenID provider, and the settings that make it the server's Apple and Google. */
export async function startOpenIdProvider() {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');
  const service = new OAuth2Service(issuer);
  const revocations: Record<string, string>[] = [];
  const http = createServer(async (request, response) => {
    if (request.url !== '/revoke') return service.requestHandler(request, response);
    revocations.push(Object.fromEntries(new URLSearchParams(await text(request))));
    response.end();
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const url = (issuer.url = `http://127.0.0.1:${(http.address() as AddressInfo).port}`);

  const folder = await scratchFolder();
  const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  await writeFile(join(folder, 'apple.p8'), appleKey.privateKey.export({ type: 'pkcs8', format: 'pem' }));

  let claims = {};
  service.on('beforeTokenSigning', (token) => Object.assign(token.payload, claims));

  return {
    url,
    service,
    revocations,
    applePublicKey: appleKey.publicKey,
    env: {
      APPLE_ISSUER: url,
      APPLE_CLIENT_ID: 'example.outfit.web',
      APPLE_BUNDLE_ID: 'example.outfit',
      APPLE_TEAM_ID: 'TEAM123456',
      APPLE_KEY_ID: 'KEY1234567',
      APPLE_KEY_FILE: join(folder, 'apple.p8'),
      GOOGLE_ISSUER: url,
      GOOGLE_CLIENT_ID: 'google-web',
      GOOGLE_CLIENT_SECRET: 'google-secret',
      GOOGLE_APP_CLIENT_IDS: 'google-ios, google-android',
    },
    /** Who signs in next in the browser. */
    actAs: (person: object) => void (claims = person),
    idToken: (payload: object) =>
      issuer.buildToken({ scopesOrTransform: (_, base) => Object.assign(base, payload) }),
    async close() {
      http.close();
      http.closeAllConnections();
      await rm(folder, { recursive: true });
    },
  };
}
