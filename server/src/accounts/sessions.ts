import type { Session } from '@outfit/contract';
import { and, eq, gt, inArray, lt, notExists } from 'drizzle-orm';
import type { Db } from '../db';
import { ApiError } from '../http/api-error';
import { hashOf, newSecret } from './secrets';
import { sessions, tokens } from './tables';
import { DAY, fromNow, HOUR, MINUTE } from './time';

const ACCESS_LIFETIME = HOUR;
const REFRESH_LIFETIME = 90 * DAY;
/** A spent refresh token still works for this long, since its answer may have been lost. */
const REFRESH_GRACE = 2 * MINUTE;
/** And is remembered for this long, since a later use means that somebody else has a copy. */
const SPENT_MEMORY = 7 * DAY;

export interface SessionOwner {
  sessionId: string;
  userId: string;
}

async function issueTokens(db: Db, { sessionId, userId }: SessionOwner): Promise<Session> {
  const [accessToken, refreshToken] = [newSecret(), newSecret()];
  await db.insert(tokens).values([
    { sessionId, kind: 'access', hash: hashOf(accessToken), expiresAt: fromNow(ACCESS_LIFETIME) },
    { sessionId, kind: 'refresh', hash: hashOf(refreshToken), expiresAt: fromNow(REFRESH_LIFETIME) },
  ]);
  return { accessToken, refreshToken, userId };
}

export async function findSession(
  db: Db,
  kind: 'access' | 'refresh',
  token: string,
): Promise<(SessionOwner & { spentAt: Date | null }) | undefined> {
  const [found] = await db
    .select({ sessionId: sessions.id, userId: sessions.userId, spentAt: tokens.spentAt })
    .from(tokens)
    .innerJoin(sessions, eq(sessions.id, tokens.sessionId))
    .where(and(eq(tokens.hash, hashOf(token)), eq(tokens.kind, kind), gt(tokens.expiresAt, new Date())));
  return found;
}

export const startSession = (db: Db, userId: string): Promise<Session> =>
  db.transaction(async (tx) => {
    const [session] = await tx.insert(sessions).values({ userId }).returning();
    return issueTokens(tx, { sessionId: session!.id, userId });
  });

export async function closeSession(db: Db, refreshToken: string): Promise<void> {
  const owner = db
    .select({ id: tokens.sessionId })
    .from(tokens)
    .where(eq(tokens.hash, hashOf(refreshToken)));
  await db.delete(sessions).where(inArray(sessions.id, owner));
}

export async function renewSession(db: Db, refreshToken: string): Promise<Session> {
  const found = await findSession(db, 'refresh', refreshToken);
  if (!found || (found.spentAt && found.spentAt < fromNow(-REFRESH_GRACE))) {
    if (found) await closeSession(db, refreshToken);
    throw new ApiError('unauthorized', 'This session has ended. Sign in again.');
  }
  return db.transaction(async (tx) => {
    if (!found.spentAt) {
      await tx
        .update(tokens)
        .set({ spentAt: new Date(), expiresAt: fromNow(SPENT_MEMORY) })
        .where(eq(tokens.hash, hashOf(refreshToken)));
    }
    return issueTokens(tx, found);
  });
}

export async function forgetExpiredSessions(db: Db): Promise<void> {
  await db.delete(tokens).where(lt(tokens.expiresAt, new Date()));
  await db
    .delete(sessions)
    .where(notExists(db.select().from(tokens).where(eq(tokens.sessionId, sessions.id))));
}
