import {
  consecutiveDates,
  getForecast,
  listOwnedAlike,
  listSwaps,
  packTrip,
  recreateLook,
  shuffleLook,
  suggestPlans,
  type Whereabouts,
} from '@outfit/contract';
import { z } from 'zod';
import { readProfile } from '../accounts/profile';
import type { Feature } from '../feature';
import { ApiError } from '../http/api-error';
import type { Platform } from '../platform';
import { readSettings } from '../settings';
import { createForecaster, type Forecaster } from '../weather';
import { briefFor, type Closet, openCloset } from './closet';
import type { Day } from './composer/brief';
import { rankSwaps } from './composer/compose';
import { ownedAlike, recreateOutfit } from './likeness';
import { readOutlook } from './outlook';
import { outfitIn, scannedGarments } from './scanned';
import { openStock } from './stock';
import { suggestOutfit } from './suggest';
import { packFor } from './trip';
import { type OccasionReader, suggestDays } from './week';

const WeatherSettings = z.object({ WEATHER_URL: z.url({ protocol: /^https?$/ }).optional() });
const LIMITS = { perMinute: 300 };
const MOST_SWAPS = 60;

export function outfitsFeature(
  { db, env, log }: Platform,
  { readOccasion }: { readOccasion: OccasionReader },
): Feature & { forecaster: Forecaster } {
  const { WEATHER_URL } = readSettings(WeatherSettings, env);
  const forecaster = createForecaster(WEATHER_URL, (err) =>
    log.warn({ err }, 'WEATHER_URL gave no forecast'),
  );

  async function openDay(userId: string, asked: Whereabouts & { date: string }): Promise<[Closet, Day]> {
    const closet = await openCloset(db, userId);
    return [closet, (await readOutlook(forecaster, asked, closet.wearer)).day(asked.date)];
  }

  return {
    forecaster,
    notSetUp: WEATHER_URL
      ? []
      : ['WEATHER_URL: forecasts for the planner and the stylist, who now go by the season'],
    routes(api) {
      api.route(
        getForecast,
        async ({ userId, query }) => {
          const { place, forecast } = await readOutlook(
            forecaster,
            query,
            (await readProfile(db, userId)) ?? {},
          );
          return { place: place?.name ?? null, days: forecast };
        },
        LIMITS,
      );

      api.route(
        suggestPlans,
        async ({ userId, body }) => {
          const closet = await openCloset(db, userId);
          const outlook = await readOutlook(forecaster, body, closet.wearer);
          const days = consecutiveDates(body.from, body.days).map(outlook.day);
          return { days: await suggestDays(closet, openStock(db), { days, seed: body.seed, readOccasion }) };
        },
        LIMITS,
      );

      api.route(
        packTrip,
        async ({ userId, body }) => {
          const closet = await openCloset(db, userId);
          const outlook = await readOutlook(forecaster, body, closet.wearer);
          const days = consecutiveDates(body.from, body.days).map(outlook.day);
          return {
            place: outlook.place?.name ?? null,
            ...(await packFor(closet, openStock(db), { ...body, days, readOccasion })),
          };
        },
        LIMITS,
      );

      api.route(
        shuffleLook,
        async ({ userId, body: { pieces, occasion, seed, ...asked } }) => {
          const [closet, day] = await openDay(userId, asked);
          const current = pieces.flatMap((piece) => closet.garmentOf(piece) ?? []);
          const locked = pieces.flatMap(({ locked, ...piece }) => (locked && closet.garmentOf(piece)) || []);
          const favour = ({ id }: { id: string }): number =>
            -1.5 * Number(current.some((shown) => shown.id === id));
          return suggestOutfit(
            closet,
            openStock(db),
            briefFor(closet, day, { occasion, seed, locked, favour }),
          );
        },
        LIMITS,
      );

      api.route(
        listSwaps,
        async ({ userId, body: { pieces, index, occasion, ...asked } }) => {
          const [closet, day] = await openDay(userId, asked);
          const replaced = pieces[index] && closet.garmentOf(pieces[index]);
          if (!replaced)
            throw new ApiError('invalid_request', 'There is no piece of a known category at "index".');
          const locked = pieces.toSpliced(index, 1).flatMap((piece) => closet.garmentOf(piece) ?? []);
          const swaps = rankSwaps(closet.available, replaced, briefFor(closet, day, { occasion, locked }));
          return { wardrobeItemIds: swaps.slice(0, MOST_SWAPS).map(({ id }) => id) };
        },
        LIMITS,
      );

      api.route(listOwnedAlike, async ({ userId, params }) => {
        const [seen, closet] = await Promise.all([
          scannedGarments(db, userId, params.id),
          openCloset(db, userId),
        ]);
        const alike = seen.flatMap((garment) => {
          const owned = ownedAlike(garment, closet);
          return owned ? [{ itemId: garment.id, wardrobeItemId: owned.id }] : [];
        });
        return { alike };
      });

      api.route(
        recreateLook,
        async ({ userId, params, body }) => {
          const seen = outfitIn(await scannedGarments(db, userId, params.id), body.person);
          const [closet, day] = await openDay(userId, body);
          return recreateOutfit(seen, closet, openStock(db), day);
        },
        LIMITS,
      );
    },
  };
}
