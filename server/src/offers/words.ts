import {
  COLORS,
  GARMENT_TYPES,
  PATTERNS,
  type Color,
  type GarmentType,
  type Language,
  type Pattern,
} from '@outfit/contract';
import { translatorFor } from '../i18n';

export const CHANGES = ['longer', 'shorter', 'looser', 'tighter', 'darker', 'lighter', 'cheaper'] as const;
export type Change = (typeof CHANGES)[number];

interface Names {
  color: Color;
  type: GarmentType;
  pattern: Pattern;
  change: Change;
}

type Term = { [Kind in keyof Names]: { kind: Kind; name: Names[Kind] } }[keyof Names];
type Meaning = Term | { kind: 'not' } | { kind: 'filler' };

type Token = Term | { kind: 'not' } | { kind: 'text'; word: string };

export interface Wish {
  wanted: Term[];
  unwanted: Term[];
  /** Whatever else was asked for or ruled out, for the text model to read. */
  wantedText: string;
  unwantedText: string;
}

interface Phrase {
  words: string[];
  meaning: Meaning;
}

const ENGLISH_SYNONYMS: [string, Meaning][] = [
  ['gray', { kind: 'color', name: 'grey' }],
  ['pants', { kind: 'type', name: 'trousers' }],
  ['tee', { kind: 'type', name: 't_shirt' }],
  ['jumper', { kind: 'type', name: 'sweater' }],
  ['trainers', { kind: 'type', name: 'sneakers' }],
  ['stripes', { kind: 'pattern', name: 'striped' }],
  ['plaid', { kind: 'pattern', name: 'checked' }],
  ['flowers', { kind: 'pattern', name: 'floral' }],
];

/** Arabic joins "the", "and" and "in" to the word that follows. */
const ARABIC_PREFIX = /^و?[بل]?ال(?=...)/u;

function wordsOf(text: string, language: Language): string[] {
  const segments = new Intl.Segmenter(language, { granularity: 'word' }).segment(
    text.toLocaleLowerCase(language),
  );
  return [...segments]
    .filter((part) => part.isWordLike || /^[,;،、，]$/.test(part.segment))
    .map((part) => (part.isWordLike ? part.segment : ','));
}

const bare = (word: string): string =>
  word
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u064b-\u0655]/g, '')
    .replace(ARABIC_PREFIX, '');

/** Allows for endings, as in "rote", "verdes" and "зелёном", but not so far that "short" is "shorts" or "tight" is "tie". */
function isFormOf(word: string, listed: string, inflects: boolean): boolean {
  if (word === listed) return true;
  const stem = listed.slice(0, Math.max(3, listed.length - 2, Math.min(4, listed.length - 1)));
  return (
    inflects && listed.length >= 3 && word.startsWith(stem) && Math.abs(word.length - listed.length) <= 2
  );
}

async function listPhrases(language: Language): Promise<Phrase[]> {
  const t = await translatorFor(language);
  const listed = (key: string, meaning: Meaning): [string, Meaning][] =>
    t(key)
      .split(/[,،、，]/)
      .map((text) => [text, meaning]);
  const entries: [string, Meaning][] = [
    ...COLORS.flatMap((name) => listed(`garments.color.${name}`, { kind: 'color', name })),
    ...GARMENT_TYPES.flatMap((name) => listed(`garments.type.${name}`, { kind: 'type', name })),
    ...PATTERNS.flatMap((name) => listed(`garments.pattern.${name}`, { kind: 'pattern', name })),
    ...CHANGES.flatMap((name) => listed(`refine.${name}`, { kind: 'change', name })),
    ...listed('refine.not', { kind: 'not' }),
    ...listed('refine.filler', { kind: 'filler' }),
    ...(language === 'en' ? ENGLISH_SYNONYMS : []),
  ];
  return entries
    .map(([text, meaning]) => ({ words: wordsOf(text, language).map(bare), meaning }))
    .filter(({ words }) => words.length > 0)
    .sort((a, b) => b.words.length - a.words.length);
}

const knownPhrases = new Map<Language, Phrase[]>();

async function phrasesOf(language: Language): Promise<Phrase[]> {
  if (!knownPhrases.has(language)) knownPhrases.set(language, await listPhrases(language));
  return knownPhrases.get(language)!;
}

/** In these, "not" follows what it rules out. */
const NEGATION_FOLLOWS: Language[] = ['ja', 'ko', 'tr', 'bn', 'ta'];

/** What each "not" rules out: the nearest term, with any unknown words on the way to it. */
function negatedIn(clause: Token[], language: Language): Token[] {
  return clause.flatMap(({ kind }, at) => {
    if (kind !== 'not') return [];
    const looksBack = at > 0 && (at === clause.length - 1 || NEGATION_FOLLOWS.includes(language));
    const near = looksBack ? clause.slice(0, at).reverse() : clause.slice(at + 1);
    const end = near.findIndex((token) => token.kind !== 'text');
    // Looking back, unknown words are all that is ruled out: "green sleeves not" still wants green.
    const reach = end < 0 ? near : near.slice(0, looksBack ? Math.max(1, end) : end + 1);
    return looksBack ? reach.reverse() : reach;
  });
}

const termsOf = (tokens: Token[]): Term[] => tokens.filter((token) => 'name' in token);
const textOf = (tokens: Token[]): string =>
  tokens.flatMap((token) => (token.kind === 'text' ? token.word : [])).join(' ');

/** Reads words such as "in green, longer, no stripes", in the user's language or in English. */
export async function readWish(text: string, language: Language): Promise<Wish> {
  const [own, english] = await Promise.all([phrasesOf(language), phrasesOf('en')]);
  const words = wordsOf(text, language);
  const forms = words.map(bare);
  const phraseAt = (at: number, phrases: Phrase[], inflects: boolean): Phrase | undefined =>
    phrases.find((phrase) =>
      phrase.words.every((listed, offset) =>
        isFormOf(forms[at + offset] ?? '', listed, inflects && 'name' in phrase.meaning),
      ),
    );

  const clauses: Token[][] = [[]];
  for (let at = 0; at < words.length;) {
    const phrase =
      phraseAt(at, own, false) ?? phraseAt(at, english, false) ?? phraseAt(at, own, language !== 'en');
    if (words[at] === ',') clauses.push([]);
    else if (!phrase) clauses.at(-1)!.push({ kind: 'text', word: words[at]! });
    else if (phrase.meaning.kind !== 'filler') clauses.at(-1)!.push({ ...phrase.meaning });
    at += phrase?.words.length ?? 1;
  }

  const tokens = clauses.flat();
  const negated = new Set(clauses.flatMap((clause) => negatedIn(clause, language)));
  const wanted = tokens.filter((token) => !negated.has(token));
  return {
    wanted: termsOf(wanted),
    unwanted: termsOf([...negated]),
    wantedText: textOf(wanted),
    unwantedText: textOf([...negated]),
  };
}

export function namesOf<Kind extends keyof Names>(terms: Term[], kind: Kind): Names[Kind][] {
  return terms.filter((term) => term.kind === kind).map((term) => term.name as Names[Kind]);
}
