import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openTestPlatform } from '../../test/support';
import { defineJob } from '../jobs';
import type { Platform } from '../platform';

let platform: Platform;
const echo = defineJob<{ word: string }>('echo');
const heard: string[] = [];
let failuresLeft = 1;
const daily = defineJob('daily', { everyMinutes: 24 * 60 });
let dailyRuns = 0;

beforeAll(async () => {
  platform = await openTestPlatform({ LOG_LEVEL: 'silent' });
  await platform.db.execute(sql`create table notes (id int primary key, body text)`);
  await platform.jobs.register([
    daily.handle(async () => void dailyRuns++),
    echo.handle(async ({ word }) => {
      if (word === 'flaky' && failuresLeft-- > 0) throw new Error('not yet');
      heard.push(word);
    }),
  ]);
  await platform.jobs.work();
});
afterAll(() => platform.close());

const bodyOf = async (id: number) =>
  (await platform.db.execute(sql`select body from notes where id = ${id}`)).rows[0]?.body;

test('commits are flushed to disk', async () => {
  const { rows } = await platform.db.execute(
    sql`select current_setting('fsync') as fsync, current_setting('synchronous_commit') as commit`,
  );
  expect(rows).toEqual([{ fsync: 'on', commit: 'on' }]);
});

test("the embedded database is closed to the machine's other users", async ({ skip }) => {
  skip(!platform.database.embedded || process.platform === 'win32');
  expect((await stat(join(platform.settings.DATA_DIR, 'database'))).mode & 0o777).toBe(0o700);
});

test('a filtered vector search goes on until it has enough', async () => {
  const { rows } = await platform.db.execute(
    sql`select '[1]'::halfvec, current_setting('hnsw.ef_search') as width, current_setting('hnsw.iterative_scan') as scan`,
  );
  expect(rows).toMatchObject([{ width: '100', scan: 'relaxed_order' }]);
});

test('queries that fail leave their neighbours and later queries right', async () => {
  const outcomes = await Promise.allSettled(
    Array.from({ length: 30 }, (_, i) => platform.db.execute(sql`select 6 / ${i % 3}::int as share`)),
  );
  expect(
    outcomes.map((outcome) => (outcome.status === 'fulfilled' ? outcome.value.rows[0]?.share : 0)),
  ).toEqual(Array.from({ length: 30 }, (_, i) => [0, 6, 3][i % 3]));
});

test('a rolled-back transaction does not take a concurrent write with it', async () => {
  const failing = platform.db.transaction(async (tx) => {
    await tx.execute(sql`insert into notes values (${1}, 'lost')`);
    await tx.execute(sql`insert into notes values (${1}, 'duplicate')`);
  });
  const neighbour = platform.db.execute(sql`insert into notes values (${2}, 'kept')`).execute();
  await expect(failing).rejects.toMatchObject({ cause: { code: '23505' } });
  await neighbour;
  expect([await bodyOf(1), await bodyOf(2)]).toEqual([undefined, 'kept']);
});

test('a large value comes back whole', async () => {
  const body = 'ثوب👗'.repeat(300_000);
  await platform.db.execute(sql`insert into notes values (3, ${body})`);
  expect(await bodyOf(3)).toBe(body);
});

test('a signal is delivered when its transaction commits', async () => {
  const seen = platform.signals.waitFor('note', () => bodyOf(4), {
    stop: AbortSignal.timeout(20_000),
  });
  await platform.db.transaction(async (tx) => {
    await platform.signals.send(tx, 'note');
    await tx.execute(sql`insert into notes values (4, 'here')`);
  });
  expect(await seen).toBe('here');
});

test('a job exists only if its transaction commits, and is retried after a failure', async () => {
  const abandoned = platform.db.transaction(async (tx) => {
    await platform.jobs.enqueue(echo, { word: 'abandoned' }, { tx });
    tx.rollback();
  });
  await expect(abandoned).rejects.toThrow();
  await platform.db.transaction((tx) => platform.jobs.enqueue(echo, { word: "it's $1" }, { tx }));
  await platform.jobs.enqueue(echo, { word: 'flaky' });
  await expect.poll(() => heard).toEqual(["it's $1", 'flaky']);
});

test("a recurring job's next run is stored, and is made up however late", async () => {
  const planned = sql`select round(extract(epoch from start_after - created_on) / 3600)::int as hours from pgboss.job where name = 'daily'`;
  await expect.poll(async () => (await platform.db.execute(planned)).rows).toEqual([{ hours: 24 }]);
  expect(dailyRuns).toBe(0);
  await platform.db.execute(
    sql`update pgboss.job set start_after = now() - interval '3 days' where name = 'daily'`,
  );
  await expect.poll(() => dailyRuns).toBe(1);
});
