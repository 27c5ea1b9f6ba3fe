import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readFeed, type ReadOptions } from '../../src/shops/feeds';
import type { FeedProduct } from '../../src/shops/feeds/products';
import type { FeedSettings } from '../../src/shops/types';

export async function readProducts(
  source: string,
  settings: FeedSettings = {},
  onWarning?: ReadOptions['onWarning'],
) {
  const feed = await readFeed(source, settings, { onWarning, now: new Date('2030-06-15T12:00Z') });
  const products: FeedProduct[] = [];
  for await (const product of feed.products()) products.push(product);
  await feed.close();
  return products;
}

export async function readContent(
  content: string | Uint8Array,
  settings: FeedSettings = {},
  onWarning?: ReadOptions['onWarning'],
) {
  const folder = await mkdtemp(join(tmpdir(), 'outfit-feed-'));
  await writeFile(join(folder, 'feed'), content);
  return readProducts(join(folder, 'feed'), settings, onWarning).finally(() =>
    rm(folder, { recursive: true }),
  );
}

export function table(rows: Record<string, string>[], delimiter = '\t') {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const cell = (value = '') =>
    /["\r\n]/.test(value) || value.includes(delimiter) ? `"${value.replaceAll('"', '""')}"` : value;
  return [columns, ...rows.map((row) => columns.map((column) => row[column]))]
    .map((cells) => `${cells.map((value) => cell(value)).join(delimiter)}\n`)
    .join('');
}

export const googleRow = (id: string, fields: Record<string, string> = {}) => ({
  id,
  title: 'Linen shirt',
  link: `https://shop.example/${id}`,
  image_link: `${id}.png`,
  price: '40.00 EUR',
  availability: 'in_stock',
  ...fields,
});
