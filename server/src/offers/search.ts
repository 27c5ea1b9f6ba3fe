import type { Category, Color, Department, GarmentType, Money, Offer, Pattern } from '@outfit/contract';
import { and, desc, eq, inArray, innerProduct, lte, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db';
import { offerColumns, offerFields } from '../shops/offer-fields';
import { products, shops, type Product } from '../shops/tables';
import { EMBEDDER_ID, type Appearance } from '../vision/describe/types';
import { dot } from '../vision/describe/vectors';

export interface ProductFilter {
  category: Category;
  types?: readonly GarmentType[];
  colors?: readonly Color[];
  patterns?: readonly Pattern[];
  /** Unisex products belong to every department. */
  department?: Department;
  budget?: Money;
  shopId?: string;
}

/** A product near a query, with what ranking needs of it. */
export interface Neighbour extends Pick<Product, 'id' | 'shopId' | 'groupId' | 'pictureId' | 'appearance'> {
  cosine: number;
}

export interface FoundProduct extends Pick<Product, 'category' | 'type' | 'department'> {
  offer: Offer;
  appearance: Appearance;
}

function conditionsOf({
  category,
  types,
  colors,
  patterns,
  department,
  budget,
  shopId,
}: ProductFilter): SQL | undefined {
  return and(
    eq(products.category, category),
    products.inStock,
    eq(products.embedderId, EMBEDDER_ID),
    types?.length ? inArray(products.type, [...types]) : undefined,
    colors?.length ? inArray(sql`${products.appearance}->>'color'`, [...colors]) : undefined,
    patterns?.length ? inArray(sql`${products.appearance}->>'pattern'`, [...patterns]) : undefined,
    department && inArray(products.department, [department, 'unisex']),
    budget && and(eq(products.currency, budget.currency), lte(products.price, budget.price)),
    shopId === undefined ? undefined : eq(products.shopId, shopId),
  );
}

/** The products in stock that pass the filter, nearest first. */
export async function nearestProducts(
  db: Db,
  embedding: Float32Array,
  filter: ProductFilter,
  limit: number,
): Promise<Neighbour[]> {
  const { id, shopId, groupId, pictureId, appearance } = products;
  // Half precision is all that the column keeps, and shorter numbers parse faster.
  const distance = innerProduct(
    products.embedding,
    Array.from(embedding, (value) => Number(value.toPrecision(4))),
  );
  const nearestBy = (order: SQL): Promise<Neighbour[]> =>
    db
      .select({
        id,
        shopId,
        groupId,
        pictureId,
        appearance,
        cosine: sql`${distance}`.mapWith((negated) => -negated),
      })
      .from(products)
      .where(conditionsOf(filter))
      .orderBy(order)
      .limit(limit);

  const found = await nearestBy(distance);
  // Few products pass the filter, then, and the index may have missed some. Adding 0 keeps it out of the plan.
  if (found.length < limit) return nearestBy(sql`(${distance}) + 0`);
  return found.sort((a, b) => b.cosine - a.cosine);
}

/** Nearest to `embedding` first, or newest first without one. */
export async function searchProducts(
  db: Db,
  { embedding, limit, ...filter }: ProductFilter & { embedding?: Float32Array; limit: number },
): Promise<FoundProduct[]> {
  const nearest = embedding && (await nearestProducts(db, embedding, filter, limit));
  const { category, type, department, appearance } = products;
  const rows = await db
    .select({ ...offerColumns, category, type, department, appearance, embedding: products.embedding })
    .from(products)
    .innerJoin(shops, eq(shops.id, products.shopId))
    .where(
      nearest
        ? inArray(
            products.id,
            nearest.map(({ id }) => id),
          )
        : conditionsOf(filter),
    )
    .orderBy(desc(products.createdAt), products.id)
    .limit(limit);
  return rows
    .map((row): FoundProduct => ({
      offer: {
        ...offerFields(row),
        matchType: 'alternative',
        similarity: embedding ? dot(embedding, row.embedding) : 0,
      },
      category: row.category,
      type: row.type,
      department: row.department,
      appearance: { ...row.appearance, embedding: Float32Array.from(row.embedding) },
    }))
    .sort((a, b) => b.offer.similarity - a.offer.similarity);
}
