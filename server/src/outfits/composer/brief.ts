import type { Color, GarmentType, Occasion, Profile, Season, Weather } from '@outfit/contract';
import type { Garment } from './garment';

export type Wearer = Partial<Omit<Profile, 'updatedAt'>>;

/** What the user asked for in so many words. */
export interface Wishes {
  avoidTypes?: GarmentType[];
  avoidColors?: Color[];
  wantTypes?: GarmentType[];
  wantColors?: Color[];
  /** Steps up or down from what the weather and the occasion call for. */
  warmth?: number;
  formality?: number;
}

export interface Day {
  date: string;
  season: Season;
  /** The forecast's high, or else what is usual there at that time of year. */
  tempC: number;
  weather: Weather | null;
}

/** Everything that one look is composed for. */
export interface Brief {
  day: Day;
  occasion: Occasion;
  wearer: Wearer;
  wishes: Wishes;
  seed: number;
  /** Days to the nearest other day on which each piece is worn. */
  daysFromWear: ReadonlyMap<string, number>;
  /** Looks that must not come again. */
  taken: readonly (readonly Garment[])[];
  /** Pieces that the look must hold. */
  locked: readonly Garment[];
  /** The caller's own preference, added to a piece's score. */
  favour?(garment: Garment): number;
}

const DEGREES_PER_STEP = 6;

/** The temperature to dress for. */
export const feltTempC = ({ day, wishes }: Brief): number =>
  day.tempC - DEGREES_PER_STEP * (wishes.warmth ?? 0);

export const expectsRain = ({ day }: Brief): boolean => (day.weather?.rainChance ?? 0) >= 50;
