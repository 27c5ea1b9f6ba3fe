import { type Department, departmentFor, type Language } from '@outfit/contract';
import { readProfile } from '../accounts/profile';
import type { Db } from '../db';

/** What of a profile steers offers. */
export interface Shopper {
  department?: Department;
  currency?: string;
  language: Language;
}

export const ANY_SHOPPER: Shopper = { language: 'en' };

export async function readShopper(db: Db, userId: string): Promise<Shopper> {
  const profile = await readProfile(db, userId);
  return {
    department: departmentFor(profile),
    currency: profile?.currency ?? undefined,
    language: profile?.language ?? 'en',
  };
}
