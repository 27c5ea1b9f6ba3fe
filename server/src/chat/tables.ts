import type { Find } from '@outfit/contract';
import { foreignKey, index, jsonb, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import type { PhotoItem } from './photos';
import type { Topic } from './topic';

const owner = () =>
  uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const chatThreads = pgTable(
  'chat_threads',
  {
    userId: owner(),
    id: uuid('id').notNull(),
    title: text('title').notNull(),
    /** What a follow-up refers to. */
    topic: jsonb('topic').$type<Topic>(),
    updatedAt: timestamp('updated_at', { withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** A message with its reply, stored together so that neither can exist without the other. */
export const chatExchanges = pgTable(
  'chat_exchanges',
  {
    userId: uuid('user_id').notNull(),
    threadId: uuid('thread_id').notNull(),
    /** The id of the user's message. */
    id: uuid('id').notNull(),
    question: text('question').notNull(),
    imageId: uuid('image_id'),
    answer: text('answer').notNull(),
    stylebookId: uuid('stylebook_id'),
    finds: jsonb('finds').$type<Find[]>().notNull(),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.threadId, table.id] }),
    foreignKey({
      columns: [table.userId, table.threadId],
      foreignColumns: [chatThreads.userId, chatThreads.id],
    }).onDelete('cascade'),
  ],
);

export const chatImages = pgTable(
  'chat_images',
  {
    userId: owner(),
    id: uuid('id').notNull(),
    items: jsonb('items').$type<PhotoItem[]>().notNull(),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('chat_images_age').on(table.createdAt),
  ],
);
