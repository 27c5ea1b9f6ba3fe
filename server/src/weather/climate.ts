import type { Season } from '@outfit/contract';

const SEASONS: Season[] = ['winter', 'spring', 'summer', 'autumn'];
const YEAR_MS = 365.25 * 86_400_000;
const NORTHERN_PEAK = Date.UTC(2000, 6, 22);

/** Assumed when nothing says where the user is. */
export const TEMPERATE_LATITUDE = 42;

export function seasonOf(date: string, latitude: number): Season {
  const month = Number(date.slice(5, 7)) + (latitude < 0 ? 6 : 0);
  return SEASONS[Math.floor((month % 12) / 3)]!;
}

/** A rough daily high from latitude alone. It dresses days without a forecast, and is never shown. */
export function usualHighC(date: string, latitude: number): number {
  const yearlyMean = 31 - 0.0062 * latitude ** 2;
  const swing = Math.sign(latitude) * Math.min(0.22 * Math.abs(latitude), 11);
  return yearlyMean + swing * Math.cos((2 * Math.PI * (Date.parse(date) - NORTHERN_PEAK)) / YEAR_MS);
}
