import { mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CATEGORIES, compareProduct, listShops } from '@outfit/contract';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { googleRow, table } from '../../test/shops/read-products';
import { startShopSite } from '../../test/shops/shop-site';
import { scratchFolder, startTestServer, type TestServer, type TestUser } from '../../test/support';
import { refreshDueShops } from '.';
import { findShop } from './directory';
import { offerFields, productPictureUrl } from './offer-fields';
import { onCanvas } from './sample/pen';
import { SAMPLE_PIECES } from './sample/pieces';
import { shirt } from './sample/tops';
import { products, shops } from './tables';
import { addShopTask, listShopsTask, refreshShopsTask, removeShopTask } from './tasks';

let server: TestServer;
let user: TestUser;
let root: string;

beforeAll(async () => {
  [server, root] = await Promise.all([startTestServer(), scratchFolder()]);
  await server.service.prepare();
  user = await server.signIn();
});
afterAll(() => Promise.all([server.close(), rm(root, { recursive: true })]));

const shirtPicture = (color: string, width = 300) =>
  sharp(Buffer.from(onCanvas(shirt(color))))
    .resize(width)
    .png()
    .toBuffer();

async function writeShop(
  name: string,
  feed: Record<string, string>[] | string,
  pictures: Record<string, string> = {},
  width?: number,
) {
  await mkdir(join(root, name), { recursive: true });
  for (const [id, color] of Object.entries(pictures))
    await writeFile(join(root, name, `${id}.png`), await shirtPicture(color, width));
  await writeFile(join(root, name, 'feed.tsv'), typeof feed === 'string' ? feed : table(feed));
  return { name, source: join(root, name, 'feed.tsv') };
}

async function offered(name: string) {
  const { db } = server.platform;
  const rows = await db
    .select()
    .from(products)
    .where(eq(products.shopId, (await findShop(db, name)).id))
    .orderBy(products.productId);
  return rows.filter(({ inStock }) => inStock);
}

const add = async (request: { source: string; name: string }) =>
  (await server.runTask(addShopTask, request)).join('\n');
const refresh = async (shop: string, acceptSmaller?: boolean) =>
  (await server.runTask(refreshShopsTask, { shop, acceptSmaller })).join('\n');

test('a sample shop stands in, through a failed add, until a real one works', async () => {
  const sample = await server.platform.db.select().from(products);
  expect(sample).toHaveLength(SAMPLE_PIECES.length);
  expect(new Set(sample.map(({ category }) => category))).toEqual(new Set(CATEGORIES));

  await expect(add(await writeShop('First', [googleRow('a')]))).rejects.toThrow(
    '1 skipped: picture could not be fetched',
  );
  expect((await user.call(listShops)).shops).toMatchObject([{ name: 'Sample', sample: true }]);

  await add(await writeShop('First', [googleRow('a')], { a: 'tan' }));
  expect((await user.call(listShops)).shops).toMatchObject([{ name: 'First', sample: false }]);
  const picture = await fetch(server.url + productPictureUrl((await offered('First'))[0].pictureId));
  expect(await sharp(await picture.arrayBuffer()).metadata()).toMatchObject({ format: 'jpeg', width: 300 });
  expect((await fetch(server.url + productPictureUrl(sample[0].pictureId))).status).toBe(404);
});

test('a refresh follows prices and stock, and embeds only changed pictures', async () => {
  const pictures = { a: 'red', b: 'blue', c: 'green', d: 'gold' };
  expect(
    await add(
      await writeShop(
        'Fresh',
        Object.keys(pictures).map((id) => googleRow(id)),
        pictures,
      ),
    ),
  ).toContain('4 products offered, 4 pictures embedded');

  const sale = { sale_price: '30.00 EUR', sale_price_effective_date: '2020-01-01/2999-01-01' };
  await writeShop(
    'Fresh',
    [googleRow('a', sale), googleRow('b'), googleRow('c', { availability: 'out_of_stock' })],
    { a: 'red', b: 'pink' },
  );
  expect(await refresh('Fresh')).toBe(
    'Fresh: 2 products offered, 1 picture embedded, 2 withdrawn\n  1 skipped: sold out (such as c)',
  );

  const [a] = await offered('Fresh');
  expect((await user.call(compareProduct, { params: { id: a.id } })).listings).toMatchObject([
    { store: 'Fresh', price: '30.00', wasPrice: '40.00', history: [{ price: '40.00' }, { price: '30.00' }] },
  ]);
  expect(
    offerFields({ ...a, shopName: '', sample: false, readAt: new Date() }, new Date('3000-01-01')),
  ).toMatchObject({ price: '40.00', wasPrice: null });
});

