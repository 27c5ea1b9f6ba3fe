import { gzipSync } from 'node:zlib';
import { strToU8, zipSync } from 'fflate';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { googleRow, readContent, table } from '../../../test/shops/read-products';
import { SKIP } from '../rules/skip';

const ROWS = [
  googleRow('a', { title: 'Café "Noir" coat; long', price: '1.299,00 EUR' }),
  googleRow('b', { title: 'Silk scarf', price: '19,90 EUR' }),
];
const CLEAN = table(ROWS);
const xmlItem = (row: Record<string, string>) =>
  Object.entries(row)
    .map(([name, value]) => `<g:${name}><![CDATA[${value}]]></g:${name}>`)
    .join('');
const RSS = `<rss xmlns:g="http://base.google.com/ns/1.0"><channel><title>Shop</title>${ROWS.map(
  (row) => `<item><g:shipping><g:price>4.00 EUR</g:price></g:shipping>${xmlItem(row)}</item>`,
).join('')}</channel></rss>`;
const zipOf = (files: Record<string, string>) =>
  Buffer.from(
    zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)]))),
  );
const ZIP = zipOf({ 'README.txt': 'Hello', '__MACOSX/._feed.xml': '', 'june/feed.xml': RSS });
const ATOM = `<feed>${ROWS.map(({ link, ...row }) => `<entry><id>urn:1</id><link rel="self" href="x"/><link href="${link}"/>${xmlItem(row)}</entry>`).join('')}</feed>`;

