import formBody from '@fastify/formbody';
import { APP_SIGN_IN_URI, authorizePath, type Provider, text } from '@outfit/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Db } from '../../db';
import { ApiError, toApiError } from '../../http/api-error';
import type { Platform } from '../../platform';
import { hashOf, newSecret } from '../secrets';
import type { Identity, OpenIdProvider } from './openid';
import { ticketsOfKind } from './tickets';

// Apple cannot send a browser back to an app, so the server stands between the two: the provider's
// answer comes here, and the app gets a code of ours that only the holder of its PKCE verifier can use.

const AppRequest = z.object({
  redirect_uri: text(300),
  state: text(200),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});
type AppRequest = z.infer<typeof AppRequest>;

const ProviderAnswer = z.object({
  state: text(200),
  code: text(2000).optional(),
  error: text(200).optional(),
});

const CANCELLED = ['access_denied', 'user_cancelled_authorize'];
const LIMITED = { rateLimit: { max: 60 } };

const attempts = ticketsOfKind<{ name: Provider; nonce: string; app: AppRequest }>('attempt', 15);
const results = ticketsOfKind<{ name: Provider; challenge: string; identity: Identity }>('result', 2);

const backToApp = (app: AppRequest, outcome: { code: string } | { error: string }): string =>
  `${app.redirect_uri}?${new URLSearchParams({ ...outcome, state: app.state })}`;

export function serveBrowserFlow(
  fastify: FastifyInstance,
  { db, settings, log }: Platform,
  name: Provider,
  provider: OpenIdProvider,
): void {
  const callbackPath = `/auth/${name}/callback`;
  const redirectUri = new URL(callbackPath, settings.PUBLIC_URL).href;
  const ourApps = [APP_SIGN_IN_URI, new URL('/', settings.PUBLIC_URL).href];

  function reportFailure(app: AppRequest, err: unknown): string {
    log.warn({ err, provider: name }, 'A sign-in failed');
    return backToApp(app, { error: toApiError(err).code });
  }

  async function begin(app: AppRequest): Promise<string> {
    if (!ourApps.includes(app.redirect_uri)) {
      throw new ApiError('invalid_request', `redirect_uri must be ${ourApps.join(' or ')}`);
    }
    const nonce = newSecret();
    const state = await attempts.issue(db, { name, nonce, app });
    return provider.authorizeUrl({ state, nonce, redirectUri }).catch((error) => reportFailure(app, error));
  }

  async function finish({ state, code, error = '' }: z.infer<typeof ProviderAnswer>): Promise<string> {
    const attempt = await attempts.redeem(db, state);
    if (attempt?.name !== name)
      throw new ApiError('provider_refused', 'This sign-in has expired. Start again.');
    const { app, nonce } = attempt;
    if (!code)
      return backToApp(app, { error: CANCELLED.includes(error) ? 'access_denied' : 'provider_refused' });
    try {
      const identity = await provider.redeemCode({ code, nonce, redirectUri });
      return backToApp(app, {
        code: await results.issue(db, { name, challenge: app.code_challenge, identity }),
      });
    } catch (failure) {
      return reportFailure(app, failure);
    }
  }

  void fastify.register(async (scope) => {
    await scope.register(formBody);
    scope.get<{ Querystring: AppRequest }>(
      authorizePath(name),
      { config: LIMITED, schema: { querystring: AppRequest } },
      async ({ query }, reply) => reply.redirect(await begin(query)),
    );
    scope.get<{ Querystring: z.infer<typeof ProviderAnswer> }>(
      callbackPath,
      { config: LIMITED, schema: { querystring: ProviderAnswer } },
      async ({ query }, reply) => reply.redirect(await finish(query)),
    );
    scope.post<{ Body: z.infer<typeof ProviderAnswer> }>(
      callbackPath,
      { config: LIMITED, schema: { body: ProviderAnswer } },
      async ({ body }, reply) => reply.redirect(await finish(body), 303),
    );
  });
}

export async function redeemBrowserCode(
  db: Db,
  name: Provider,
  code: string,
  verifier: string,
): Promise<Identity> {
  const result = await results.redeem(db, code);
  if (result?.name !== name || result.challenge !== hashOf(verifier)) {
    throw new ApiError('provider_refused', 'This code is wrong, used or expired.');
  }
  return result.identity;
}
