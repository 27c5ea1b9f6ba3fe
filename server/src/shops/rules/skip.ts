import type { SkipCount } from '../types';

export const SKIP = {
  malformed: 'malformed row',
  encoding: 'text is not UTF-8 (give --encoding)',
  forbidden: "page is forbidden by the shop's robots.txt",
  unpublished: 'not published',
  noTitle: 'no title',
  notClothing: 'not clothing',
  underwear: 'underwear, nightwear or swimwear',
  children: "children's wear",
  noPrice: 'no price above zero',
  badPrice: 'unreadable price',
  roundedPrice: 'price was rounded by a spreadsheet (format its column as text)',
  ambiguousPrice: 'ambiguous price (give --decimal)',
  badSaleDates: 'unreadable sale dates (write YYYY-MM-DD)',
  noCurrency: 'no currency (give --currency)',
  noLink: 'no full link (give --base-url)',
  insecureLink: 'link is not https',
  noPicture: 'no picture',
  badAvailability: 'unreadable availability',
  soldOut: 'sold out',
  pictureOutside: "picture lies outside the feed's folder",
  picturePrivate: 'picture is at a private address (give --allow-host)',
  pictureMissing: 'picture could not be fetched',
  pictureDamaged: 'picture could not be read',
  pictureUnwearable: 'picture shows nothing to wear',
} as const;

/** Why one product is left out, and the value at fault. */
export interface Skip {
  reason: (typeof SKIP)[keyof typeof SKIP];
  value?: string;
}

export const isSkip = (outcome: object): outcome is Skip => 'reason' in outcome;

export function countSkip(counts: SkipCount[], { reason, value }: Skip, productId: string): void {
  const known = counts.find((count) => count.reason === reason);
  if (known) known.count++;
  else counts.push({ reason, count: 1, example: value ? `${productId}: ${value.slice(0, 120)}` : productId });
}
