import { randomUUID } from 'node:crypto';
import type { ErrorCode } from '@outfit/contract';
import type { Db } from '../db';
import { toApiError } from '../http/api-error';
import { defineJob } from '../jobs';
import { matchItem, settleCategories } from '../offers';
import type { Platform } from '../platform';
import type { FoundItem, SeenItem } from '../vision';
import { itemColumns, type MatchedItem } from './items';
import { readPhoto } from './photos';
import { findScan, isItemOf, lockScan, reviseScan, type ScanKey, type ScanRow } from './rows';
import { readShopper, type Shopper } from './shopper';
import { scanItems } from './tables';

interface EndedScan {
  userId: string;
  scanId: string;
  itemCount: number;
}

// Two at once keep the models busy while the other reads and writes. The
// timeout leaves a dead worker's scan time for another try within its minute.
export const scanJob = defineJob<ScanKey>('scan', { concurrency: 2, retries: 3, timeoutSeconds: 20 });
export const scanEndedJob = defineJob<EndedScan>('scan-ended');

export const withMatches = async (db: Db, item: SeenItem, shopper: Shopper): Promise<MatchedItem> => ({
  ...item,
  matches: await matchItem(db, item, shopper),
});

/** The pipeline itself, for the API and the command line alike. */
export async function findAndMatch(
  { db, vision }: Platform,
  jpeg: Uint8Array,
  shopper: Shopper,
  onBoxes: (items: FoundItem[]) => void = () => {},
): Promise<MatchedItem[]> {
  const seen = await settleCategories(db, await vision.scanPhoto(jpeg, onBoxes));
  return Promise.all(seen.map((item) => withMatches(db, item, shopper)));
}

/** Meanwhile the scan may have been deleted, timed out or finished by another worker; then nothing is written. */
function publish(
  { db, signals, jobs }: Platform,
  key: ScanKey,
  items: ((FoundItem | MatchedItem) & { id: string })[],
  outcome: { status: 'analysing' | 'done' | 'no_items' | 'failed'; errorCode?: ErrorCode },
): Promise<void> {
  return db.transaction(async (tx) => {
    const scan = await lockScan(tx, key);
    if (scan?.status !== 'analysing') return;
    const owner = { userId: scan.userId, scanId: scan.id };
    await tx.delete(scanItems).where(isItemOf(scan));
    if (items.length > 0) {
      await tx
        .insert(scanItems)
        .values(items.map((item, position) => ({ ...itemColumns(item), ...owner, id: item.id, position })));
    }
    await reviseScan(tx, signals, scan, outcome);
    if (outcome.status === 'done' || outcome.status === 'no_items') {
      await jobs.enqueue(scanEndedJob, { ...owner, itemCount: items.length }, { tx });
    }
  });
}

async function analyse(platform: Platform, scan: ScanRow): Promise<void> {
  const [jpeg, shopper] = await Promise.all([
    readPhoto(platform.files, scan),
    readShopper(platform.db, scan.userId),
  ]);
  const ids: string[] = [];
  const identified = <Item>(items: Item[]): (Item & { id: string })[] =>
    items.map((item, i) => ({ ...item, id: (ids[i] ??= randomUUID()) }));

  let boxesShown = Promise.resolve();
  const items = await findAndMatch(platform, jpeg, shopper, (found) => {
    if (found.length === 0) return;
    // The full result repeats the boxes, so the scan can do without this step.
    boxesShown = publish(platform, scan, identified(found), { status: 'analysing' }).catch(() => {});
  });
  await boxesShown;
  await publish(platform, scan, identified(items), { status: items.length > 0 ? 'done' : 'no_items' });
}

export async function runScan(platform: Platform, key: ScanKey, isLastTry: boolean): Promise<void> {
  const scan = await findScan(platform.db, key);
  if (scan?.status !== 'analysing') return;
  try {
    await analyse(platform, scan);
  } catch (error) {
    if (isLastTry) await publish(platform, scan, [], { status: 'failed', errorCode: toApiError(error).code });
    throw error;
  }
}
