import { arrangeOffers, hasLowestPrice, isShowable, type Department, type Offer } from '@outfit/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../db';
import { offerColumns, offerFields } from '../shops/offer-fields';
import { products, shops } from '../shops/tables';
import type { Match } from './matching';

export interface Preferences {
  department?: Department;
  currency?: string;
}

const OFFERS_SHOWN = 12;
/** Below this a product no longer looks like the item. */
const LEAST_SIMILARITY = 0.22;
/** Beside a very close alternative, much looser ones would be padding. */
const MOST_BEHIND_BEST = 0.13;
/** About that of a garment of the same type and colour. */
const ALWAYS_GOOD = 0.38;

/** Each list's matches that are in stock now, at today's prices and in the same order. */
export async function liveOffers(db: Db, lists: Match[][], department?: Department): Promise<Offer[][]> {
  const ids = [...new Set(lists.flat().map(({ id }) => id))];
  const rows = await db
    .select({ ...offerColumns, department: products.department })
    .from(products)
    .innerJoin(shops, eq(shops.id, products.shopId))
    .where(and(sql`${products.id} = any(${sql.param(ids)}::uuid[])`, products.inStock));
  const live = new Map(
    rows
      .filter((row) => !department || [department, 'unisex'].includes(row.department))
      .map((row) => [row.id, offerFields(row)]),
  );
  return lists.map((matches) =>
    matches.flatMap(({ id, similarity, exact }): Offer[] => {
      const fields = live.get(id);
      return fields && isShowable(fields)
        ? [{ ...fields, similarity, matchType: exact ? 'exact' : 'alternative' }]
        : [];
    }),
  );
}

/** Drops what is not close enough to show. The sample shop is too small to be close, and always gives its nearest. */
export function goodOffers(listed: Offer[]): Offer[] {
  // Some shops list one product twice.
  const looks = listed.map(({ store, imageUrl, price, currency }) =>
    [store, imageUrl, price, currency].join(' '),
  );
  const offers = listed.filter((_, index) => looks.indexOf(looks[index]!) === index);
  const closest = Math.max(
    ...offers.filter((offer) => offer.matchType === 'alternative').map((offer) => offer.similarity),
  );
  const least = Math.max(LEAST_SIMILARITY, Math.min(ALWAYS_GOOD, closest - MOST_BEHIND_BEST));
  return offers.filter((offer) => offer.matchType === 'exact' || offer.sample || offer.similarity >= least);
}

/** From good offers, best first: every exact match, the closest alternatives, and the cheapest in each currency. */
export function chooseOffers(good: Offer[], currency?: string): Offer[] {
  const alternatives = good.filter((offer) => offer.matchType === 'alternative');
  const cheapest = alternatives
    .filter((offer) => hasLowestPrice(offer, alternatives))
    .filter((offer, index, tied) => tied.findIndex((other) => other.currency === offer.currency) === index);
  const chosen = new Set([
    ...good.filter((offer) => offer.matchType === 'exact'),
    ...cheapest,
    ...alternatives.slice(0, OFFERS_SHOWN / 2),
  ]);
  for (const offer of alternatives) if (chosen.size < OFFERS_SHOWN) chosen.add(offer);
  return arrangeOffers([...chosen], currency);
}

/** The offers to show for each item of a scan. */
export async function offersFor(
  db: Db,
  lists: Match[][],
  { department, currency }: Preferences = {},
): Promise<Offer[][]> {
  return (await liveOffers(db, lists, department)).map((offers) =>
    chooseOffers(goodOffers(offers), currency),
  );
}