test.each(
  Object.entries({
    tabs: CLEAN,
    commas: table(ROWS, ','),
    semicolons: `sep=;\r\n${table(ROWS, ';')}`,
    'a space after each comma': table(ROWS, '|')
      .replaceAll(/\d[\d.]*,\d\d EUR/g, '"$&"')
      .replaceAll('|', ', '),
    pipes: table(ROWS, '|'),
    'a title and empty rows': `Export, "June\n\n${CLEAN.replaceAll('\n', '\r\n\t\t\r\n')}`,
    'a total and a row of units': `${CLEAN.replace('\n', '\n\t\t\t\tEUR\tstatus\n')}Sum\t\t\t\t1\t\n`,
    'notes below': `${CLEAN}\nPrices include VAT\nAsk us`,
    'other headings': CLEAN.replace('image_link', ' Image Link ').replace('price', 'g:PRICE'),
    'UTF-16': Buffer.from(`\ufeff${CLEAN}`, 'utf16le'),
    gzip: gzipSync(CLEAN),
    zip: ZIP,
    RSS,
    'Latin-1 RSS': Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${RSS}`, 'latin1'),
    ATOM,
    'Atom under a prefix': ATOM.replace(/<(\/?)(feed|entry|id|link)\b/g, '<$1ns0:$2').replace(
      '>',
      ' xmlns:ns0="http://www.w3.org/2005/Atom">',
    ),
    JSON: JSON.stringify({ items: ROWS }),
    'JSON lines': ROWS.map((row) => JSON.stringify(row)).join('\n'),
  }),
)('reads the same products from %s', async (_name, content) => {
  expect(
    (await readContent(content)).map(({ productId, title, price, currency, url, skip }) => [
      productId,
      title,
      price,
      currency,
      url,
      skip,
    ]),
  ).toEqual([
    ['a', 'Café "Noir" coat; long', '1299.00', 'EUR', 'https://shop.example/a', undefined],
    ['b', 'Silk scarf', '19.90', 'EUR', 'https://shop.example/b', undefined],
  ]);
});

test('keeps any title whole under any separator', async () => {
  const word = fc.string({ unit: fc.constantFrom(...'aé字"\',;|<>\\'), minLength: 1 });
  await fc.assert(
    fc.asyncProperty(
      fc.array(word, { minLength: 1, maxLength: 4 }),
      fc.constantFrom(...'\t,;|'),
      async (titles, delimiter) => {
        const products = await readContent(
          table(
            titles.map((title, id) => googleRow(`p${id}`, { title })),
            delimiter,
          ),
        );
        expect(products.map(({ title }) => title)).toEqual(titles);
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});

test('merges sizes into one product a colour, in whatever order they come', async () => {
  const size = (id: string, color: string, size: string, fields = {}) =>
    googleRow(id, { item_group_id: 'shirt', title: `Linen shirt - ${size}`, color, size, ...fields });
  const rows = [
    size('1', 'Red', 'S', { price: '10.00 EUR', availability: 'out of stock' }),
    size('2', 'Red', 'M', { price: '35.00 EUR' }),
    size('3', 'red', 'L'),
    size('4', 'Blue', 'M'),
    googleRow('5', { title: 'Belt' }),
  ];
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(rows, { minLength: rows.length }), async (shuffled) => {
      const products = await readContent(table(shuffled));
      expect(products.map(({ productId, price, sizes }) => [productId, price, sizes.sort()]).sort()).toEqual([
        ['2', '35.00', ['L', 'M']],
        ['4', '40.00', ['M']],
        ['5', '40.00', []],
      ]);
      expect(products.find(({ productId }) => productId === '2')?.title).toBe('Linen shirt');
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('keeps apart two pictures that share a colour name', async () => {
  const rows = ['a.png?v=1', 'a.png?v=2'].map((image_link, id) =>
    googleRow(`${id}`, { item_group_id: 'shirt', color: 'Blue', image_link }),
  );
  expect(await readContent(table(rows))).toHaveLength(2);
});

test('without a group id, merges only rows that differ in size', async () => {
  const rows = (...sizes: string[]) =>
    table(sizes.map((size, id) => googleRow(`${id}`, { size, image_link: 'a.png' })));
  expect(await readContent(rows('S', 'M'))).toHaveLength(1);
  expect(await readContent(rows('M', 'M'))).toHaveLength(2);
});

test.each(['0', '-', 'NULL', '\\N', 'n/a'])('joins no products by the group id %s', async (item_group_id) => {
  const rows = [googleRow('a', { item_group_id, size: 'S' }), googleRow('b', { item_group_id, size: 'M' })];
  expect(await readContent(table(rows))).toHaveLength(2);
});

test.each([
  [{ link: 'https://shop.example/p?id=1&amp;copy=2' }, { url: 'https://shop.example/p?id=1&copy=2' }],
  [{ link: 'shop.example/a' }, { url: 'https://shop.example/a' }],
  [{ link: '//shop.example/a' }, { url: 'https://shop.example/a' }],
  [{ link: 'index.php/a' }, { url: 'https://base.example/index.php/a' }],
  [
    { image_link: 'https://cdn.example/w_1,h_2/a?b&#038;c, https://cdn.example/d' },
    { picture: 'https://cdn.example/w_1,h_2/a?b&c' },
  ],
  [{ price: '49,90&nbsp;&euro;' }, { price: '49.90', currency: 'EUR' }],
  [
    { brand: 'NULL', size: 'N/A', sale_price: '30 EUR', sale_price_effective_date: '0000-00-00/0000-00-00' },
    { brand: '', sizes: [], price: '30.00' },
  ],
])('reads the cells %j', async (fields, expected) => {
  const [product] = await readContent(table([googleRow('a', fields)]), { baseUrl: 'https://base.example/' });
  expect(product).toMatchObject({ ...expected, skip: undefined });
});

test('keeps quotes that a tab-separated feed did not escape', async () => {
  const [{ title }] = await readContent(
    table([googleRow('a', { title: 'T' })]).replace('\tT\t', '\t"Lake" shorts 5"\t'),
  );
  expect(title).toBe('"Lake" shorts 5"');
});

test.each([
  [{ link: 'http://shop.example/a' }, SKIP.insecureLink],
  [{ link: 'javascript:void(0)' }, SKIP.insecureLink],
  [{ link: '/a' }, SKIP.noLink],
  [{ price: '0.00 EUR' }, SKIP.noPrice],
  [{ price: '40.00' }, SKIP.noCurrency],
  [{ availability: 'discontinued' }, SKIP.soldOut],
  [{ availability: 'ask' }, SKIP.badAvailability],
  [{ availability: '', available: 'false' }, SKIP.soldOut],
  [{ stock_status: 'out of stock' }, SKIP.soldOut],
  [{ is_for_sale: '0.0' }, SKIP.soldOut],
  [{ status: 'archived' }, SKIP.unpublished],
  [{ image_link: '' }, SKIP.noPicture],
])('says why %j is skipped', async (fields, reason) => {
  expect((await readContent(table([googleRow('a', fields)])))[0].skip?.reason).toBe(reason);
});

test('skips a row whose decimal comma split it, and text in an unnamed encoding', async () => {
  expect(
    (await readContent('title,link,image_link,price\nCoat,https://shop.example/a,a.png,129,90 EUR\n'))[0].skip
      ?.reason,
  ).toBe(SKIP.malformed);
  expect((await readContent(Buffer.from(CLEAN, 'latin1')))[0].skip?.reason).toBe(SKIP.encoding);
  expect((await readContent(Buffer.from(CLEAN, 'latin1'), { encoding: 'windows-1252' }))[0].title).toMatch(
    /^Café/,
  );
});

test('names what an unknown layout lacks, and reads it through a mapping', async () => {
  const content = 'Artikel;Preis;link;image\nWollmantel;129,90;https://shop.example/a;a.png\n';
  await expect(readContent(content)).rejects.toThrow(
    'lacks title, price. It has: Artikel, Preis, link, image',
  );
  await expect(readContent('<all><item><artikel>Mantel</artikel></item></all>')).rejects.toThrow(
    'lacks title, price, link, picture',
  );
  await expect(readContent('Handle,Preis,url,image\na,1,b,c\n')).rejects.toThrow('lacks title, price.');
  expect(
    await readContent(content, { mapping: { title: 'Artikel', price: 'preis' }, currency: 'EUR' }),
  ).toMatchObject([{ title: 'Wollmantel', price: '129.90', type: 'coat', skip: undefined }]);
});

test('says what a zip archive holds when that is not one feed', async () => {
  await expect(readContent(zipOf({ 'a.csv': CLEAN, 'b.csv': CLEAN }))).rejects.toThrow('holds a.csv, b.csv');
  await expect(readContent(zipOf({ 'xl/workbook.xml': '<a/>' }))).rejects.toThrow('workbook');
});

test.each([
  ['Linen <b>shirt</b><br/>dress', 'Linen shirt dress'],
  ['<![CDATA[<span class="new">Tom&amp;#39;s</span> shirt]]>', "Tom's shirt"],
  ['&lt;p&gt;I &lt;3 shirts &lt;M&gt;&lt;/p&gt;', 'I <3 shirts <M>'],
])('takes the markup out of the title %s, and keeps every size', async (written, title) => {
  const item = `<title>${written}</title><g:size>S</g:size><g:size>M</g:size><link>a</link><g:price>1</g:price>`;
  expect(await readContent(`<rss><item>${item}<image>a.png</image></item></rss>`)).toMatchObject([
    { title, sizes: ['S', 'M'] },
  ]);
});

test('ignores the codes that a spreadsheet rounded, and says so once', async () => {
  const rows = ['8.05520E+12', '8.05520E+12', '8.055204645030E+12', '4006381333931.0'].map((code, id) =>
    googleRow(`${id}`, { item_group_id: code, gtin: code, image_link: 'a.png' }),
  );
  const warnings: string[] = [];
  const products = await readContent(table(rows), {}, (warning) => warnings.push(warning));
  expect(products.map(({ identityKeys }) => identityKeys)).toEqual([
    [],
    [],
    ['gtin:08055204645030'],
    ['gtin:04006381333931'],
  ]);
  expect(warnings).toEqual(
    ['groupId', 'gtin'].map((field) => expect.stringContaining(`${field} like 8.05520E+12`)),
  );
});

describe('a feed that is not whole', () => {
  test.each(
    Object.entries({
      RSS: Buffer.from(RSS),
      JSON: Buffer.from(JSON.stringify(ROWS)),
      gzip: gzipSync(CLEAN),
      ZIP,
    }),
  )('is refused wherever %s is cut', async (_name, bytes) => {
    await fc.assert(
      fc.asyncProperty(fc.nat(bytes.length - 2), async (length) => {
        await expect(readContent(bytes.subarray(0, length))).rejects.toThrow(/cut off|empty|lacks/);
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  test('is refused when a table stops within a row or a quote', async () => {
    await expect(readContent(CLEAN.slice(0, -20))).rejects.toThrow('cut off');
    await expect(readContent(`${CLEAN}c\t"Long`)).rejects.toThrow('cut off');
  });

  test('is refused when it nests too deeply', async () => {
    await expect(readContent('<a>'.repeat(100_000))).rejects.toThrow('nested');
    await expect(readContent('{"a":'.repeat(100_000))).rejects.toThrow('nested');
  });
});
