import type { Money, Occasion } from '@outfit/contract';
import type { Wishes } from '../outfits/composer/brief';
import type { Place } from '../weather';
import { hasWishes, type Reading } from './reading';
import type { TypedBudget, TypedWeather } from './reading/amounts';

/** What a thread is about so far. */
export interface Topic {
  goal: 'look' | 'buy';
  occasion?: Occasion;
  date?: string;
  place?: Place;
  weather?: TypedWeather;
  budget?: TypedBudget;
  imageId?: string;
  wishes: Wishes;
  /** How many times the user has asked for something cheaper. */
  thrift: number;
  /** The pieces of the looks or finds that the user has passed over. */
  passed: string[][];
  /** The pieces in the last reply. */
  shown: string[][];
  /** What the last reply's first look cost, or its cheapest find. */
  cost?: Money;
}

const MOST_PASSED = 15;
const MOST_STEPS = 3;

const union = <T>(old: T[] = [], added: T[], removed: T[]): T[] =>
  [...new Set([...old, ...added])].filter((each) => !removed.includes(each));

function mergeWishes(old: Wishes, { wishes, changes }: Reading): Wishes {
  const step = (level = 0, up: Reading['changes'][number], down: Reading['changes'][number]): number =>
    Math.max(
      -MOST_STEPS,
      Math.min(MOST_STEPS, level + Number(changes.includes(up)) - Number(changes.includes(down))),
    );
  return {
    avoidTypes: union(old.avoidTypes, wishes.avoidTypes, wishes.wantTypes),
    avoidColors: union(old.avoidColors, wishes.avoidColors, wishes.wantColors),
    wantTypes: wishes.wantTypes.length > 0 ? wishes.wantTypes : union(old.wantTypes, [], wishes.avoidTypes),
    wantColors:
      wishes.wantColors.length > 0 ? wishes.wantColors : union(old.wantColors, [], wishes.avoidColors),
    warmth: step(old.warmth, 'warmer', 'lighter'),
    formality: step(old.formality, 'dressier', 'plainer'),
  };
}

/** The topic after this message; nothing when the message is not about clothes. */
export function nextTopic(old: Topic | undefined, reading: Reading, imageId?: string): Topic | undefined {
  const { intent, occasion, date, city, weather, budget, changes, wishes } = reading;
  const refines = changes.length > 0 || hasWishes(wishes);
  const isAboutClothes = intent || occasion || imageId || hasWishes(wishes) || weather;
  if (!isAboutClothes && !(old && (refines || date || city || budget))) return undefined;

  const startsAfresh = !old || imageId || (intent === 'wear' && (occasion || !refines));
  // What the user has ruled out holds for the whole thread.
  const lasting = { avoidTypes: old?.wishes.avoidTypes, avoidColors: old?.wishes.avoidColors };
  const base: Topic = startsAfresh
    ? { goal: 'look', wishes: lasting, thrift: 0, passed: [], shown: [] }
    : old;
  const movesOn = (date && date !== base.date) || city;
  const wantsOther = changes.includes('another') && !refinesOtherwise(reading);
  const namesOtherPiece = intent !== undefined && wishes.wantTypes.length > 0 && intent !== 'buy';
  // "Black boots under 100" asks for boots, and not for a whole look at that price.
  const pricesPiece = !intent && !occasion && !date && budget && wishes.wantTypes.length > 0;
  const buysPiece =
    pricesPiece || (intent === 'buy' && (wishes.wantTypes.length > 0 || imageId || base.imageId));
  return {
    ...base,
    goal: buysPiece ? 'buy' : intent || occasion ? 'look' : base.goal,
    occasion: occasion ?? base.occasion,
    date: date ?? base.date,
    place: city ? { name: city.name, latitude: city.latitude, longitude: city.longitude } : base.place,
    weather: weather ?? (movesOn ? undefined : base.weather),
    budget: budget ?? base.budget,
    imageId: imageId ?? (namesOtherPiece ? undefined : base.imageId),
    wishes: mergeWishes(base.wishes, reading),
    thrift: base.thrift + Number(changes.includes('cheaper')),
    passed: wantsOther ? [...base.passed, ...base.shown].slice(-MOST_PASSED) : [],
  };
}

const refinesOtherwise = ({ changes, occasion }: Reading): boolean =>
  changes.length > 1 || occasion !== undefined;
