import { afterAll, beforeAll, expect, test } from 'vitest';
import { readContent, readProducts, table } from '../../../test/shops/read-products';
import { type ShopSite, startShopSite } from '../../../test/shops/shop-site';
import { SKIP } from '../rules/skip';

const settings = { currency: 'EUR', baseUrl: 'https://shop.example/' };
let site: ShopSite;
beforeAll(async () => void (site = await startShopSite()));
afterAll(() => site.close());

test.each([
  ['Handle', 'Variant Price', 'Variant Compare At Price', 'Image Src', 'Variant Inventory Qty'],
  ['URL handle', 'Price', 'Compare-at price', 'Product image URL', 'Inventory quantity'],
])('reads a Shopify export headed %s', async (handle, price, was, picture, stock) => {
  const variant = (size: string, color: string, count: string) => ({
    [handle]: 'tee',
    'Option1 Value': size,
    'Option2 Value': color,
    [price]: '20',
    [was]: '25',
    [stock]: count,
  });
  const rows = [
    {
      ...variant('S', 'Red', '3'),
      Title: 'Tee',
      Vendor: 'Acme',
      'Option1 Name': 'Size',
      'Option2 Name': 'Colour',
      [picture]: 'tee.png',
    },
    variant('M', 'Red', '0'),
    variant('M', 'Blue', '2'),
    { [handle]: 'tee', [picture]: 'back.png' },
    { [handle]: 'coat', Title: 'Coat', [price]: '90', Status: 'draft' },
  ];
  expect(await readContent(table(rows, ','), settings)).toMatchObject([
    {
      title: 'Tee',
      color: 'Red',
      sizes: ['S'],
      price: '20.00',
      wasPrice: '25.00',
      url: 'https://shop.example/products/tee',
      skip: undefined,
    },
    { title: 'Tee', color: 'Blue', sizes: ['M'], brand: 'Acme', picture: 'tee.png', skip: undefined },
    { skip: { reason: SKIP.unpublished } },
  ]);
});

test.each(['coat', 'id:7'])('joins WooCommerce variations to a later parent named %s', async (Parent) => {
  const variation = (ID: string, size: string, fields: object) => ({
    ID,
    Type: 'variation',
    Name: 'x',
    Parent,
    'Regular price': '90',
    'Attribute 1 name': 'Size',
    'Attribute 1 value(s)': size,
    ...fields,
  });
  const rows = [
    variation('8', 'S', { 'Sale price': '10', 'Date sale price ends': '2020-01-01 23:59:59' }),
    variation('9', 'M', { 'Sale price': '70' }),
    { ID: '7', Type: 'variable', SKU: 'coat', Name: 'Coat', Images: 'a.png, b.png' },
  ];
  expect(await readContent(table(rows, ','), settings)).toMatchObject([
    {
      title: 'Coat',
      price: '70.00',
      wasPrice: '90.00',
      sizes: ['S', 'M'],
      picture: 'a.png',
      url: 'https://shop.example/?post_type=product&p=7',
    },
  ]);
});

test("groups Awin's sizes, and keeps the tracked link and the merchant", async () => {
  const row = (id: string, size: string) => ({
    aw_product_id: id,
    product_name: 'Run leggings',
    merchant_name: 'Acme',
    aw_deep_link: `https://track.example/${id}`,
    merchant_deep_link: 'https://shop.example/',
    merchant_image_url: 'a.png',
    search_price: '48.0',
    currency: 'GBP',
    'Fashion:size': size,
    'Fashion:suitable_for': 'Female',
    category_name: "Men's Clothing",
  });
  expect(await readContent(table([row('1', '8'), row('2', '10')], '|'))).toMatchObject([
    {
      merchant: 'Acme',
      url: 'https://track.example/1',
      price: '48.00',
      currency: 'GBP',
      sizes: ['8', '10'],
      department: 'women',
    },
  ]);
});

