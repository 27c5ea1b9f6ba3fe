import { randomBytes } from 'node:crypto';
import { getPicture, type Piece, SYNC_LIMITS, SYNC_ROUTES, type WardrobeItem } from '@outfit/contract';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer, type TestServer, type TestUser } from '../../test/support';
import { productRow } from '../../test/support/products';
import { anItem, anOffer, aPlan, aStylebook } from '../../test/support/records';
import { keepPicture } from '../pictures/store';
import { productPictureKey, productPictureUrl } from '../shops/offer-fields';
import { products, shops } from '../shops/tables';
import { EMBEDDING_SIZE } from '../vision/describe/types';
import { readWardrobe, sweepAllPictures } from '.';
import { records } from './tables';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const { wardrobe, stylebooks, plans } = SYNC_ROUTES;
const push = async (user: TestUser, ...items: WardrobeItem[]) =>
  (await user.call(wardrobe.push, { body: { records: items } })).records;
const pull = (user: TestUser, since?: string, limit?: number) =>
  user.call(wardrobe.pull, { query: { since, limit } });
const ownedBy = ({ userId }: TestUser, item: WardrobeItem) => [{ ...item, userId }];
const inSeconds = (seconds: number) => new Date(Date.now() + seconds * 1000).toISOString();

describe('merging', () => {
  test('an older copy does not bring a deleted item back', async () => {
    const user = await server.signIn();
    const item = anItem({ updatedAt: inSeconds(-60) });
    const deletion = { ...item, updatedAt: inSeconds(-30), deletedAt: inSeconds(-30) };
    await push(user, deletion);
    expect(await push(user, item)).toEqual(ownedBy(user, deletion));
    expect((await pull(user)).records).toEqual(ownedBy(user, deletion));
    expect(await readWardrobe(server.platform.db, user.userId)).toEqual([]);
  });

  test('of two versions in one request the newer stands, and repeating it is no change', async () => {
    const user = await server.signIn();
    const newer = anItem({ name: 'Newer' });
    await push(user, newer, { ...newer, name: 'Older', updatedAt: inSeconds(-5) });
    const { records, cursor } = await pull(user);
    await push(user, newer);
    expect(records).toEqual(ownedBy(user, newer));
    expect(await pull(user, cursor)).toEqual({ records: [], cursor, more: false });
  });

  test('a clock far in the future cannot pin a record', async () => {
    const user = await server.signIn();
    const item = anItem({ updatedAt: '2999-01-01T00:00:00Z' });
    await push(user, item);
    expect(await push(user, { ...item, name: 'Later', updatedAt: inSeconds(1) })).toMatchObject([
      { name: 'Later' },
    ]);
  });

  test('two users may use one id without seeing each other', async () => {
    const [one, other] = [await server.signIn(), await server.signIn()];
    const item = anItem();
    await push(one, item);
    await push(other, { ...ownedBy(one, item)[0]!, name: 'Mine', updatedAt: inSeconds(1) });
    expect((await pull(one)).records).toEqual(ownedBy(one, item));
  });

  test('the most records that one request may hold are all stored', async () => {
    const user = await server.signIn();
    const items = Array.from({ length: SYNC_LIMITS.recordsPerCall }, () => anItem());
    await push(user, ...items);
    expect((await pull(user)).records.map(({ id }) => id)).toEqual(items.map(({ id }) => id));
  });

  test('one bad record refuses the request, and nothing is saved', async () => {
    const user = await server.signIn();
    const refused = { status: 400, code: 'invalid_request' };
    await expect(push(user, anItem(), anItem({ name: 'a\0b' }))).rejects.toMatchObject(refused);
    await expect(user.call(plans.push, { body: { records: [aPlan('2027-02-30')] } })).rejects.toMatchObject(
      refused,
    );
    await expect(
      user.call(stylebooks.push, { body: { records: [aStylebook([anItem()])] } }),
    ).rejects.toMatchObject(refused);
    await expect(pull(user, 'yesterday')).rejects.toMatchObject(refused);
    expect((await pull(user)).records).toEqual([]);
  });
});

describe('cursors', () => {
  test('a reader that pages while others write misses nothing', async () => {
    const user = await server.signIn();
    const items = Array.from({ length: 60 }, () => anItem());
    const seen = new Set<string>();
    let writing = true;
    const writers = Promise.all(items.map((item) => push(user, item))).finally(() => (writing = false));
    for (let cursor: string | undefined, more = true; more;) {
      const wasWriting: boolean = writing;
      const page = await pull(user, cursor, 7);
      page.records.forEach(({ id }) => seen.add(id));
      cursor = page.cursor;
      more = page.more || wasWriting;
    }
    await writers;
    expect(seen).toEqual(new Set(items.map(({ id }) => id)));
  });

  test('a cursor from before a restored backup still sees new writes', async () => {
    const user = await server.signIn();
    await push(user, anItem(), anItem());
    const { cursor } = await pull(user);
    await server.platform.db.delete(records).where(eq(records.userId, user.userId));
    const item = anItem();
    await push(user, item);
    expect((await pull(user, cursor)).records).toEqual(ownedBy(user, item));
  });

  test('a page is limited by its size too', async () => {
    const user = await server.signIn();
    const wordy = () => Array.from({ length: 750 }, () => anItem({ notes: '衣'.repeat(2000) }));
    await push(user, ...wordy());
    await push(user, ...wordy());
    const first = await pull(user);
    expect(first.more).toBe(true);
    expect(Buffer.byteLength(JSON.stringify(first.records))).toBeLessThan(1.01 * SYNC_LIMITS.bytesPerCall);
    expect(first.records.length + (await pull(user, first.cursor)).records.length).toBe(1500);
  });
});

