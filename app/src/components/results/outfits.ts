import { arrangeOffers, type Box, comparePrices, type DetectedItem, type Offer } from '@outfit/contract';
import { i18n } from '../../i18n';
import { formatNumber } from '../../i18n/format';

export interface Outfit {
  /** Null for the items that nobody wears. */
  person: number | null;
  items: DetectedItem[];
}

/** People from the left, then loose items. Garments come from head to foot, and accessories after them. */
export function outfitsOf(items: DetectedItem[]): Outfit[] {
  const isExtra = ({ category }: DetectedItem): number =>
    Number(category === 'accessory' || category === 'bag');
  const ordered = [...items].sort((a, b) => isExtra(a) - isExtra(b) || a.box.y - b.box.y);
  return [...new Set(items.map(({ person }) => person))]
    .sort((a, b) => (a ?? Infinity) - (b ?? Infinity))
    .map((person) => ({ person, items: ordered.filter((item) => item.person === person) }));
}

export const outfitName = (outfit: Outfit, all: Outfit[]): string =>
  outfit.person === null
    ? i18n.t('results.otherPieces')
    : i18n.t('results.person', { number: formatNumber(all.indexOf(outfit) + 1) });

/** The upper part of an outfit and the head above it, by which its wearer is recognised. */
export function portraitOf({ items }: Outfit): Box {
  const boxes = items.map(({ box }) => box);
  const [x, y] = [Math.min(...boxes.map((box) => box.x)), Math.min(...boxes.map((box) => box.y))];
  const w = Math.max(...boxes.map((box) => box.x + box.w)) - x;
  const h = Math.max(...boxes.map((box) => box.y + box.h)) - y;
  return { x, y: y - 0.15 * h, w, h: 0.6 * h };
}

/** Exact matches by price, then the alternatives that look most like the item. */
export function closestFirst(offers: Offer[], currency: string | null): Offer[] {
  const likeness = ({ matchType, similarity }: Offer): number => (matchType === 'exact' ? 2 : similarity);
  return arrangeOffers(offers, currency).sort((a, b) => likeness(b) - likeness(a));
}

/** In the user's currency if any offer has it, since prices in two currencies cannot be compared. */
export function cheapestOffer(offers: Offer[], currency: string | null): Offer | undefined {
  const closest = closestFirst(offers, currency);
  const compared = closest.some((offer) => offer.currency === currency) ? currency : closest[0]?.currency;
  return closest
    .filter((offer) => offer.currency === compared)
    .sort((a, b) => comparePrices(a.price, b.price))[0];
}
