import { hash } from 'node:crypto';
import { v5 as derivedUuid } from 'uuid';
import type { Db } from '../../db';
import type { FileStore } from '../../files';
import { EMBEDDER_ID } from '../../vision/describe/types';
import type { Vision } from '../../vision/types';
import type { Feed } from '../feeds';
import type { OfferableProduct } from '../feeds/products';
import type { Product, Shop } from '../tables';
import type { ImportReport } from '../types';
import type { FoundPicture, PictureSource } from './picture-source';

export interface Catalogue {
  db: Db;
  files: FileStore;
  vision: Pick<Vision, 'readProduct'>;
}

/** One import of one shop. */
export interface ImportRun extends Catalogue {
  shop: Shop;
  feed: Feed;
  pictures: PictureSource;
  report: ImportReport;
  progress(line: () => string): void;
}

export const idOf = (shop: Shop, product: OfferableProduct): string =>
  derivedUuid(Buffer.from(product.key), shop.id);

/** All but the picture itself that its reading depends on. */
export const readingKeyOf = ({ category, type }: OfferableProduct): string =>
  `${EMBEDDER_ID} ${category} ${type} `;

export const pictureVersionOf = (product: OfferableProduct, { stamp }: FoundPicture): string =>
  readingKeyOf(product) + hash('md5', stamp, 'base64');

export type Listed = Pick<
  Product,
  | 'productId'
  | 'groupId'
  | 'title'
  | 'brand'
  | 'merchant'
  | 'url'
  | 'department'
  | 'price'
  | 'wasPrice'
  | 'saleEndsAt'
  | 'currency'
  | 'sizes'
  | 'inStock'
  | 'identityKeys'
>;

/** The columns that the feed alone decides. */
export const listedOf = (product: OfferableProduct): Listed => ({
  productId: product.productId,
  groupId: product.groupId,
  title: product.title,
  brand: product.brand,
  merchant: product.merchant ?? null,
  url: product.url,
  department:
    product.department ?? (product.category === 'dress' || product.type === 'skirt' ? 'women' : 'unisex'),
  price: product.price,
  wasPrice: product.wasPrice ?? null,
  saleEndsAt: product.saleEndsAt ?? null,
  currency: product.currency,
  sizes: product.sizes,
  inStock: true,
  identityKeys: product.identityKeys,
});

export async function* inBatches<T>(
  items: AsyncIterable<T> | Iterable<T>,
  size: number,
): AsyncGenerator<T[]> {
  let batch: T[] = [];
  for await (const item of items) {
    if (batch.push(item) < size) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}
