import { eq } from 'drizzle-orm';
import { sessions } from '../accounts/tables';
import type { Db } from '../db';
import { devices } from './tables';

export type Device = typeof devices.$inferSelect;

/** A session has one token, and a token belongs to whoever registered it last. */
export const saveDevice = (db: Db, device: Device): Promise<void> =>
  db.transaction(async (tx) => {
    await tx.delete(devices).where(eq(devices.sessionId, device.sessionId));
    await tx.insert(devices).values(device).onConflictDoUpdate({ target: devices.token, set: device });
  });

export async function devicesOf(db: Db, userId: string): Promise<Device[]> {
  const rows = await db
    .select()
    .from(devices)
    .innerJoin(sessions, eq(sessions.id, devices.sessionId))
    .where(eq(sessions.userId, userId));
  return rows.map((row) => row.devices);
}

export async function forgetDevice(db: Db, token: string): Promise<void> {
  await db.delete(devices).where(eq(devices.token, token));
}
