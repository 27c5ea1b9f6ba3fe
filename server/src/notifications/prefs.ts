import { DEFAULT_NOTIFICATION_PREFS, type NotificationPrefs } from '@outfit/contract';
import { eq } from 'drizzle-orm';
import type { Preference } from '../accounts/preferences';
import type { Db } from '../db';
import { notificationPrefs } from './tables';

export async function readPrefs(db: Db, userId: string): Promise<NotificationPrefs> {
  const [row] = await db.select().from(notificationPrefs).where(eq(notificationPrefs.userId, userId));
  return row?.prefs ?? DEFAULT_NOTIFICATION_PREFS;
}

export const storedPrefs: Preference<NotificationPrefs> = {
  read: readPrefs,
  write: (db, userId, prefs) =>
    db
      .insert(notificationPrefs)
      .values({ userId, prefs })
      .onConflictDoUpdate({ target: notificationPrefs.userId, set: { prefs } }),
};
