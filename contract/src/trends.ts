import { z } from 'zod';
import type { Language } from './languages';
import { Offer } from './offers';
import { text } from './primitives';
import { route } from './route';
import { CATEGORY_OF_TYPE, Color, GarmentType } from './vocabulary';
import { capitalise, garmentLabel, type Translate } from './wording';

/** A trend is a type of garment in one colour, such as `navy-blazer`. */
export const TrendId = z.templateLiteral([Color, '-', GarmentType]);
export type TrendId = z.infer<typeof TrendId>;

export function garmentOfTrend(id: TrendId): { color: Color; type: GarmentType } {
  const [color, type] = id.split('-') as [Color, GarmentType];
  return { color, type };
}

export function trendTitle(id: TrendId, t: Translate, language: Language): string {
  const garment = garmentOfTrend(id);
  return capitalise(garmentLabel({ ...garment, category: CATEGORY_OF_TYPE[garment.type] }, t), language);
}

export const TrendCard = z.object({
  id: TrendId,
  title: z.string(),
  /** A product's picture, as a path on our server; never a user's photo. */
  imageUrl: z.string(),
  /** Its category, type and colour. */
  tags: z.array(z.string()),
  locale: z.string(),
  reason: z.enum(['scanned', 'new']),
  /** Its picture is from the built-in sample shop. */
  sample: z.boolean(),
});
export type TrendCard = z.infer<typeof TrendCard>;

export const listTrends = route({
  method: 'GET',
  path: '/trends',
  summary: 'What many people scan, then what is new in the shops',
  query: z.object({ locale: text(40).optional() }),
  response: z.object({ trends: z.array(TrendCard) }),
});

export const listTrendOffers = route({
  method: 'GET',
  path: '/trends/:trend/offers',
  summary: "A trend's newest products, in the order of offers",
  params: z.object({ trend: TrendId }),
  response: z.object({ offers: z.array(Offer) }),
});
