import type { RecordKind, Records } from '@outfit/contract';
import { bigint, boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';

/** The standing version of each wardrobe item, stylebook and plan. Deletions stay, for devices that were away. */
export const records = pgTable(
  'records',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text('kind').$type<RecordKind>().notNull(),
    id: uuid('id').notNull(),
    /** Rises in the order in which one user's writes commit; a cursor is the last one that a device has seen. */
    revision: bigint('revision', { mode: 'number' }).notNull(),
    deleted: boolean('deleted').notNull(),
    /** Of the body, so that a page can be sized without reading it. */
    bytes: integer('bytes').notNull(),
    body: jsonb('body').$type<Records[RecordKind]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.kind, table.id] }),
    index('records_changes').on(table.userId, table.kind, table.revision),
  ],
);
