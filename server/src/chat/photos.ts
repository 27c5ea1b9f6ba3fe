import { type Category, CHAT_LIMITS } from '@outfit/contract';
import { and, eq, inArray, lt, type SQL } from 'drizzle-orm';
import { DAY } from '../accounts/time';
import type { Db } from '../db';
import { userKey } from '../files/store';
import { ApiError } from '../http/api-error';
import type { Platform } from '../platform';
import type { Appearance } from '../vision/describe/types';
import { chatImages } from './tables';

export interface PhotoItem {
  category: Category;
  appearance: Omit<Appearance, 'embedding'> & { embedding: number[] };
}

type Storage = Pick<Platform, 'db' | 'files'>;

const keyOf = (userId: string, id: string): string => userKey(userId, 'chat', `${id}.jpg`);
const named = (userId: string, ids: string[]): SQL | undefined =>
  and(eq(chatImages.userId, userId), inArray(chatImages.id, ids));

/** The photo makes no entry among the user's scans, which would outlive its 30 days. */
export async function addPhoto(
  { db, files, vision }: Platform,
  userId: string,
  id: string,
  bytes: Uint8Array,
): Promise<void> {
  if (await itemsInPhoto(db, userId, id)) return;
  const { jpeg } = await vision.preparePhoto(bytes);
  const seen = (await vision.scanPhoto(jpeg, () => undefined)).sort(
    (a, b) => b.box.w * b.box.h - a.box.w * a.box.h,
  );
  const items = seen
    .filter(({ person }) => person === seen[0]!.person)
    .map(({ category, appearance }) => ({
      category,
      appearance: { ...appearance, embedding: [...appearance.embedding] },
    }));
  // The row comes first, since it is what makes the file expire.
  await db.insert(chatImages).values({ userId, id, items }).onConflictDoNothing();
  await files.put(keyOf(userId, id), jpeg).catch(async (error: unknown) => {
    await db.delete(chatImages).where(named(userId, [id]));
    throw error;
  });
}

/** What the main person wears, largest first; nothing when there is no such photo. */
export async function itemsInPhoto(
  db: Db,
  userId: string,
  id: string,
): Promise<{ category: Category; appearance: Appearance }[] | undefined> {
  const [row] = await db
    .select()
    .from(chatImages)
    .where(named(userId, [id]));
  return row?.items.map(({ category, appearance }) => ({
    category,
    appearance: { ...appearance, embedding: Float32Array.from(appearance.embedding) },
  }));
}

export async function readPhoto({ files }: Storage, userId: string, id: string): Promise<Buffer> {
  const bytes = await files.get(keyOf(userId, id));
  if (!bytes) throw new ApiError('not_found');
  return bytes;
}

async function removeWhere({ db, files }: Storage, condition: SQL | undefined): Promise<void> {
  const doomed = await db
    .select({ userId: chatImages.userId, id: chatImages.id })
    .from(chatImages)
    .where(condition);
  for (const { userId, id } of doomed) {
    await files.remove(keyOf(userId, id));
    await db.delete(chatImages).where(named(userId, [id]));
  }
}

export const removePhotos = (storage: Storage, userId: string, ids: string[]): Promise<void> =>
  removeWhere(storage, named(userId, ids));

export const removeExpiredPhotos = (storage: Storage, now: Date): Promise<void> =>
  removeWhere(storage, lt(chatImages.createdAt, new Date(now.getTime() - CHAT_LIMITS.imageDays * DAY)));
