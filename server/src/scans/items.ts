import { and, desc, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { Db } from '../db';
import { ApiError } from '../http/api-error';
import type { Match } from '../offers';
import type { FoundItem, SeenItem, Told } from '../vision';
import { isItemOf, requireScan } from './rows';
import { scanItems } from './tables';

export interface MatchedItem extends SeenItem {
  matches: Match[];
}

export interface StoredItem extends MatchedItem {
  id: string;
  scanId: string;
  told: Told;
}

export const MOST_ITEMS = 100;

type ItemColumns = Omit<typeof scanItems.$inferInsert, 'id' | 'userId' | 'scanId' | 'position'>;

export function itemColumns(item: FoundItem | MatchedItem): ItemColumns {
  const { category, box, confidence, person, mask } = item;
  const found = {
    category,
    box,
    confidence,
    person,
    mask: mask.data,
    maskWidth: mask.width,
    maskHeight: mask.height,
  };
  if (!('appearance' in item)) return found;
  const { embedding, ...appearance } = item.appearance;
  const { type, color, pattern } = appearance;
  const bytes = new Uint8Array(embedding.buffer, embedding.byteOffset, embedding.byteLength);
  return { ...found, type, color, pattern, appearance, embedding: bytes, matches: item.matches };
}

async function describedItems(db: Db, where: SQL | undefined, limit: number): Promise<StoredItem[]> {
  const rows = await db
    .select()
    .from(scanItems)
    .where(and(where, isNotNull(scanItems.embedding)))
    .orderBy(desc(scanItems.createdAt), scanItems.position)
    .limit(limit);
  return rows.map(({ id, scanId, category, box, confidence, person, matches, told, ...row }) => ({
    ...{ id, scanId, category, box, confidence, person, matches, told },
    mask: { width: row.maskWidth, height: row.maskHeight, data: row.mask },
    // Copied, since a Float32Array needs aligned bytes.
    appearance: { ...row.appearance!, embedding: new Float32Array(new Uint8Array(row.embedding!).buffer) },
  }));
}

export async function findItem(db: Db, userId: string, scanId: string, itemId: string): Promise<StoredItem> {
  const [item] = await describedItems(db, and(isItemOf({ userId, id: scanId }), eq(scanItems.id, itemId)), 1);
  if (!item) throw new ApiError('not_found');
  return item;
}

export async function listItems(db: Db, userId: string, scanId: string): Promise<StoredItem[]> {
  const scan = await requireScan(db, { userId, id: scanId });
  return describedItems(db, isItemOf(scan), MOST_ITEMS);
}

export const recentItems = (db: Db, userId: string, limit: number): Promise<StoredItem[]> =>
  describedItems(db, eq(scanItems.userId, userId), limit);
