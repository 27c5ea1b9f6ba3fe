import { randomUUID } from 'node:crypto';
import { type Box, CATEGORY_OF_TYPE, type DetectedItem } from '@outfit/contract';
import { and, count, eq, max } from 'drizzle-orm';
import type { Db } from '../db';
import { ApiError } from '../http/api-error';
import type { Platform } from '../platform';
import type { Told } from '../vision';
import { withMatches } from './analysis';
import { findItem, itemColumns, type MatchedItem, MOST_ITEMS } from './items';
import { readPhoto } from './photos';
import { toShown, withOffers } from './reading';
import { isItemOf, lockScan, requireScan, reviseScan, type ScanKey, type ScanRow } from './rows';
import { readShopper } from './shopper';
import { scanItems } from './tables';

const SMALLEST_SIDE = 0.005;

function withinPhoto({ x, y, w, h }: Box): Box {
  const box = { x, y, w: x + w > 1 ? 1 - x : w, h: y + h > 1 ? 1 - y : h };
  if (Math.min(box.w, box.h) < SMALLEST_SIDE) throw new ApiError('invalid_request', 'The box is too small.');
  return box;
}

/** A type settles its category; nothing when the user said neither. */
function toldBy({ category, type }: Told): Told | undefined {
  if (!type) return category && { category };
  if (category && category !== CATEGORY_OF_TYPE[type]) {
    throw new ApiError('invalid_request', `"${type}" is not a type of "${category}".`);
  }
  return { category: CATEGORY_OF_TYPE[type], type };
}

const holdsCentreOf = (outer: Box, { x, y, w, h }: Box): boolean =>
  Math.abs(x + w / 2 - outer.x - outer.w / 2) <= outer.w / 2 &&
  Math.abs(y + h / 2 - outer.y - outer.h / 2) <= outer.h / 2;

function editable(scan: ScanRow | undefined): ScanRow {
  if (!scan) throw new ApiError('not_found');
  if (scan.status !== 'done' && scan.status !== 'no_items') {
    throw new ApiError('conflict', 'Boxes can be changed once the scan is done.');
  }
  return scan;
}

/** Applies a change to a finished scan's items; the scan's status follows from what is left. */
function changeItems(
  { db, signals }: Platform,
  key: ScanKey,
  change: (tx: Db) => Promise<{ rowCount: number | null }>,
): Promise<void> {
  return db.transaction(async (tx) => {
    const scan = editable(await lockScan(tx, key));
    if (!(await change(tx)).rowCount) throw new ApiError('not_found');
    const left = await tx.$count(scanItems, isItemOf(scan));
    await reviseScan(tx, signals, scan, { status: left > 0 ? 'done' : 'no_items' });
  });
}

/** Reads what lies in a box, has `save` store it, and returns it as the app shows it. */
async function readBox(
  { db, files, vision }: Platform,
  key: ScanKey,
  { id, box, told, person }: { id: string; box: Box; told: Told; person?: number | null },
  save: (item: MatchedItem) => Promise<void>,
): Promise<DetectedItem> {
  const scan = editable(await requireScan(db, key));
  const [jpeg, shopper] = await Promise.all([readPhoto(files, scan), readShopper(db, scan.userId)]);
  const seen = await vision.readRegion(jpeg, box, told);
  const item = await withMatches(db, { ...seen, box, person: seen.person ?? person ?? null }, shopper);
  await save(item);
  const [shown] = await withOffers(db, [toShown(item, id, scan.id)], shopper);
  return shown!;
}

export function addItem(platform: Platform, key: ScanKey, edit: Told & { box: Box }): Promise<DetectedItem> {
  const id = randomUUID();
  const told = toldBy(edit) ?? {};
  return readBox(platform, key, { id, box: withinPhoto(edit.box), told }, (item) =>
    changeItems(platform, key, async (tx) => {
      const [present] = await tx
        .select({ count: count(), last: max(scanItems.position) })
        .from(scanItems)
        .where(isItemOf(key));
      if (present!.count >= MOST_ITEMS)
        throw new ApiError('too_large', `A scan holds at most ${MOST_ITEMS} items.`);
      const position = (present!.last ?? -1) + 1;
      return tx
        .insert(scanItems)
        .values({ ...itemColumns(item), id, userId: key.userId, scanId: key.id, position, told });
    }),
  );
}

export async function editItem(
  platform: Platform,
  key: ScanKey,
  id: string,
  edit: Told & { box?: Box },
): Promise<DetectedItem> {
  const before = await findItem(platform.db, key.userId, key.id, id);
  const box = withinPhoto(edit.box ?? before.box);
  const told = toldBy(edit) ?? before.told;
  // A box that is only adjusted still holds the same garment; one that is dragged away is read afresh.
  const same = holdsCentreOf(before.box, box)
    ? { category: before.category, person: before.person }
    : undefined;
  return readBox(
    platform,
    key,
    { id, box, told: { category: same?.category, ...told }, person: same?.person },
    (item) =>
      changeItems(platform, key, (tx) =>
        tx
          .update(scanItems)
          .set({ ...itemColumns(item), told })
          .where(and(isItemOf(key), eq(scanItems.id, id))),
      ),
  );
}

export const removeItem = (platform: Platform, key: ScanKey, id: string): Promise<void> =>
  changeItems(platform, key, (tx) => tx.delete(scanItems).where(and(isItemOf(key), eq(scanItems.id, id))));