describe('pictures', () => {
  const square = () => sharp({ create: { width: 900, height: 900, channels: 3, background: 'navy' } });
  const statusOf = async (user: TestUser, path?: string | null) =>
    (await user.send(getPicture, { params: { id: path!.split('/').pop()! } })).status;

  async function offerWithPicture() {
    const pictureId = randomBytes(16).toString('hex');
    await server.platform.files.put(productPictureKey(pictureId), await square().jpeg().toBuffer());
    return {
      offer: anOffer({ imageUrl: productPictureUrl(pictureId) }),
      closeShop: () => server.platform.files.remove(productPictureKey(pictureId)),
    };
  }

  test("a saved offer's picture outlives the shop, for its owner alone", async () => {
    const user = await server.signIn();
    const { offer, closeShop } = await offerWithPicture();
    const item = anItem({ offer, imageUrl: offer.imageUrl });
    const [saved] = await push(user, item);
    await closeShop();

    expect(saved?.offer?.imageUrl).toBe(saved?.imageUrl);
    expect(await statusOf(user, saved?.imageUrl)).toBe(200);
    expect(await statusOf(await server.signIn(), saved?.imageUrl)).toBe(404);
    expect(await push(user, { ...item, updatedAt: inSeconds(1) })).toMatchObject([
      { imageUrl: saved?.imageUrl },
    ]);
  });

  test('what names only an offerId gets its own copy, which a later edit without it keeps', async () => {
    const { db } = server.platform;
    const user = await server.signIn();
    const { offer, closeShop } = await offerWithPicture();
    const [shop] = await db.insert(shops).values({ name: 'Norr', source: 'norr' }).returning();
    const embedding = Array<number>(EMBEDDING_SIZE).fill(0.05);
    const pictureId = offer.imageUrl.split('/').pop()!;
    const product = productRow({ shopId: shop!.id, productId: 'skirt-1', embedding, pictureId });
    await db.insert(products).values(product);

    const item = anItem({ category: 'bottom', offerId: product.id });
    const book = aStylebook([item]);
    book.looks[0]!.pieces.push({ offerId: product.id, note: '' }, { offerId: 'unknown', note: '' });
    await push(user, item);
    const [savedBook] = (await user.call(stylebooks.push, { body: { records: [book] } })).records;
    await Promise.all([closeShop(), db.delete(shops).where(eq(shops.id, shop!.id))]);

    const [saved] = await push(user, { ...item, name: 'Mine now', updatedAt: inSeconds(1) });
    expect(saved).toMatchObject({
      name: 'Mine now',
      type: 'skirt',
      price: '50.00',
      offer: { store: 'Norr' },
    });
    expect(await statusOf(user, saved!.imageUrl)).toBe(200);
    expect(savedBook!.looks[0]!.pieces.map(({ offer }) => offer)).toEqual([
      undefined,
      saved!.offer,
      undefined,
    ]);
  });

  test('a picture goes a month after the last record that showed it', async () => {
    const user = await server.signIn();
    const [inItem, inLook] = [await offerWithPicture(), await offerWithPicture()];
    const [item] = await push(user, anItem({ imageUrl: inItem.offer.imageUrl }));
    const book = aStylebook([anItem(), anItem()]);
    book.looks[0]!.pieces.push({ offer: inLook.offer, note: '' } satisfies Piece);
    const {
      records: [savedBook],
    } = await user.call(stylebooks.push, { body: { records: [book] } });
    await push(user, { ...item!, updatedAt: inSeconds(1), deletedAt: inSeconds(1) });

    const sweepOnDay = (day: number) => sweepAllPictures(server.platform, new Date(inSeconds(day * 86_400)));
    await sweepOnDay(0);
    await sweepOnDay(29);
    expect(await statusOf(user, item?.imageUrl)).toBe(200);
    await sweepOnDay(31);
    expect(await statusOf(user, item?.imageUrl)).toBe(404);
    expect(await statusOf(user, savedBook?.looks[0]?.pieces[2]?.offer?.imageUrl)).toBe(200);
  });

  test('an item is read with the appearance of its picture', async () => {
    const user = await server.signIn();
    const seen = {
      embedding: Float32Array.of(0.6, -0.8),
      type: 'coat',
      color: 'navy',
      pattern: 'plain',
      lab: [18, 4, -20],
    } as any;
    const imageUrl = await keepPicture(server.platform, user.userId, {
      webp: await square().webp().toBuffer(),
      seen,
    });
    await push(user, anItem({ imageUrl }), anItem());
    expect((await readWardrobe(server.platform.db, user.userId)).map(({ appearance }) => appearance)).toEqual(
      [seen, undefined],
    );
  });
});
