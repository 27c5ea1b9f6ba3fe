import type { Language } from '@outfit/contract';
import { comparable, type Cue, type Lexicon, loadLexicons, type Meaning } from './lexicon';

export interface Spot {
  meaning: Meaning;
  start: number;
  end: number;
}

/** A message, read in the language that explains most of it. */
export interface Spotted {
  lexicon: Lexicon;
  /** The text in the form that the spots refer to. */
  text: string;
  spots: Spot[];
}

const LETTER = /[\p{L}\p{M}]/u;
/** Arabic and Hebrew join articles and prepositions to the front of a word. */
const JOINED_PREFIX = /(^|[^\p{L}])([وف]?(لل|[بلك]?ال|[بل])|و|[וש]?[בלמ]?ה?)$/u;

function isBounded({ reach, words }: Cue, text: string, start: number): boolean {
  if (/^\d/.test(words) && /\d/.test(text[start - 1] ?? '')) return false;
  if (/\d$/.test(words) && /\d/.test(text[start + words.length] ?? '')) return false;
  if (reach === 'anywhere') return true;
  const before = text.slice(Math.max(0, start - 5), start);
  const startsWord = !LETTER.test(before.at(-1) ?? '') || JOINED_PREFIX.test(before);
  return startsWord && (reach === 'start' || !LETTER.test(text[start + words.length] ?? ''));
}

function spotCues(text: string, cues: Cue[]): Spot[] {
  const found: Spot[] = [];
  for (const cue of cues) {
    for (let start = text.indexOf(cue.words); start >= 0; start = text.indexOf(cue.words, start + 1)) {
      if (isBounded(cue, text, start))
        found.push({ meaning: cue.meaning, start, end: start + cue.words.length });
    }
  }
  // "Day after tomorrow" swallows "tomorrow"; of two cues for the same words, the first listed stands.
  let reached = 0;
  return found
    .sort((a, b) => a.start - b.start || b.end - a.end)
    .filter(({ end }) => end > reached && (reached = end));
}

/** Month, garment and colour names are shared by too many languages, and too many other words, to count fully. */
const evidenceOf = ({ meaning, start, end }: Spot): number =>
  (end - start + 1) * (/^(month|type|color):/.test(meaning) ? 0.4 : 1);

/** People do not always write in their app's language, so every language is tried, theirs with a head start. */
export async function spot(message: string, expected: Language): Promise<Spotted> {
  const [folded, accented] = [comparable(message, 'en'), comparable(message, 'vi')];
  const readings = (await loadLexicons()).map((lexicon) => {
    const text = lexicon.language === 'vi' ? accented : folded;
    const spots = spotCues(text, lexicon.cues);
    const evidence = spots.reduce((sum, each) => sum + evidenceOf(each), 0);
    return {
      lexicon,
      text,
      spots,
      score:
        lexicon.language === expected ? 1.3 * evidence + 5 * Number(isInScriptOf(text, lexicon)) : evidence,
    };
  });
  const own = readings.find(({ lexicon }) => lexicon.language === expected)!;
  return readings.reduce((best, reading) => (reading.score > best.score ? reading : best), own);
}

/** Whether the text shares any letter with the language's cues. */
const isInScriptOf = (text: string, { cues }: Lexicon): boolean =>
  cues.slice(0, 40).some(({ words }) => text.includes(words[0]!));

export const has = ({ spots }: Spotted, meaning: Meaning): boolean =>
  spots.some((each) => each.meaning === meaning);

/** The spots of one kind, such as `weekday`, each with what follows its colon. */
export const spotsOf = ({ spots }: Spotted, kind: string): (Spot & { value: string })[] =>
  spots.flatMap((each) =>
    each.meaning.startsWith(`${kind}:`) ? [{ ...each, value: each.meaning.split(':')[1]! }] : [],
  );

/** The text with its cues blanked out. */
export const unexplained = ({ text, spots }: Spotted): string =>
  spots.reduce(
    (rest, { start, end }) => rest.slice(0, start) + ' '.repeat(end - start) + rest.slice(end),
    text,
  );
