import { readFile } from 'node:fs/promises';
import {
  type Color,
  COLORS,
  GARMENT_TYPES,
  type GarmentType,
  type Language,
  LANGUAGES,
  type Occasion,
} from '@outfit/contract';
import { loadStrings, type Strings } from '@outfit/contract/locales';
import { assetPath } from '../../paths';
import { fold } from '../../shops/rules/text';

export const CHANGES = ['warmer', 'lighter', 'cheaper', 'dressier', 'plainer', 'another'] as const;
export type Change = (typeof CHANGES)[number];

export type Meaning =
  | Occasion
  | Change
  | 'dinner'
  | ('today' | 'tomorrow' | 'dayAfter' | 'weekend' | 'nextWeek')
  | ('cold' | 'hot' | 'rain' | 'snow' | 'degrees')
  | ('wear' | 'buy' | 'goesWith' | 'greeting' | 'without' | 'budget' | 'ignore')
  | `${'inDays' | 'weekday' | 'month'}:${number}`
  | `type:${GarmentType}`
  | `color:${Color}`;

export interface Cue {
  meaning: Meaning;
  words: string;
  /** A whole word, the start of one, or any part of one. */
  reach: 'word' | 'start' | 'anywhere';
}

export interface Lexicon {
  language: Language;
  cues: Cue[];
  /** The words that come before a place, in languages that have them. */
  placeWords: string[];
}

export const UNSPACED = /[\u0e00-\u0e7f\u3040-\ud7af]/;
/** The zeros of Arabic, Persian, Devanagari, Bengali, Tamil and Thai. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xbe6, 0xe50];

function latinDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  const zero = ZEROS.find((each) => code >= each && code < each + 10);
  return zero ? String(code - zero) : digit;
}

/** The form in which texts and cues are compared. Vietnamese keeps its accents, which tell its words apart. */
export const comparable = (text: string, language: Language): string =>
  (language === 'vi' ? text.normalize().toLowerCase() : fold(text))
    .replace(/\p{Nd}/gu, latinDigit)
    .replace(/[’ʼ]/g, "'")
    .replaceAll('ی', 'ي')
    .replaceAll('ک', 'ك')
    .replace(/[\s\u200c]+|(?<=\p{L})-(?=\p{L})/gu, ' ');

/** A cue that ends in `.` is a whole word and one in `*` a word's start; otherwise its length decides. */
function cueOf(meaning: Meaning, written: string, language: Language): Cue {
  const words = comparable(written.replace(/[.*]$/, ''), language);
  const byLength =
    words.length <= 3 ? 'word' : words.length <= 5 || words.includes(' ') ? 'start' : 'anywhere';
  const marked = ({ '.': 'word', '*': 'start' } as const)[written.at(-1)!];
  return {
    meaning,
    words,
    reach: UNSPACED.test(words) ? 'anywhere' : (marked ?? (language === 'vi' ? 'word' : byLength)),
  };
}

/** Without the final vowels that case and gender change. */
const stemOf = (word: string, language: Language): string =>
  language === 'en'
    ? word
    : comparable(word, language).replace(/(?<=\p{L}{4})([aeiouyаеиоыья]{1,2}|[ai]s)$/u, '');

type Entry = [Meaning, string];

function calendarWords(language: Language, twoToFive: string[]): Entry[] {
  const locale = `${language}-u-ca-gregory-nu-latn`;
  const named = new Intl.RelativeTimeFormat(locale, { numeric: 'auto' });
  const counted = new Intl.RelativeTimeFormat(locale, { numeric: 'always' });
  const format = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  const [weekdays, dates] = [format({ weekday: 'long' }), format({ day: 'numeric', month: 'long' })];
  const shortMonths = format({ month: 'short' });
  const upTo = (count: number, entry: (index: number) => Entry): Entry[] =>
    Array.from({ length: count }, (_, index) => entry(index));
  const monthIn = (month: number): string =>
    dates
      .format(Date.UTC(2023, month, 28))
      .replace(/28\S?|^\s+|\s+$/gu, '')
      .replace(/^\s*(de |d’|ב)/, '')
      .trim();
  return [
    ['today', named.format(0, 'day')],
    ['tomorrow', named.format(1, 'day')],
    ['dayAfter', named.format(2, 'day')],
    ['nextWeek', named.format(1, 'week')],
    ...upTo(30, (index) => [`inDays:${index + 1}`, counted.format(index + 1, 'day')]),
    ...upTo(4, (index) => [`inDays:${7 * (index + 1)}`, counted.format(index + 1, 'week')]),
    ...twoToFive.map((word, index): Entry => [
      `inDays:${index + 2}`,
      counted.format(index + 2, 'day').replace(/\d/, word),
    ]),
    ['inDays:14', counted.format(2, 'week').replace(/\d/, twoToFive[0]!)],
    // 1 January 2023 was a Sunday.
    ...upTo(7, (day) => [`weekday:${day}`, stemOf(weekdays.format(Date.UTC(2023, 0, 1 + day)), language)]),
    ...upTo(12, (month) => [`month:${month + 1}`, monthIn(month)]),
    ...upTo(12, (month) => [
      `month:${month + 1}`,
      shortMonths.format(Date.UTC(2023, month)).replace(/\.?$/, '.'),
    ]).filter(([, name]) => /^\p{LC}{3,}\.$/u.test(name)),
  ];
}

async function garmentWords(language: Language): Promise<Entry[]> {
  const { type, color } = (await loadStrings(language)).garments as Record<'type' | 'color', Strings>;
  const entry = (meaning: Meaning, name: unknown): Entry[] => {
    const stem = stemOf(String(name), language);
    return typeof name === 'string' ? [[meaning, stem.length > 3 ? `${stem}*` : stem]] : [];
  };
  return [
    ...GARMENT_TYPES.flatMap((each) => entry(`type:${each}`, type[each])),
    ...COLORS.flatMap((each) => entry(`color:${each}`, color[each])),
  ];
}

async function loadLexicon(language: Language): Promise<Lexicon> {
  const file = assetPath('chat', 'cues', `${language.replace(/^pt-.*/, 'pt')}.json`);
  const lists = Object.entries(JSON.parse(await readFile(file, 'utf8')) as Record<string, string>);
  const {
    twoToFive,
    weekdays = [],
    place = [],
    heels,
    ...rest
  } = Object.fromEntries(lists.map(([name, list]) => [name, list.split(', ')]));
  const entries: Entry[] = [
    ...Object.entries(rest).flatMap(([meaning, list]) =>
      list.map((words): Entry => [meaning as Meaning, words]),
    ),
    ...heels!.map((words): Entry => ['type:heels', words]),
    ...weekdays.flatMap((names, day) => names.split('/').map((name): Entry => [`weekday:${day}`, name])),
    ...calendarWords(language, twoToFive!),
    ...(await garmentWords(language)),
  ];
  return {
    language,
    placeWords: place,
    cues: entries.map(([meaning, words]) => cueOf(meaning, words, language)),
  };
}

let loading: Promise<Lexicon[]> | undefined;

/** Model-written cue words, with day and month names from the locale data and garment names from our strings. */
export const loadLexicons = (): Promise<Lexicon[]> => (loading ??= Promise.all(LANGUAGES.map(loadLexicon)));
