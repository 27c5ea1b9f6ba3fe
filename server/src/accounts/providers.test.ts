import { randomUUID } from 'node:crypto';
import {
  APP_SIGN_IN_URI,
  authorizePath,
  createSession,
  type Credentials,
  deleteAccount,
  getAccount,
  getSignInOptions,
  type Provider,
} from '@outfit/contract';
import { generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startOpenIdProvider } from '../../test/outside/openid';
import { createClient, startTestServer, type TestServer } from '../../test/support';
import { configuredProviders } from './providers';
import { hashOf, newSecret } from './secrets';

let server: TestServer;
let provider: Awaited<ReturnType<typeof startOpenIdProvider>>;

beforeAll(async () => {
  provider = await startOpenIdProvider();
  server = await startTestServer({
    ...provider.env,
    PUBLIC_URL: 'https://outfit.example',
    LOG_LEVEL: 'silent',
  });
});
afterAll(() => Promise.all([server.close(), provider.close()]));

const signIn = (body: Credentials) => server.anonymous.call(createSession, { body });
const visit = (url: string, init?: RequestInit) => fetch(url, { ...init, redirect: 'manual' });
const nextStop = async (url: string, init?: RequestInit) =>
  new URL((await visit(url, init)).headers.get('location')!);

function authorizeUrl(name: Provider, verifier: string, redirect_uri = APP_SIGN_IN_URI) {
  const query = {
    redirect_uri,
    state: 'from-the-app',
    code_challenge: hashOf(verifier),
    code_challenge_method: 'S256',
  };
  return `${server.url}${authorizePath(name)}?${new URLSearchParams(query)}`;
}

/** Follows the redirects as a browser would; Apple's answer arrives as a posted form. */
async function throughBrowser(name: Provider, person: object) {
  const codeVerifier = newSecret();
  provider.actAs(person);
  const atProvider = await nextStop(authorizeUrl(name, codeVerifier));
  const { pathname, search, searchParams } = await nextStop(atProvider.href);
  const callback: [string, RequestInit?] =
    name === 'apple'
      ? [server.url + pathname, { method: 'POST', body: searchParams }]
      : [server.url + pathname + search];
  const inApp = await nextStop(...callback);
  return {
    atProvider,
    callback,
    inApp,
    credentials: { provider: name, code: inApp.searchParams.get('code')!, codeVerifier },
  };
}

const withToken = async (name: Provider, claims: object, nonce?: string) =>
  signIn({
    provider: name,
    nonce,
    idToken: await provider.idToken({
      sub: randomUUID(),
      jti: randomUUID(),
      aud: name === 'apple' ? 'example.outfit' : 'google-android',
      ...claims,
    }),
  });

test('offers only the providers that are set up, and names a missing setting', async () => {
  expect(await server.anonymous.call(getSignInOptions)).toEqual({ providers: ['apple', 'google'] });
  expect(configuredProviders({})).toEqual({});
  expect(() => configuredProviders({ GOOGLE_CLIENT_ID: 'id' })).toThrow(/PUBLIC_URL.*GOOGLE_CLIENT_SECRET/);
});

describe.each(['apple', 'google'] as const)('in the browser with %s', (name) => {
  test('returns to the app, and to the same account the next time', async () => {
    const first = await throughBrowser(name, { sub: 'regular' });
    expect(first.atProvider.searchParams.get('redirect_uri')).toBe(
      `https://outfit.example/auth/${name}/callback`,
    );
    expect(first.atProvider.searchParams.get('response_mode')).toBe(name === 'apple' ? 'form_post' : null);
    expect(first.inApp.href).toMatch(/^outfitfinder:\/\/signed-in\?code=.+&state=from-the-app$/);
    const { userId } = await signIn(first.credentials);
    expect(await signIn((await throughBrowser(name, { sub: 'regular' })).credentials)).toMatchObject({
      userId,
    });
  });

  test('neither the callback nor our code works twice', async () => {
    const { callback, credentials } = await throughBrowser(name, {});
    expect((await visit(...callback)).status).toBe(401);
    await signIn(credentials);
    await expect(signIn(credentials)).rejects.toMatchObject({ code: 'provider_refused' });
  });

  test("our code is useless without the app's verifier", async () => {
    const { credentials } = await throughBrowser(name, {});
    await expect(signIn({ ...credentials, codeVerifier: newSecret() })).rejects.toMatchObject({
      code: 'provider_refused',
    });
  });

  test('sends a code nowhere but to our own apps', async () => {
    expect((await visit(authorizeUrl(name, 'v', 'https://outfit.example/'))).status).toBe(302);
    expect((await visit(authorizeUrl(name, 'v', 'https://outfit.example.other.example/'))).status).toBe(400);
  });

  test('tells the app of a cancellation, a wrong nonce and an outage', async () => {
    const errorOf = async (person: object) =>
      (await throughBrowser(name, person)).inApp.searchParams.get('error');
    provider.service.once('beforeAuthorizeRedirect', ({ url }) => {
      url.searchParams.delete('code');
      url.searchParams.set('error', name === 'apple' ? 'user_cancelled_authorize' : 'access_denied');
    });
    expect(await errorOf({})).toBe('access_denied');
    expect(await errorOf({ nonce: 'of another sign-in' })).toBe('provider_refused');
    provider.service.once('beforeResponse', (response) => (response.statusCode = 503));
    expect(await errorOf({})).toBe('unavailable');
  });
});

