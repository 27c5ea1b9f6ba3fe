import { type Language, Occasion } from '@outfit/contract';
import type { Wearer, Wishes } from '../../outfits/composer/brief';
import type { City } from '../../weather';
import { readBudget, readWeather, type TypedBudget, type TypedWeather } from './amounts';
import { readDay, withoutDay } from './day';
import { type Change, CHANGES, UNSPACED } from './lexicon';
import { affirms } from './negation';
import { readPlace } from './place';
import type { SentenceModel } from './sentences';
import { has, spot, type Spotted, unexplained } from './spotting';
import { readWishes } from './wishes';

const INTENTS = ['buy', 'goesWith', 'wear'] as const;

/** What one message says, apart from anything said before it. */
export interface Reading {
  /** The language that it seems to be written in. */
  language: Language;
  intent?: (typeof INTENTS)[number];
  greets: boolean;
  occasion?: Occasion;
  date?: string;
  city?: City;
  weather?: TypedWeather;
  budget?: TypedBudget;
  changes: Change[];
  wishes: ReturnType<typeof readWishes>;
}

/** Of several that are named, the first decides: an office party is a party, and a beach wedding a wedding. */
// prettier-ignore
const STRICTEST_FIRST = [
  'funeral', 'wedding', 'interview', 'formal', 'party', 'date', 'sport', 'work', 'beach', 'dinner', 'travel', 'everyday',
] as const;

const occasionsIn = (spotted: Spotted): Occasion[] =>
  STRICTEST_FIRST.filter((meaning) => affirms(spotted, meaning)).map((named) =>
    named === 'dinner' ? 'date' : named,
  );

/** For a plan's label, such as "Anna's wedding". */
export const readOccasion = async (label: string, { language }: Wearer): Promise<Occasion | undefined> =>
  occasionsIn(await spot(label, language ?? 'en'))[0];

export const hasWishes = (wishes: Wishes): boolean =>
  Object.values(wishes).some((list) => Array.isArray(list) && list.length > 0);

/** Below this cosine a sentence is like none of the examples. */
const LEAST_CLOSENESS = 0.5;
const CLEAR_LEAD = 0.08;

/** "What do I wear on 14 March in Lisbon?" has no word left that is long enough to name an occasion. */
function asksOnly(spotted: Spotted, { intent, city, budget }: Reading): boolean {
  const words = unexplained(spotted).match(/[\p{L}\p{M}]{5,}|[\p{sc=Han}\p{sc=Hang}\p{sc=Kana}]{2,}/gu) ?? [];
  return intent === 'wear' && words.length <= [city, budget].filter(Boolean).length;
}

/** What the sentence model makes of a message whose cue words do not say enough. */
async function guess(
  message: string,
  reading: Reading,
  model: SentenceModel,
  isBare: boolean,
): Promise<Partial<Reading>> {
  const allowed = (label: string): boolean =>
    !reading.intent || label === 'wear' || Occasion.safeParse(label).success;
  // A message that is mostly the question scores high as a plain one, whatever else it says.
  const headStart = isBare ? CLEAR_LEAD : -CLEAR_LEAD;
  const [[label, closeness] = ['unrelated', 0]] = Object.entries((await model.compare(message)) ?? {})
    .filter(([each]) => allowed(each))
    .map(([each, cosine]): [string, number] => [each, each === 'wear' ? cosine + headStart : cosine])
    .sort((a, b) => b[1] - a[1]);
  // A message that names a day is surely about some occasion.
  if (closeness < LEAST_CLOSENESS - (reading.date ? 0.12 : 0)) return {};
  return {
    occasion: Occasion.safeParse(label).data,
    intent: reading.intent ?? INTENTS.find((intent) => intent === label),
    changes: CHANGES.filter((change) => change === label),
  };
}

/** Words for work also turn up in talk of interviews, and many languages have one word for a date and an appointment. */
const CONFUSED: Partial<Record<Occasion, Occasion[]>> = { work: ['interview'], date: ['work'] };

/** The strictest occasion named, unless the whole sentence clearly points to its rival. */
async function confirm(
  [first, ...others]: Occasion[],
  gist: string,
  model: SentenceModel,
): Promise<Occasion> {
  const sporting = first === 'party' ? others.filter((other) => other === 'sport') : [];
  const rivals = [...(CONFUSED[first!] ?? []), ...sporting];
  const closeness = rivals.length > 0 ? await model.compare(gist) : undefined;
  const leads = (rival: Occasion): boolean =>
    closeness![rival]! > Math.max(closeness![first!]! + CLEAR_LEAD, LEAST_CLOSENESS);
  return (closeness && rivals.find(leads)) ?? first!;
}

export async function readMessage(
  message: string,
  today: string,
  wearer: Wearer,
  model: SentenceModel,
): Promise<Reading> {
  const spotted = await spot(message, wearer.language ?? 'en');
  const intent = INTENTS.find((meaning) => has(spotted, meaning));
  const reading: Reading = {
    language: spotted.lexicon.language,
    intent,
    greets: has(spotted, 'greeting'),
    occasion: occasionsIn(spotted)[0],
    date: readDay(spotted, today),
    city: await readPlace(message, spotted),
    weather: readWeather(spotted, wearer.units === 'imperial'),
    budget: readBudget(spotted, message, wearer.currency),
    changes: CHANGES.filter((change) => has(spotted, change)),
    wishes: readWishes(spotted, intent === 'buy' || intent === 'goesWith'),
  };
  const { occasion, changes, wishes, greets, budget, weather, city } = reading;
  const isRefinement =
    changes.length > 0 || hasWishes(wishes) || (!intent && (greets || budget || weather || city));
  const gist = withoutDay(message, spotted).trim();
  if (occasion) return { ...reading, occasion: await confirm(occasionsIn(spotted), gist, model) };
  const saysEnough = isRefinement || intent === 'buy' || gist.length < (UNSPACED.test(gist) ? 2 : 5);
  return saysEnough
    ? reading
    : { ...reading, ...(await guess(gist, reading, model, asksOnly(spotted, reading))) };
}
