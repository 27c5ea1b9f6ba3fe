import { isDeepStrictEqual } from 'node:util';
import { and, eq, getTableColumns, gt, inArray } from 'drizzle-orm';
import pMap from 'p-map';
import { isOfferable, type OfferableProduct } from '../feeds/products';
import { counted } from '../report';
import { countSkip, isSkip, SKIP } from '../rules/skip';
import { priceHistory, products, unwearablePictures } from '../tables';
import { idOf, type ImportRun, inBatches, type Listed, listedOf, pictureVersionOf } from './run';

export interface Survey {
  /** Known products that the feed still offers. */
  kept: Set<string>;
  /** The places in the feed, in order, of products whose picture is new or changed. */
  unindexed: number[];
}

interface Placed {
  product: OfferableProduct;
  place: number;
}

const BATCH = 200;
const {
  embedding: _embedding,
  appearance: _appearance,
  pictureSignature: _signature,
  ...lightColumns
} = getTableColumns(products);

async function relist(
  { db, feed }: ImportRun,
  known: Listed & { id: string },
  listed: Listed,
): Promise<void> {
  if (isDeepStrictEqual(known, { ...known, ...listed })) return;
  const { price, currency } = listed;
  await db.transaction(async (tx) => {
    await tx
      .update(products)
      .set({ ...listed, updatedAt: new Date() })
      .where(eq(products.id, known.id));
    if (price !== known.price || currency !== known.currency) {
      await tx
        .insert(priceHistory)
        .values({ product: known.id, readAt: feed.readAt, price, currency })
        .onConflictDoNothing();
    }
  });
}

async function surveyBatch(
  run: ImportRun,
  batch: Placed[],
  unwearable: ReadonlySet<string>,
  survey: Survey,
): Promise<void> {
  const ids = batch.map(({ product }) => idOf(run.shop, product));
  const rows = await run.db.select(lightColumns).from(products).where(inArray(products.id, ids));
  const knownById = new Map(rows.map((row) => [row.id, row]));
  const pictures = await pMap(batch, ({ product }) => run.pictures.find(product.picture), { concurrency: 8 });

  for (const [at, { product, place }] of batch.entries()) {
    const [id, picture] = [ids[at]!, pictures[at]!];
    const known = knownById.get(id);
    const version = isSkip(picture) ? undefined : pictureVersionOf(product, picture);
    if (version && unwearable.has(version)) {
      countSkip(run.report.skipped, { reason: SKIP.pictureUnwearable }, product.productId);
      continue;
    }
    if (version && version !== known?.pictureVersion) survey.unindexed.push(place);
    // A known product whose picture has gone missing keeps our copy.
    if (known) {
      survey.kept.add(id);
      await relist(run, known, listedOf(product));
    } else if (isSkip(picture)) countSkip(run.report.skipped, picture, product.productId);
  }
}

/** Brings known products up to date, ahead of the slow work on pictures. */
export async function updatePrices(run: ImportRun): Promise<Survey> {
  const rejected = await run.db
    .select()
    .from(unwearablePictures)
    .where(eq(unwearablePictures.shopId, run.shop.id));
  const unwearable = new Set(rejected.map((row) => row.pictureVersion));
  const survey: Survey = { kept: new Set(), unindexed: [] };
  let count = 0;
  for await (const batch of inBatches(run.feed.products(), BATCH)) {
    for (const { skip, productId } of batch) if (skip) countSkip(run.report.skipped, skip, productId);
    const offerable = batch.flatMap((product, at) =>
      isOfferable(product) ? [{ product, place: count + at }] : [],
    );
    await surveyBatch(run, offerable, unwearable, survey);
    count += batch.length;
    run.progress(() => `Checked ${counted(count, 'product')}`);
  }
  return survey;
}

export async function withdraw({ db, report }: ImportRun, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const { length } = await db
    .update(products)
    .set({ inStock: false, updatedAt: new Date() })
    .where(and(inArray(products.id, ids), products.inStock))
    .returning({ id: products.id });
  report.withdrawn += length;
}

/** Stops offering whatever has sold out or left the feed. */
export async function withdrawAllBut(run: ImportRun, kept: ReadonlySet<string>): Promise<void> {
  for (let after: string | undefined; ;) {
    const page = await run.db
      .select({ id: products.id })
      .from(products)
      .where(
        and(eq(products.shopId, run.shop.id), products.inStock, after ? gt(products.id, after) : undefined),
      )
      .orderBy(products.id)
      .limit(BATCH);
    if (page.length === 0) return;
    await withdraw(
      run,
      page.map(({ id }) => id).filter((id) => !kept.has(id)),
    );
    after = page.at(-1)?.id;
  }
}
