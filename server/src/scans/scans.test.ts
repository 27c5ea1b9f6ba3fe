import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import {
  addScanItem,
  createScan,
  deleteScan,
  editScanItem,
  getScan,
  getScanItemPicture,
  getScanPhoto,
  listScans,
  PHOTO_LIMITS,
  refineOffers,
  removeScanItem,
  rescan,
} from '@outfit/contract';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { startTestServer, type TestServer, type TestUser } from '../../test/support';
import { blankPhoto, endOfScan, scanPhoto, uploadPhoto } from '../../test/support/samples';
import { userKey } from '../files';
import { MOST_SCANS_AT_ONCE } from './intake';
import { strayPhotoJob } from './photos';
import { isScan } from './rows';
import { scans } from './tables';

const data = process.env.TEST_DATA_DIR;
const box = { x: 0.2, y: 0.2, w: 0.5, h: 0.4 };
let server: TestServer;
let user: TestUser;
let photo: Buffer;

beforeAll(async () => {
  server = await startTestServer({ LOG_LEVEL: 'silent' }, { ready: true });
  [user, photo] = await Promise.all([server.signIn(), blankPhoto()]);
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

const idsOf = async (owner: TestUser) => (await owner.call(listScans)).scans.map(({ id }) => id);

/** Rows with no job behind them, as if their workers were busy. */
async function addWaitingScans({ userId }: TestUser, count: number, createdAt = new Date()) {
  const row = {
    userId,
    createdAt,
    source: 'camera',
    status: 'analysing',
    imageHash: '',
    width: 1,
    height: 1,
  } as const;
  await server.platform.db
    .insert(scans)
    .values(Array.from({ length: count }, () => ({ ...row, id: randomUUID() })));
}

describe('uploads', () => {
  test('repeating an id makes one scan; the same photo without it makes another', async () => {
    const sharer = await server.signIn();
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => uploadPhoto(sharer, photo, id)));
    const again = await uploadPhoto(sharer, photo);
    expect(await idsOf(sharer)).toEqual([again, id]);
    expect(await endOfScan(sharer, id)).toMatchObject({
      status: 'no_items',
      width: 320,
      height: 480,
      items: [],
    });
  });

  test('a bad file is refused with its reason, and leaves nothing', async () => {
    const sender = await server.signIn();
    const refusals = [
      [Buffer.alloc(0), 400, 'photo_empty'],
      [Buffer.from('not a picture at all'), 415, 'photo_unsupported'],
      [photo.subarray(0, photo.length / 2), 422, 'photo_damaged'],
      [Buffer.concat([photo], PHOTO_LIMITS.bytes + 1), 413, 'photo_too_large'],
      [Buffer.concat([photo], 2 * PHOTO_LIMITS.bytes), 413, 'photo_too_large'],
    ] as const;
    for (const [image, status, code] of refusals)
      await expect(uploadPhoto(sender, image)).rejects.toMatchObject({ status, code });
    await expect(sender.call(createScan, { image: photo })).rejects.toMatchObject({
      code: 'invalid_request',
    });
    expect(await idsOf(sender)).toEqual([]);
  });

  test("a user's backlog is refused with Retry-After, and holds nobody else up", async () => {
    const greedy = await server.signIn();
    await addWaitingScans(greedy, MOST_SCANS_AT_ONCE);
    const refused = await greedy.send(createScan, { upload: { source: 'camera' }, image: photo });
    expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '2']);
    expect((await scanPhoto(user, photo)).status).toBe('no_items');
    await server.platform.db.delete(scans).where(sql`${scans.userId} = ${greedy.userId}`);
  });
});

describe('failures', () => {
  test('a scan fails after 60 s, and repeating its upload retries it', async () => {
    const { id } = await scanPhoto(user, photo);
    const stalled = { status: 'analysing', startedAt: new Date(Date.now() - 61_000) } as const;
    await server.platform.db
      .update(scans)
      .set(stalled)
      .where(isScan({ userId: user.userId, id }));
    expect(await endOfScan(user, id)).toMatchObject({ status: 'failed', errorCode: 'scan_timeout' });
    await uploadPhoto(user, photo, id);
    expect(await endOfScan(user, id)).toMatchObject({ status: 'no_items', errorCode: null });
  });

  test('a photo that never got its row is removed, and that of the repeated upload stays', async () => {
    const { db, files } = server.platform;
    const [owner, id] = [await server.signIn(), randomUUID()];
    const { put } = files;
    vi.spyOn(files, 'put').mockImplementationOnce((...args) =>
      put(...args).then(() => Promise.reject(new Error('killed'))),
    );
    await expect(uploadPhoto(owner, photo, id)).rejects.toMatchObject({ status: 500 });
    await uploadPhoto(owner, photo, id);
    const countFiles = async () => (await Readable.from(files.list(userKey(owner.userId))).toArray()).length;
    expect(await countFiles()).toBe(2);

    await db.execute(sql`update pgboss.job set start_after = now() where name = ${strayPhotoJob.name}`);
    await expect.poll(countFiles).toBe(1);
    expect((await owner.send(getScanPhoto, { params: { id } })).status).toBe(200);
  });

  test('a scan whose worker dies is tried again', async () => {
    const doomed = await server.signIn();
    await expect.poll(() => server.platform.db.$count(scans, sql`status = 'analysing'`)).toBe(0);
    const scan = vi
      .spyOn(server.platform.vision, 'scanPhoto')
      .mockRejectedValueOnce(new Error('The vision worker stopped'));
    expect((await scanPhoto(doomed, photo)).status).toBe('no_items');
    expect(scan).toHaveBeenCalledTimes(2);
  });
});

