import { and, eq, gt, lt } from 'drizzle-orm';
import type { Db } from '../../db';
import { hashOf, newSecret } from '../secrets';
import { signInTickets } from '../tables';
import { fromNow, MINUTE } from '../time';

/** Values kept on the server behind a secret that works once. */
export interface Tickets<Content> {
  issue(db: Db, content: Content): Promise<string>;
  redeem(db: Db, secret: string): Promise<Content | undefined>;
}

export function ticketsOfKind<Content>(kind: string, minutes: number): Tickets<Content> {
  const hash = (secret: string): string => hashOf(`${kind}:${secret}`);
  return {
    async issue(db, content) {
      const secret = newSecret();
      await db
        .insert(signInTickets)
        .values({ hash: hash(secret), content, expiresAt: fromNow(minutes * MINUTE) });
      return secret;
    },
    async redeem(db, secret) {
      const [ticket] = await db
        .delete(signInTickets)
        .where(and(eq(signInTickets.hash, hash(secret)), gt(signInTickets.expiresAt, new Date())))
        .returning();
      return ticket?.content as Content | undefined;
    },
  };
}

/** True the first time that it is given `value`, which it remembers until `expiresAt`. */
export async function isFirstUse(db: Db, value: string, expiresAt: Date): Promise<boolean> {
  const added = await db
    .insert(signInTickets)
    .values({ hash: hashOf(`used:${value}`), content: {}, expiresAt })
    .onConflictDoNothing()
    .returning();
  return added.length > 0;
}

export async function forgetExpiredTickets(db: Db): Promise<void> {
  await db.delete(signInTickets).where(lt(signInTickets.expiresAt, new Date()));
}
