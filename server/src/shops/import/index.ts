import { and, eq } from 'drizzle-orm';
import { EMBEDDER_ID } from '../../vision/describe/types';
import type { Feed } from '../feeds';
import { removeLongWithdrawn, retireSampleShop } from '../removal';
import { skipLines } from '../report';
import { SKIP } from '../rules/skip';
import { ShopError } from '../shop-error';
import { products, type Shop, shops } from '../tables';
import type { ImportReport } from '../types';
import { indexPictures } from './indexing';
import type { PictureSource } from './picture-source';
import { updatePrices, withdrawAllBut } from './prices';
import type { Catalogue, ImportRun } from './run';

const nothingToOffer = ({ skipped }: ImportReport): ShopError =>
  new ShopError(['Nothing in the feed can be offered.', ...skipLines(skipped)].join('\n'));

/** Makes a shop's products those of a feed that has been read whole. */
export async function applyFeed(
  catalogue: Catalogue,
  shop: Shop,
  feed: Feed,
  pictures: PictureSource,
  progress: ImportRun['progress'],
): Promise<ImportReport> {
  const { db } = catalogue;
  const { rows, terminated, readAt } = feed;
  const report: ImportReport = {
    rows,
    terminated,
    embedderId: EMBEDDER_ID,
    offered: 0,
    embedded: 0,
    withdrawn: 0,
    skipped: [],
  };
  const run: ImportRun = { ...catalogue, shop, feed, pictures, report, progress };
  const thisShop = eq(shops.id, shop.id);

  await db.update(shops).set({ endedAt: null }).where(thisShop);
  const survey = await updatePrices(run);
  const hasSoldOut = report.skipped.some(({ reason }) => reason === SKIP.soldOut);
  if (survey.kept.size + survey.unindexed.length === 0 && !hasSoldOut) throw nothingToOffer(report);

  // A feed that shares nothing with the last one replaces it only once some of it has proved usable.
  let settled = false;
  async function settle(): Promise<void> {
    if (settled) return;
    settled = true;
    await withdrawAllBut(run, survey.kept);
    await db.update(shops).set({ readAt }).where(thisShop);
    if (!shop.sample) await retireSampleShop(catalogue);
  }

  if (survey.kept.size > 0 || (hasSoldOut && shop.report)) await settle();
  await indexPictures(run, survey, settle);
  if (!settled) throw nothingToOffer(report);

  await removeLongWithdrawn(catalogue, shop.id);
  report.offered = await db.$count(products, and(eq(products.shopId, shop.id), products.inStock));
  await db
    .update(shops)
    .set({ report, error: null, endedAt: new Date(), settings: shop.settings, name: shop.name })
    .where(thisShop);
  return report;
}
