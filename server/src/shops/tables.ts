import { CATEGORIES, type Category, type Department, type GarmentType } from '@outfit/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  halfvec,
  index,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { type Appearance, EMBEDDING_SIZE } from '../vision/describe/types';
import type { FeedSettings, ImportReport } from './types';

export const shops = pgTable('shops', {
  id: uuid('id').primaryKey().defaultRandom(),
  name: text('name').notNull(),
  /** An absolute path or an address. */
  source: text('source').notNull().unique(),
  settings: jsonb('settings').$type<FeedSettings>().notNull().default({}),
  sample: boolean('sample').notNull().default(false),
  /** When its prices were last read. Kept here so that a refresh need not rewrite unchanged products. */
  readAt: timestamp('read_at', { withTimezone: true }).notNull().defaultNow(),
  /** When the last import ended, well or badly; null while one is unfinished. */
  endedAt: timestamp('ended_at', { withTimezone: true }),
  /** Of the last import that went well. */
  report: jsonb('report').$type<ImportReport>(),
  error: text('error'),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
});

/** One design in one colour, with its sizes merged. A row is written only once its picture is embedded. */
export const products = pgTable(
  'products',
  {
    /** Derived from the shop and the product's place in its feed, so it survives refreshes. */
    id: uuid('id').primaryKey(),
    shopId: uuid('shop_id')
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    /** The feed's own id. */
    productId: text('product_id').notNull(),
    /** Shared by the colours of one design within a shop. */
    groupId: text('group_id').notNull(),
    title: text('title').notNull(),
    brand: text('brand').notNull(),
    /** The seller, where a feed carries several. */
    merchant: text('merchant'),
    url: text('url').notNull(),
    category: text('category').$type<Category>().notNull(),
    type: text('type').$type<GarmentType>().notNull(),
    department: text('department').$type<Department>().notNull(),
    price: numeric('price').notNull(),
    wasPrice: numeric('was_price'),
    saleEndsAt: timestamp('sale_ends_at', { withTimezone: true }),
    currency: text('currency').notNull(),
    /** Those in stock. */
    sizes: text('sizes').array().notNull(),
    /** False once sold out or gone from the feed. Only true rows may be offered. */
    inStock: boolean('in_stock').notNull(),
    /** `gtin:…` and `mpn:…`. Products that share one are the same product. */
    identityKeys: text('identity_keys').array().notNull(),
    /** Names our stored copy by its content. */
    pictureId: text('picture_id').notNull(),
    /** Changes when the picture must be fetched and read again. */
    pictureVersion: text('picture_version').notNull(),
    /** A tiny thumbnail, which recognises the picture after another shop has resized it. */
    pictureSignature: text('picture_signature').notNull(),
    embedding: halfvec('embedding', { dimensions: EMBEDDING_SIZE }).notNull(),
    embedderId: text('embedder_id').notNull(),
    appearance: jsonb('appearance').$type<Omit<Appearance, 'embedding'>>().notNull(),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
    updatedAt: timestamp('updated_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    index('products_shop').on(table.shopId, table.id),
    index('products_picture').on(table.pictureId),
    index('products_identity').using('gin', table.identityKeys),
    index('products_kind').on(table.category, table.type),
    // Every search is within a category, so each has its own smaller index.
    ...CATEGORIES.map((category) =>
      index(`products_nearest_${category}`)
        .using('hnsw', table.embedding.op('halfvec_ip_ops'))
        .where(sql.raw(`category = '${category}'`)),
    ),
  ],
);

/** One row for each change of price. */
export const priceHistory = pgTable(
  'price_history',
  {
    product: uuid('product')
      .notNull()
      .references(() => products.id, { onDelete: 'cascade' }),
    readAt: timestamp('read_at', { withTimezone: true }).notNull(),
    price: numeric('price').notNull(),
    currency: text('currency').notNull(),
  },
  (table) => [primaryKey({ columns: [table.product, table.readAt] })],
);

/** Pictures that show nothing to wear, remembered so that a refresh does not embed them again. */
export const unwearablePictures = pgTable(
  'unwearable_pictures',
  {
    shopId: uuid('shop_id')
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    pictureVersion: text('picture_version').notNull(),
  },
  (table) => [primaryKey({ columns: [table.shopId, table.pictureVersion] })],
);

export type Shop = typeof shops.$inferSelect;
export type Product = typeof products.$inferSelect;
