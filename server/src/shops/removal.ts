import { and, eq, inArray, lt, not, type SQL } from 'drizzle-orm';
import type { Db } from '../db';
import type { FileStore } from '../files';
import { productPictureKey } from './offer-fields';
import { products, shops } from './tables';

interface Stores {
  db: Db;
  files: FileStore;
}

const BATCH = 200;
/** A product that comes back within this time keeps its embedding and price history. */
const KEPT_WITHDRAWN_MS = 90 * 24 * 3_600_000;

/** Products share a picture's file when they share its content. */
export async function removeUnusedPictures(
  { db, files }: Stores,
  former: readonly { pictureId: string }[],
): Promise<void> {
  const unused = new Set(former.map(({ pictureId }) => pictureId));
  const used = await db
    .selectDistinct({ pictureId: products.pictureId })
    .from(products)
    .where(inArray(products.pictureId, [...unused]));
  for (const { pictureId } of used) unused.delete(pictureId);
  await Promise.all([...unused].map((pictureId) => files.remove(productPictureKey(pictureId))));
}

/** In batches, so that scans get their turn at the database. */
async function removeProducts(stores: Stores, which: SQL | undefined): Promise<void> {
  for (;;) {
    const some = stores.db.select({ id: products.id }).from(products).where(which).limit(BATCH);
    const removed = await stores.db
      .delete(products)
      .where(inArray(products.id, some))
      .returning({ pictureId: products.pictureId });
    if (removed.length === 0) return;
    await removeUnusedPictures(stores, removed);
  }
}

export const removeLongWithdrawn = (stores: Stores, shopId: string): Promise<void> =>
  removeProducts(
    stores,
    and(
      eq(products.shopId, shopId),
      not(products.inStock),
      lt(products.updatedAt, new Date(Date.now() - KEPT_WITHDRAWN_MS)),
    ),
  );

export async function removeShop(stores: Stores, shopId: string): Promise<void> {
  await removeProducts(stores, eq(products.shopId, shopId));
  await stores.db.delete(shops).where(eq(shops.id, shopId));
}

export async function retireSampleShop(stores: Stores): Promise<void> {
  for (const { id } of await stores.db.select({ id: shops.id }).from(shops).where(eq(shops.sample, true)))
    await removeShop(stores, id);
}
