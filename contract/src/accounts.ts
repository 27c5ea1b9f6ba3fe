import { z } from 'zod';
import { Language } from './languages';
import { Currency, Id, Instant, text } from './primitives';
import { route } from './route';
import { Color, StyleTag } from './vocabulary';

export const BodyType = z.enum(['rectangle', 'triangle', 'inverted_triangle', 'hourglass', 'oval']);
export type BodyType = z.infer<typeof BodyType>;

export const SkinTone = z.enum(['fair', 'light', 'medium', 'tan', 'brown', 'deep']);
export type SkinTone = z.infer<typeof SkinTone>;

export const Undertone = z.enum(['warm', 'cool', 'neutral']);
export type Undertone = z.infer<typeof Undertone>;

export const Profile = z.object({
  heightCm: z.int().min(100).max(230).nullish(),
  bodyType: BodyType.nullish(),
  skinTone: SkinTone.nullish(),
  undertone: Undertone.nullish(),
  styleTags: z.array(StyleTag).max(8).default([]),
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

export const Session = z.object({ accessToken: z.string(), refreshToken: z.string(), userId: Id });
export type Session = z.infer<typeof Session>;

const Email = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const sendEmailCode = route({
  method: 'POST',
  path: '/auth/email',
  summary: 'Send a six-digit sign-in code',
  public: true,
  body: z.object({ email: Email, language: Language.optional() }),
  response: z.object({ delivery: z.enum(['mail', 'terminal']) }),
});

export const createSession = route({
  method: 'POST',
  path: '/auth/session',
  summary: 'Sign in',
  public: true,
  body: z.object({ provider: z.literal('email'), email: Email, code: z.string().regex(/^\d{6}$/) }),
  response: Session,
});

export const refreshSession = route({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Exchange a refresh token for a new pair of tokens',
  public: true,
  body: z.object({ refreshToken: z.string().max(500) }),
  response: Session,
});