test('pages list every scan once, even those made in the same millisecond', async () => {
  const owner = await server.signIn();
  await addWaitingScans(owner, 7);
  const seen: string[] = [];
  for (let cursor: string | null | undefined; cursor !== null;) {
    const page = await owner.call(listScans, { query: { limit: 3, cursor } });
    seen.push(...page.scans.map(({ id }) => id));
    cursor = page.cursor;
  }
  expect(seen).toEqual(await idsOf(owner));
  expect(new Set(seen).size).toBe(7);
  await expect(owner.call(listScans, { query: { cursor: 'x' } })).rejects.toMatchObject({ status: 400 });
});

test('a rescan outlives its original, and deleting removes the files', async () => {
  const owner = await server.signIn();
  const first = await scanPhoto(owner, photo);
  const { id } = await owner.call(rescan, { params: { id: first.id } });
  await owner.call(deleteScan, { params: { id: first.id } });
  expect(await endOfScan(owner, id)).toMatchObject({ status: 'no_items', imageHash: first.imageHash });
  const thumbnail = await owner.send(getScanPhoto, { params: { id }, query: { size: 'thumbnail' } });
  expect(await sharp(await thumbnail.arrayBuffer()).metadata()).toMatchObject({
    format: 'jpeg',
    height: 400,
  });

  await owner.call(deleteScan, { params: { id } });
  await expect(owner.call(getScan, { params: { id } })).rejects.toMatchObject({ code: 'not_found' });
  for await (const key of server.platform.files.list(userKey(owner.userId))) expect.unreachable(key);
});

test('a box can be drawn, relabelled, moved and removed, starting from "no clothing found"', async () => {
  const { id, revision } = await scanPhoto(user, photo);
  const waiting = user.call(getScan, { params: { id }, query: { after: revision } });
  const drawn = await user.call(addScanItem, { params: { id }, body: { box, category: 'top' } });
  expect(await waiting).toMatchObject({ status: 'done', items: [{ id: drawn.id, box, category: 'top' }] });
  expect((await user.call(listScans)).scans[0]).toMatchObject({ id, itemCount: 1 });

  const params = { id, itemId: drawn.id };
  const relabelled = await user.call(editScanItem, { params, body: { type: 'skirt' } });
  expect(relabelled).toMatchObject({
    category: 'bottom',
    type: 'skirt',
    label: expect.stringMatching(/skirt$/),
  });
  expect(relabelled.offers.length).toBeGreaterThan(0);
  expect(relabelled.offers.map((offer) => offer.id)).not.toContain(drawn.offers[0]!.id);
  const moved = await user.call(editScanItem, {
    params,
    body: { box: { x: 0.75, y: 0.5, w: 0.5, h: 0.25 } },
  });
  expect(moved).toMatchObject({ type: 'skirt', box: { x: 0.75, w: 0.25 } });
  await expect(user.call(editScanItem, { params, body: { box: { ...box, w: 0 } } })).rejects.toMatchObject({
    status: 400,
  });

  const budget = { price: '0.01', currency: moved.offers[0]!.currency };
  expect(await user.call(refineOffers, { params, body: { budget } })).toEqual({ offers: [] });
  const refined = (words: string, language?: string) =>
    user.call(refineOffers, { params, body: { words, language } });

  expect(await refined('schwarz', 'de')).toEqual(await refined('black'));
  expect(await refined('schwarz')).not.toEqual(await refined('black'));
  const crop = await user.send(getScanItemPicture, { params, query: { style: 'crop' } });
  expect(await sharp(await crop.arrayBuffer()).metadata()).toMatchObject({ width: 80, height: 120 });

  await user.call(removeScanItem, { params });
  expect(await endOfScan(user, id)).toMatchObject({ status: 'no_items', items: [] });
});

test.skipIf(!data)('the boxes of a real HEIC are published before its offers', async () => {
  const { vision } = server.platform;
  const realScan = vision.scanPhoto;
  let proceed = () => {};
  const boxesSeen = new Promise<void>((resolve) => (proceed = resolve));
  vi.spyOn(vision, 'scanPhoto').mockImplementation((...args) => realScan(...args).finally(() => boxesSeen));

  const id = await uploadPhoto(user, await readFile(join(data!, 'formats/photos/jacket-and-jeans.heic')));
  const early = await user.call(getScan, { params: { id }, query: { after: 1 } }).finally(proceed);
  expect(early.status).toBe('analysing');
  expect(early.items.flatMap(({ offers }) => offers)).toEqual([]);

  const { items } = await endOfScan(user, id);
  expect(items.map((item) => item.id)).toEqual(early.items.map((item) => item.id));
  for (const category of ['outerwear', 'bottom']) {
    expect(items.find((item) => item.category === category)?.offers.length).toBeGreaterThan(0);
  }
});
