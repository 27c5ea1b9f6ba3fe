import { type ErrorCode, SCAN_TIMEOUT_MS, type ScanStatus } from '@outfit/contract';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../db';
import { type Signals, userTopic } from '../db/signals';
import { ApiError } from '../http/api-error';
import { scanItems, scans } from './tables';

export type ScanRow = typeof scans.$inferSelect;

/** Names one scan. */
export interface ScanKey {
  userId: string;
  id: string;
}

export const isScan = ({ userId, id }: ScanKey): SQL => and(eq(scans.userId, userId), eq(scans.id, id))!;

export const isItemOf = ({ userId, id }: ScanKey): SQL =>
  and(eq(scanItems.userId, userId), eq(scanItems.scanId, id))!;

export const startedOverMsAgo = (ms: number): SQL =>
  sql`${scans.startedAt} < now() - ${ms} * interval '1 millisecond'`;

/** A scan that has run out of time reads as failed, even if no worker is left to say so. */
export function asOfNow(row: ScanRow): ScanRow {
  const overdue = row.status === 'analysing' && Date.now() - row.startedAt.getTime() > SCAN_TIMEOUT_MS;
  return overdue ? { ...row, status: 'failed', errorCode: 'scan_timeout', revision: row.revision + 1 } : row;
}

export async function findScan(db: Db, key: ScanKey): Promise<ScanRow | undefined> {
  const [row] = await db.select().from(scans).where(isScan(key));
  return row && asOfNow(row);
}

export async function requireScan(db: Db, key: ScanKey): Promise<ScanRow> {
  const row = await findScan(db, key);
  if (!row) throw new ApiError('not_found');
  return row;
}

/** Holds the scan against other changes until the transaction ends. */
export async function lockScan(tx: Db, key: ScanKey): Promise<ScanRow | undefined> {
  const [row] = await tx.select().from(scans).where(isScan(key)).for('update');
  return row && asOfNow(row);
}

/** Gives a locked scan its next revision, and wakes whoever waits for one. */
export async function reviseScan(
  tx: Db,
  signals: Signals,
  scan: ScanRow,
  change: { status: ScanStatus; errorCode?: ErrorCode; startedAt?: Date },
): Promise<void> {
  await tx
    .update(scans)
    .set({ errorCode: null, ...change, revision: scan.revision + 1 })
    .where(isScan(scan));
  await signals.send(tx, userTopic(scan.userId));
}
