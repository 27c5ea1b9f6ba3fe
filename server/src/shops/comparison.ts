import { arrangeOffers, Id, type Listing } from '@outfit/contract';
import { and, arrayOverlaps, desc, eq, inArray, or } from 'drizzle-orm';
import type { Db } from '../db';
import { nearestProducts } from '../offers/search';
import { offerColumns, offerFields } from './offer-fields';
import { signaturesAgree } from './picture';
import { priceHistory, type Product, products, shops } from './tables';

const LOOKALIKES = 30;
const MOST_CANDIDATES = 200;
/** Loose, since saving a picture again moves its embedding; the signature decides. */
const SAME_PICTURE_COSINE = 0.65;
const PRICE_CHANGES = 60;

async function lookalikesOf(db: Db, { category, embedding }: Product): Promise<string[]> {
  const nearest = await nearestProducts(db, Float32Array.from(embedding), { category }, LOOKALIKES);
  return nearest.filter(({ cosine }) => cosine >= SAME_PICTURE_COSINE).map(({ id }) => id);
}

async function historyOf(db: Db, id: string, currency: string): Promise<Listing['history']> {
  const changes = await db
    .select()
    .from(priceHistory)
    .where(and(eq(priceHistory.product, id), eq(priceHistory.currency, currency)))
    .orderBy(desc(priceHistory.readAt))
    .limit(PRICE_CHANGES);
  return changes.reverse().map(({ readAt, price }) => ({ at: readAt.toISOString(), price }));
}

/** One product wherever it is in stock, known by GTIN, by brand and part number, or by its picture. Undefined for an unknown id. */
export async function listingsOf(db: Db, id: string): Promise<Listing[] | undefined> {
  const [product] = Id.safeParse(id).success
    ? await db.select().from(products).where(eq(products.id, id))
    : [];
  if (!product) return undefined;
  const { identityKeys, category, pictureId } = product;
  const candidates = await db
    .select({
      ...offerColumns,
      sizes: products.sizes,
      identityKeys: products.identityKeys,
      signature: products.pictureSignature,
    })
    .from(products)
    .innerJoin(shops, eq(shops.id, products.shopId))
    .where(
      and(
        products.inStock,
        or(
          identityKeys.length > 0 ? arrayOverlaps(products.identityKeys, identityKeys) : undefined,
          // One photo of an outfit can serve both its top and its trousers.
          and(eq(products.pictureId, pictureId), eq(products.category, category)),
          inArray(products.id, [product.id, ...(await lookalikesOf(db, product))]),
        ),
      ),
    )
    .orderBy(desc(eq(products.id, product.id)), products.price)
    .limit(MOST_CANDIDATES);

  const sharesKey = (other: Pick<Product, 'identityKeys'>): boolean =>
    other.identityKeys.some((key) => identityKeys.includes(key));
  const storeOf = ({ shopId, merchant }: Pick<Product, 'shopId' | 'merchant'>): string =>
    `${shopId} ${merchant}`;
  // A store that lists it twice appears once. In its own store, a twin is another colour under one photo.
  const stores = new Set([storeOf(product)]);
  const same = [...candidates.filter(sharesKey), ...candidates.filter((other) => !sharesKey(other))].filter(
    (other) => {
      if (other.id === product.id) return true;
      if (
        stores.has(storeOf(other)) ||
        !(sharesKey(other) || signaturesAgree(other.signature, product.pictureSignature))
      )
        return false;
      stores.add(storeOf(other));
      return true;
    },
  );
  const listings = same.map(async (row): Promise<Listing> => ({
    ...offerFields(row),
    matchType: 'exact',
    similarity: 1,
    sizes: row.sizes,
    history: await historyOf(db, row.id, row.currency),
  }));
  return arrangeOffers(await Promise.all(listings), product.currency);
}
