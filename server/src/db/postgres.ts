import pg from 'pg';
import {
  type Connection,
  type ConnectionEvents,
  SESSION_SETTINGS,
  SIGNAL_CHANNEL,
  surviveBrokenConnections,
} from './connection';

const RECONNECT_MS = 1000;

export async function connectPostgres(url: string, events: ConnectionEvents): Promise<Connection> {
  const pool = new pg.Pool({
    connectionString: url,
    max: 16,
    connectionTimeoutMillis: 10_000,
    onConnect: (client) => client.query(SESSION_SETTINGS),
  });
  surviveBrokenConnections(pool, events);

  let closed = false;
  let listener: pg.Client;
  const listen = async (): Promise<void> => {
    if (closed) return;
    listener = new pg.Client({ connectionString: url, keepAlive: true, connectionTimeoutMillis: 10_000 });
    listener.on('notification', ({ payload = '' }) => events.onSignal(payload));
    listener.on('error', events.onError);
    listener.once('end', () => setTimeout(() => void listen().catch(() => {}), RECONNECT_MS).unref());
    await listener.connect();
    await listener.query(`listen ${SIGNAL_CHANNEL}`);
  };
  const close = async (): Promise<void> => {
    closed = true;
    await Promise.all([listener.end(), pool.end()]);
  };

  await listen().catch(async (cause: Error) => {
    await close();
    throw new Error(`Cannot reach the database of DATABASE_URL: ${cause.message}`, { cause });
  });
  return { pool, close };
}
