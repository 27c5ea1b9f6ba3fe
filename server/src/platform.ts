import { type Database, type Db, openDatabase } from './db';
import type { Signals } from './db/signals';
import { type FileStore, openFileStore } from './files';
import { type Jobs, openJobs } from './jobs';
import { createLog, type Log } from './log';
import { type Environment, readSettings, Settings } from './settings';
import { openVision, type Vision } from './vision';

/** The technology modules that every feature may use. */
export interface Platform {
  settings: Settings;
  /** For a feature's own settings: `readSettings(schema, env)`. */
  env: Environment;
  database: Database;
  db: Db;
  signals: Signals;
  jobs: Jobs;
  files: FileStore;
  vision: Vision;
  log: Log;
  /** One plain line on the operator's terminal. */
  print(line: string): void;
  close(): Promise<void>;
}

/** Without DATABASE_URL, the caller must hold the data folder's lock. */
export async function openPlatform(env: Environment, print: (line: string) => void): Promise<Platform> {
  const settings = readSettings(Settings, env);
  const log = createLog(settings.LOG_LEVEL);
  const files = await openFileStore(settings.DATA_DIR, settings.S3_URL);
  const database = await openDatabase({
    url: settings.DATABASE_URL,
    dataDir: settings.DATA_DIR,
    onError: (err) => log.error({ err }, 'The database connection broke'),
  });
  const jobs = await openJobs(database, (err, job) => log.error({ err, job }, 'A job failed'));
  const vision = openVision();
  const { db, signals } = database;

  async function close(): Promise<void> {
    await jobs.close();
    await Promise.all([vision.close(), database.close()]);
  }

  return { settings, env, database, db, signals, jobs, files, vision, log, print, close };
}
