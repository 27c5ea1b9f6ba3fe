import type { Color, Department, GarmentType, TrendCard, TrendId } from '@outfit/contract';
import { and, count, countDistinct, desc, eq, gt, gte, inArray, max, type SQL, sql } from 'drizzle-orm';
import { DAY, fromNow } from '../accounts/time';
import type { Db } from '../db';
import { scanItems } from '../scans/tables';
import { products, shops } from '../shops/tables';

export interface Trend extends Pick<TrendCard, 'id' | 'reason' | 'sample'> {
  pictureId: string;
}

/** With fewer, a card would tell of what one person scans. */
const FEWEST_SCANNERS = 5;
const SCANNED_WITHIN = 14 * DAY;
/** Counted back from the newest product, so that a catalogue that never changes still has its newest. */
const NEW_WITHIN = 30 * DAY;
const MOST_CARDS = 10;

export const productColor = sql<Color>`${products.appearance} ->> 'color'`;

/** A card names only a colour and a type, so a plain product pictures it best. */
const isPatterned = sql`${products.appearance} ->> 'pattern' <> 'plain'`;

export const offeredTo = (department: Department | undefined): SQL | undefined =>
  and(eq(products.inStock, true), department && inArray(products.department, [department, 'unisex']));

const idOf = ({ color, type }: { color: Color | null; type: GarmentType | null }): TrendId =>
  `${color}-${type}` as TrendId;

async function countScanners(db: Db): Promise<Map<TrendId, number>> {
  const scanners = countDistinct(scanItems.userId);
  const rows = await db
    .select({ color: scanItems.color, type: scanItems.type, scanners })
    .from(scanItems)
    .where(gt(scanItems.createdAt, fromNow(-SCANNED_WITHIN)))
    .groupBy(scanItems.color, scanItems.type)
    .having(gte(scanners, FEWEST_SCANNERS));
  return new Map(rows.map((row) => [idOf(row), row.scanners]));
}

/** Those that can be bought: first the most scanned, then those with most new products, one of each type. */
export async function countTrends(db: Db, department: Department | undefined): Promise<Trend[]> {
  const [newest] = await db
    .select({ latest: max(products.createdAt) })
    .from(products)
    .where(offeredTo(department));
  if (!newest?.latest) return [];
  const isNew = gt(products.createdAt, new Date(newest.latest.getTime() - NEW_WITHIN));
  const arrivals = count(sql`case when ${isNew} then 1 end`);
  const stocked = await db
    .select({
      color: productColor,
      type: products.type,
      arrivals,
      sample: sql<boolean>`bool_or(${shops.sample})`,
      pictureId: sql<string>`(array_agg(${products.pictureId} order by ${isPatterned}, ${products.createdAt} desc, ${products.id}))[1]`,
    })
    .from(products)
    .innerJoin(shops, eq(shops.id, products.shopId))
    .where(offeredTo(department))
    .groupBy(productColor, products.type)
    .orderBy(desc(arrivals), desc(max(products.createdAt)), products.type, productColor);

  const scanners = await countScanners(db);
  const scannersOf = (group: (typeof stocked)[number]): number => scanners.get(idOf(group)) ?? 0;
  const shownTypes = new Set<GarmentType>();
  const trends: Trend[] = [];
  for (const group of stocked.sort((a, b) => scannersOf(b) - scannersOf(a))) {
    const scanned = scannersOf(group) > 0;
    if (!scanned && (group.arrivals === 0 || shownTypes.has(group.type))) continue;
    shownTypes.add(group.type);
    trends.push({
      id: idOf(group),
      reason: scanned ? 'scanned' : 'new',
      sample: group.sample,
      pictureId: group.pictureId,
    });
  }
  return trends.slice(0, MOST_CARDS);
}
