import type { Profile, Provider } from '@outfit/contract';
import { index, integer, jsonb, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { Identity } from './providers/openid';

/** Every table that holds a user's data refers here with `onDelete: 'cascade'`. */
export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  /** Only ever a verified address, since signing in with it reaches this account. */
  email: text('email').unique(),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
});

export const profiles = pgTable('profiles', {
  userId: uuid('user_id')
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  profile: jsonb('profile').$type<Profile>().notNull(),
});

export const identities = pgTable(
  'identities',
  {
    provider: text('provider').$type<Provider>().notNull(),
    subject: text('subject').notNull(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    grant: jsonb('grant').$type<Identity['grant']>(),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index('identities_user').on(table.userId),
  ],
);

/** One sign-in on one device. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

export const tokens = pgTable(
  'tokens',
  {
    hash: text('hash').primaryKey(),
    kind: text('kind').$type<'access' | 'refresh'>().notNull(),
    sessionId: uuid('session_id')
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
    /** When a refresh token was first exchanged. */
    spentAt: timestamp('spent_at', { withTimezone: true }),
  },
  (table) => [index('tokens_session').on(table.sessionId)],
);

/** The codes sent to an address since it last signed in. Only the newest works; the rest count as sends. */
export const emailCodes = pgTable(
  'email_codes',
  {
    id: integer('id').primaryKey().generatedAlwaysAsIdentity(),
    email: text('email').notNull(),
    hash: text('hash').notNull(),
    guesses: integer('guesses').notNull().default(0),
    sentAt: timestamp('sent_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('email_codes_email').on(table.email)],
);

/** Short-lived steps of a sign-in with Apple or Google. */
export const signInTickets = pgTable('sign_in_tickets', {
  hash: text('hash').primaryKey(),
  content: jsonb('content').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});
