import { z } from 'zod';
import { Offer } from './offers';
import { CalendarDate, Currency, Id, Instant, OWNER, Price, text } from './primitives';
import { route } from './route';
import { Category, GarmentType, Occasion, Pattern, Season } from './vocabulary';

export * from './newest-wins';
export * from './pictures';
export * from './record-pictures';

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

/** A piece's centre as fractions of the canvas, its side as a fraction of the canvas's width, and its turn in radians. */
export const Placement = z.object({ x: z.number(), y: z.number(), size: z.number(), rotation: z.number() });
export type Placement = z.infer<typeof Placement>;

export const Piece = z.object({
  wardrobeItemId: Id.nullish(),
  offerId: text(100).nullish(),
  /** Our own copy, which outlives the shop. */
  offer: Offer.nullish(),
  category: Category.optional(),
  note: text(300).default(''),
  /** Unset is laid out automatically. */
  placement: Placement.nullish(),
});
export type Piece = z.infer<typeof Piece>;

export const LOOK_PIECES = { min: 2, max: 8 } as const;

export const Look = z.object({
  id: Id,
  name: text(120),
  pieces: z.array(Piece).min(LOOK_PIECES.min).max(LOOK_PIECES.max),
});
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
  /** What was on the body that day, which later edits of the look do not change. */
  wornItemIds: z.array(Id).max(LOOK_PIECES.max).nullish(),
});
export type Plan = z.infer<typeof Plan>;

export interface Records {
  wardrobe: WardrobeItem;
  plans: Plan;
  stylebooks: Stylebook;
}
export type RecordKind = keyof Records;

export const RECORD_SCHEMAS: { [Kind in RecordKind]: z.ZodType<Records[Kind]> } = {
  wardrobe: WardrobeItem,
  stylebooks: Stylebook,
  plans: Plan,
};

/** In an order where each refers only to those before it. */
export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[];

export const SYNC_LIMITS = {
  recordsPerCall: 5000,
  bytesPerCall: 8 * 2 ** 20,
  recordsPerKind: 50_000,
} as const;

const syncRoutesOf = <Shape extends z.ZodRawShape>(path: string, record: z.ZodObject<Shape>) => ({
  pull: route({
    method: 'GET',
    path,
    summary: 'Records changed since a cursor, deletions included; with `more`, ask again from the new cursor',
    query: z.object({
      since: z
        .string()
        .regex(/^\d{0,16}$/)
        .optional(),
      limit: z.coerce.number().int().min(1).max(SYNC_LIMITS.recordsPerCall).optional(),
    }),
    response: z.object({ records: z.array(record.extend(OWNER)), cursor: z.string(), more: z.boolean() }),
  }),
  push: route({
    method: 'PUT',
    path,
    summary: 'Merge records one by one; answers with the version of each that now stands',
    body: z.object({ records: z.array(record).max(SYNC_LIMITS.recordsPerCall) }),
    response: z.object({ records: z.array(record.extend(OWNER)) }),
  }),
});

export const SYNC_ROUTES = {
  wardrobe: syncRoutesOf('/wardrobe', WardrobeItem),
  stylebooks: syncRoutesOf('/stylebooks', Stylebook),
  plans: syncRoutesOf('/plans', Plan),
};
