import type { Language, News, NotificationPrefs, PushPlatform } from '@outfit/contract';
import { index, jsonb, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { sessions, users } from '../accounts/tables';

export const notificationPrefs = pgTable('notification_prefs', {
  userId: uuid('user_id')
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  prefs: jsonb('prefs').$type<NotificationPrefs>().notNull(),
});

/** Tied to a session, so that a phone hears nothing more of whoever has signed out on it. */
export const devices = pgTable(
  'devices',
  {
    token: text('token').primaryKey(),
    sessionId: uuid('session_id')
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    platform: text('platform').$type<PushPlatform>().notNull(),
    language: text('language').$type<Language>().notNull(),
  },
  (table) => [index('devices_session').on(table.sessionId)],
);

/** The latest news of each category that no push could carry. */
export const notices = pgTable(
  'notices',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    category: text('category').$type<News['category']>().notNull(),
    id: uuid('id').notNull(),
    news: jsonb('news').$type<News>().notNull(),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.category] })],
);
