import { editTime, supersedes, type Versioned, withBelievableTime } from '@outfit/contract';
import { eq } from 'drizzle-orm';
import type { Db } from '../db';
import { users } from './tables';

/** Where one kind of value is kept, of which each user has one. */
export interface Preference<Value> {
  read(db: Db, userId: string): Promise<Value | undefined>;
  write(db: Db, userId: string, value: Value): Promise<unknown>;
}

/** Stores an edit unless a newer one is there, and gives the one that stands. An undated edit is made now. */
export const keepNewest = <Value extends Versioned>(
  db: Db,
  preference: Preference<Value>,
  userId: string,
  edit: Omit<Value, 'updatedAt'> & { updatedAt?: string },
): Promise<Value> =>
  db.transaction(async (tx) => {
    await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
    const standing = await preference.read(tx, userId);
    const challenger = withBelievableTime({
      ...edit,
      updatedAt: edit.updatedAt ?? editTime(standing),
    } as Value);
    if (standing && !supersedes(challenger, standing)) return standing;
    await preference.write(tx, userId, challenger);
    return challenger;
  });
