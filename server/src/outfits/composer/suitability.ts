import { type Category, type Color, paletteFor } from '@outfit/contract';
import { type Brief, expectsRain, feltTempC } from './brief';
import { DRESS_CODES } from './dress-codes';
import { CORE, type Garment, isOneOf } from './garment';
import { knownStylesOf, styleAffinity } from './styles';

type Range = [coldest: number, hottest: number];
const ANY: Range = [-99, 99];

/** The temperatures at which a piece of warmth 1 to 5 is comfortable. */
// prettier-ignore
const COMFORT: Record<Category, Range[]> = {
  top:       [[21, 99], [12, 99], [-99, 21], [-99, 17], [-99, 10]],
  bottom:    [[20, 99], [10, 99], [-99, 26], [-99, 18], [-99, 10]],
  dress:     [[21, 99], [10, 99], [0, 23], [-99, 17], [-99, 10]],
  outerwear: [[10, 25], [4, 24], [6, 19], [-99, 13], [-99, 8]],
  shoes:     [[20, 99], [9, 99], [-99, 27], [-99, 18], [-99, 8]],
  bag:       [ANY, ANY, ANY, ANY, ANY],
  accessory: [[19, 99], [21, 99], ANY, [-99, 11], [-99, 5]],
};

/** Further outside its range than this, a piece is wrong for the weather. */
const TOLERANCE = 4;
const MILD_C = 19;

function degreesOff(garment: Garment, brief: Brief): number {
  const [coldest, hottest] = COMFORT[garment.category][garment.warmth - 1]!;
  const tempC = feltTempC(brief);
  const tooColdBy = coldest - tempC;
  // Tights, a coat or both make up for a light piece, though not for a summer one.
  const cold = garment.warmth === 1 ? tooColdBy : Math.min(TOLERANCE, tooColdBy / 2);
  // Jeans and sneakers are second best in a heatwave, but never wrong.
  const isStaple = garment.warmth === 3 && (garment.category === 'bottom' || garment.category === 'shoes');
  // A layer can always stay at home.
  const hot = (tempC - hottest) * (garment.category === 'outerwear' ? 2 : 1);
  return Math.max(0, cold, Math.min(hot, isStaple ? TOLERANCE : Infinity));
}

/** From 0 to 1. Only its picture tells a sundress from a knitted dress. */
function looksOutOfSeason({ category, summery = 0 }: Garment, brief: Brief): number {
  const cold = Math.min(1, Math.max(-1, (MILD_C - feltTempC(brief)) / 10));
  return CORE.includes(category) ? Math.max(0, summery * cold) : 0;
}

function formalityOff({ formality }: Garment, { occasion, wishes }: Brief): number {
  const [least, most] = DRESS_CODES[occasion].formality.map((level) =>
    Math.min(5, Math.max(1, level + (wishes.formality ?? 0))),
  ) as [number, number];
  // Being a little overdressed is the smaller mistake.
  return Math.max(0, least - formality, (formality - most) / 2);
}

export const isWrongForWeather = (garment: Garment, brief: Brief): boolean =>
  degreesOff(garment, brief) > TOLERANCE ||
  (expectsRain(brief) && feltTempC(brief) < 26 && garment.type === 'sandals');

export function isWrongForOccasion(garment: Garment, brief: Brief): boolean {
  const { never, colors } = DRESS_CODES[brief.occasion];
  const isWhite = ['white', 'cream'].includes(garment.color!);
  const isBridal = isWhite && (garment.category === 'dress' || garment.category === 'bottom');
  return (
    isOneOf(garment, never) ||
    // A piece of unknown type gets the benefit of the doubt, and so does any coat against the cold.
    (garment.type !== null &&
      formalityOff(garment, brief) >= (brief.occasion === 'sport' ? 1 : 2) &&
      !(garment.category === 'outerwear' && garment.warmth === 5)) ||
    (brief.occasion === 'wedding' && isBridal) ||
    (!!colors &&
      !!garment.color &&
      !colors.includes(garment.color) &&
      !(isWhite && garment.category === 'top'))
  );
}

