import type { Account, Provider } from '@outfit/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../db';
import { ApiError } from '../http/api-error';
import type { Identity } from './providers/openid';
import { identities, users } from './tables';

/** The account of a verified address, made if need be. Without an address it is always a new account. */
export async function userOfAddress(db: Db, email: string | undefined): Promise<string> {
  const [user] = await db
    .insert(users)
    .values({ email })
    .onConflictDoUpdate({ target: users.email, set: { email: sql`excluded.email` } })
    .returning();
  return user!.id;
}

export const userOfIdentity = (db: Db, provider: Provider, identity: Identity): Promise<string> =>
  db.transaction(async (tx) => {
    const { subject, verifiedEmail, grant } = identity;
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${subject}))`);
    const thisIdentity = and(eq(identities.provider, provider), eq(identities.subject, subject));
    const [known] = await tx.select().from(identities).where(thisIdentity);
    if (known) {
      if (grant) await tx.update(identities).set({ grant }).where(thisIdentity);
      return known.userId;
    }
    const userId = await userOfAddress(tx, verifiedEmail);
    await tx.insert(identities).values({ provider, subject, userId, grant });
    return userId;
  });

export async function accountOf(db: Db, userId: string): Promise<Account> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) throw new ApiError('unauthorized');
  return { ...user, createdAt: user.createdAt.toISOString() };
}
