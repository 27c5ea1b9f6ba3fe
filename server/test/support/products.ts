import { randomUUID } from 'node:crypto';
import type { products } from '../../src/shops/tables';
import { EMBEDDER_ID } from '../../src/vision/describe/types';

export type ProductRow = typeof products.$inferInsert;

/** A row of `products` for a plain navy skirt, without the cost of reading a picture. */
export function productRow(
  fields: Pick<ProductRow, 'shopId' | 'productId' | 'embedding'> & Partial<ProductRow>,
): ProductRow {
  return {
    id: randomUUID(),
    groupId: fields.productId,
    title: fields.productId,
    brand: 'Brand',
    url: `https://shop.example/${fields.productId}`,
    category: 'bottom',
    type: 'skirt',
    department: 'women',
    price: '50.00',
    currency: 'EUR',
    sizes: [],
    inStock: true,
    identityKeys: [],
    pictureId: randomUUID().replaceAll('-', ''),
    pictureVersion: '1',
    pictureSignature: Buffer.from(randomUUID()).toString('base64'),
    embedderId: EMBEDDER_ID,
    appearance: { type: 'skirt', color: 'navy', lab: [18, 6, -20], pattern: 'plain' },
    ...fields,
  };
}
