import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { readProducts } from '../../../test/shops/read-products';

const data = process.env.TEST_DATA_DIR;
const rowsOf = (...path: string[]) =>
  parse<Record<string, string>>(readFileSync(join(data!, ...path)), {
    delimiter: '\t',
    quote: false,
    columns: true,
    relax_column_count: true,
  });

test.skipIf(!data)('reads real feeds of every format', async () => {
  for (const expected of rowsOf('formats/feeds/expected.tsv')) {
    const products = await readProducts(join(data!, 'formats/feeds', expected.file));
    const [{ title, price, wasPrice, currency = '-' }] = products;
    expect({
      file: expected.file,
      products: String(new Set(products.map(({ groupId }) => groupId)).size),
      first_title: title,
      first_regular_price: wasPrice ?? price,
      first_sale_price: wasPrice ? price : '',
      currency,
    }).toEqual({ ...expected, records: undefined, notes: undefined });
  }
});

test.skipIf(!data)('keeps every product of real catalogues, in its category', async () => {
  for (const shop of readdirSync(join(data!, 'shop/catalog'))) {
    const truth = new Map(
      rowsOf('shop/catalog', shop, 'truth.tsv').map(({ id, category }) => [id, category]),
    );
    const products = (await readProducts(join(data!, 'shop/catalog', shop, 'feed.tsv'))).filter(
      ({ skip }) => !skip,
    );
    expect(products.map(({ productId }) => productId).sort()).toEqual([...truth.keys()].sort());
    // These catalogues file cardigans as tops; the app calls one outerwear, in photos and shops alike.
    expect(
      products.filter(
        ({ productId, category, type }) => category !== truth.get(productId) && type !== 'cardigan',
      ),
    ).toEqual([]);
  }
});
