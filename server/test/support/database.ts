import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { openPlatform, type Platform } from '../../src/platform';
import { migrationsPath } from '../../src/paths';
import type { Environment } from '../../src/settings';

export interface TestStorage {
  /** DATA_DIR, with DATABASE_URL and S3_URL when tests run on those. */
  env: Environment & { DATA_DIR: string };
  remove(): Promise<void>;
}

export const scratchFolder = () => mkdtemp(join(tmpdir(), 'outfit-test-'));

/** Creating an embedded database takes seconds, and copying one does not. */
async function templateFolder() {
  const journal = await readFile(join(migrationsPath, 'meta', '_journal.json'));
  const template = join(
    tmpdir(),
    `outfit-template-${createHash('sha256').update(journal).digest('hex').slice(0, 12)}`,
  );
  if (!existsSync(template)) {
    const draft = await scratchFolder();
    await (await openPlatform({ DATA_DIR: draft }, () => {})).close();
    await rename(draft, template).catch(() => rm(draft, { recursive: true }));
  }
  return template;
}

export async function embeddedStorage(): Promise<TestStorage> {
  const DATA_DIR = await scratchFolder();
  await cp(await templateFolder(), DATA_DIR, { recursive: true });
  return { env: { DATA_DIR }, remove: () => rm(DATA_DIR, { recursive: true, force: true }) };
}

/** A new database on the server of `serverUrl`, and a new bucket on that of `s3Url`. */
export async function postgresStorage(serverUrl: string, s3Url?: string): Promise<TestStorage> {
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
      S3_URL: s3Url && new URL(name, s3Url).href,
    },
    async remove() {
      await administer(`drop database ${name} with (force)`);
      await rm(DATA_DIR, { recursive: true, force: true });
    },
  };
}

export function testStorage(): Promise<TestStorage> {
  const url = process.env.TEST_DATABASE_URL;
  return url ? postgresStorage(url) : embeddedStorage();
}

/** The database, jobs and files, without features or HTTP. The models load if a test uses them. */
export async function openTestPlatform(env: Environment = {}): Promise<Platform> {
  const storage = await testStorage();
  const platform = await openPlatform({ ...storage.env, ...env }, () => {});
  return { ...platform, close: () => platform.close().finally(storage.remove) };
}
