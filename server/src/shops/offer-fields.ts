import { getProductPicture, type Offer, routePath } from '@outfit/contract';
import { products, shops } from './tables';

/** Select these, from `products` joined to `shops`, to make an offer. */
export const offerColumns = {
  id: products.id,
  productId: products.productId,
  shopId: products.shopId,
  title: products.title,
  brand: products.brand,
  merchant: products.merchant,
  url: products.url,
  price: products.price,
  wasPrice: products.wasPrice,
  saleEndsAt: products.saleEndsAt,
  currency: products.currency,
  pictureId: products.pictureId,
  shopName: shops.name,
  sample: shops.sample,
  readAt: shops.readAt,
};

export type OfferRow = Pick<
  typeof products.$inferSelect,
  keyof typeof offerColumns & keyof typeof products.$inferSelect
> &
  Pick<typeof shops.$inferSelect, 'sample' | 'readAt'> & { shopName: string };

export type OfferFields = Omit<Offer, 'detectedItemId' | 'matchType' | 'similarity'>;

export const productPictureUrl = (pictureId: string): string =>
  routePath(getProductPicture, { id: pictureId });

/** Where the file store keeps a product's picture, a JPEG. */
export const productPictureKey = (pictureId: string): string =>
  `products/${pictureId.slice(0, 2)}/${pictureId}.jpg`;

export function offerFields(row: OfferRow, now: Date = new Date()): OfferFields {
  // A sale can end between two refreshes.
  const saleIsOver = row.saleEndsAt !== null && row.saleEndsAt < now;
  return {
    id: row.id,
    productId: row.productId,
    shopId: row.shopId,
    title: row.title,
    brand: row.brand,
    store: row.merchant ?? row.shopName,
    price: saleIsOver ? (row.wasPrice ?? row.price) : row.price,
    wasPrice: saleIsOver ? null : row.wasPrice,
    currency: row.currency,
    priceReadAt: row.readAt.toISOString(),
    url: row.url,
    imageUrl: productPictureUrl(row.pictureId),
    sample: row.sample,
  };
}
