import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Db } from '../db';
import { shops } from '../shops/tables';

/** Whether there is anything here that somebody would miss. */
export const holdsData = async (db: Db): Promise<boolean> =>
  (await db.$count(users)) + (await db.$count(shops, eq(shops.sample, false))) > 0;
