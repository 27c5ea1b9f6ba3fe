import { type Web, WebError } from '../../web';
import { squeeze } from '../rules/text';
import { cutOff, ShopError } from '../shop-error';
import type { FeedSettings } from '../types';
import { type FeedText, openDocument, webAddressOf } from './document';
import { jsonRecord, jsonValues } from './json';
import { flatLayout, unknownLayout } from './layouts/flat';
import { pageRows } from './page';
import { type Cells, type FeedRow, lacking, type Layout } from './row';
import { tableRows } from './table';
import { xmlRecords } from './xml';

export interface Reading {
  settings: FeedSettings;
  web: Web;
  signal?: AbortSignal;
  /** Told how a table ended, which is the only sign that one was cut in its last column. */
  onTableEnd?(endsWithLineBreak: boolean): void;
}

const RECORD_ELEMENTS = ['item', 'entry', 'product', 'produkt', 'offer', 'row'];
const SHOPIFY_LAST_PAGE = 100;
const MOST_PAGES = 20_000;

async function* atLeastOne<T>(items: AsyncIterable<T>, complaint: string): AsyncGenerator<T> {
  let isEmpty = true;
  for await (const item of items) {
    isEmpty = false;
    yield item;
  }
  if (isEmpty) throw new ShopError(complaint);
}

/** Records have no header, so what they lack is known only at the end. */
async function* recordRows(
  records: AsyncIterable<Cells | FeedRow[]>,
  layout: Layout,
): AsyncGenerator<FeedRow> {
  const names = new Set<string>();
  let sawRows = false;
  for await (const record of records) {
    if (Array.isArray(record)) {
      sawRows = true;
      yield* record;
    } else {
      if (names.size < 1000) for (const name of record.keys()) names.add(name);
      yield* layout.rowsOf(record);
    }
  }
  const lacks = lacking(layout, names);
  if (!sawRows && names.size > 0 && lacks.length > 0) throw unknownLayout(lacks, [...names]);
}

async function* jsonRecords(text: FeedText, listName?: string): AsyncGenerator<Cells | FeedRow[]> {
  for await (const value of jsonValues(text, listName)) yield jsonRecord(value);
}

/** Visits a sitemap's pages one at a time. A page that is gone is a product that is gone. */
async function* sitemapRows(text: FeedText, reading: Reading, depth: number): AsyncGenerator<FeedRow> {
  const pages = new Set<string>();
  for await (const entry of xmlRecords(text, ['url', 'sitemap'])) pages.add(entry.get('loc') ?? '');
  if (pages.size > MOST_PAGES)
    throw new ShopError(`The sitemap lists more than ${MOST_PAGES} pages. Use the shop's feed.`);
  for (const url of [...pages].flatMap((page) => webAddressOf(page) ?? [])) {
    try {
      yield* documentRows(await open(url, reading), reading, depth + 1);
    } catch (error) {
      if (!(error instanceof WebError && (error.status === 404 || error.status === 410))) throw error;
    }
  }
}

const open = (source: string | URL, { web, settings, signal }: Reading): Promise<FeedText> =>
  openDocument(source, web, settings.encoding, signal);

/** Tells the format by content, since names and media types are often wrong. */
async function* documentRows(text: FeedText, reading: Reading, depth = 0): AsyncGenerator<FeedRow> {
  const { mapping } = reading.settings;
  const layout = flatLayout(mapping);
  const start = text.head.trimStart();
  const root = start.startsWith('<')
    ? /<([a-z][\w:.-]*)/i.exec(start.replace(/<!--[^]*?(-->|$)/g, ''))?.[1]?.toLowerCase()
    : undefined;
  try {
    if (root === 'urlset' || root === 'sitemapindex') {
      if (depth < 2) yield* sitemapRows(text, reading, depth);
    } else if (depth > 0) {
      yield* pageRows(text);
    } else if (/^(html|head|body|script|meta|title|div)$/.test(root ?? '')) {
      yield* atLeastOne(
        pageRows(text),
        "This web page describes no product in JSON-LD. Give the address of the shop's feed.",
      );
    } else if (root) {
      const records = xmlRecords(text, mapping?.record ? [squeeze(mapping.record)] : RECORD_ELEMENTS);
      const hint =
        'The feed is empty, or its products are in an element that you must name with --map record=NAME.';
      yield* recordRows(atLeastOne(records, hint), layout);
    } else if (/^(\{|\[\s*[{\]]|\[$)/.test(start)) {
      yield* recordRows(jsonRecords(text, mapping?.record), layout);
    } else if (start.slice(0, 100).includes('\0')) {
      throw new ShopError('This is not a text file. If it is UTF-16, give --encoding utf-16le.');
    } else if (start) {
      yield* tableRows(text, layout);
      reading.onTableEnd?.(text.endsWithLineBreak());
    }
  } finally {
    await text.close();
  }
}

function pageSizeOf(url: URL): [parameter: string, size: string] | undefined {
  if (url.pathname.endsWith('/products.json')) return ['limit', '250'];
  return /\/wc\/store(\/v\d+)?\/products\/?$/.test(url.searchParams.get('rest_route') ?? url.pathname)
    ? ['per_page', '100']
    : undefined;
}

async function* pagedRows(
  url: URL,
  [parameter, size]: [string, string],
  reading: Reading,
): AsyncGenerator<FeedRow> {
  let previousStart: string | undefined;
  let total = 0;
  url.searchParams.set(parameter, size);
  for (let page = 1; page <= (total || Infinity); page++) {
    if (page > MOST_PAGES) throw new ShopError(`The feed has more than ${MOST_PAGES} pages.`);
    url.searchParams.set('page', String(page));
    const text = await open(new URL(url), reading).catch((error: unknown) => {
      const isPastShopifyLimit =
        page > SHOPIFY_LAST_PAGE && error instanceof WebError && error.status === 400;
      throw isPastShopifyLimit
        ? new ShopError(
            "Shopify lists only 25,000 products here. Use a collection's products.json or the CSV export.",
          )
        : error;
    });
    total = Number(text.headers?.get('x-wp-totalpages')) || total;
    if (page > 1 && !/^\s*[[{]/.test(text.head)) throw cutOff(`page ${page} is not JSON`);
    let start: string | undefined;
    for await (const row of documentRows(text, reading)) {
      start ??= JSON.stringify(row);
      // A plain file of that name answers every page alike.
      if (start === previousStart) return;
      yield row;
    }
    if (!start && page < total) throw cutOff(`page ${page} of ${total} is empty`);
    if (!start) return;
    previousStart = start;
  }
}

/** Every row of a file or address, in any format that we read. */
export async function* feedRows(source: string, reading: Reading): AsyncGenerator<FeedRow> {
  const url = webAddressOf(source);
  const pageSize = url && pageSizeOf(url);
  yield* pageSize
    ? pagedRows(url, pageSize, reading)
    : documentRows(await open(url ?? source, reading), reading);
}
