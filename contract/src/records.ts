import { z } from 'zod';
import { Offer } from './offers';
import { CalendarDate, Currency, Id, Instant, Price, text } from './primitives';
import { Category, GarmentType, Occasion, Pattern, Season } from './vocabulary';

const Synced = z.object({ id: Id, updatedAt: Instant, deletedAt: Instant.nullish() });
const Level = z.int().min(1).max(5);

export const WardrobeItem = Synced.extend({
  name: text(300),
  category: Category,
  /** One of `COLORS` when it comes from the app. */
  color: text(40),
  status: z.enum(['owned', 'wishlist']),
  imageUrl: text(300).nullish(),
  offerId: text(100).nullish(),
  /** Our own copy, which outlives the scan and the shop. */
  offer: Offer.nullish(),
  notes: text(2000).nullish(),
  type: GarmentType.nullish(),
  pattern: Pattern.nullish(),
  warmth: Level.nullish(),
  formality: Level.nullish(),
  seasons: z.array(Season).max(4).nullish(),
  price: Price.nullish(),
  currency: Currency.nullish(),
  inWash: z.boolean().nullish(),
  createdAt: Instant.optional(),
});
export type WardrobeItem = z.infer<typeof WardrobeItem>;

export const Piece = z.object({
  wardrobeItemId: Id.nullish(),
  offerId: text(100).nullish(),
  /** Our own copy, which outlives the shop. */
  offer: Offer.nullish(),
  category: Category.optional(),
  note: text(300).default(''),
  /** Its centre and width as fractions of the canvas, and its turn in radians; unset is laid out automatically. */
  placement: z.object({ x: z.number(), y: z.number(), size: z.number(), rotation: z.number() }).nullish(),
});
export type Piece = z.infer<typeof Piece>;

export const Look = z.object({ id: Id, name: text(120), pieces: z.array(Piece).min(2).max(8) });
export type Look = z.infer<typeof Look>;

export const Condition = z.enum(['clear', 'cloudy', 'fog', 'rain', 'snow', 'thunder']);
export type Condition = z.infer<typeof Condition>;

export const Weather = z.object({
  tempC: z.number(),
  condition: text(40),
  rainChance: z.int().min(0).max(100),
});
export type Weather = z.infer<typeof Weather>;

export const Stylebook = Synced.extend({
  title: text(120),
  /** One of `Occasion` when it comes from the app or the stylist. */
  occasion: text(120),
  date: CalendarDate.nullish(),
  weather: Weather.nullish(),
  looks: z.array(Look).min(1).max(5),
});
export type Stylebook = z.infer<typeof Stylebook>;

export const Plan = Synced.extend({
  date: CalendarDate,
  kind: z.enum(['everyday', 'event']),
  label: text(120).nullish(),
  occasion: Occasion.nullish(),
  stylebookId: Id.nullish(),
  lookId: Id.nullish(),
  worn: z.boolean().nullish(),
});
export type Plan = z.infer<typeof Plan>;
