import { randomUUID } from 'node:crypto';
import { SCAN_TIMEOUT_MS, type ScanSource } from '@outfit/contract';
import { and, count, eq, not, sql } from 'drizzle-orm';
import { fromNow, MINUTE } from '../accounts/time';
import type { Db } from '../db';
import { ApiError } from '../http/api-error';
import type { Platform } from '../platform';
import type { PreparedPhoto } from '../vision';
import { scanJob } from './analysis';
import { hashOf, photoKey, readPhoto, scanFolder, strayPhotoJob } from './photos';
import {
  findScan,
  isItemOf,
  isScan,
  lockScan,
  requireScan,
  reviseScan,
  type ScanKey,
  startedOverMsAgo,
} from './rows';
import { scanItems, scans } from './tables';

export const MOST_SCANS_AT_ONCE = 20;
/** A scan that has waited this long shows that the workers are behind. */
const LATE_MS = 20_000;

interface NewScan {
  userId: string;
  id?: string;
  source: ScanSource;
}

/** Refuses a scan that would only time out. Returns its priority: a user's first scan goes before anybody's second. */
async function admit(db: Db, userId: string): Promise<number> {
  const [{ own, late } = { own: 0, late: 0 }] = await db
    .select({
      own: count(sql`case when ${scans.userId} = ${userId} then 1 end`),
      late: count(sql`case when ${startedOverMsAgo(LATE_MS)} then 1 end`),
    })
    .from(scans)
    .where(and(eq(scans.status, 'analysing'), not(startedOverMsAgo(SCAN_TIMEOUT_MS))));
  if (own >= MOST_SCANS_AT_ONCE)
    throw new ApiError('rate_limited', `You already have ${own} scans in progress.`, 2);
  // More than one user can have caused alone.
  if (late > MOST_SCANS_AT_ONCE)
    throw new ApiError('unavailable', 'The server has too many scans waiting.', 10);
  return -own;
}

async function retry({ db, jobs, signals }: Platform, key: ScanKey, priority: number): Promise<void> {
  await db.transaction(async (tx) => {
    const scan = await lockScan(tx, key);
    if (scan?.status !== 'failed') return;
    await tx.delete(scanItems).where(isItemOf(scan));
    await reviseScan(tx, signals, scan, { status: 'analysing', startedAt: new Date() });
    await jobs.enqueue(scanJob, key, { tx, priority });
  });
}

/** The photo is on disk before its row and job commit together. Repeating an id only restarts a failed scan. */
export async function startScan(
  platform: Platform,
  { userId, id = randomUUID(), source }: NewScan,
  getPhoto: () => Promise<PreparedPhoto>,
): Promise<{ id: string }> {
  const { db, files, jobs } = platform;
  const key = { userId, id };
  const earlier = await findScan(db, key);
  if (earlier && earlier.status !== 'failed') return { id };
  const priority = await admit(db, userId);
  if (earlier) {
    await retry(platform, key, priority);
    return { id };
  }

  const { jpeg, width, height } = await getPhoto();
  const row = { ...key, source, width, height, imageHash: hashOf(jpeg), createdAt: new Date() };
  const file = photoKey(row);
  // The photo's removal is booked first and called off with its row, so that no failure or kill can strand it.
  const removal = await jobs.enqueue(strayPhotoJob, { ...key, file }, { startAfter: fromNow(15 * MINUTE) });
  await files.put(file, jpeg);
  await db.transaction(async (tx) => {
    const added = await tx
      .insert(scans)
      .values({ ...row, status: 'analysing' })
      .onConflictDoNothing()
      .returning({ id: scans.id });
    if (added.length === 0) return;
    await jobs.cancel(strayPhotoJob, removal, tx);
    await jobs.enqueue(scanJob, key, { tx, priority });
  });
  return { id };
}

export async function startRescan(
  platform: Platform,
  original: ScanKey,
  id?: string,
): Promise<{ id: string }> {
  const scan = await requireScan(platform.db, original);
  const { userId, source, width, height } = scan;
  return startScan(platform, { userId, id, source }, async () => ({
    jpeg: await readPhoto(platform.files, scan),
    width,
    height,
  }));
}

/** The photo goes first: if this is cut short, the scan is still listed and can be deleted again. */
export async function removeScan({ db, files }: Platform, key: ScanKey): Promise<void> {
  await requireScan(db, key);
  await files.removeAll(scanFolder(key));
  await db.delete(scans).where(isScan(key));
}
