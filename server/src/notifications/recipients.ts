import { DEFAULT_NOTIFICATION_PREFS, type Language, type NotificationPrefs } from '@outfit/contract';
import { eq, inArray } from 'drizzle-orm';
import { profiles, sessions, users } from '../accounts/tables';
import type { Db } from '../db';
import type { Device } from './devices';
import { devices, notificationPrefs } from './tables';

export interface Recipient {
  prefs: NotificationPrefs;
  language?: Language | null;
  devices: Device[];
}

/** By user id. An account that has been deleted is left out. */
export async function readRecipients(db: Db, userIds: string[]): Promise<Map<string, Recipient>> {
  const rows = await db
    .select({ id: users.id, prefs: notificationPrefs.prefs, profile: profiles.profile, device: devices })
    .from(users)
    .leftJoin(notificationPrefs, eq(notificationPrefs.userId, users.id))
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .leftJoin(sessions, eq(sessions.userId, users.id))
    .leftJoin(devices, eq(devices.sessionId, sessions.id))
    .where(inArray(users.id, userIds));
  const recipients = new Map<string, Recipient>();
  for (const { id, prefs, profile, device } of rows) {
    const recipient = recipients.get(id) ?? {
      prefs: prefs ?? DEFAULT_NOTIFICATION_PREFS,
      language: profile?.language,
      devices: [],
    };
    if (device) recipient.devices.push(device);
    recipients.set(id, recipient);
  }
  return recipients;
}
