import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../test/support';
import { writeArchive } from './archive';
import { backupTask, restoreTask } from './command';

let server: TestServer;
const inFolder = (...names: string[]) => join(server.platform.settings.DATA_DIR, ...names);
const backUp = (path: string) => server.runTask(backupTask, { path });
const restore = (path: string) => server.runTask(restoreTask, { path, replace: true });

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('an empty installation does not overwrite an earlier backup', async () => {
  await writeFile(inFolder('earlier.tgz'), 'precious');
  await expect(backUp(inFolder('earlier.tgz'))).rejects.toThrow('not overwritten');
  expect(await readFile(inFolder('earlier.tgz'), 'utf8')).toBe('precious');
});

test('a target that cannot be written is an error, and leaves the database usable', async () => {
  await writeFile(inFolder('plain'), '');
  await expect(backUp(inFolder('plain', 'backup.tgz'))).rejects.toThrow(/EEXIST|ENOTDIR/);
  await expect(backUp(inFolder())).rejects.toThrow('not a file');
  await expect(server.signIn()).resolves.toHaveProperty('accessToken');
});

test('what is not a backup, or names files outside the store, is refused', async () => {
  await writeFile(inFolder('other.gz'), gzipSync('something else'.repeat(100)));
  await writeArchive(inFolder('escape.tgz'), (add) => add('files/../escaped', 'x'));
  for (const name of ['missing.tgz', 'other.gz', 'escape.tgz']) {
    await expect(restore(inFolder(name))).rejects.toThrow('Nothing was changed');
  }
});

test('awkward values and many batches come back exactly', async () => {
  const { db } = server.platform;
  await db.execute(sql`
    create table oddities (id bigint generated always as identity, j jsonb, t text[], b bytea, f float8, n numeric, at timestamptz)`);
  await db.execute(sql`
    insert into oddities (j, t, b, f, n, at)
    select (array['null', '"7"', '[9007199254740993]', null])[i % 4 + 1]::jsonb, array[${'a,"b"\\\n👗'}, null, 'NULL'],
      '\\x00ff', i / 3.0, 12.500, clock_timestamp()
    from generate_series(1, 600) i`);
  const read = async () => (await db.execute(sql`select oddities::text from oddities order by id`)).rows;
  const before = await read();
  await backUp(inFolder('all.tgz'));
  await db.execute(sql`truncate oddities restart identity`);
  await restore(inFolder('all.tgz'));
  expect(await read()).toEqual(before);
  expect((await db.execute(sql`insert into oddities default values returning id`)).rows).toEqual([
    { id: '601' },
  ]);
});
