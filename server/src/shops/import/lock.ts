import type { Database } from '../../db';

export type ShopLock = <T>(source: string, work: () => Promise<T>) => Promise<T>;

/** Imports of one shop take turns. The embedded database has one process; on PostgreSQL the lock dies with its holder. */
export function createShopLock({ pool, embedded }: Database): ShopLock {
  const latest = new Map<string, Promise<unknown>>();

  const acrossProcesses: ShopLock = async (source, work) => {
    if (embedded) return work();
    // If this idle connection breaks, the import's own queries report it.
    const client = (await pool.connect()).on('error', () => {});
    try {
      await client.query('select pg_advisory_lock(hashtext($1))', [`shop ${source}`]);
      return await work();
    } finally {
      client.release(true);
    }
  };

  return (source, work) => {
    const turn = (latest.get(source) ?? Promise.resolve()).then(() => acrossProcesses(source, work));
    latest.set(
      source,
      turn.catch(() => undefined),
    );
    return turn;
  };
}
