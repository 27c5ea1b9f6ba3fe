import { addDays, CalendarDate, consecutiveDates, weekdayOf } from '@outfit/contract';
import { comparable, UNSPACED } from './lexicon';
import { affirmed } from './negation';
import { has, type Spot, spotsOf, type Spotted, unexplained } from './spotting';

const SATURDAY = 6;

/** The next time that this day of this month comes round, from the start of a later year that the text names. */
function comingDate(month: number, day: number, today: string, text: string): string | undefined {
  const now = Number(today.slice(0, 4));
  const year = [now + 1, now + 2].find((later) => text.includes(String(later))) ?? now;
  return [year, year + 1]
    .map((each) => `${each}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`)
    .find((date) => date >= today && CalendarDate.safeParse(date).success);
}

function writtenDate(spotted: Spotted, today: string): string | undefined {
  const { text, lexicon } = spotted;
  const iso = CalendarDate.safeParse(/\d{4}-\d\d-\d\d/.exec(text)?.[0]).data;
  if (iso) return iso;

  for (const { value, start, end } of spotsOf(spotted, 'month')) {
    const before = /(?<!\d)(\d\d?)(?:\.|st|nd|rd|th|er)? ?(?:of |de |d'|ב)?$/.exec(text.slice(0, start));
    const after = /^\p{L}{0,3} ?(?:the )?(\d\d?)(?!\d)/u.exec(text.slice(end));
    const day = (before ?? after)?.[1];
    if (day) return comingDate(Number(value), Number(day), today, text);
  }

  const ordinal = /\bon the (\d\d?)(?:st|nd|rd|th)\b(?! floor)/.exec(text)?.[1]?.padStart(2, '0');
  if (ordinal) return consecutiveDates(today, 62).find((date) => date.endsWith(ordinal));

  // "7.30" is a time and "12.50" a price, so a date with dots needs its last one.
  const [, first, second] =
    /(?<![\d.])(\d\d?)(?:\/|\. ?(?=\d\d?\.))(\d\d?)(?!\d)/.exec(unexplained(spotted))?.map(Number) ?? [];
  if (!first || !second) return undefined;
  const parts = new Intl.DateTimeFormat(lexicon.language).formatToParts().map(({ type }) => type);
  const readings = [comingDate(second, first, today, text), comingDate(first, second, today, text)];
  return (parts.indexOf('day') < parts.indexOf('month') ? readings : readings.reverse()).find(Boolean);
}

/** Weeks run from Monday. A weekday's bare name means its next coming, and never today. */
function dateOfWeekday(weekday: number, today: string, nextWeek: boolean): string {
  const sinceMonday = (day: number): number => (day + 6) % 7;
  const ahead = sinceMonday(weekday) - sinceMonday(weekdayOf(today));
  return addDays(today, nextWeek || ahead <= 0 ? ahead + 7 : ahead);
}

function namedDay(spotted: Spotted, today: string): string | undefined {
  const written = writtenDate(spotted, today);
  if (written) return written;

  const [inDays] = spotsOf(spotted, 'inDays');
  if (inDays) return addDays(today, Number(inDays.value));
  if (has(spotted, 'dayAfter')) return addDays(today, 2);
  const weekdays = spotsOf(spotted, 'weekday');
  // After a weekday, "Morgen" is the morning.
  const isTomorrow = ({ meaning, start }: Spot): boolean =>
    meaning === 'tomorrow' && !weekdays.some((day) => day.start < start && day.end + 1 >= start);
  if (spotted.spots.some(isTomorrow)) return addDays(today, 1);

  const nextWeek = has(spotted, 'nextWeek');
  const [weekday] = weekdays.map(({ value }) => Number(value));
  if (has(spotted, 'today') && (weekday ?? weekdayOf(today)) === weekdayOf(today)) return today;
  if (weekday !== undefined) return dateOfWeekday(weekday, today, nextWeek);
  if (has(spotted, 'weekend'))
    return !nextWeek && weekdayOf(today) % SATURDAY === 0 ? today : dateOfWeekday(SATURDAY, today, nextWeek);
  return nextWeek ? addDays(today, 7) : undefined;
}

/** The day that a message asks about, if it names one. In "not tomorrow, Friday" it is Friday. */
export const readDay = (spotted: Spotted, today: string): string | undefined =>
  namedDay({ ...spotted, spots: affirmed(spotted) }, today) ?? namedDay(spotted, today);

const DAY_MEANING = /^(today|tomorrow|dayAfter|weekend|nextWeek|inDays|weekday|month)/;

/** The message as typed, less its day: the sentence model would otherwise match days rather than occasions. */
export function withoutDay(message: string, { text, spots, lexicon }: Spotted): string {
  const dayWords = spots.flatMap(({ meaning, start, end }) =>
    DAY_MEANING.test(meaning) ? text.slice(start, end).split(' ') : [],
  );
  const namesDay = (word: string): boolean => {
    const plain = comparable(word, lexicon.language).replace(/\p{P}+$/u, '');
    return (
      /^\d[\d./-]*(st|nd|rd|th)?$/.test(plain) ||
      dayWords.some((each) => plain === each || (each.length > 3 && plain.startsWith(each)))
    );
  };
  const cut = dayWords
    .filter((word) => UNSPACED.test(word))
    .reduce((rest, word) => rest.replace(word, ''), message);
  return cut
    .split(/\s+/)
    .filter((word) => !namesDay(word))
    .join(' ');
}
