import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { productPictureKey } from '../shops/offer-fields';
import { products } from '../shops/tables';
import { EMBEDDER_ID } from '../vision/describe/types';
import { keepPicture, pictureIdOf, pictureKey, picturesAt, pictureUrl, shrink, type Storage } from './store';
import { pictures } from './tables';

async function copyProductPicture(
  storage: Storage,
  userId: string,
  pictureId: string,
): Promise<string | undefined> {
  const { db, files } = storage;
  const id = pictureIdOf(pictureId);
  const [copy] = await db
    .update(pictures)
    .set({ unusedSince: null })
    .where(picturesAt(userId, [pictureUrl(id)]))
    .returning({ id: pictures.id });
  // A crash can leave a row without its file.
  if (copy && (await files.get(pictureKey(userId, id)))) return pictureUrl(id);

  const jpeg = await files.get(productPictureKey(pictureId));
  if (!jpeg) return undefined;
  const [product] = await db.select().from(products).where(eq(products.pictureId, pictureId)).limit(1);
  const seen =
    product?.embedderId === EMBEDDER_ID
      ? { ...product.appearance, embedding: Float32Array.from(product.embedding) }
      : undefined;
  // Without the shop's wide margins, a piece is as large in a look as its neighbours.
  const trimmed = await sharp(jpeg).trim({ threshold: 4 }).png({ compressionLevel: 0 }).toBuffer();
  return keepPicture(storage, userId, { id, webp: await shrink(trimmed), seen });
}

/** Copies those of the paths that are shops' pictures, and returns the path of each copy by its original's. */
export async function keepOfferPictures(
  storage: Storage,
  userId: string,
  paths: string[],
): Promise<Map<string, string>> {
  const copies = new Map<string, string>();
  for (const path of new Set(paths)) {
    const pictureId = /^\/product-pictures\/([\da-f]{32})$/.exec(path)?.[1];
    const copy = pictureId && (await copyProductPicture(storage, userId, pictureId));
    if (copy) copies.set(path, copy);
  }
  return copies;
}
