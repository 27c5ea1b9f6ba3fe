import { join } from 'node:path';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import { migrationsPath } from '../paths';
import type { ConnectionEvents } from './connection';
import { connectEmbedded } from './embedded';
import { connectPostgres } from './postgres';
import { Signals } from './signals';

/**
 * The database, or a transaction in it. Inside a transaction use only its own handle, and wait
 * for nothing slow: the embedded database has one connection, and everybody else is waiting for it.
 */
export type Db = PgDatabase<NodePgQueryResultHKT>;

export interface Database {
  db: Db;
  pool: pg.Pool;
  signals: Signals;
  embedded: boolean;
  close(): Promise<void>;
}

export interface DatabaseOptions {
  url?: string;
  dataDir: string;
  onError(error: unknown): void;
}

/** Several processes may start at once on a new database. */
async function applyMigrations(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await client.query('create extension if not exists vector');
    await migrate(drizzle(client), { migrationsFolder: migrationsPath });
    await client.query('select pg_advisory_unlock_all()');
  } finally {
    client.release();
  }
}

export async function openDatabase({ url, dataDir, onError }: DatabaseOptions): Promise<Database> {
  const signals = new Signals();
  const events: ConnectionEvents = { onError, onSignal: (topic) => signals.deliver(topic) };
  const { pool, close } = url
    ? await connectPostgres(url, events)
    : connectEmbedded(join(dataDir, 'database'), events);
  try {
    await applyMigrations(pool);
  } catch (error) {
    await close();
    throw error;
  }
  return { db: drizzle(pool), pool, signals, embedded: !url, close };
}
