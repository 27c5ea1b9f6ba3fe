import { RECORD_KINDS, type RecordKind } from '@outfit/contract';
import { storage } from '../../services/storage';
import { accountPrefix } from '../../services/storageTypes';
import type { Entry, RecordsState, Shelf } from './slice';

const entriesPrefix = (userId: string, kind: RecordKind): string => `${accountPrefix(userId)}${kind}/`;
const cursorKey = (userId: string, kind: RecordKind): string => `${accountPrefix(userId)}cursors/${kind}`;

async function loadShelf(userId: string, kind: RecordKind): Promise<Shelf> {
  // Read first and written last, so that it is never ahead of the records.
  const cursor = await storage.read<string>(cursorKey(userId, kind));
  const entries = await storage.readAll<Entry>(entriesPrefix(userId, kind));
  return { cursor, entries: Object.fromEntries(entries.map((entry) => [entry.record.id, entry])) };
}

export async function loadRecords(userId: string): Promise<RecordsState> {
  const shelves = await Promise.all(RECORD_KINDS.map(async (kind) => [kind, await loadShelf(userId, kind)]));
  return Object.fromEntries(shelves) as RecordsState;
}

/** Writes what differs from `stored`, each record under a key of its own. */
export async function storeRecords(
  userId: string,
  stored: RecordsState,
  current: RecordsState,
): Promise<void> {
  const writes = RECORD_KINDS.filter((kind) => current[kind] !== stored[kind]).map((kind) => ({
    entries: Object.entries<Entry>(current[kind].entries)
      .filter(([id, entry]) => entry !== stored[kind].entries[id])
      .map(([id, entry]): [string, unknown] => [entriesPrefix(userId, kind) + id, entry]),
    cursor:
      current[kind].cursor === stored[kind].cursor ? [] : [[cursorKey(userId, kind), current[kind].cursor]],
  }));
  await storage.write(Object.fromEntries(writes.flatMap(({ entries }) => entries)));
  await storage.write(Object.fromEntries(writes.flatMap(({ cursor }) => cursor)));
}
