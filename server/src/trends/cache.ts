import type { Department } from '@outfit/contract';
import { count, max } from 'drizzle-orm';
import { MINUTE } from '../accounts/time';
import type { Db } from '../db';
import { shops } from '../shops/tables';
import { countTrends, type Trend } from './counting';

const KEPT_FOR = 10 * MINUTE;

export type TrendsFor = (department: Department | undefined) => Promise<Trend[]>;

/** Counting reads the whole catalogue, so it is repeated only after a while or when a shop has changed. */
export function cachedTrends(db: Db): TrendsFor {
  const kept = new Map<Department | undefined, { catalogue: string; at: number; trends: Promise<Trend[]> }>();
  return async (department) => {
    const catalogue = JSON.stringify(
      await db.select({ shops: count(), changed: max(shops.endedAt) }).from(shops),
    );
    const known = kept.get(department);
    if (known?.catalogue === catalogue && Date.now() - known.at < KEPT_FOR) return known.trends;
    const trends = countTrends(db, department);
    kept.set(department, { catalogue, at: Date.now(), trends });
    trends.catch(() => kept.delete(department));
    return trends;
  };
}
