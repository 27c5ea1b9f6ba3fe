import {
  type DetectedItem,
  getScanPhoto,
  Id,
  Instant,
  routePath,
  type Scan,
  type ScanResult,
} from '@outfit/contract';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../db';
import { userTopic } from '../db/signals';
import { ApiError } from '../http/api-error';
import { type Match, offersFor } from '../offers';
import type { Platform } from '../platform';
import type { MatchedItem } from './items';
import { asOfNow, isItemOf, requireScan, type ScanKey, type ScanRow } from './rows';
import { readShopper, type Shopper } from './shopper';
import { scanItems, scans } from './tables';

type ShownItem = Omit<DetectedItem, 'label' | 'offers'> & { matches: Match[] };

const { id, scanId, category, type, color, pattern, box, confidence, person } = scanItems;
const shownColumns = { id, scanId, category, type, color, pattern, box, confidence, person };

const LOOK_AGAIN_MS = 2000;
const Cursor = z.tuple([Instant, Id]);

const labelOf = ({ category, type, color, pattern }: ShownItem): string =>
  [color, pattern === 'plain' ? null : pattern, type ?? category]
    .filter(Boolean)
    .join(' ')
    .replaceAll('_', ' ');

export function toShown(item: MatchedItem, id: string, scanId: string): ShownItem {
  const { category, box, confidence, person, matches, appearance } = item;
  const { type, color, pattern } = appearance;
  return { id, scanId, category, type, color, pattern, box, confidence, person, matches };
}

/** Offers are read afresh from their matches each time, so prices and stock are today's. */
export async function withOffers(db: Db, items: ShownItem[], shopper: Shopper): Promise<DetectedItem[]> {
  const offers = await offersFor(
    db,
    items.map((item) => item.matches),
    shopper,
  );
  return items.map((item, i) => {
    const { matches, ...shown } = item;
    return {
      ...shown,
      label: labelOf(item),
      offers: offers[i]!.map((offer) => ({ ...offer, detectedItemId: item.id })),
    };
  });
}

export function toScan({ startedAt, createdAt, ...row }: ScanRow): Scan {
  return { ...row, imageUri: routePath(getScanPhoto, row), createdAt: createdAt.toISOString() };
}

async function withItems(db: Db, scan: ScanRow): Promise<ScanResult> {
  if (scan.status === 'failed') return { ...toScan(scan), items: [] };
  const [items, shopper] = await Promise.all([
    db
      .select({ ...shownColumns, matches: scanItems.matches })
      .from(scanItems)
      .where(isItemOf(scan))
      .orderBy(scanItems.position),
    readShopper(db, scan.userId),
  ]);
  return { ...toScan(scan), items: await withOffers(db, items, shopper) };
}

export const readScan = async (db: Db, userId: string, id: string): Promise<ScanResult> =>
  withItems(db, await requireScan(db, { userId, id }));

/** The scan as soon as it has a revision past `after`, or as it stands when `stop` aborts. */
export async function awaitScan(
  { db, signals }: Platform,
  key: ScanKey,
  after: number,
  stop: AbortSignal,
): Promise<ScanResult> {
  const look = async (): Promise<ScanRow | undefined> => {
    const scan = await requireScan(db, key);
    return scan.revision > after ? scan : undefined;
  };
  const scan = await signals.waitFor(userTopic(key.userId), look, { everyMs: LOOK_AGAIN_MS, stop });
  return withItems(db, scan ?? (await requireScan(db, key)));
}

export async function pageOfScans(
  db: Db,
  userId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<{ scans: (Scan & { itemCount: number })[]; cursor: string | null }> {
  const after = cursor ? Cursor.safeParse(cursor.split('_')) : undefined;
  if (after?.error) throw new ApiError('invalid_request', 'The cursor is not one that this route gave.');
  const rows = await db
    .select({
      ...getTableColumns(scans),
      itemCount: db.$count(
        scanItems,
        sql`scan_items.user_id = scans.user_id and scan_items.scan_id = scans.id`,
      ),
    })
    .from(scans)
    .where(
      and(
        eq(scans.userId, userId),
        after && sql`(${scans.createdAt}, ${scans.id}) < (${new Date(after.data[0])}, ${after.data[1]})`,
      ),
    )
    .orderBy(desc(scans.createdAt), desc(scans.id))
    .limit(limit + 1);
  const page = rows.slice(0, limit).map(({ itemCount, ...row }) => ({ ...toScan(asOfNow(row)), itemCount }));
  const last = rows.length > limit && page.at(-1);
  return { scans: page, cursor: last ? `${last.createdAt}_${last.id}` : null };
}

export async function exportScans(db: Db, userId: string): Promise<Record<string, unknown>> {
  const rows = await db.select().from(scans).where(eq(scans.userId, userId)).orderBy(scans.createdAt);
  const items = await db.select(shownColumns).from(scanItems).where(eq(scanItems.userId, userId));
  return { scans: rows.map(asOfNow).map(toScan), scanItems: items };
}
