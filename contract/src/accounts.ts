import { z } from 'zod';
import { Language, LanguageTag } from './languages';
import { Currency, Id, Instant, OWNER, text } from './primitives';
import { route } from './route';
import { Color } from './vocabulary';

export const BodyType = z.enum(['rectangle', 'triangle', 'inverted_triangle', 'hourglass', 'oval']);
export type BodyType = z.infer<typeof BodyType>;

export const SkinTone = z.enum(['fair', 'light', 'medium', 'tan', 'brown', 'deep']);
export type SkinTone = z.infer<typeof SkinTone>;

export const SKIN_SWATCHES: Record<SkinTone, string> = {
  fair: '#F7E1D2',
  light: '#EDC7A7',
  medium: '#D6A57C',
  tan: '#B47C52',
  brown: '#855433',
  deep: '#4E2F20',
};

export const Undertone = z.enum(['warm', 'cool', 'neutral']);
export type Undertone = z.infer<typeof Undertone>;

export const Profile = z.object({
  heightCm: z.int().min(100).max(230).nullish(),
  bodyType: BodyType.nullish(),
  skinTone: SkinTone.nullish(),
  undertone: Undertone.nullish(),
  /** Those of `StyleTag` weigh on looks; any others are only kept. */
  styleTags: z.array(text(40)).max(30).default([]),
  dislikedColors: z.array(Color).max(20).default([]),
  genderPresentation: z.enum(['feminine', 'masculine', 'neutral']).nullish(),
  city: text(100).nullish(),
  timeZone: text(60).nullish(),
  /** Unset follows the device. */
  language: Language.nullish(),
  currency: Currency.nullish(),
  units: z.enum(['metric', 'imperial']).nullish(),
  updatedAt: Instant,
});
export type Profile = z.infer<typeof Profile>;

const DEPARTMENTS = { feminine: 'women', masculine: 'men', neutral: undefined } as const;

/** Whose products to offer; nothing means everybody's. */
export const departmentFor = (
  profile?: Pick<Profile, 'genderPresentation'> | null,
): 'women' | 'men' | undefined => DEPARTMENTS[profile?.genderPresentation ?? 'neutral'];

export const Session = z.object({ accessToken: z.string(), refreshToken: z.string(), userId: Id });
export type Session = z.infer<typeof Session>;

export const Email = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const EmailCode = z.string().regex(/^\d{6}$/);

export const Provider = z.enum(['apple', 'google']);
export type Provider = z.infer<typeof Provider>;

export const APP_SCHEME = 'outfitfinder';

/** Where the phone app waits for the end of a sign-in in the browser. */
export const APP_SIGN_IN_URI = `${APP_SCHEME}://signed-in`;

/** Opens the phone app, which asks whether to use that server. */
export const connectLink = (serverUrl: string): string =>
  `${APP_SCHEME}://connect?server=${encodeURIComponent(serverUrl)}`;

/** An OAuth authorization endpoint with PKCE, which passes the browser on to the provider. */
export const authorizePath = (provider: Provider): string => `/auth/${provider}/authorize`;

export const getSignInOptions = route({
  method: 'GET',
  path: '/auth/providers',
  summary: 'The sign-in providers that this server offers besides e-mail',
  public: true,
  response: z.object({ providers: z.array(Provider) }),
});

export const sendEmailCode = route({
  method: 'POST',
  path: '/auth/email',
  summary: 'Send a six-digit sign-in code',
  public: true,
  body: z.object({ email: Email, language: LanguageTag.optional() }),
  response: z.object({ delivery: z.enum(['mail', 'terminal']) }),
});

export const Credentials = z.union([
  z.object({ provider: z.literal('email'), email: Email, code: EmailCode }),
  z.object({ provider: Provider, code: text(200), codeVerifier: text(128) }),
  z.object({
    provider: Provider,
    idToken: text(8000),
    nonce: text(200).optional(),
    /** Apple's, from which we get the token to revoke when the account is deleted. */
    authorizationCode: text(500).optional(),
  }),
]);
export type Credentials = z.infer<typeof Credentials>;

export const createSession = route({
  method: 'POST',
  path: '/auth/session',
  summary: "Sign in with an e-mail code, the code of a browser sign-in, or a provider's ID token",
  public: true,
  body: Credentials,
  response: Session,
});

const RefreshToken = z.object({ refreshToken: z.string().max(500) });

export const refreshSession = route({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Exchange a refresh token for a new pair of tokens',
  public: true,
  body: RefreshToken,
  response: Session,
});

export const endSession = route({
  method: 'POST',
  path: '/auth/sign-out',
  summary: "End a device's session, and its push notifications",
  public: true,
  body: RefreshToken,
});

const OwnedProfile = Profile.extend(OWNER);

export const getProfile = route({
  method: 'GET',
  path: '/profile',
  summary: 'The profile; 404 until one has been saved',
  response: OwnedProfile,
});

export const putProfile = route({
  method: 'PUT',
  path: '/profile',
  summary: 'Save the profile unless a newer one is stored; answers with the one that stands',
  body: Profile.extend({ language: LanguageTag.nullish() }).partial({ updatedAt: true }),
  response: OwnedProfile,
});

export const Account = z.object({ id: Id, email: z.string().nullable(), createdAt: Instant });
export type Account = z.infer<typeof Account>;

export const getAccount = route({
  method: 'GET',
  path: '/account',
  summary: 'Who is signed in',
  response: Account,
});

export const exportAccount = route({
  method: 'GET',
  path: '/account/export',
  summary: "A zip of the account's records and pictures",
  response: 'zip',
});

export const deleteAccount = route({
  method: 'DELETE',
  path: '/account',
  summary: 'Delete the account with all its records and files',
});
