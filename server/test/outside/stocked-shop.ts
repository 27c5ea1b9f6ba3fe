import { randomUUID } from 'node:crypto';
import { CATEGORY_OF_TYPE, type Color, type GarmentType } from '@outfit/contract';
import type { Db } from '../../src/db';
import { products, shops } from '../../src/shops/tables';
import { EMBEDDING_SIZE } from '../../src/vision/describe/types';

type Stock = { color: Color; type: GarmentType } & Partial<typeof products.$inferInsert>;

/** A shop whose products are already described, for tests that need no pictures. */
export async function stockShop(db: Db, stock: Stock[]) {
  const shopId = randomUUID();
  await db.insert(shops).values({ id: shopId, name: 'Corner shop', source: shopId, endedAt: new Date() });
  await db.insert(products).values(
    stock.map(({ color, type, ...more }) => {
      const id = randomUUID();
      const pictureId = id.replaceAll('-', '');
      return {
        ...{ id, shopId, productId: id, groupId: id, pictureId, pictureVersion: '', pictureSignature: '' },
        ...{
          title: `${color} ${type}`,
          brand: '',
          url: `https://shop.example/${id}`,
          price: '20.00',
          currency: 'EUR',
        },
        ...{
          type,
          category: CATEGORY_OF_TYPE[type],
          department: 'unisex' as const,
          sizes: [],
          identityKeys: [],
        },
        inStock: true,
        embedding: Array.from({ length: EMBEDDING_SIZE }, (_, index) => Number(index === 0)),
        embedderId: 'none',
        appearance: { type, color, lab: [50, 0, 0] as [number, number, number], pattern: 'plain' as const },
        ...more,
      };
    }),
  );
}
