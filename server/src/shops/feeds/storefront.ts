import { WebError } from '../../web';
import { cutOff, ShopError } from '../shop-error';
import { MOST_PAGES, open, type Reading, type RowsOf } from './reading';
import type { FeedRow } from './row';

const SHOPIFY_LAST_PAGE = 100;
const SHOPIFY_PAGES: [string, string] = ['limit', '250'];
const STORE_API_PAGES: [string, string] = ['per_page', '100'];
const PARENTS_AT_ONCE = 100;

async function* pagedRows(
  url: URL,
  [parameter, size]: [string, string],
  reading: Reading,
  rowsOf: RowsOf,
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
    for await (const row of rowsOf(text)) {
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

/** The list gives a variable product's lowest price alone. Its sizes, colours and stock are in its variations. */
async function* storeApiRows(url: URL, reading: Reading, rowsOf: RowsOf): AsyncGenerator<FeedRow> {
  const variable: string[] = [];
  for await (const row of pagedRows(url, STORE_API_PAGES, reading, rowsOf)) {
    if (row.mayBeParent && row.id) variable.push(row.id);
    yield row;
  }
  url.searchParams.set('type', 'variation');
  try {
    while (variable.length > 0) {
      const parents = variable.splice(0, PARENTS_AT_ONCE);
      url.searchParams.set('parent', parents.join());
      for await (const row of pagedRows(url, STORE_API_PAGES, reading, rowsOf))
        if (row.id !== row.groupId && parents.includes(row.groupId ?? '')) yield row;
    }
  } catch (error) {
    // An older WooCommerce does not list variations.
    if (!(error instanceof WebError && error.status === 400)) throw error;
  }
}

/** Every page of a Shopify or WooCommerce storefront's list; undefined for any other address. */
export function storefrontRows(
  url: URL,
  reading: Reading,
  rowsOf: RowsOf,
): AsyncGenerator<FeedRow> | undefined {
  if (url.pathname.endsWith('/products.json')) return pagedRows(url, SHOPIFY_PAGES, reading, rowsOf);
  const isStoreApi = /\/wc\/store(\/v\d+)?\/products\/?$/.test(
    url.searchParams.get('rest_route') ?? url.pathname,
  );
  return isStoreApi ? storeApiRows(url, reading, rowsOf) : undefined;
}