const shopifyPage = (...ids: number[]) =>
  JSON.stringify({
    products: ids.map((id) => ({
      id,
      handle: `tee-${id}`,
      title: 'Tee',
      images: [{ src: 'a.png' }],
      variants: [{ id, price: '140.000', compare_at_price: '0.00', available: true }],
    })),
  });

test("pages through Shopify's products.json until a page is empty", async () => {
  site.pages['/products.json'] = (response, { searchParams }) =>
    response.end([shopifyPage(1, 2), shopifyPage(3)][Number(searchParams.get('page')) - 1] ?? shopifyPage());
  const products = await readProducts(`${site.url}/products.json`, settings);
  expect(products.map(({ url, price, wasPrice }) => [url, price, wasPrice])).toEqual(
    [1, 2, 3].map((id) => [`https://shop.example/products/tee-${id}`, '140.00', undefined]),
  );
  expect(site.requests.at(-1)).toBe('/products.json?limit=250&page=3');

  site.pages['/products.json'] = shopifyPage(1);
  expect(await readProducts(`${site.url}/products.json`, settings)).toHaveLength(1);
});

test('pages through the Store API, and fails when a page does', async () => {
  const prices = {
    price: '123456',
    regular_price: '150000',
    sale_price: '123456',
    currency_code: 'SEK',
    currency_minor_unit: 2,
  };
  const serve = (pages: number) =>
    (site.pages['/wp-json/wc/store/v1/products'] = (response, { searchParams }) => {
      const id = Number(searchParams.get('page'));
      response
        .writeHead(id > 2 ? 500 : 200, { 'x-wp-totalpages': pages })
        .end(JSON.stringify([{ id, name: 'Tom&#8217;s coat', prices }]));
    });
  const url = `${site.url}/wp-json/wc/store/v1/products`;
  serve(2);
  expect(await readProducts(url)).toMatchObject([
    { title: 'Tom’s coat', price: '1234.56', wasPrice: '1500.00', currency: 'SEK' },
    { productId: '2' },
  ]);
  serve(3);
  await expect(readProducts(url)).rejects.toThrow('answered 500');
});

test('reads a product group from the pages of a sitemap, and not the products that they recommend', async () => {
  const variant = (size: string, availability: string) => ({
    '@type': 'Product',
    sku: size,
    size,
    offers: { price: '140.000', priceCurrency: 'EUR', availability: `https://schema.org/${availability}` },
  });
  const group = {
    '@type': 'ProductGroup ',
    name: 'Wool coat',
    image: [{ url: '/coat.png' }],
    brand: { name: 'Acme' },
    hasVariant: [variant('S', 'OutOfStock'), variant('M', 'InStock')],
    isRelatedTo: variant('L', 'InStock'),
  };
  site.pages['/coat'] =
    `<!doctype html><html><link rel="canonical" href="https://shop.example/coat"><script type="application/ld+json">{oops</script>
    <script type="application/ld+json">${JSON.stringify({ '@graph': [{ '@type': 'WebSite' }, group] })}</script>`;
  site.pages['/sitemap.xml'] =
    `<urlset><url><loc>${site.url}/gone</loc></url><url><loc>${site.url}/coat</loc></url></urlset>`;
  expect(await readProducts(`${site.url}/sitemap.xml`)).toMatchObject([
    {
      productId: 'M',
      title: 'Wool coat',
      brand: 'Acme',
      price: '140.00',
      sizes: ['M'],
      url: 'https://shop.example/coat',
      picture: `${site.url}/coat.png`,
      skip: undefined,
    },
  ]);
});

test('refuses a download that stops early', async () => {
  site.pages['/feed.tsv'] = (response) =>
    response
      .writeHead(200, { 'content-length': 9999 })
      .write('title\tprice\tlink\timage\nCoat\t1\ta\tb\n', () => response.destroy());
  await expect(readProducts(`${site.url}/feed.tsv`)).rejects.toThrow('connection');
});
