import {
  CATEGORY_OF_TYPE,
  COLORS,
  comparePrices,
  Id,
  priceDifference,
  type Language,
  type Offer,
  type Refinement,
} from '@outfit/contract';
import type { Db } from '../db';
import { asAlternatives, matchItem, rankProducts, type Item } from './matching';
import type { ProductFilter } from './search';
import { chooseOffers, goodOffers, liveOffers, type Preferences } from './selection';
import { applyWish, type EmbedText } from './steering';
import { namesOf, readWish } from './words';

export type RefinedOffer = Offer & { saving?: string };

/** The offer that the user would otherwise buy: the closest, in their own currency if any is. */
function bestMatch(offers: Offer[], currency: string | undefined): Offer | undefined {
  const [best] = offers.toSorted(
    (a, b) =>
      Number(b.matchType === 'exact') - Number(a.matchType === 'exact') ||
      Number(b.currency === currency) - Number(a.currency === currency) ||
      b.similarity - a.similarity ||
      comparePrices(a.price, b.price),
  );
  return best;
}

/** Searches for an item again, changed by the user's words and narrowed by their filters. */
export async function refineItem(
  { db, embedText }: { db: Db; embedText: EmbedText },
  item: Item,
  { words = '', budget, shopId, cheaper, ...refinement }: Refinement,
  { language, currency, ...preferences }: Preferences & { language: Language },
): Promise<RefinedOffer[]> {
  if (shopId !== undefined && !Id.safeParse(shopId).success) return [];
  const department = refinement.department ?? preferences.department;
  const wish = await readWish(words, language);
  const sought = await applyWish(item, wish, embedText);
  const [colors, unwantedColors] = [namesOf(wish.wanted, 'color'), namesOf(wish.unwanted, 'color')];
  const filter: Omit<ProductFilter, 'category'> = {
    department,
    shopId,
    patterns: namesOf(wish.wanted, 'pattern'),
    types: namesOf(wish.wanted, 'type').filter((type) => CATEGORY_OF_TYPE[type] === sought.category),
    colors:
      colors.length > 0 || unwantedColors.length === 0
        ? colors
        : COLORS.filter((color) => !unwantedColors.includes(color)),
  };
  const ruledOut = new Set<string>(wish.unwanted.map((term) => term.name));

  // A changed item is no longer the pictured product.
  const exact =
    sought === item ? (await matchItem(db, item, { department })).filter((match) => match.exact) : [];

  async function offersWithin(limit: ProductFilter['budget']): Promise<Offer[]> {
    const ranked = (await rankProducts(db, sought, { ...filter, budget: limit })).filter(
      ({ id, appearance }) =>
        !ruledOut.has(appearance.type) &&
        !ruledOut.has(appearance.pattern) &&
        !exact.some((match) => match.id === id),
    );
    const [offers] = await liveOffers(db, [[...exact, ...asAlternatives(ranked)]], department);
    return offers!.filter(
      (offer) =>
        (!shopId || offer.shopId === shopId) &&
        (!limit || (offer.currency === limit.currency && comparePrices(offer.price, limit.price) <= 0)),
    );
  }

  const good = goodOffers(await offersWithin(budget));
  if (!cheaper && !namesOf(wish.wanted, 'change').includes('cheaper')) return chooseOffers(good, currency);

  const best = bestMatch(good, currency);
  if (!best) return [];
  const under = (await offersWithin(best)).filter((offer) => comparePrices(offer.price, best.price) < 0);
  return chooseOffers(goodOffers(under), currency).map((offer) => ({
    ...offer,
    saving: priceDifference(best.price, offer.price),
  }));
}
