import { mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getScanPhoto, ScanResult, SYNC_ROUTES } from '@outfit/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { modelStore } from '../src/vision/models/store';
import { createClient, type TestUser } from './support';
import { embeddedStorage, type TestStorage } from './support/database';
import { runProgram, type ServerProcess, startServer } from './support/program';
import { anItem } from './support/records';
import { blankPhoto, endOfScan, uploadPhoto } from './support/samples';

// One embedded folder's life, in order: served, killed, used without a server, backed up and restored.

let storage: TestStorage;
let server: ServerProcess;
let user: TestUser;
const inFolder = (name: string) => join(storage.env.DATA_DIR, name);
const run = (...args: string[]) => runProgram([...args, '--data', storage.env.DATA_DIR], {});
const names = async () => (await user.call(SYNC_ROUTES.wardrobe.pull)).records.map(({ name }) => name);
const save = (name: string) =>
  user.call(SYNC_ROUTES.wardrobe.push, { body: { records: [anItem({ name })] } });

beforeAll(async () => {
  storage = await embeddedStorage({ stocked: true });
  await writeFile(inFolder('wall.jpg'), await blankPhoto());
  await writeFile(inFolder('notes.jpg'), 'not a picture');
  server = await startServer({ ...storage.env, LOG_LEVEL: 'debug' });
  user = await server.signIn();
});
afterAll(async () => {
  await server.stop('SIGKILL');
  await storage.remove();
});

async function expectScanCommandToWork() {
  const files = ['notes.jpg', 'missing.jpg', 'wall.jpg'].map(inFolder);
  const { code, stdout } = await run('scan', '--json', ...files);
  const lines = stdout.map((line) => JSON.parse(line));
  expect(lines).toMatchObject([
    { file: files[0], status: 'failed', errorCode: 'photo_unsupported' },
    { file: files[1], status: 'failed', errorCode: 'not_found' },
    { file: files[2], status: 'no_items', width: 320, ms: expect.any(Number) },
  ]);
  for (const line of lines) ScanResult.parse(line);
  expect(code).toBe(1);
}

test('scan goes through the running server, and on past bad photos', expectScanCommandToWork);

test('only those who can read the folder may run commands through its holder', async () => {
  const { port } = JSON.parse(await readFile(inFolder('holder.json'), 'utf8'));
  expect((await fetch(`http://127.0.0.1:${port}`, { method: 'POST', body: '{}' })).status).toBe(401);
  expect((await stat(inFolder('holder.json'))).mode & 0o077).toBe(0);
});

test('a second server on the folder is refused', async () => {
  expect(await run('serve', '--port', '0')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('already running'),
  });
});

test('the log names routes, but holds no token or address', async () => {
  await fetch(`${server.url}/scans?cursor=${user.refreshToken}`, {
    headers: { authorization: `Bearer ${user.accessToken}` },
  });
  await expect.poll(() => server.stderr.join()).toContain('"route":"/scans"');
  for (const secret of [user.accessToken, user.refreshToken, user.email])
    expect(server.stderr.join()).not.toContain(secret);
});

test('what was acknowledged survives kill -9, and its scans finish', async () => {
  const photo = await blankPhoto();
  const [, ...ids] = await Promise.all([save('kept'), ...[1, 2, 3, 4].map(() => uploadPhoto(user, photo))]);
  await server.stop('SIGKILL');
  await expectScanCommandToWork();

  server = await startServer(storage.env);
  user = { ...user, ...createClient(server.url, user.accessToken) };
  expect(await names()).toEqual(['kept']);
  for (const id of ids) {
    // On a very slow machine the restart can outlast the scan's minute, and the app then repeats its upload.
    if ((await endOfScan(user, id)).errorCode === 'scan_timeout') await uploadPhoto(user, photo, id);
    expect((await endOfScan(user, id)).status).toBe('no_items');
  }
});

test('restore refuses a damaged backup and a folder in use, and with --replace brings everything back', async () => {
  const [before, backup, cut] = [
    await uploadPhoto(user, await blankPhoto('red')),
    inFolder('all.tgz'),
    inFolder('cut.tgz'),
  ];
  expect((await run('backup', backup)).code).toBe(0);
  await save('later');
  const after = await uploadPhoto(user, await blankPhoto('green'));
  await writeFile(cut, (await readFile(backup)).subarray(0, -4));

  expect(await Promise.all([run('restore', cut, '--replace'), run('restore', backup)])).toMatchObject([
    { code: 1, stderr: expect.stringContaining('not a whole backup') },
    { code: 1, stderr: expect.stringContaining('--replace') },
  ]);
  expect(await names()).toEqual(['kept', 'later']);

  expect(await run('restore', backup, '--replace')).toMatchObject({ code: 0 });
  expect(await names()).toEqual(['kept']);
  const statuses = [before, after].map(
    async (id) => (await user.send(getScanPhoto, { params: { id } })).status,
  );
  expect(await Promise.all(statuses)).toEqual([200, 404]);
});

test('the server stops cleanly when asked', async () => {
  expect(await server.stop()).toBe(0);
});

test('scan takes a thousand paths, and its libraries keep no telemetry in the home folder', async () => {
  const HOME = inFolder('home');
  await mkdir(HOME);
  const files = [...Array<string>(999).fill('a-photo-that-is-not-there.jpg'), 'wall.jpg'].map(inFolder);
  const unset = { XDG_CACHE_HOME: undefined, ORT_DISABLE_TELEMETRY: undefined, CI: undefined };
  const env = { ...storage.env, ...unset, HOME, MODELS_DIR: modelStore().dir };
  const { stdout } = await runProgram(['scan', '--json', ...files], env);
  expect([JSON.parse(stdout[999]!).status, await readdir(HOME)]).toEqual(['no_items', []]);
});
