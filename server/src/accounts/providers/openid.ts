import { createRemoteJWKSet, type JWTPayload, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { ApiError } from '../../http/api-error';

/** What lets us end our access at the provider when the account is deleted. */
export interface Grant {
  clientId: string;
  refreshToken: string;
}

export interface Identity {
  subject: string;
  /** Only where the provider vouches that this person owns it. */
  verifiedEmail?: string;
  grant?: Grant;
}

/** How one provider differs from plain OpenID Connect. */
export interface ProviderRules {
  /** Every spelling of the issuer; the first is its address. */
  issuers: string[];
  /** The browser flow's client first, then those of native apps. */
  clientIds: [string, ...string[]];
  authorizeParameters: Record<string, string>;
  clientSecret(clientId: string): Promise<string>;
  vouchesForEmail(claims: JWTPayload): boolean;
  wantsRevocation: boolean;
}

export interface OpenIdProvider {
  authorizeUrl(request: { state: string; nonce: string; redirectUri: string }): Promise<string>;
  redeemCode(request: { code: string; nonce: string; redirectUri: string }): Promise<Identity>;
  verifyToken(request: { idToken: string; nonce?: string; authorizationCode?: string }): Promise<Identity>;
  revoke(grant: Grant): Promise<void>;
}

export const ID_TOKEN_MAX_AGE_SECONDS = 600;
const TIMEOUT_MS = 10_000;

const Discovery = z.object({
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  revocation_endpoint: z.url(),
  jwks_uri: z.url(),
});
const TokenAnswer = z.object({ id_token: z.string(), refresh_token: z.string().optional() });

const unreachable = (): ApiError => new ApiError('unavailable', 'The sign-in provider cannot be reached.');

async function ask(url: string, form?: Record<string, string>): Promise<Response> {
  const response = await fetch(url, {
    ...(form && { method: 'POST', body: new URLSearchParams(form) }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(() => undefined);
  if (!response || response.status >= 500) throw unreachable();
  if (!response.ok)
    throw new ApiError('provider_refused', `The provider said: ${(await response.text()).slice(0, 200)}`);
  return response;
}

export function openIdProvider(rules: ProviderRules): OpenIdProvider {
  const [browserClientId] = rules.clientIds;
  let discovered: z.infer<typeof Discovery> | undefined;
  let keys: JWTVerifyGetKey | undefined;

  const discover = async (): Promise<z.infer<typeof Discovery>> =>
    (discovered ??= Discovery.parse(
      await (await ask(`${rules.issuers[0]}/.well-known/openid-configuration`)).json(),
    ));

  const asClient = async (url: string, clientId: string, form: Record<string, string>): Promise<Response> =>
    ask(url, { ...form, client_id: clientId, client_secret: await rules.clientSecret(clientId) });

  async function verify(
    idToken: string,
    nonce: string | undefined,
  ): Promise<{ identity: Identity; clientId: string }> {
    keys ??= createRemoteJWKSet(new URL((await discover()).jwks_uri));
    const { payload } = await jwtVerify(idToken, keys, {
      algorithms: ['RS256'],
      issuer: rules.issuers,
      audience: rules.clientIds,
      requiredClaims: ['sub', 'exp'],
      maxTokenAge: ID_TOKEN_MAX_AGE_SECONDS,
      clockTolerance: 30,
    }).catch((error: NodeJS.ErrnoException) => {
      const tokenIsAtFault = /^ERR_(JWT_|JWS_|JOSE_ALG|JOSE_NOT|JWKS_NO_MATCH)/.test(error.code ?? '');
      throw tokenIsAtFault ? new ApiError('provider_refused', error.message) : unreachable();
    });
    if (payload.nonce !== nonce) throw new ApiError('provider_refused', 'The nonce does not match.');
    const vouched = typeof payload.email === 'string' && rules.vouchesForEmail(payload);
    return {
      identity: {
        subject: String(payload.sub),
        verifiedEmail: vouched ? String(payload.email).toLowerCase() : undefined,
      },
      clientId: String(payload.aud),
    };
  }

  async function exchange(
    clientId: string,
    form: Record<string, string>,
  ): Promise<{ idToken: string; grant?: Grant }> {
    const { token_endpoint } = await discover();
    const response = await asClient(token_endpoint, clientId, { ...form, grant_type: 'authorization_code' });
    const { id_token: idToken, refresh_token: refreshToken } = TokenAnswer.parse(await response.json());
    return { idToken, grant: rules.wantsRevocation && refreshToken ? { clientId, refreshToken } : undefined };
  }

  return {
    async authorizeUrl({ state, nonce, redirectUri }) {
      const url = new URL((await discover()).authorization_endpoint);
      url.search = new URLSearchParams({
        ...rules.authorizeParameters,
        response_type: 'code',
        client_id: browserClientId,
        redirect_uri: redirectUri,
        state,
        nonce,
      }).toString();
      return url.href;
    },

    async redeemCode({ code, nonce, redirectUri }) {
      const { idToken, grant } = await exchange(browserClientId, { code, redirect_uri: redirectUri });
      return { ...(await verify(idToken, nonce)).identity, grant };
    },

    async verifyToken({ idToken, nonce, authorizationCode }) {
      const { identity, clientId } = await verify(idToken, nonce);
      if (!authorizationCode || !rules.wantsRevocation) return identity;
      return { ...identity, grant: (await exchange(clientId, { code: authorizationCode })).grant };
    },

    async revoke({ clientId, refreshToken }) {
      const { revocation_endpoint } = await discover();
      await asClient(revocation_endpoint, clientId, {
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
    },
  };
}
