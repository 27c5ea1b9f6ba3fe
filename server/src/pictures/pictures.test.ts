import { addScanItem, deleteScan, getPicture, pictureClothes, pictureScanItem } from '@outfit/contract';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer, type TestUser } from '../../test/support';
import { blankPhoto, scanPhoto } from '../../test/support/samples';
import { userKey } from '../files';
import { dot } from '../vision/describe/vectors';
import { isInScraps } from './garments';
import { renewEmbeddings } from './renewal';
import { picturesAt, readAppearances } from './store';
import { pictures } from './tables';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function pictureAt(user: TestUser, path: string) {
  const response = await user.send(getPicture, { params: { id: path.split('/').pop()! } });
  return sharp(await response.arrayBuffer()).metadata();
}

test("a scan item's pictures outlive the scan", async () => {
  const user = await server.signIn();
  const { id } = await scanPhoto(user, await blankPhoto());
  const item = await user.call(addScanItem, {
    params: { id },
    body: { box: { x: 0, y: 0, w: 0.5, h: 0.5 }, category: 'top' },
  });
  const body = { scanId: id, itemId: item.id };
  await expect((await server.signIn()).call(pictureScanItem, { body })).rejects.toMatchObject({
    status: 404,
  });

  const garment = await user.call(pictureScanItem, { body });
  await user.call(deleteScan, { params: { id } });
  expect(garment.category).toBe('top');
  expect(await pictureAt(user, garment.cropUrl)).toMatchObject({ format: 'webp', width: 160, height: 240 });
  expect(await pictureAt(user, garment.cutoutUrl)).toMatchObject({ format: 'webp' });
});

test('a photo with no clothing is offered whole, and sending it again stores nothing more', async () => {
  const user = await server.signIn();
  const send = async () => user.call(pictureClothes, { image: await blankPhoto('black') });
  const first = await send();
  expect(first).toMatchObject({ recognised: false, garments: [{ color: 'black' }] });
  expect(await send()).toEqual(first);

  const keys = [];
  for await (const key of server.platform.files.list(userKey(user.userId))) keys.push(key);
  expect(keys).toHaveLength(2);
});

test('pictures that an earlier model embedded are embedded again, and a lost one stops nothing', async () => {
  const { db, files } = server.platform;
  const user = await server.signIn();
  const { garments } = await user.call(pictureClothes, { image: await blankPhoto('navy') });
  const { cropUrl, cutoutUrl, type, color } = garments[0]!;
  const read = () => readAppearances(db, user.userId, [cropUrl, cutoutUrl]);
  await db
    .update(pictures)
    .set({ embedderId: 'earlier', embedding: new Uint8Array(8) })
    .where(picturesAt(user.userId, [cropUrl, cutoutUrl]));
  await files.remove(userKey(user.userId, `${cutoutUrl.slice(1)}.webp`));
  expect((await read()).size).toBe(0);

  await renewEmbeddings(server.platform, new AbortController().signal);
  const renewed = await read();
  expect([...renewed]).toMatchObject([[cropUrl, { type, color }]]);
  const { embedding } = renewed.get(cropUrl)!;
  expect(dot(embedding, embedding)).toBeCloseTo(1);
});

test('a file that is no photo is refused by name', async () => {
  const user = await server.signIn();
  await expect(user.call(pictureClothes, { image: Buffer.from('shopping list') })).rejects.toMatchObject({
    code: 'photo_unsupported',
  });
});

test('a top of which only scraps show is cropped rather than cut out', () => {
  const mask = (covered: number) => ({
    width: 10,
    height: 10,
    data: new Uint8Array(100).fill(255, 0, covered),
  });
  expect(isInScraps({ category: 'top', mask: mask(15) })).toBe(true);
  expect(isInScraps({ category: 'top', mask: mask(60) })).toBe(false);
  expect(isInScraps({ category: 'shoes', mask: mask(15) })).toBe(false);
});
