import { and, eq, inArray, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { pMapIterable } from 'p-map';
import { EMBEDDER_ID } from '../../vision/describe/types';
import { PhotoError } from '../../vision/photo/photo-error';
import { isOfferable, type OfferableProduct } from '../feeds/products';
import { productPictureKey } from '../offer-fields';
import { copyPicture, type ProductPicture } from '../picture';
import { removeUnusedPictures } from '../removal';
import { countSkip, isSkip, SKIP, type Skip } from '../rules/skip';
import { priceHistory, type Product, products, unwearablePictures } from '../tables';
import { type Survey, withdraw } from './prices';
import { idOf, type ImportRun, inBatches, listedOf, pictureVersionOf, readingKeyOf } from './run';

type Seen = Pick<Product, 'category' | 'type' | 'embedding' | 'appearance'>;
type Pictured = Seen & Pick<Product, 'pictureId' | 'pictureVersion' | 'pictureSignature' | 'embedderId'>;

/** Those that may not have reached the database yet. The colours of one design often share a photo. */
type RecentReadings = LRUCache<string, Promise<Seen | Skip>>;

interface Indexed {
  id: string;
  product: OfferableProduct;
  pictured: Pictured;
}

/** Enough to keep the models busy while others download. */
const PICTURES_AT_ONCE = 8;
/** What an interruption can lose. */
const BATCH = 16;

/** A picture that only moved, or that another product shares, is not embedded again. */
async function seenBefore(
  { db }: ImportRun,
  product: OfferableProduct,
  picture: ProductPicture,
): Promise<Seen | undefined> {
  const { category, type, embedding, appearance } = products;
  const [twin] = await db
    .select({ category, type, embedding, appearance })
    .from(products)
    .where(
      and(
        eq(products.pictureId, picture.id),
        sql`starts_with(${products.pictureVersion}, ${readingKeyOf(product)})`,
      ),
    )
    .limit(1);
  return twin;
}

async function see(
  { vision, report }: ImportRun,
  { category, type }: OfferableProduct,
  picture: ProductPicture,
): Promise<Seen | Skip> {
  const reading = await vision.readProduct(picture.jpeg, { category, type });
  report.embedded++;
  if (!reading.wearable) return { reason: SKIP.pictureUnwearable };
  const { embedding, ...appearance } = reading.appearance;
  return {
    category: reading.category,
    type: appearance.type,
    embedding: Array.from(embedding),
    appearance,
  };
}

async function readPicture(
  run: ImportRun,
  product: OfferableProduct,
  unsaved: RecentReadings,
): Promise<Pictured | Skip> {
  const found = await run.pictures.find(product.picture);
  if (isSkip(found)) return found;
  const bytes = await found.load();
  if (isSkip(bytes)) return bytes;
  const picture = await copyPicture(bytes);

  const pictureVersion = pictureVersionOf(product, found);
  const sameReading = readingKeyOf(product) + picture.id;
  const seeing =
    unsaved.get(sameReading) ??
    seenBefore(run, product, picture).then((twin) => twin ?? see(run, product, picture));
  unsaved.set(sameReading, seeing);
  const seen = await seeing;
  if (isSkip(seen)) {
    if (seen.reason === SKIP.pictureUnwearable) {
      await run.db
        .insert(unwearablePictures)
        .values({ shopId: run.shop.id, pictureVersion })
        .onConflictDoNothing();
    }
    return seen;
  }
  await run.files.put(productPictureKey(picture.id), picture.jpeg);
  return {
    ...seen,
    pictureId: picture.id,
    pictureVersion,
    pictureSignature: picture.signature,
    embedderId: EMBEDDER_ID,
  };
}

async function insertNew({ db, shop, feed }: ImportRun, batch: Indexed[]): Promise<void> {
  if (batch.length === 0) return;
  await db.transaction(async (tx) => {
    await tx.insert(products).values(
      batch.map(({ id, product, pictured }) => ({
        id,
        shopId: shop.id,
        ...listedOf(product),
        ...pictured,
      })),
    );
    await tx.insert(priceHistory).values(
      batch.map(({ id, product: { price, currency } }) => ({
        product: id,
        readAt: feed.readAt,
        price,
        currency,
      })),
    );
  });
}

async function replacePictures(run: ImportRun, batch: Indexed[]): Promise<void> {
  if (batch.length === 0) return;
  const former = await run.db
    .select({ pictureId: products.pictureId })
    .from(products)
    .where(
      inArray(
        products.id,
        batch.map(({ id }) => id),
      ),
    );
  for (const { id, pictured } of batch) {
    await run.db
      .update(products)
      .set({ ...pictured, updatedAt: new Date() })
      .where(eq(products.id, id));
  }
  await removeUnusedPictures(run, former);
}

/** Saves as it goes, so that an interrupted import resumes with what is left. */
export async function indexPictures(
  run: ImportRun,
  { kept, unindexed }: Survey,
  beforeSaving: () => Promise<void>,
): Promise<void> {
  const total = unindexed.length;
  if (total === 0) return;
  const unsaved: RecentReadings = new LRUCache({ max: 4 * BATCH });
  async function* waiting(): AsyncGenerator<Omit<Indexed, 'pictured'>> {
    let [place, next] = [0, 0];
    for await (const product of run.feed.products()) {
      if (place++ !== unindexed[next] || !isOfferable(product)) continue;
      yield { id: idOf(run.shop, product), product };
      if (++next === total) return;
    }
  }

  async function index({ id, product }: Omit<Indexed, 'pictured'>): Promise<Indexed[]> {
    const pictured = await readPicture(run, product, unsaved).catch((error: unknown): Skip => {
      if (error instanceof PhotoError) return { reason: SKIP.pictureDamaged, value: error.message };
      throw error;
    });
    if (!isSkip(pictured)) return [{ id, product, pictured }];
    if (pictured.reason === SKIP.pictureUnwearable) await withdraw(run, [id]);
    // A known product whose new picture cannot be had keeps the old one.
    else if (kept.has(id)) return [];
    countSkip(run.report.skipped, pictured, product.productId);
    return [];
  }

  const startedAt = Date.now();
  let done = 0;
  for await (const results of inBatches(
    pMapIterable(waiting(), index, { concurrency: PICTURES_AT_ONCE, backpressure: 2 * BATCH }),
    BATCH,
  )) {
    const batch = results.flat();
    if (batch.length > 0) await beforeSaving();
    await insertNew(
      run,
      batch.filter(({ id }) => !kept.has(id)),
    );
    await replacePictures(
      run,
      batch.filter(({ id }) => kept.has(id)),
    );

    done += results.length;
    run.progress(
      () =>
        `Indexed ${done} of ${total} pictures, about ${Math.ceil((((Date.now() - startedAt) / done) * (total - done)) / 60_000)} min left`,
    );
  }
}