test('a feed that is empty, cut off or useless leaves the last good catalogue', async () => {
  const rows = Array.from({ length: 20 }, (_, id) => googleRow(`p${id}`, { image_link: 'a.png' }));
  await add(await writeShop('Steady', rows, { a: 'teal' }));
  const before = await offered('Steady');
  const whole = table(rows);
  const broken = [
    '',
    '<html>Down for maintenance</html>',
    whole.slice(0, -30),
    table(rows.slice(0, 15)).slice(0, -3),
    table(rows.slice(0, 5)),
    whole.replaceAll('40.00', 'n/a'),
  ];
  for (const feed of broken) {
    await writeShop('Steady', feed);
    await expect(refresh('Steady')).rejects.toThrow('Not refreshed: Steady');
  }
  expect(await offered('Steady')).toEqual(before);
  expect((await server.runTask(listShopsTask, {})).join('\n')).toMatch(/Steady.*20 products.*failed/);

  await writeShop('Steady', rows.slice(0, 5));
  expect(await refresh('Steady', true)).toContain('5 products offered, 0 pictures embedded, 15 withdrawn');
});

test('an interrupted import is taken up by the schedule, which fetches only what is left', async () => {
  const picture = await shirtPicture('purple');
  const rows = Array.from({ length: 20 }, (_, id) =>
    googleRow(`p${id}`, { image_link: `/picture?id=${id}` }),
  );
  const site = await startShopSite({
    '/feed': table(rows),
    '/picture': (response, { searchParams }) => Number(searchParams.get('id')) < 16 && response.end(picture),
  });
  const stop = new AbortController();
  const adding = server.service.runTask(
    addShopTask.name,
    { source: `${site.url}/feed`, name: 'Slow' },
    { result() {}, progress() {}, signal: stop.signal },
  );
  await expect.poll(() => offered('Slow')).toHaveLength(16);
  site.requests.length = 0;
  site.pages['/picture'] = picture;
  stop.abort(new Error('Stopped.'));
  await expect(adding).rejects.toThrow('Stopped.');

  await server.platform.jobs.enqueue(refreshDueShops, {});
  await expect.poll(() => offered('Slow')).toHaveLength(20);
  expect(new Set(site.requests)).toEqual(new Set(['/feed', ...rows.slice(16).map((row) => row.image_link)]));
  site.close();
});

test('the schedule refreshes a shop whose prices have grown old', async () => {
  await writeShop('First', [googleRow('a', { price: '45.00 EUR' })]);
  await server.platform.db
    .update(shops)
    .set({ endedAt: new Date(Date.now() - 13 * 3_600_000) })
    .where(eq(shops.name, 'First'));
  await server.platform.jobs.enqueue(refreshDueShops, {});
  await expect.poll(() => offered('First')).toMatchObject([{ price: '45.00' }]);
});

test('a feed reaches no file outside its folder and no private host that was not named', async () => {
  const outside = join(root, 'First', 'a.png');
  const site = await startShopSite({
    '/a.png': await shirtPicture('navy'),
    '/feed': table([googleRow('a', { image_link: `file://${outside}` })]),
  });
  const references = [
    'own.png',
    '../First/a.png',
    outside,
    `file://${outside}`,
    'link.png',
    `${site.url}/a.png`,
    'feed.tsv',
  ];
  const shop = await writeShop(
    'Nosy',
    references.map((image_link, id) => googleRow(`p${id}`, { image_link })),
    { own: 'orange' },
  );
  await symlink(outside, join(root, 'Nosy', 'link.png'));

  expect(await add(shop)).toMatch(
    /1 product offered[^]*4 skipped: picture lies outside[^]*1 skipped: picture is at a private address/,
  );
  expect(site.requests).toEqual([]);
  expect(
    (await server.runTask(addShopTask, { ...shop, settings: { allowHosts: [site.host] } }))[0],
  ).toContain('2 products offered');
  await expect(add({ name: 'Remote', source: `${site.url}/feed` })).rejects.toThrow(
    'Nothing in the feed can be offered',
  );
  site.close();
});

test('one product is compared across shops by GTIN, part number or picture, but not across colours', async () => {
  const gtin = '036000291452';
  await add(
    await writeShop('Home', [googleRow('a', { gtin, brand: 'Acme', mpn: 'SH-12', size: 'M' })], {
      a: '#7a1f3d',
    }),
  );
  await add(
    await writeShop('ByGtin', [googleRow('a', { gtin: `0${gtin}`, price: '35.00 EUR' })], { a: 'gray' }),
  );
  await add(
    await writeShop('ByPart', [googleRow('a', { brand: 'ACME', mpn: 'sh12', price: '36.00 EUR' })], {
      a: 'silver',
    }),
  );
  await add(
    await writeShop(
      'ByPicture',
      [googleRow('a', { price: '37.00 EUR' }), googleRow('b', { price: '5.00 EUR' })],
      { a: '#7a1f3d', b: '#6a1f5d' },
      420,
    ),
  );

  const params = { id: (await offered('Home'))[0].id };
  const compare = async () =>
    (await user.call(compareProduct, { params })).listings.map(({ store, price, sizes }) =>
      `${store} ${price} ${sizes}`.trim(),
    );
  expect(await compare()).toEqual(['ByGtin 35.00', 'ByPart 36.00', 'ByPicture 37.00', 'Home 40.00 M']);
  await server.runTask(removeShopTask, { shop: 'bygtin' });
  expect(await compare()).toHaveLength(3);
  await server.runTask(removeShopTask, { shop: './ByPart/feed.tsv' });
  expect(await compare()).toHaveLength(2);
  await expect(user.call(compareProduct, { params: { id: 'nothing' } })).rejects.toMatchObject({
    status: 404,
  });
});
