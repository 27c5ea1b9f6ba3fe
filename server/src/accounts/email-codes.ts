import { randomInt } from 'node:crypto';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import type { Db } from '../db';
import { ApiError } from '../http/api-error';
import { hashOf } from './secrets';
import { emailCodes } from './tables';
import { DAY, fromNow, MINUTE } from './time';

/** The e-mail states this too. */
const CODE_MINUTES = 10;
const GUESSES_PER_CODE = 5;
/** Together with the guesses, a stranger gets 75 tries in a million a day. */
const SEND_LIMITS = [
  { within: DAY, most: 15 },
  { within: 15 * MINUTE, most: 5 },
];

type SentCode = typeof emailCodes.$inferSelect;

/** Runs `work` on an address's codes, newest first, while other requests for that address wait. */
const withCodesOf = <T>(db: Db, email: string, work: (tx: Db, codes: SentCode[]) => Promise<T>): Promise<T> =>
  db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${email}))`);
    return work(
      tx,
      await tx.select().from(emailCodes).where(eq(emailCodes.email, email)).orderBy(desc(emailCodes.id)),
    );
  });

function refuseTooManySends(codes: SentCode[]): void {
  for (const { within, most } of SEND_LIMITS) {
    const wait = (codes[most - 1]?.sentAt.getTime() ?? 0) + within - Date.now();
    if (wait > 0)
      throw new ApiError('rate_limited', 'Too many codes were sent to this address.', wait / 1000);
  }
}

export async function issueCode(
  db: Db,
  email: string,
  deliver: (code: string) => Promise<void>,
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const [sent] = await withCodesOf(db, email, async (tx, codes) => {
    refuseTooManySends(codes);
    return tx
      .insert(emailCodes)
      .values({ email, hash: hashOf(code), sentAt: new Date() })
      .returning();
  });
  try {
    await deliver(code);
  } catch (error) {
    // An outage of the mail server must not use up the sends, but a code that was guessed at still counts.
    await db.delete(emailCodes).where(and(eq(emailCodes.id, sent!.id), eq(emailCodes.guesses, 0)));
    throw error;
  }
}

export async function redeemCode(db: Db, email: string, code: string): Promise<void> {
  // Returned and not thrown, so that the transaction keeps the count of guesses.
  const refusal = await withCodesOf(db, email, async (tx, [newest]) => {
    if (!newest || newest.guesses >= GUESSES_PER_CODE || newest.sentAt < fromNow(-CODE_MINUTES * MINUTE)) {
      return new ApiError('code_expired', 'This code no longer works. Ask for a new one.');
    }
    if (newest.hash !== hashOf(code)) {
      await tx
        .update(emailCodes)
        .set({ guesses: newest.guesses + 1 })
        .where(eq(emailCodes.id, newest.id));
      return new ApiError('code_wrong', 'That is not the code that was sent last.');
    }
    await tx.delete(emailCodes).where(eq(emailCodes.email, email));
    return undefined;
  });
  if (refusal) throw refusal;
}

export async function forgetOldCodes(db: Db): Promise<void> {
  await db.delete(emailCodes).where(lt(emailCodes.sentAt, fromNow(-DAY)));
}
