import type pg from 'pg';

export const SIGNAL_CHANNEL = 'outfit_signals';

/**
 * Set once for each connection, so that a vector search is a single query. Without an iterative scan,
 * the index stops after its first few results however many a filter removes.
 */
export const SESSION_SETTINGS = 'set hnsw.ef_search = 100; set hnsw.iterative_scan = relaxed_order';

export interface ConnectionEvents {
  onSignal(topic: string): void;
  onError(error: unknown): void;
}

/** Either kind of database, behind the same driver. */
export interface Connection {
  pool: pg.Pool;
  close(): Promise<void>;
}

/** A broken connection fails its own query; without a listener it would also end the process. */
export function surviveBrokenConnections(pool: pg.Pool, events: ConnectionEvents): void {
  pool.on('connect', (client) => client.on('error', events.onError));
  pool.on('error', () => {});
}
