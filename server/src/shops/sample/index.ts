import { CATEGORY_OF_TYPE } from '@outfit/contract';
import { eq, not } from 'drizzle-orm';
import sharp from 'sharp';
import type { Feed } from '../feeds';
import type { FeedProduct } from '../feeds/products';
import { applyFeed } from '../import';
import type { PictureSource } from '../import/picture-source';
import type { Catalogue } from '../import/run';
import { retireSampleShop } from '../removal';
import { products, shops } from '../tables';
import { onCanvas } from './pen';
import { SAMPLE_PIECES, type SamplePiece } from './pieces';

const SIZES = { shoes: ['38', '39', '40', '41', '42'], bag: [], accessory: [] };

function productOf([title, type, department, price, drawing]: SamplePiece): FeedProduct {
  const id = title.toLowerCase().replaceAll(' ', '-');
  const category = CATEGORY_OF_TYPE[type];
  return {
    key: id,
    productId: id,
    groupId: id,
    title,
    brand: 'Sample',
    url: `https://sample.example/${id}`,
    picture: onCanvas(drawing),
    price,
    currency: 'USD',
    category,
    type,
    department,
    sizes: category in SIZES ? SIZES[category as keyof typeof SIZES] : ['S', 'M', 'L', 'XL'],
    inStock: true,
    identityKeys: [],
  };
}

const drawings: PictureSource = {
  find: async (svg) => ({
    stamp: svg,
    load: () => sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer(),
  }),
  close: async () => {},
};

async function hasRealProducts({ db }: Catalogue): Promise<boolean> {
  const found = await db
    .select({ id: products.id })
    .from(products)
    .innerJoin(shops, eq(shops.id, products.shopId))
    .where(not(shops.sample))
    .limit(1);
  return found.length > 0;
}

/** Stocks the sample shop while there is no real one. Only new or changed drawings are embedded. */
export async function ensureSampleShop(catalogue: Catalogue): Promise<void> {
  if (await hasRealProducts(catalogue)) return retireSampleShop(catalogue);
  const [shop] = await catalogue.db
    .insert(shops)
    .values({ name: 'Sample', source: 'sample', sample: true })
    .onConflictDoUpdate({ target: shops.source, set: { sample: true } })
    .returning();
  const feed: Feed = {
    rows: SAMPLE_PIECES.length,
    terminated: true,
    readAt: new Date(),
    async *products() {
      yield* SAMPLE_PIECES.map(productOf);
    },
    close: async () => {},
  };
  try {
    await applyFeed(catalogue, shop!, feed, drawings, () => {});
  } catch (error) {
    // A real shop that arrives meanwhile removes this one from under its import.
    if (!(await hasRealProducts(catalogue))) throw error;
  }
}
