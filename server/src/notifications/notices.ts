import { randomUUID } from 'node:crypto';
import type { News, Notice } from '@outfit/contract';
import { and, desc, eq, gt, inArray, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { DAY, fromNow } from '../accounts/time';
import type { Db } from '../db';
import { ApiError } from '../http/api-error';
import { readPrefs } from './prefs';
import { notices } from './tables';

const SHOWN_FOR = 3 * DAY;

export interface Message {
  userId: string;
  news: News;
}

export async function leaveNotices(db: Db, messages: Message[]): Promise<void> {
  if (messages.length === 0) return;
  await db.transaction(async (tx) => {
    // An account may have been deleted while its pushes were being tried.
    const userIds = messages.map(({ userId }) => userId);
    const present = await tx
      .select({ id: users.id })
      .from(users)
      .where(inArray(users.id, userIds))
      .for('key share');
    const stillHere = new Set(present.map(({ id }) => id));
    const rows = messages
      .filter(({ userId }) => stillHere.has(userId))
      .map((message) => ({
        ...message,
        category: message.news.category,
        id: randomUUID(),
        createdAt: new Date(),
      }));
    if (rows.length === 0) return;
    await tx
      .insert(notices)
      .values(rows)
      .onConflictDoUpdate({
        target: [notices.userId, notices.category],
        set: { id: sql`excluded.id`, news: sql`excluded.news`, createdAt: sql`excluded.created_at` },
      });
  });
}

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
