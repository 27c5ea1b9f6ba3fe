import { squeeze } from '../rules/text';
import { ShopError } from '../shop-error';
import { webAddressOf } from './address';
import type { FeedText } from './document';
import { jsonRecord, jsonValues } from './json';
import { flatLayout, unknownLayout } from './layouts/flat';
import { pageRows } from './page';
import { open, type Reading } from './reading';
import { type Cells, type FeedRow, lacking, type Layout } from './row';
import { sitemapRows } from './sitemap';
import { storefrontRows } from './storefront';
import { tableRows } from './table';
import { xmlRecords } from './xml';

const RECORD_ELEMENTS = ['item', 'entry', 'product', 'prod', 'produkt', 'offer', 'row'];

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
      if (depth < 2) yield* sitemapRows(text, reading, (page) => documentRows(page, reading, depth + 1));
    } else if (depth > 0) {
      yield* pageRows(text);
    } else if (/^(html|head|body|script|meta|link|title|div)$/.test(root ?? '')) {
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

/** Every row of a file or address, in any format that we read. */
export async function* feedRows(source: string, reading: Reading): AsyncGenerator<FeedRow> {
  const url = webAddressOf(source);
  const rowsOf = (text: FeedText): AsyncGenerator<FeedRow> => documentRows(text, reading);
  yield* (url && storefrontRows(url, reading, rowsOf)) ?? rowsOf(await open(url ?? source, reading));
}
