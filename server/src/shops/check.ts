import type { Terminal } from '../task';
import { readFeed } from './feeds';
import type { FeedProduct } from './feeds/products';
import { counted, occasionally, skipLines } from './report';
import { countSkip } from './rules/skip';
import type { FeedSettings, SkipCount } from './types';

const SHOWN_AS_TEXT = 20;

function asJson(product: FeedProduct): string {
  const { productId, title, price = null, currency = null, url = null, inStock, skip } = product;
  const { groupId, wasPrice, brand, category, type, department, color, sizes } = product;
  return JSON.stringify({
    productId,
    title,
    price,
    currency,
    url,
    inStock,
    skipped: skip?.reason,
    groupId,
    wasPrice,
    brand,
    category,
    type,
    department,
    color,
    sizes,
  });
}

const asText = ({ productId, title, price, currency, category }: FeedProduct): string =>
  [productId, title, `${price} ${currency}`, category ?? 'category from the picture'].join('  |  ');

/** Reads a feed as `shop add` would, but fetches no picture and stores nothing. */
export async function checkFeed(
  source: string,
  settings: FeedSettings,
  json: boolean,
  { result, progress, signal }: Terminal,
): Promise<void> {
  const tell = occasionally(progress);
  const feed = await readFeed(source, settings, {
    signal,
    onWarning: progress,
    onRows: (rows) => tell(() => `Read ${counted(rows, 'row')}`),
  });
  const skipped: SkipCount[] = [];
  let offered = 0;
  try {
    for await (const product of feed.products()) {
      if (product.skip) countSkip(skipped, product.skip, product.productId);
      else offered++;
      if (json) result(asJson(product));
      else if (!product.skip && offered <= SHOWN_AS_TEXT) result(asText(product));
    }
  } finally {
    await feed.close();
  }
  [
    `${counted(offered, 'product')} would be offered, if their pictures show clothing`,
    ...skipLines(skipped),
  ].forEach((line) => (json ? progress : result)(line));
}
