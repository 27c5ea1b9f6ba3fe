import { z } from 'zod';

export const Id = z.guid().toLowerCase();
export const IdParams = z.object({ id: Id });

/** Answers name a thing's owner; in a request the access token does. */
export const OWNER = { userId: Id };

export const Instant = z.iso.datetime({ offset: true });

/** A day on the calendar, the same in every time zone. */
export const CalendarDate = z.iso.date();

export const Currency = z.string().regex(/^[A-Z]{3}$/);

/** A decimal string, since floats cannot hold money. */
export const Price = z.string().regex(/^\d{1,12}(\.\d{1,3})?$/);

/** Text that a user typed. Databases cannot store NUL or half of a surrogate pair. */
export const text = (maxLength: number): z.ZodString =>
  z
    .string()
    .max(maxLength)
    .refine((value) => !/[\0\p{Surrogate}]/u.test(value), 'Contains a character that cannot be stored');

const fraction = z.number().min(0).max(1);

/** Fractions of the photo's width and height, from its top left corner in every language. */
export const Box = z.object({ x: fraction, y: fraction, w: fraction, h: fraction });
export type Box = z.infer<typeof Box>;

export const PHOTO_LIMITS = { bytes: 20 * 1024 * 1024, pixels: 64_000_000, longestSide: 2048 } as const;
