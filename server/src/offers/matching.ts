import type { Category } from '@outfit/contract';
import type { Db } from '../db';
import { listingsOf } from '../shops/comparison';
import type { Appearance } from '../vision/describe/types';
import { couldBeExact, standsOut } from './exact';
import { rank, typeAgreement, type Ranked } from './ranking';
import { nearestProducts, type ProductFilter } from './search';

export interface Item {
  category: Category;
  appearance: Appearance;
}

/** Holds no price or stock, so it can be stored: those are read when it becomes an offer. */
export interface Match {
  id: string;
  similarity: number;
  exact: boolean;
}

const CANDIDATES = 100;
const LEAST_TYPE_AGREEMENT = 0.4;
/** More than are shown, so that others step in as products sell out. */
const KEPT = 36;

/** The product that the item surely is, wherever it is sold; usually nothing. */
async function exactIds(db: Db, appearance: Appearance, ranked: Ranked[]): Promise<string[]> {
  const [first] = ranked;
  if (!first || !couldBeExact(appearance, first)) return [];
  const listings = (await listingsOf(db, first.id)) ?? [];
  const ids = listings.filter((listing) => !listing.sample).map((listing) => listing.id);
  return standsOut(
    first,
    ranked.filter(({ id }) => !ids.includes(id)),
  )
    ? ids
    : [];
}

export async function rankProducts(
  db: Db,
  { category, appearance }: Item,
  filter: Omit<ProductFilter, 'category'>,
): Promise<Ranked[]> {
  const nearest = await nearestProducts(db, appearance.embedding, { ...filter, category }, CANDIDATES);
  // A scarf is no alternative to sunglasses.
  const sameKind = nearest.filter(
    (product) => typeAgreement(appearance, product.appearance.type) >= LEAST_TYPE_AGREEMENT,
  );
  return rank(appearance, category === 'accessory' && sameKind.length > 0 ? sameKind : nearest);
}

export const asAlternatives = (ranked: Ranked[]): Match[] =>
  ranked.slice(0, KEPT).map(({ id, similarity }) => ({ id, similarity, exact: false }));

/** Best first. */
export async function matchItem(
  db: Db,
  item: Item,
  { department }: Pick<ProductFilter, 'department'> = {},
): Promise<Match[]> {
  const ranked = await rankProducts(db, item, { department });
  const exact = await exactIds(db, item.appearance, ranked);
  return [
    ...exact.map((id) => ({ id, similarity: ranked[0]!.similarity, exact: true })),
    ...asAlternatives(ranked.filter(({ id }) => !exact.includes(id))),
  ];
}
