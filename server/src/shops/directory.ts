import { normalize, sep } from 'node:path';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db';
import { EMBEDDER_ID } from '../vision/describe/types';
import { webAddressOf } from './feeds/address';
import { counted } from './report';
import { ShopError } from './shop-error';
import { products, type Shop, shops } from './tables';

const HOUR_MS = 3_600_000;

export const allShops = (db: Db): Promise<Shop[]> => db.select().from(shops).orderBy(shops.createdAt);

export const realShops = async (db: Db): Promise<Shop[]> =>
  (await allShops(db)).filter((shop) => !shop.sample);

export async function findShop(db: Db, wanted: string): Promise<Shop> {
  const known = await realShops(db);
  const named = known.filter(({ id, name, source }) =>
    [id, name, source, shownSource(source)].some((text) => text.toLowerCase() === wanted.toLowerCase()),
  );
  const [shop, other] =
    named.length > 0 ? named : known.filter(({ source }) => source.endsWith(sep + normalize(wanted)));
  if (!shop)
    throw new ShopError(
      `There is no shop "${wanted}". The shops are: ${known.map(({ name }) => name).join(', ') || 'none'}.`,
    );
  if (other) throw new ShopError(`Several shops are called "${wanted}". Give the id that "shop list" shows.`);
  return shop;
}

export function isDue({ endedAt, error, report }: Shop, everyHours: number, now: Date): boolean {
  if (!endedAt || (!error && report?.embedderId !== EMBEDDER_ID)) return true;
  return now.getTime() - endedAt.getTime() >= (error ? Math.min(1, everyHours) : everyHours) * HOUR_MS;
}

/** Feed addresses often carry a password or a key. */
function shownSource(source: string): string {
  const url = webAddressOf(source);
  return url ? url.origin + url.pathname.replace(/(?<=\/apikey\/)[^/]+/, '…') : source;
}

export async function shopLine(db: Db, shop: Shop, json: boolean): Promise<string> {
  const { id, name, sample, readAt, endedAt, error } = shop;
  const offered = await db.$count(products, and(eq(products.shopId, id), products.inStock));
  const source = shownSource(shop.source);
  const status = !endedAt ? 'unfinished' : error ? 'failed' : 'ok';
  if (json) return JSON.stringify({ id, name, source, sample, products: offered, readAt, status, error });
  const state = status === 'failed' ? `failed: ${error?.split('\n')[0]}` : status;
  return [
    name,
    counted(offered, 'product'),
    `read ${readAt.toISOString().slice(0, 16)}Z`,
    state,
    source,
    id,
  ].join('  |  ');
}
