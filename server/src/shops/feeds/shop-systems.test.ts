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

test.each(['/de', '/de/', '/de/products/'])("keeps a market's path in the base address %s", async (path) => {
  const rows = [{ Handle: 'tee', Title: 'Tee', 'Variant Price': '20', 'Image Src': 'tee.png' }];
  expect(
    await readContent(table(rows, ','), { ...settings, baseUrl: `https://shop.example${path}` }),
  ).toMatchObject([{ url: 'https://shop.example/de/products/tee' }]);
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

test('keeps a WooCommerce product apart from one whose SKU is its id', async () => {
  const rows = [
    { ID: '7', Type: 'variable', SKU: '100', Name: 'Shirt', Images: 'a.png', Published: '0' },
    { ID: '8', Type: 'variation', Parent: '100', 'Regular price': '40' },
    { ID: '100', Type: 'simple', Name: 'Coat', Images: 'b.png', 'Regular price': '90' },
  ] as Record<string, string>[];
  expect(await readContent(table(rows, ','), settings)).toMatchObject([
    { title: 'Shirt', skip: { reason: SKIP.unpublished } },
    { title: 'Coat', skip: undefined },
  ]);
});

test.each([[[]], [['GTIN, UPC, EAN oder ISBN']]])(
  'reads a translated WooCommerce export with %j by its order',
  async (gtin) => {
    const others = (count: number) => Array.from({ length: count }, () => `Spalte ${letters.shift()}`);
    const letters = [...'abcdefghijklmnopqrstuvwxyz'];
    const [starts, ends] = ['Datum, Beginn', 'Datum, Ende'];
    const headings = [
      ...[
        'ID',
        'Typ',
        'Artikelnummer',
        ...gtin,
        'Name',
        'Veröffentlicht',
        ...others(4),
        starts,
        ends,
        ...others(2),
      ],
      ...['Vorrätig?', ...others(4), 'Gewicht (kg)', 'Länge (cm)', 'Breite (cm)', 'Höhe (cm)', ...others(2)],
      ...[
        'Angebotspreis',
        'Regulärer Preis',
        'Kategorien',
        ...others(2),
        'Bilder',
        ...others(2),
        'Eltern',
        ...others(6),
      ],
      ...[1, 2].flatMap((number) =>
        ['Name', 'Wert(e)', 'Sichtbar'].map((part) => `Attribut ${number} ${part}`),
      ),
    ];
    const size = (ID: string, size: string, fields: object) => ({
      ...{ ID, Typ: 'variation', Eltern: 'id:7', 'Regulärer Preis': '89,9' },
      ...{ 'Attribut 1 Name': 'Größe', 'Attribut 1 Wert(e)': size, ...fields },
    });
    const rows = [
      {
        ...Object.fromEntries(headings.map((heading) => [heading, ''])),
        ...{ ID: '7', Typ: 'variable', Name: 'Aurora', Kategorien: 'Damen > Röcke', Bilder: 'a.png' },
        ...{ 'Attribut 1 Name': 'Farbe', 'Attribut 1 Wert(e)': 'Rot' },
      },
      size('8', 'S', { 'Vorrätig?': '0' }),
      size('9', 'M', { Angebotspreis: '70', [ends]: '2030-07-01 23:59:59' }),
    ];
    expect(await readContent(table(rows, ','), settings)).toMatchObject([
      {
        title: 'Aurora',
        type: 'skirt',
        color: 'Rot',
        sizes: ['M'],
        price: '70.00',
        wasPrice: '89.90',
        skip: undefined,
      },
    ]);
  },
);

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

test("takes sizes, colours and stock from the Store API's variations, where it lists them", async () => {
  const product = (id: number, price: string, fields: object) => ({
    ...{ id, name: 'Aurora', is_in_stock: true, ...fields },
    prices: { price, currency_code: 'EUR', currency_minor_unit: 2 },
  });
  const coat = product(7, '5000', { type: 'variable', categories: [{ name: 'Coats' }] });
  const variations = [
    product(8, '5000', { parent: 7, variation: 'Colour: Red, Size: S', is_in_stock: false }),
    product(9, '6000', { parent: 7, variation: 'Colour: Red, Size: M' }),
    product(10, '7000', { parent: 7, variation: 'Colour: Blue, dark, Size: L' }),
  ];
  const read = (status: number) => {
    site.pages['/wp-json/wc/store/v1/products'] = (response, { searchParams }) => {
      const wantsVariations = searchParams.get('type') === 'variation' && searchParams.get('parent') === '7';
      response
        .writeHead(wantsVariations ? status : 200, { 'x-wp-totalpages': 1 })
        .end(JSON.stringify(wantsVariations ? variations : [coat]));
    };
    return readProducts(`${site.url}/wp-json/wc/store/v1/products`);
  };
  expect(await read(200)).toMatchObject([
    { type: 'coat', color: 'Red', sizes: ['M'], price: '60.00' },
    { type: 'coat', color: 'Blue, dark', sizes: ['L'], price: '70.00' },
  ]);
  expect(await read(400)).toMatchObject([{ productId: '7', sizes: [], price: '50.00' }]);
});

test.each(['/*<![CDATA[*/ JSON /*]]>*/', '//<![CDATA[\n[JSON]\n//]]>', '<!-- JSON -->', 'JSON;'])(
  'reads JSON-LD written as %j, and passes over a copy without a price',
  async (wrapping) => {
    const coat = { '@type': 'Product', name: 'Coat', sku: 'c', offers: [{ price: 90 }] };
    const blocks = [wrapping.replace('JSON', JSON.stringify(coat)), '{"@type": "Product", "name": "Coat"}'];
    const page = blocks.map((block) => `<script type="application/ld+json">${block}</script>`).join('');
    expect(await readContent(page)).toMatchObject([{ productId: 'c', price: '90.00' }]);
  },
);

test("follows a graph's references, and reads prices under numbered keys", async () => {
  const prices = { 0: { price: '70', priceCurrency: 'EUR' }, 1: { price: '90', priceType: 'ListPrice' } };
  const graph = [
    { '@type': 'Product', name: 'Coat', image: { '@id': '#picture' }, offers: [{ '@id': '#offer' }] },
    { '@id': '#picture', contentUrl: 'a.png' },
    { '@id': '#offer', priceSpecification: prices },
  ];
  expect(await readContent(JSON.stringify({ '@graph': graph }))).toMatchObject([
    { picture: 'a.png', price: '70.00', wasPrice: '90.00', currency: 'EUR' },
  ]);
});

const COAT = { '@type': 'Product', name: 'Coat', image: 'a.png' };
const pageOf = (...blocks: object[]) =>
  `<!doctype html><link rel="canonical" href="https://shop.example/coat">${blocks
    .map((block) => `<script type="application/ld+json">${JSON.stringify(block)}</script>`)
    .join('')}`;

test.each([
  [{ availability: 'OutOfStock', offers: [{ price: 90 }] }, { inStock: false }],
  [{ lowPrice: 10, offers: [{ priceSpecification: { price: 90 } }] }, { price: '90.00' }],
  [{ price: '', lowPrice: 90 }, { price: '90.00' }],
  [{ priceSpecification: [{ price: 75, valueAddedTaxIncluded: false }, { price: 90 }] }, { price: '90.00' }],
  [{ priceSpecification: [{ price: 120, priceType: 'MSRP' }, { price: 90 }] }, { price: '90.00' }],
  [{ priceSpecification: { price: 90, priceType: 'ListPrice' } }, { price: '90.00', wasPrice: undefined }],
  [[[{ price: 90, url: '/coat?v=1' }]], { url: 'https://shop.example/coat?v=1' }],
])('reads the JSON-LD offers %j', async (offers, expected) =>
  expect(await readContent(pageOf({ ...COAT, offers }))).toMatchObject([expected]),
);

test('makes one product of variants that name their group, and of a second description', async () => {
  const offers = { price: 90 };
  const variant = (size: string) => ({ '@type': 'Product', isVariantOf: { '@id': '#coat' }, size, offers });
  const graph = [{ ...COAT, '@type': 'ProductGroup', '@id': '#coat' }, variant('S'), variant('M')];
  expect(await readContent(pageOf({ '@graph': graph }, { ...COAT, offers }), settings)).toMatchObject([
    { title: 'Coat', sizes: ['S', 'M'], skip: undefined },
  ]);
});

test("visits no page that the shop's robots.txt forbids, and none while it cannot be read", async () => {
  const shop = await startShopSite({ '/robots.txt': 'User-agent: AiOutfitFinder\nDisallow: /*/private' });
  const pages = ['/en/private', '/en/open'].map((path) => `<url><loc>${shop.url}${path}</loc></url>`);
  shop.pages['/map'] = `<urlset>${pages.join('')}</urlset>`;
  expect(await readProducts(`${shop.url}/map`)).toMatchObject([{ skip: { reason: SKIP.forbidden } }]);
  shop.pages['/robots.txt'] = (response) => response.writeHead(500).end();
  await expect(readProducts(`${shop.url}/map`)).rejects.toThrow('answered 500');
  expect(shop.requests).toEqual(['/map', '/robots.txt', '/en/open', '/map', '/robots.txt']);
  shop.close();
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
