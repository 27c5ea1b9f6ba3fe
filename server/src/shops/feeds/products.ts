import { comparePrices, type Department } from '@outfit/contract';
import { classifyGarment, type Garment } from '../rules/garment';
import { gtinKeys, partNumberKeys } from '../rules/identity';
import type { PriceContext } from '../rules/price';
import { type Pricing, pricingOf } from '../rules/sale';
import { isSkip, SKIP, type Skip } from '../rules/skip';
import { isAffirmative } from '../rules/stock';
import { plainText } from '../rules/text';
import { wearerOf } from '../rules/wearer';
import { linkOf, pictureOf } from './links';
import type { FeedRow } from './row';
import { colorwaysOf, groupOf, splitBy, titleWithoutSize } from './variants';

/** One design in one colour, as its feed describes it. */
export interface FeedProduct extends Partial<Pricing>, Garment {
  /** Unique within its feed, and the same on the next reading. */
  key: string;
  productId: string;
  groupId: string;
  title: string;
  brand: string;
  merchant?: string;
  color?: string;
  url?: string;
  picture?: string;
  department?: Department;
  sizes: string[];
  inStock: boolean;
  identityKeys: string[];
  skip?: Skip;
}

export type OfferableProduct = FeedProduct &
  Required<Pick<FeedProduct, 'price' | 'currency' | 'url' | 'picture'>>;

export const isOfferable = (product: FeedProduct): product is OfferableProduct => !product.skip;

export interface ProductContext extends PriceContext {
  /** What links that are not full addresses start from. */
  baseUrl?: string;
  now: Date;
}

interface Size {
  row: FeedRow;
  pricing?: Pricing;
  url?: URL;
  inStock: boolean;
  skip?: Skip;
}

const LONGEST_LINK = 2048;
const MOST_SIZES = 100;

function linkFault(link: string | undefined, url: URL | undefined): Skip | undefined {
  if (!url) return { reason: SKIP.noLink, value: link };
  if (url.protocol !== 'https:') return { reason: SKIP.insecureLink, value: url.href };
  return url.username || url.href.length > LONGEST_LINK
    ? { reason: SKIP.malformed, value: 'the link is too long or holds a password' }
    : undefined;
}

function sizeOf(row: FeedRow, context: ProductContext): Size {
  const priced = pricingOf(row, context, context.now);
  const pricing = isSkip(priced) ? undefined : priced;
  const url = row.link ? linkOf(row.link, context.baseUrl) : undefined;
  const inStock = row.availability ? isAffirmative(row.availability) : true;
  const faults: (Skip | false | undefined)[] = [
    row.skip,
    isSkip(priced) && priced,
    inStock === undefined && { reason: SKIP.badAvailability, value: row.availability },
    !inStock && { reason: SKIP.soldOut },
    !pricing?.currency && { reason: SKIP.noCurrency },
    linkFault(row.link, url),
  ];
  return { row, pricing, url, inStock: inStock === true, skip: faults.find(Boolean) || undefined };
}

/** The size whose price and link stand for the product: the cheapest that can be bought, in the feed's first currency. */
function leadingSize(sizes: readonly Size[]): Size {
  const tiers = [
    (size: Size) => !size.skip,
    (size: Size) => size.inStock && size.pricing,
    (size: Size) => size.pricing,
  ];
  const best = tiers.map((tier) => sizes.filter(tier)).find((tier) => tier.length > 0) ?? [sizes[0]!];
  return best.reduce((lead, size) =>
    size.pricing &&
    lead.pricing &&
    size.pricing.currency === lead.pricing.currency &&
    comparePrices(size.pricing.price, lead.pricing.price) < 0
      ? size
      : lead,
  );
}

function productOf(
  key: string,
  rows: readonly FeedRow[],
  context: ProductContext,
  isSharedPart: (mpn?: string) => boolean,
): FeedProduct {
  const sizes = rows.map((row) => sizeOf(row, context));
  const { row, pricing, url, inStock, skip } = leadingSize(sizes);
  const title = plainText(rows.length > 1 ? titleWithoutSize(row) : row.title, 300);
  const brand = plainText(row.brand, 200);
  const picture = row.picture ?? rows.find((other) => other.picture)?.picture;
  const garment = classifyGarment(
    title,
    [row.productType, row.category].map((path) => plainText(path, 500)),
  );
  const wearer = wearerOf(row);
  const faults: (Skip | false | undefined)[] = [
    row.skip,
    !title && { reason: SKIP.noTitle },
    `${title}${brand}${row.link}${picture}`.includes('\ufffd') && { reason: SKIP.encoding, value: title },
    wearer === 'children' && { reason: SKIP.children, value: title },
    isSkip(garment) && { ...garment, value: title },
    skip,
    !picture && { reason: SKIP.noPicture },
  ];
  const sizeNames = sizes.flatMap((size) =>
    size.inStock && !size.row.skip ? plainText(size.row.size, 500).split(/, |\s*\|\s*/) : [],
  );
  const identityKeys = rows.flatMap(({ gtin, mpn, color }) => [
    ...gtinKeys(gtin),
    ...partNumberKeys(brand, mpn, isSharedPart(mpn) ? color : undefined),
  ]);
  return {
    key,
    productId: plainText(row.id ?? row.groupId ?? url?.href ?? title, 300),
    groupId: plainText(groupOf(row), 300),
    title,
    brand,
    merchant: plainText(row.merchant, 200) || undefined,
    color: plainText(row.color, 100) || undefined,
    url: url?.href,
    picture: picture && pictureOf(picture),
    ...pricing,
    ...(isSkip(garment) ? {} : garment),
    department: wearer === 'children' ? undefined : wearer,
    sizes: [...new Set(sizeNames)].filter(Boolean).slice(0, MOST_SIZES),
    inStock,
    identityKeys: [...new Set(identityKeys)].sort().slice(0, 2 * MOST_SIZES),
    skip: faults.find(Boolean) || undefined,
  };
}

export function productsOf(group: readonly FeedRow[], context: ProductContext): FeedProduct[] {
  const colorways = [...colorwaysOf(group)];
  const byPart = splitBy(
    colorways.flatMap(([, rows]) => rows),
    (row) => row.mpn ?? '',
  );
  const sharedParts = new Set(
    [...byPart].filter(([, rows]) => rows.some((row) => row.color !== rows[0]?.color)).map(([mpn]) => mpn),
  );
  return colorways.map(([color, rows]) =>
    productOf(`${groupOf(rows[0]!)}\n${color}`, rows, context, (mpn = '') => sharedParts.has(mpn)),
  );
}
