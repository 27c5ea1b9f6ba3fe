import type { Profile } from '@outfit/contract';
import { eq } from 'drizzle-orm';
import type { Db } from '../db';
import type { Preference } from './preferences';
import { profiles } from './tables';

export async function readProfile(db: Db, userId: string): Promise<Profile | undefined> {
  const [row] = await db.select().from(profiles).where(eq(profiles.userId, userId));
  return row?.profile;
}

export const storedProfile: Preference<Profile> = {
  read: readProfile,
  write: (db, userId, profile) =>
    db
      .insert(profiles)
      .values({ userId, profile })
      .onConflictDoUpdate({ target: profiles.userId, set: { profile } }),
};
