import { randomUUID } from 'node:crypto';
import type { News, Notice } from '@outfit/contract';
import { and, desc, eq, gt } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { DAY, fromNow } from '../accounts/time';
import type { Db } from '../db';
import { ApiError } from '../http/api-error';
import { readPrefs } from './prefs';
import { notices } from './tables';

const SHOWN_FOR = 3 * DAY;

export const leaveNotice = (db: Db, userId: string, news: News): Promise<void> =>
  db.transaction(async (tx) => {
    const [stillHere] = await tx.select().from(users).where(eq(users.id, userId)).for('key share');
    if (!stillHere) return;
    const notice = { id: randomUUID(), news, createdAt: new Date() };
    await tx
      .insert(notices)
      .values({ userId, category: news.category, ...notice })
      .onConflictDoUpdate({ target: [notices.userId, notices.category], set: notice });
  });

export async function readNotices(db: Db, userId: string): Promise<Notice[]> {
  const prefs = await readPrefs(db, userId);
  const rows = await db
    .select()
    .from(notices)
    .where(and(eq(notices.userId, userId), gt(notices.createdAt, fromNow(-SHOWN_FOR))))
    .orderBy(desc(notices.createdAt));
  return rows
    .filter(({ category }) => prefs[category])
    .map(({ id, news, createdAt }) => ({ id, news, createdAt: createdAt.toISOString() }));
}

export async function removeNotice(db: Db, userId: string, id: string): Promise<void> {
  const removed = await db
    .delete(notices)
    .where(and(eq(notices.userId, userId), eq(notices.id, id)))
    .returning();
  if (removed.length === 0) throw new ApiError('not_found');
}
