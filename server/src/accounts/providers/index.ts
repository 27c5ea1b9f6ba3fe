import type { Provider } from '@outfit/contract';
import { type JWTPayload, SignJWT } from 'jose';
import { z } from 'zod';
import { type Environment, privateKeyFile, readSettings } from '../../settings';
import { openIdProvider, type OpenIdProvider } from './openid';

export type Providers = Partial<Record<Provider, OpenIdProvider>>;

const AppleSettings = z.object({
  PUBLIC_URL: z.url('Apple sends users back to this address'),
  APPLE_CLIENT_ID: z.string(),
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_KEY_FILE: privateKeyFile,
  APPLE_ISSUER: z.url().default('https://appleid.apple.com'),
});

const GoogleSettings = z.object({
  PUBLIC_URL: z.url('Google sends users back to this address'),
  GOOGLE_CLIENT_ID: z.string(),
  GOOGLE_CLIENT_SECRET: z.string(),
  GOOGLE_APP_CLIENT_IDS: z.string().optional(),
  GOOGLE_ISSUER: z.url().default('https://accounts.google.com'),
});

// Apple has sent this claim both as a boolean and as a string.
const saysVerified = (claims: JWTPayload): boolean => String(claims.email_verified) === 'true';

function apple(settings: z.output<typeof AppleSettings>): OpenIdProvider {
  return openIdProvider({
    issuers: [settings.APPLE_ISSUER],
    clientIds: [settings.APPLE_CLIENT_ID, ...(settings.APPLE_BUNDLE_ID ? [settings.APPLE_BUNDLE_ID] : [])],
    authorizeParameters: { scope: 'email', response_mode: 'form_post' },
    clientSecret: (clientId) =>
      new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID })
        .setIssuer(settings.APPLE_TEAM_ID)
        .setSubject(clientId)
        .setAudience(settings.APPLE_ISSUER)
        .setIssuedAt()
        .setExpirationTime('5m')
        .sign(settings.APPLE_KEY_FILE),
    vouchesForEmail: saysVerified,
    wantsRevocation: true,
  });
}

const google = (settings: z.output<typeof GoogleSettings>): OpenIdProvider =>
  openIdProvider({
    issuers: [settings.GOOGLE_ISSUER, new URL(settings.GOOGLE_ISSUER).host],
    clientIds: [settings.GOOGLE_CLIENT_ID, ...(settings.GOOGLE_APP_CLIENT_IDS?.match(/[^\s,]+/g) ?? [])],
    authorizeParameters: { scope: 'openid email', prompt: 'select_account' },
    clientSecret: async () => settings.GOOGLE_CLIENT_SECRET,
    // Any other address may have changed hands since Google checked it.
    vouchesForEmail: (claims) =>
      saysVerified(claims) && (Boolean(claims.hd) || /@gmail\.com$/i.test(String(claims.email))),
    wantsRevocation: false,
  });

export const configuredProviders = (env: Environment): Providers => ({
  ...(env.APPLE_CLIENT_ID && { apple: apple(readSettings(AppleSettings, env)) }),
  ...(env.GOOGLE_CLIENT_ID && { google: google(readSettings(GoogleSettings, env)) }),
});
