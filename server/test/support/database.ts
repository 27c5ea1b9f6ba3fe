import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { backupTask } from '../../src/backup/command';
import { openPlatform, type Platform } from '../../src/platform';
import { migrationsPath } from '../../src/paths';
import { openService } from '../../src/service';
import type { Environment } from '../../src/settings';
import { EMBEDDER_ID } from '../../src/vision/describe/types';
import { withFileLock } from '../../src/vision/models/store';
import { runQuietly } from './tasks';

export interface TestStorage {
  /** DATA_DIR, with DATABASE_URL when tests run on PostgreSQL. */
  env: Environment & { DATA_DIR: string };
  remove(): Promise<void>;
}

export const scratchFolder = () => mkdtemp(join(tmpdir(), 'outfit-test-'));

/** Creating an embedded database and stocking its sample shop take seconds, and copying them does not. */
async function templateFolder(stocked: boolean): Promise<string> {
  const journal = await readFile(join(migrationsPath, 'meta', '_journal.json'));
  const version = createHash('sha256').update(journal).update(EMBEDDER_ID).digest('hex').slice(0, 12);
  const template = join(tmpdir(), `outfit-template-${version}${stocked ? '-stocked' : ''}`);
  await withFileLock(template, async () => {
    if (existsSync(template)) return;
    const draft = stocked ? (await embeddedStorage()).env.DATA_DIR : await scratchFolder();
    const service = await openService({ DATA_DIR: draft }, () => {});
    await (stocked ? service.prepare() : Promise.resolve()).finally(service.close);
    await rename(draft, template);
  });
  return template;
}

/** With `stocked`, the sample shop is already there. */
export async function embeddedStorage({ stocked = false } = {}): Promise<TestStorage> {
  const DATA_DIR = await scratchFolder();
  await cp(await templateFolder(stocked), DATA_DIR, { recursive: true });
  return { env: { DATA_DIR }, remove: () => rm(DATA_DIR, { recursive: true, force: true }) };
}

/** A backup of a stocked sample shop, for a database that cannot be copied as a folder. */
export async function stockBackup(): Promise<string> {
  const path = `${await templateFolder(true)}.tgz`;
  await withFileLock(path, async () => {
    if (existsSync(path)) return;
    const storage = await embeddedStorage({ stocked: true });
    const service = await openService(storage.env, () => {});
    await runQuietly(service, backupTask, { path }).finally(service.close).finally(storage.remove);
  });
  return path;
}

/** A new database on the server of `serverUrl`. */
export async function postgresStorage(serverUrl: string): Promise<TestStorage> {
  const administer = async (statement: string) => {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  const name = `test${randomUUID().replaceAll('-', '')}`;
  const DATA_DIR = await scratchFolder();
  await administer(`create database ${name}`);
  return {
    env: {
      DATA_DIR,
      DATABASE_URL: new URL(name, serverUrl).href,
    },
    async remove() {
      await administer(`drop database ${name} with (force)`);
      await rm(DATA_DIR, { recursive: true, force: true });
    },
  };
}

export function testStorage({ stocked = false } = {}): Promise<TestStorage> {
  const url = process.env.TEST_DATABASE_URL;
  return url ? postgresStorage(url) : embeddedStorage({ stocked });
}

/** The database, jobs and files, without features or HTTP. The models load if a test uses them. */
export async function openTestPlatform(env: Environment = {}): Promise<Platform> {
  const storage = await testStorage();
  const platform = await openPlatform({ ...storage.env, ...env }, () => {});
  return { ...platform, close: () => platform.close().finally(storage.remove) };
}
