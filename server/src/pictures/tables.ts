import { index, jsonb, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { bytea } from '../db/columns';
import type { Appearance } from '../vision/describe/types';

/** Pictures that wardrobe items and looks keep, apart from the scan or shop that they came from. */
export const pictures = pgTable(
  'pictures',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Derived from the content, so keeping a picture twice stores it once. */
    id: uuid('id').notNull(),
    appearance: jsonb('appearance').$type<Omit<Appearance, 'embedding'>>(),
    /** 32-bit floats. */
    embedding: bytea('embedding'),
    embedderId: text('embedder_id'),
    /** When it was first found that no record shows it. */
    unusedSince: timestamp('unused_since', { withTimezone: true }),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('pictures_by_embedder').on(table.embedderId),
  ],
);
