import { getPicture, routePath } from '@outfit/contract';
import { and, eq, inArray, isNotNull, isNull, lt, type SQL, sql } from 'drizzle-orm';
import sharp from 'sharp';
import { v5 as uuidFrom } from 'uuid';
import { DAY } from '../accounts/time';
import type { Db } from '../db';
import { userKey } from '../files';
import type { Platform } from '../platform';
import { type Appearance, EMBEDDER_ID } from '../vision/describe/types';
import { pictures } from './tables';

export type Storage = Pick<Platform, 'db' | 'files'>;

const LONGEST_SIDE = 640;
/** Long enough for undo, and for a device that saved an item and then stayed offline. */
const UNUSED_DAYS = 30;

export const pictureIdOf = (content: string | Uint8Array): string => uuidFrom(content, uuidFrom.URL);
export const pictureUrl = (id: string): string => routePath(getPicture, { id });
export const pictureKey = (userId: string, id: string): string => userKey(userId, 'pictures', `${id}.webp`);

/** Those of a user's pictures that lie at these paths. */
export function picturesAt(userId: string, paths: string[]): SQL {
  const ids = paths.flatMap(
    (path) => /^\/pictures\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/.exec(path)?.[1] ?? [],
  );
  return sql`(${pictures.userId} = ${userId} and ${pictures.id} = any(${sql.param(ids)}::uuid[]))`;
}

export const shrink = (picture: Uint8Array): Promise<Buffer> =>
  sharp(picture)
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 82, effort: 2 })
    .toBuffer();

/** The columns that hold an appearance. */
export const describedAs = ({
  embedding,
  ...appearance
}: Appearance): Pick<typeof pictures.$inferInsert, 'appearance' | 'embedding' | 'embedderId'> => ({
  appearance,
  embedding: new Uint8Array(Float32Array.from(embedding).buffer),
  embedderId: EMBEDDER_ID,
});

/** Returns the picture's path. */
export async function keepPicture(
  { db, files }: Storage,
  userId: string,
  { webp, seen, id = pictureIdOf(webp) }: { webp: Uint8Array; seen?: Appearance; id?: string },
): Promise<string> {
  const described = seen && describedAs(seen);
  // The row comes first, since it is how the sweep finds the file.
  await db
    .insert(pictures)
    .values({ userId, id, ...described })
    .onConflictDoUpdate({ target: [pictures.userId, pictures.id], set: { unusedSince: null, ...described } });
  await files.put(pictureKey(userId, id), webp);
  return pictureUrl(id);
}

/** By path. An embedding of an earlier model is left out, since it cannot be compared with today's. */
export async function readAppearances(
  db: Db,
  userId: string,
  paths: string[],
): Promise<Map<string, Appearance>> {
  const rows = await db
    .select({ id: pictures.id, appearance: pictures.appearance, embedding: pictures.embedding })
    .from(pictures)
    .where(and(picturesAt(userId, paths), eq(pictures.embedderId, EMBEDDER_ID)));
  return new Map(
    rows.flatMap(({ id, appearance, embedding }): [string, Appearance][] =>
      appearance && embedding
        ? [[pictureUrl(id), { ...appearance, embedding: new Float32Array(new Uint8Array(embedding).buffer) }]]
        : [],
    ),
  );
}

export async function listPictureOwners(db: Db): Promise<string[]> {
  const rows = await db.selectDistinct({ userId: pictures.userId }).from(pictures);
  return rows.map(({ userId }) => userId);
}

/** Notes which pictures no record shows, and removes those that have gone unused for long. */
export async function sweepPictures(
  { db, files }: Storage,
  userId: string,
  used: string[],
  now: Date,
): Promise<void> {
  const inUse = picturesAt(userId, used);
  const own = eq(pictures.userId, userId);
  await db
    .update(pictures)
    .set({ unusedSince: null })
    .where(and(inUse, isNotNull(pictures.unusedSince)));
  await db
    .update(pictures)
    .set({ unusedSince: now })
    .where(and(own, sql`not ${inUse}`, isNull(pictures.unusedSince)));

  const cutoff = new Date(now.getTime() - UNUSED_DAYS * DAY);
  const stale = await db
    .select({ id: pictures.id })
    .from(pictures)
    .where(and(own, lt(pictures.unusedSince, cutoff)));
  const ids = stale.map(({ id }) => id);
  for (const id of ids) await files.remove(pictureKey(userId, id));
  await db.delete(pictures).where(and(own, inArray(pictures.id, ids)));
}
