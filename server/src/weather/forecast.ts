import type { Condition, DayForecast } from '@outfit/contract';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Place } from './cities';

/** The coming days that have a forecast; none when the weather server is unset or fails. */
export type Forecaster = (place: Place) => Promise<DayForecast[]>;

const TIMEOUT_MS = 3000;
const FRESH_MS = 15 * 60_000;

const Values = z.array(z.number().nullable());
const Daily = z.object({
  time: z.array(z.iso.date()),
  temperature_2m_max: Values,
  temperature_2m_min: Values.default([]),
  weather_code: Values.default([]),
  precipitation_probability_max: Values.default([]),
});

/** WMO weather codes. */
function conditionOf(code: number): Condition {
  if (code >= 95) return 'thunder';
  if ((code >= 71 && code <= 77) || code >= 85) return 'snow';
  if (code >= 51) return 'rain';
  if (code >= 45) return 'fog';
  return code >= 2 ? 'cloudy' : 'clear';
}

export const isWet = (condition: string): boolean => ['rain', 'snow', 'thunder'].includes(condition);

function daysOf(daily: z.infer<typeof Daily>): DayForecast[] {
  return daily.time.flatMap((date, day) => {
    const tempC = daily.temperature_2m_max[day];
    if (typeof tempC !== 'number') return [];
    const chance = daily.precipitation_probability_max[day];
    const condition = conditionOf(daily.weather_code[day] ?? ((chance ?? 0) >= 50 ? 61 : 2));
    // Not every weather model gives a probability.
    const rainChance = Math.round(Math.min(100, Math.max(0, chance ?? (isWet(condition) ? 100 : 0))));
    return [{ date, tempC, minC: daily.temperature_2m_min[day] ?? tempC, condition, rainChance }];
  });
}

/** `serverUrl` is the operator's Open-Meteo server, with or without `/v1/forecast`. */
export function createForecaster(
  serverUrl: string | undefined,
  onError: (error: unknown) => void,
): Forecaster {
  if (!serverUrl) return async () => [];

  const cache = new LRUCache<string, DayForecast[]>({
    max: 5000,
    ttl: FRESH_MS,
    async fetchMethod(coordinates) {
      const [latitude, longitude] = coordinates.split(' ') as [string, string];
      const url = new URL(serverUrl);
      url.pathname = url.pathname.replace(/(\/v1(\/forecast)?)?\/?$/, '/v1/forecast');
      const daily = Object.keys(Daily.shape).filter((name) => name !== 'time');
      const query = { latitude, longitude, daily: daily.join(), timezone: 'auto', forecast_days: '16' };
      for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);

      const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
      if (!response.ok) throw new Error(`${response.status}: ${(await response.text()).slice(0, 200)}`);
      return daysOf(z.object({ daily: Daily }).parse(await response.json()).daily);
    },
  });

  // Two decimals are about a kilometre: enough for weather, and nobody's address.
  return ({ latitude, longitude }) =>
    cache.forceFetch(`${latitude.toFixed(2)} ${longitude.toFixed(2)}`).catch((error: unknown) => {
      onError(error);
      return [];
    });
}
