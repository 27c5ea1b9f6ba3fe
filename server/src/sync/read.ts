import { type RecordKind, type Records, SYNC_LIMITS } from '@outfit/contract';
import { and, eq, gt, lte, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../db';
import { records } from './tables';

export interface Changes<Kind extends RecordKind> {
  records: Records[Kind][];
  cursor: string;
  more: boolean;
}

export const ownedBy = (userId: string, kind: RecordKind): SQL | undefined =>
  and(eq(records.userId, userId), eq(records.kind, kind));

export const isAmong = (ids: string[]): SQL => sql`${records.id} = any(${sql.param(ids)}::uuid[])`;

export async function bodiesWhere<Kind extends RecordKind>(
  db: Db,
  userId: string,
  kind: Kind,
  condition: SQL | undefined,
): Promise<Records[Kind][]> {
  const rows = await db
    .select({ body: records.body })
    .from(records)
    .where(and(ownedBy(userId, kind), condition))
    .orderBy(records.revision);
  return rows.map(({ body }) => body as Records[Kind]);
}

/** All that are not deleted. */
export const readRecords = <Kind extends RecordKind>(
  db: Db,
  userId: string,
  kind: Kind,
): Promise<Records[Kind][]> => bodiesWhere(db, userId, kind, eq(records.deleted, false));

/** Those of these ids that are not deleted. */
export const readRecordsById = <Kind extends RecordKind>(
  db: Db,
  userId: string,
  kind: Kind,
  ids: string[],
): Promise<Records[Kind][]> => bodiesWhere(db, userId, kind, and(eq(records.deleted, false), isAmong(ids)));

/** A record rewritten between the two queries leaves this page and comes with a later one. */
export async function readChanges<Kind extends RecordKind>(
  db: Db,
  userId: string,
  kind: Kind,
  { since, limit = SYNC_LIMITS.recordsPerCall }: { since?: string; limit?: number },
): Promise<Changes<Kind>> {
  const seen = Number(since ?? 0);
  const waiting = await db
    .select({ revision: records.revision, bytes: records.bytes })
    .from(records)
    .where(and(ownedBy(userId, kind), gt(records.revision, seen)))
    .orderBy(records.revision)
    .limit(limit + 1);

  let bytes = 0;
  const page = waiting.slice(0, limit).filter((row) => (bytes += row.bytes) <= SYNC_LIMITS.bytesPerCall);
  const last = page.at(-1)?.revision ?? seen;
  const inPage = and(gt(records.revision, seen), lte(records.revision, last));
  return {
    records: page.length ? await bodiesWhere(db, userId, kind, inPage) : [],
    cursor: String(last),
    more: waiting.length > page.length,
  };
}
