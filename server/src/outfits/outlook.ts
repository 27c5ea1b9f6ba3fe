import type { DayForecast, Whereabouts } from '@outfit/contract';
import {
  type Forecaster,
  loadCities,
  type Place,
  seasonOf,
  TEMPERATE_LATITUDE,
  usualHighC,
} from '../weather';
import type { Day, Wearer } from './composer/brief';

/** What is known of the coming days in one place. */
export interface Outlook {
  place?: Place;
  forecast: DayForecast[];
  day(date: string): Day;
}

async function placeOf(
  { latitude, longitude, city }: Whereabouts,
  wearer: Wearer,
): Promise<Place | undefined> {
  if (typeof latitude === 'number' && typeof longitude === 'number') return { latitude, longitude };
  const name = city?.trim() || wearer.city;
  return name ? (await loadCities()).named(name) : undefined;
}

/** A time zone is too wide for a forecast, but it tells the hemisphere. */
async function latitudeOf({ timeZone }: Wearer): Promise<number> {
  return (timeZone ? (await loadCities()).largestIn(timeZone)?.latitude : undefined) ?? TEMPERATE_LATITUDE;
}

export async function readOutlook(
  forecaster: Forecaster,
  where: Whereabouts,
  wearer: Wearer,
): Promise<Outlook> {
  const place = await placeOf(where, wearer);
  const forecast = place ? await forecaster(place) : [];
  const latitude = place?.latitude ?? (await latitudeOf(wearer));
  return {
    place,
    forecast,
    day(date) {
      const found = forecast.find((day) => day.date === date);
      const weather = found
        ? { tempC: found.tempC, condition: found.condition, rainChance: found.rainChance }
        : null;
      return {
        date,
        season: seasonOf(date, latitude),
        tempC: weather?.tempC ?? usualHighC(date, latitude),
        weather,
      };
    },
  };
}