export const isRefused = (garment: Garment, { wishes }: Brief): boolean =>
  isOneOf(garment, wishes.avoidTypes) || !!wishes.avoidColors?.includes(garment.color!);

/** Worn only when there is nothing else. What the user asks for always suits. */
export const isUnsuitable = (garment: Garment, brief: Brief): boolean =>
  !isOneOf(garment, brief.wishes.wantTypes) &&
  (isWrongForWeather(garment, brief) ||
    isWrongForOccasion(garment, brief) ||
    !!brief.wearer.dislikedColors?.includes(garment.color!));

export const isNearFace = ({ category, type }: Garment): boolean =>
  category === 'top' || category === 'dress' || type === 'scarf';

export const paletteOf = ({ wearer }: Brief): Color[] => paletteFor(wearer.skinTone, wearer.undertone);

/** How much it matters that a piece was worn lately: nobody minds the same coat twice. */
const REST: Record<Category, number> = {
  top: 1.8,
  dress: 1.8,
  bottom: 1,
  outerwear: 0.3,
  shoes: 1,
  bag: 0.15,
  accessory: 0.3,
};
const REST_DAYS = 10;

/** Owned pieces come first. */
export const TO_BUY = -2.5;

/** From 0 to 1, the same for the same seed, day and piece. */
function chance({ id }: Garment, { seed, day }: Brief): number {
  let hash = seed;
  for (const letter of day.date + id)
    hash = Math.imul(hash ^ letter.charCodeAt(0), 0x9e3779b1) ^ (hash >>> 15);
  return (hash >>> 0) / 2 ** 32;
}

/** Scores one piece for the brief, whatever it is worn with. About 0 is fine. */
export function suitability(brief: Brief): (garment: Garment) => number {
  const { wearer, wishes, day } = brief;
  const palette = paletteOf(brief);
  const styles = knownStylesOf(wearer);
  const { prefer } = DRESS_CODES[brief.occasion];

  return (garment) => {
    const rested = Math.min(1, (brief.daysFromWear.get(garment.id) ?? REST_DAYS) / REST_DAYS);
    const style = Math.max(0, ...styles.map((tag) => styleAffinity(garment, tag)));
    const rainproof = isOneOf(garment, ['trench_coat', 'parka', 'boots', 'ankle_boots']);
    const terms: [weight: number, amount: number | boolean][] = [
      [-6, isUnsuitable(garment, brief)],
      [-0.2, degreesOff(garment, brief)],
      [-1.2, looksOutOfSeason(garment, brief)],
      [-0.7, formalityOff(garment, brief)],
      [brief.occasion === 'everyday' ? 0.25 : 0.6, isOneOf(garment, prefer)],
      [day.weather ? -0.15 : -0.3, !garment.seasons.includes(day.season)],
      [1, expectsRain(brief) && rainproof],
      [-0.6, expectsRain(brief) && isOneOf(garment, ['flats', 'heels', 'sunglasses', 'hat'])],
      [-0.7, brief.occasion === 'wedding' && isNearFace(garment) && garment.color === 'black'],
      [0.8, isNearFace(garment) && palette.includes(garment.color!)],
      [0.7, style],
      [0.2 * (wishes.warmth ?? 0), garment.warmth - 3],
      [0.2 * (wishes.formality ?? 0), garment.formality - 3],
      [4, isOneOf(garment, wishes.wantTypes)],
      [garment.category === 'accessory' ? 0 : 1.2, !!wishes.wantColors?.includes(garment.color!)],
      [-REST[garment.category], 1 - rested],
      [TO_BUY, garment.toBuy],
      [0.5, chance(garment, brief) - 0.5],
      [1, brief.favour?.(garment) ?? 0],
    ];
    return terms.reduce((sum, [weight, amount]) => sum + weight * Number(amount), 0);
  };
}
