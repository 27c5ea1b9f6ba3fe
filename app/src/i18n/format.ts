import type { Money } from '@outfit/contract';
import { getLocales } from 'expo-localization';
import { currentLanguage } from '.';

/** The app's language with the device's region, so that English in Britain puts the day first. */
export function formatLocale(): string {
  const language = currentLanguage();
  const regional = getLocales().find(({ languageCode }) => languageCode === language)?.regionCode;
  return regional ? `${language}-${regional}` : language;
}

export const formatNumber = (value: number, options?: Intl.NumberFormatOptions): string =>
  value.toLocaleString(formatLocale(), options);

/** The values of a string with plural forms: `count` picks the form, and `number` is shown. */
export const counted = (count: number): { count: number; number: string } => ({
  count,
  number: formatNumber(count),
});

export const formatMoney = ({ price, currency }: Money): string =>
  formatNumber(Number(price), { style: 'currency', currency });

/** A calendar date, which is the same day in every time zone. */
export const formatDay = (
  date: string,
  options: Intl.DateTimeFormatOptions = { weekday: 'short', day: 'numeric', month: 'short' },
): string =>
  new Date(date).toLocaleDateString(formatLocale(), { ...options, calendar: 'gregory', timeZone: 'UTC' });

export const formatInstant = (
  instant: string,
  options: Intl.DateTimeFormatOptions = {
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  },
): string => new Date(instant).toLocaleString(formatLocale(), { ...options, calendar: 'gregory' });
