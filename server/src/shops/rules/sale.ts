import { comparePrices } from '@outfit/contract';
import { DateTime } from 'luxon';
import type { FeedRow } from '../feeds/row';
import { currencyOf, type ParsedPrice, parsePrice, type PriceContext } from './price';
import { isSkip, SKIP, type Skip } from './skip';
import { withoutDaySerial } from './spreadsheet';
import { isPlaceholder } from './text';

export interface Pricing {
  price: string;
  wasPrice?: string;
  saleEndsAt?: Date;
  currency?: string;
}

const NO_AMOUNT = /^(\p{Sc}|[a-z]{2,3})$/iu;
const IN_UTC = { zone: 'utc', locale: 'en' };
const DAY_FORMATS = [
  'y/M/d',
  'y.M.d',
  'd.M.yy',
  'd/M/yy',
  'M/d/yy',
  'd-M-yy',
  'M-d-yy',
  'd-MMM-yy',
  'd MMM y',
  'd MMMM y',
  'MMM d, y',
  'MMMM d, y',
];
const TIME_FORMATS = ['', ' H:mm', ' H:mm:ss', ' h:mm a', ' h:mm:ss a'];

/** Every instant that a date could mean: 01/02/2030 has two. A bare date covers its whole day. */
function readingsOf(text: string, edge: 'startOf' | 'endOf'): number[] {
  const iso = DateTime.fromISO(
    text
      .replace(/ (?=\d+:)/, 'T')
      .replace(/T(?=\d:)/, 'T0')
      .replace(/ (?=[+-])| UTC$/, ''),
    IN_UTC,
  );
  // ISO 8601 also allows a bare year or hour, which no sale means.
  const dates =
    iso.isValid && /^\d{4}-?\d\d-?\d\d/.test(text)
      ? [iso]
      : DAY_FORMATS.flatMap((day) =>
          TIME_FORMATS.map((time) => DateTime.fromFormat(text, day + time, IN_UTC)),
        );
  return dates
    .filter((date) => date.isValid && date.year >= 1970 && date.year <= 9999)
    .map((date) => (/[:T]\d/.test(text) ? date : date[edge]('day')).toMillis());
}

// A feed repeats a few dates many times, and reading one is slow.
const knownDates = new Map<string, number[]>();

function instantsOf(text: string | undefined, edge: 'startOf' | 'endOf'): number[] {
  if (!text) return [edge === 'startOf' ? -Infinity : Infinity];
  if (knownDates.size > 1000) knownDates.clear();
  const instants = knownDates.get(edge + text) ?? readingsOf(withoutDaySerial(text), edge);
  knownDates.set(edge + text, instants);
  return instants;
}

/** Google's `start/end`, whose dates may hold slashes themselves or be parted by a comma or a dash. */
function edgesOf(range: string): string[] {
  const parted = range.split(/\s[-–/]\s|,(?=\s*\d{4}-)/);
  const parts = parted.length === 2 ? parted : range.split('/');
  const half = Math.ceil(parts.length / 2);
  return [parts.slice(0, half), parts.slice(half)].map((edge) => edge.join('/').trim());
}

function saleWindow(
  { saleDates, saleStart, saleEnd }: FeedRow,
  now: Date,
): { open: boolean; endsAt?: Date } | Skip {
  const [start, end] = saleDates ? edgesOf(saleDates) : [saleStart, saleEnd];
  const ends = instantsOf(end, 'endOf');
  const verdicts = new Set(
    instantsOf(start, 'startOf').flatMap((from) => ends.map((to) => from <= +now && +now <= to)),
  );
  if (verdicts.size !== 1)
    return { reason: SKIP.badSaleDates, value: saleDates ?? `${start ?? ''} to ${end ?? ''}` };
  return { open: verdicts.has(true), endsAt: end ? new Date(Math.min(...ends)) : undefined };
}

/** What a row costs now, and what it cost before. */
export function pricingOf(row: FeedRow, feed: PriceContext, now: Date): Pricing | Skip {
  const context = {
    ...feed,
    decimal: row.decimal ?? feed.decimal,
    currency: row.currency ? (currencyOf(row.currency) ?? feed.currency) : feed.currency,
  };
  const listed = row.price ?? row.salePrice;
  if (!listed) return { reason: SKIP.noPrice };
  const regular = parsePrice(listed, context);
  if (isSkip(regular)) return regular;
  const { amount, currency } = regular;
  if (Number(amount) === 0) return { reason: SKIP.noPrice };

  const beside = (text: string | undefined): ParsedPrice | Skip =>
    text && !isPlaceholder(text) && !NO_AMOUNT.test(text)
      ? parsePrice(text, { ...context, currency })
      : { amount: '0', currency };
  const sale = beside(row.salePrice);
  if (isSkip(sale)) return sale;
  if (sale.currency === currency && Number(sale.amount) > 0 && comparePrices(sale.amount, amount) < 0) {
    const window = saleWindow(row, now);
    if (isSkip(window)) return window;
    if (window.open) return { price: sale.amount, wasPrice: amount, saleEndsAt: window.endsAt, currency };
  }
  const old = beside(row.wasPrice);
  const isReduced = !isSkip(old) && old.currency === currency && comparePrices(old.amount, amount) > 0;
  return { price: amount, wasPrice: isReduced ? old.amount : undefined, currency };
}
