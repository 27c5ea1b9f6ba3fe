import { z } from 'zod';
import { LanguageTag } from './languages';
import { comparePrices } from './money';
import { Currency, Id, Instant, Price, text } from './primitives';
import { route } from './route';
import { Department } from './vocabulary';

export const Offer = z.object({
  /** Our own id of the product. */
  id: text(100),
  detectedItemId: Id.optional(),
  /** The feed's id of the product. */
  productId: text(300),
  shopId: text(100),
  title: text(300),
  brand: text(200),
  store: text(200),
  price: Price,
  wasPrice: Price.nullish(),
  currency: Currency,
  priceReadAt: Instant,
  url: text(2048),
  /** A path on our server. */
  imageUrl: text(300),
  matchType: z.enum(['exact', 'alternative']),
  similarity: z.number(),
  /** From the built-in sample shop: its link leads nowhere. */
  sample: z.boolean(),
});
export type Offer = z.infer<typeof Offer>;

export const Refinement = z.object({
  words: text(200).optional(),
  /** Of the words; the profile's unless given. */
  language: LanguageTag.optional(),
  budget: z.object({ price: Price, currency: Currency }).optional(),
  department: Department.optional(),
  shopId: text(100).optional(),
  /** Only close alternatives under the best match's price. */
  cheaper: z.boolean().optional(),
});
export type Refinement = z.infer<typeof Refinement>;

export const refineOffers = route({
  method: 'POST',
  path: '/scans/:id/items/:itemId/offers',
  summary: "Search an item's offers again by words, budget, department or shop",
  params: z.object({ id: Id, itemId: Id }),
  body: Refinement,
  response: z.object({ offers: z.array(Offer.extend({ saving: Price.optional() })) }),
});

type Priced = Pick<Offer, 'price' | 'currency'>;

const StoreUrl = z.url({ protocol: /^https$/ });

export const isShowable = (offer: Pick<Offer, 'price' | 'url'>): boolean =>
  Number(offer.price) > 0 && StoreUrl.safeParse(offer.url).success;

/** Exact matches first; within each match type the user's currency, then each other currency, cheapest first. */
export function arrangeOffers<T extends Offer>(offers: readonly T[], userCurrency?: string | null): T[] {
  return offers
    .filter(isShowable)
    .sort(
      (a, b) =>
        Number(b.matchType === 'exact') - Number(a.matchType === 'exact') ||
        Number(b.currency === userCurrency) - Number(a.currency === userCurrency) ||
        a.currency.localeCompare(b.currency) ||
        comparePrices(a.price, b.price) ||
        b.similarity - a.similarity,
    );
}

export const hasLowestPrice = (offer: Priced, offers: readonly Priced[]): boolean =>
  offers.every((other) => other.currency !== offer.currency || comparePrices(offer.price, other.price) <= 0);
