import type {
  Box,
  Category,
  Color,
  ErrorCode,
  GarmentType,
  Pattern,
  ScanSource,
  ScanStatus,
} from '@outfit/contract';
import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { bytea } from '../db/columns';
import type { Match } from '../offers';
import type { Appearance } from '../vision/describe/types';
import type { Told } from '../vision/types';

/** The app chooses a scan's id, so ids are unique only within an account. */
export const scans = pgTable(
  'scans',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid('id').notNull(),
    source: text('source').$type<ScanSource>().notNull(),
    status: text('status').$type<ScanStatus>().notNull(),
    errorCode: text('error_code').$type<ErrorCode>(),
    imageHash: text('image_hash').notNull(),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
    revision: integer('revision').notNull().default(1),
    createdAt: timestamp('created_at', { withTimezone: true, precision: 3 }).notNull().defaultNow(),
    /** The time limit runs from here; a retry moves it. */
    startedAt: timestamp('started_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('scans_by_age').on(table.userId, table.createdAt, table.id),
    index('scans_in_progress')
      .on(table.startedAt)
      .where(sql`${table.status} = 'analysing'`),
  ],
);

/** The columns from `type` to `embedding` are empty until the item is described. */
export const scanItems = pgTable(
  'scan_items',
  {
    id: uuid('id').primaryKey(),
    userId: uuid('user_id').notNull(),
    scanId: uuid('scan_id').notNull(),
    position: integer('position').notNull(),
    category: text('category').$type<Category>().notNull(),
    box: jsonb('box').$type<Box>().notNull(),
    confidence: doublePrecision('confidence').notNull(),
    person: integer('person'),
    maskWidth: integer('mask_width').notNull(),
    maskHeight: integer('mask_height').notNull(),
    mask: bytea('mask').notNull(),
    type: text('type').$type<GarmentType>(),
    color: text('color').$type<Color>(),
    pattern: text('pattern').$type<Pattern>(),
    appearance: jsonb('appearance').$type<Omit<Appearance, 'embedding'>>(),
    embedding: bytea('embedding'),
    matches: jsonb('matches').$type<Match[]>().notNull().default([]),
    /** What the user said that it is. */
    told: jsonb('told').$type<Told>().notNull().default({}),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    foreignKey({ columns: [table.userId, table.scanId], foreignColumns: [scans.userId, scans.id] }).onDelete(
      'cascade',
    ),
    index('scan_items_by_scan').on(table.userId, table.scanId),
    index('scan_items_by_age').on(table.createdAt),
  ],
);
