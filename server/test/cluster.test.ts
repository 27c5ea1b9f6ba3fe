import { join } from 'node:path';
import { addScanItem, deleteAccount, getScan, getScanPhoto, SYNC_ROUTES } from '@outfit/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { backupTask } from '../src/backup/command';
import { openFileStore, userKey } from '../src/files';
import { createClient, type Client, startTestServer } from './support';
import { postgresStorage } from './support/database';
import { type Program, runProgram, startProgram, startServer } from './support/program';
import { anItem } from './support/records';
import { blankPhoto, endOfScan, scanPhoto, uploadPhoto } from './support/samples';
import { startPostgres, startS3 } from './support/services';

// One installation's growth, in order: from a data folder to two API processes and two workers on PostgreSQL and S3.

describe.skipIf(!process.env.TEST_DATABASE_URL)('on PostgreSQL and S3', () => {
  const cleanUps: (() => Promise<unknown>)[] = [];
  let postgres: Awaited<ReturnType<typeof startPostgres>>;
  let env: Awaited<ReturnType<typeof postgresStorage>>['env'];
  let workers: Program[];
  let first: Client;
  let second: Client;
  let userId: string;

  afterAll(async () => {
    for (const cleanUp of cleanUps.reverse()) await cleanUp();
  });

  async function started<Started extends { stop(): Promise<unknown> }>(starting: Promise<Started> | Started) {
    const thing = await starting;
    cleanUps.push(() => thing.stop());
    return thing;
  }

  async function backUpEmbeddedServer(path: string) {
    const small = await startTestServer({}, { embedded: true, ready: true });
    try {
      const user = await small.signIn();
      const { id } = await scanPhoto(user, await blankPhoto());
      await user.call(addScanItem, {
        params: { id },
        body: { box: { x: 0.1, y: 0.1, w: 0.5, h: 0.5 }, category: 'top' },
      });
      await user.call(SYNC_ROUTES.wardrobe.push, { body: { records: [anItem({ name: 'قميص "\\ 👔' })] } });
      await small.runTask(backupTask, { path });
      const photo = await (await user.send(getScanPhoto, { params: { id } })).arrayBuffer();
      return {
        user,
        photo,
        scan: await endOfScan(user, id),
        wardrobe: await user.call(SYNC_ROUTES.wardrobe.pull),
      };
    } finally {
      await small.close();
    }
  }

  test('a backup of the embedded database restores whole', async () => {
    const [database, s3] = await Promise.all([started(startPostgres()), started(startS3())]);
    postgres = database;
    const storage = await postgresStorage(postgres.url);
    cleanUps.push(storage.remove);
    env = { ...storage.env, S3_URL: s3.url };
    const path = join(env.DATA_DIR, 'backup.tgz');
    const { user, photo, scan, wardrobe } = await backUpEmbeddedServer(path);
    const restored = await runProgram(['restore', path], env);
    expect(restored.code, restored.stderr).toBe(0);

    workers = await Promise.all([1, 2].map(() => started(startProgram(['worker'], env))));
    const apis = await Promise.all([1, 2].map(() => started(startServer(env, ['--no-jobs']))));
    await Promise.all(workers.map((worker) => worker.printed((line) => line.startsWith('Ready'))));
    [first, second] = apis.map(({ url }) => createClient(url, user.accessToken)) as [Client, Client];
    userId = user.userId;

    expect(scan.items[0]!.offers.length).toBeGreaterThan(0);
    // The sample shop's prices are read anew at each start.
    const timeless = (result: object) =>
      JSON.stringify(result, (key, value) => (key === 'priceReadAt' ? '' : value));
    expect(timeless(await first.call(getScan, { params: { id: scan.id } }))).toBe(timeless(scan));
    expect(await second.call(SYNC_ROUTES.wardrobe.pull)).toEqual(wardrobe);
    expect(await (await second.send(getScanPhoto, { params: { id: scan.id } })).arrayBuffer()).toEqual(photo);
  }, 600_000);

  test('scans sent to one process are read from the other, though a worker is killed', async () => {
    const photo = await blankPhoto();
    const ids = await Promise.all([1, 2, 3, 4].map(() => uploadPhoto(first, photo)));
    await workers[0]!.stop('SIGKILL');
    for (const id of ids) expect((await endOfScan(second, id)).status).toBe('no_items');
  });

  test('while the database is down the answer is 503, and afterwards all works again', async () => {
    await postgres.halt();
    const refused = await first.send(SYNC_ROUTES.wardrobe.pull).finally(postgres.resume);
    expect([refused.status, refused.headers.has('retry-after')]).toEqual([503, true]);
    expect((await endOfScan(second, await uploadPhoto(first, await blankPhoto()))).status).toBe('no_items');
  });

  test('deleting the account empties its part of the bucket', async () => {
    const files = await openFileStore(env.DATA_DIR, env.S3_URL);
    const isEmpty = async () => (await files.list(userKey(userId))[Symbol.asyncIterator]().next()).done;
    expect(await isEmpty()).toBe(false);
    await first.call(deleteAccount);
    expect((await second.send(SYNC_ROUTES.wardrobe.pull)).status).toBe(401);
    await expect.poll(isEmpty).toBe(true);
  });
});
