import { z } from 'zod';
import { Offer } from './offers';
import { CalendarDate, Id, IdParams, text } from './primitives';
import { Reason } from './reasons';
import { Condition, Look, Piece, Weather } from './records';
import { route } from './route';
import { Category, GarmentType, Occasion } from './vocabulary';

export * from './garment-traits';
export * from './reasons';
export * from './wearable';

/** Coordinates come first, then the city, then the profile's city. */
export const Whereabouts = z.object({
  latitude: z.number().min(-90).max(90).nullish(),
  longitude: z.number().min(-180).max(180).nullish(),
  city: text(100).nullish(),
});
export type Whereabouts = z.infer<typeof Whereabouts>;

/** `tempC` is the day's high. */
export const DayForecast = Weather.extend({ date: CalendarDate, condition: Condition, minC: z.number() });
export type DayForecast = z.infer<typeof DayForecast>;

/** A piece that the wardrobe lacks, with one to buy if a shop has it. */
export const Gap = z.object({ category: Category, type: GarmentType, offer: Offer.nullable() });
export type Gap = z.infer<typeof Gap>;

/** A look holds an offer only where it would not be wearable without; it is null when no shop helps either. */
export const Suggestion = z.object({
  look: Look.nullable(),
  reasons: z.array(Reason),
  missing: z.array(Gap),
});
export type Suggestion = z.infer<typeof Suggestion>;

export const SuggestedDay = Suggestion.extend({
  date: CalendarDate,
  occasion: Occasion,
  weather: Weather.nullable(),
  /** The plan that this day already holds. */
  planId: Id.nullable(),
  /** The look is that plan's own, so there is nothing to save. */
  kept: z.boolean(),
});
export type SuggestedDay = z.infer<typeof SuggestedDay>;

const Days = Whereabouts.extend({ from: CalendarDate, days: z.int().min(1).max(31) });
/** Another number gives other looks. */
const seed = z.int().default(0);

export const suggestPlans = route({
  method: 'POST',
  path: '/plans/suggest',
  summary: 'A different look for each day, keeping what is planned; saves nothing',
  body: Days.extend({ seed }),
  response: z.object({ days: z.array(SuggestedDay) }),
});

export const packTrip = route({
  method: 'POST',
  path: '/trips/pack',
  summary: 'Few pieces that dress every day of a trip; saves nothing',
  body: Days.extend({ occasion: Occasion.default('travel'), seed }),
  response: z.object({
    /** The city as we know it; null when it is unknown, and the list then follows the season alone. */
    place: z.string().nullable(),
    pieces: z.array(Piece),
    days: z.array(SuggestedDay),
  }),
});

const Draft = Whereabouts.extend({
  date: CalendarDate,
  occasion: Occasion.default('everyday'),
  pieces: z.array(Piece.extend({ locked: z.boolean().optional() })).max(8),
});

export const shuffleLook = route({
  method: 'POST',
  path: '/looks/shuffle',
  summary: 'Another look around the locked pieces, which come back unchanged',
  body: Draft.extend({ seed }),
  response: Suggestion,
});

export const listSwaps = route({
  method: 'POST',
  path: '/looks/swaps',
  summary: 'Owned pieces that could replace the piece at `index`, best first',
  body: Draft.extend({ index: z.int().min(0).max(7) }),
  response: z.object({ wardrobeItemIds: z.array(Id) }),
});

export const getForecast = route({
  method: 'GET',
  path: '/weather',
  summary: 'The days of the coming sixteen that have a forecast',
  query: z.object({
    latitude: z.coerce.number().min(-90).max(90).optional(),
    longitude: z.coerce.number().min(-180).max(180).optional(),
    city: text(100).optional(),
  }),
  response: z.object({ place: z.string().nullable(), days: z.array(DayForecast) }),
});

export const listOwnedAlike = route({
  method: 'GET',
  path: '/scans/:id/owned',
  summary: "For each of a scan's items, the owned piece that is like it, if any",
  params: IdParams,
  response: z.object({ alike: z.array(z.object({ itemId: Id, wardrobeItemId: Id })) }),
});

export const recreateLook = route({
  method: 'POST',
  path: '/scans/:id/recreate',
  summary: "One person's outfit in a scan, made from the nearest owned pieces; saves nothing",
  params: IdParams,
  body: z.object({ date: CalendarDate, person: z.int().min(0).nullish() }),
  response: Suggestion,
});
