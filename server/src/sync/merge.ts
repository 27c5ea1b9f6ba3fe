import { type RecordKind, type Records, supersedes, SYNC_LIMITS, withBelievableTime } from '@outfit/contract';
import { count, max, sql } from 'drizzle-orm';
import type { Db } from '../db';
import { ApiError } from '../http/api-error';
import { bodiesWhere, isAmong, ownedBy } from './read';
import { records } from './tables';

/** Merges the edits, and returns the version of each record that now stands. */
export function mergeRecords<Kind extends RecordKind>(
  db: Db,
  userId: string,
  kind: Kind,
  edits: Records[Kind][],
): Promise<Records[Kind][]> {
  return db.transaction(async (tx) => {
    // One writer at a time, so no revision commits behind one that a device has already seen.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`${kind} ${userId}`}, 0))`);

    const ids = edits.map(({ id }) => id);
    const stored = await bodiesWhere(tx, userId, kind, isAmong(ids));
    const standing = new Map(stored.map((record) => [record.id, record]));
    const changed = new Map<string, Records[Kind]>();
    for (const edit of edits.map((sent) => withBelievableTime(sent))) {
      if (!supersedes(edit, standing.get(edit.id))) continue;
      standing.set(edit.id, edit);
      changed.set(edit.id, edit);
    }
    if (changed.size) await store(tx, userId, kind, [...changed.values()], standing.size - stored.length);
    return [...standing.values()];
  });
}

async function store(
  tx: Db,
  userId: string,
  kind: RecordKind,
  bodies: Records[RecordKind][],
  newCount: number,
): Promise<void> {
  const [held] = await tx
    .select({ count: count(), revision: max(records.revision) })
    .from(records)
    .where(ownedBy(userId, kind));
  if ((held?.count ?? 0) + newCount > SYNC_LIMITS.recordsPerKind) {
    throw new ApiError(
      'too_large',
      `An account holds at most ${SYNC_LIMITS.recordsPerKind} records of a kind.`,
    );
  }
  // Following the clock keeps revisions ahead of every device's cursor after a backup is restored.
  const first = Math.max((held?.revision ?? 0) + 1, Date.now() * 1000);
  await tx
    .insert(records)
    .values(
      bodies.map((body, index) => ({
        userId,
        kind,
        id: body.id,
        revision: first + index,
        deleted: Boolean(body.deletedAt),
        bytes: Buffer.byteLength(JSON.stringify(body)),
        body,
      })),
    )
    .onConflictDoUpdate({
      target: [records.userId, records.kind, records.id],
      set: {
        revision: sql`excluded.revision`,
        deleted: sql`excluded.deleted`,
        bytes: sql`excluded.bytes`,
        body: sql`excluded.body`,
      },
    });
}