describe("with a provider's ID token", () => {
  test('signs in once', async () => {
    const idToken = await provider.idToken({
      sub: 'native',
      aud: 'google-ios',
      nonce: 'n',
      iss: new URL(provider.url).host,
    });
    await expect(signIn({ provider: 'google', idToken, nonce: 'n' })).resolves.toHaveProperty('refreshToken');
    await expect(signIn({ provider: 'google', idToken, nonce: 'n' })).rejects.toMatchObject({
      code: 'provider_refused',
    });
  });

  test.each([
    ['for another app', { aud: 'another-app' }],
    ['from another issuer', { iss: 'https://other.example' }],
    ['that has expired', { exp: Math.floor(Date.now() / 1000) - 100 }],
    ['issued an hour ago', { iat: Math.floor(Date.now() / 1000) - 3600 }],
    ['with another nonce', { nonce: 'other' }],
    ['with no subject', { sub: undefined }],
  ])('refuses one %s', (_, claims) =>
    expect(withToken('apple', claims)).rejects.toMatchObject({ code: 'provider_refused' }),
  );

  test('refuses one that the provider did not sign, and text that is no token', async () => {
    const selfSigned = await new SignJWT({ sub: 'a', aud: 'google-web', iss: provider.url })
      .setProtectedHeader({ alg: 'RS256' })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign((await generateKeyPair('RS256')).privateKey);
    for (const idToken of [selfSigned, 'nonsense']) {
      await expect(signIn({ provider: 'google', idToken })).rejects.toMatchObject({
        code: 'provider_refused',
      });
    }
  });
});

describe('joining accounts', () => {
  test.each([
    ['apple', 'example.com', { email_verified: 'true' }, true],
    ['apple', 'example.com', { email_verified: 'false' }, false],
    ['apple', 'example.com', {}, false],
    ['google', 'gmail.com', { email_verified: true }, true],
    ['google', 'example.com', { email_verified: true, hd: 'example.com' }, true],
    ['google', 'example.com', { email_verified: true }, false],
    ['google', 'example.com', { email_verified: false, hd: 'example.com' }, false],
  ] as const)('%s, at %s, with %j: %s, whichever comes first', async (name, domain, claims, joined) => {
    const [early, late] = [`a${randomUUID()}@${domain}`, `b${randomUUID()}@${domain}`];
    const byMail = await server.signIn(early);
    expect((await withToken(name, { ...claims, email: early.toUpperCase() })).userId === byMail.userId).toBe(
      joined,
    );

    const byProvider = await withToken(name, { ...claims, email: late });
    expect((await server.signIn(late)).userId === byProvider.userId).toBe(joined);
    expect(await createClient(server.url, byProvider.accessToken).call(getAccount)).toMatchObject({
      email: joined ? late : null,
    });
  });
});

test("deleting an account revokes Apple's token, with a client secret as Apple describes it", async () => {
  let refreshToken;
  provider.service.once('beforeResponse', ({ body }) => (refreshToken = body.refresh_token));
  const { accessToken } = await signIn((await throughBrowser('apple', { sub: 'leaver' })).credentials);
  await createClient(server.url, accessToken).call(deleteAccount);

  await expect
    .poll(() => provider.revocations)
    .toMatchObject([{ token: refreshToken, client_id: 'example.outfit.web' }]);
  const { protectedHeader } = await jwtVerify(
    provider.revocations[0]!.client_secret!,
    provider.applePublicKey,
    {
      issuer: 'TEAM123456',
      subject: 'example.outfit.web',
      audience: provider.url,
      requiredClaims: ['iat', 'exp'],
    },
  );
  expect(protectedHeader).toEqual({ alg: 'ES256', kid: 'KEY1234567' });
});
