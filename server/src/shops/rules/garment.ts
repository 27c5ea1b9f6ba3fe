import { type Category, CATEGORY_OF_TYPE, type GarmentType } from '@outfit/contract';
import { HEAD_FIRST, HEAD_LAST, type Meaning } from './garment-words';
import { GOOGLE_OTHER_GOODS, MEANING_OF_GOOGLE_ID } from './google-categories';
import { SKIP, type Skip } from './skip';
import { fold, wordSet } from './text';

export interface Garment {
  category?: Category;
  type?: GarmentType;
}

interface Word {
  meaning: Meaning;
  leads: boolean;
}

const entries = [HEAD_LAST, HEAD_FIRST].flatMap((lists) =>
  Object.entries(lists).flatMap(([meaning, words]) =>
    [...wordSet(words)].map((word): [string, Word] => [
      word,
      { meaning: meaning as Meaning, leads: lists === HEAD_FIRST },
    ]),
  ),
);
const WORDS = new Map(entries.map(([word, entry]) => [word.replace('*', ''), entry]));
const anyOf = (words: string[]): string => words.sort((a, b) => b.length - a.length).join('|');
const COMPOUND_END = new RegExp(
  `(${anyOf(entries.flatMap(([word]) => (word.startsWith('*') ? [word.slice(1)] : [])))})(?:en|er|e|n|r)?$`,
);
const UNSPACED = new RegExp(
  anyOf([...WORDS.keys()].filter((word) => /[\u0e00-\u0e7f\u3040-\ud7af]/.test(word))),
  'g',
);

const lookUp = (word: string): Word | undefined =>
  WORDS.get(word) ??
  WORDS.get(word.replace(/s$|^ال/, '')) ??
  WORDS.get(word.replace(/es$|(?<=.{4})(en|er|e)$/, ''));

/** The thing that a name is about, passing over the things that merely describe it. */
function headOf(name: string, passedOver?: Meaning): Meaning | undefined {
  const tokens = name.replace(UNSPACED, ' $& ').match(/[\p{L}\p{M}]+/gu) ?? [];
  const found: Word[] = [];
  for (let at = 0; at < tokens.length; at++) {
    // What follows only describes: a "bracelet de bras" is no bra.
    if (found.length > 0 && (tokens[at] === 'de' || (tokens[at] === 'en' && found.at(-1)!.leads))) break;
    const phrase = tokens[at + 1] ? lookUp(`${tokens[at]}_${tokens[at + 1]}`) : undefined;
    const word = phrase ?? lookUp(tokens[at]!) ?? WORDS.get(COMPOUND_END.exec(tokens[at]!)?.[1] ?? '');
    if (word?.leads && at === 0) return word.meaning;
    if (word && word.meaning !== 'noise' && word.meaning !== passedOver) found.push(word);
    if (phrase) at++;
  }
  return (found.findLast((word) => !word.leads) ?? found[0])?.meaning;
}

const TITLE_BREAK = /\s(?:with|in|for|mit|für|fur|aus|met|med|avec|con|com|[-–—|])\s|[,(]/;
const QUOTED = /["“„«][^"“”»]+["“”»]/g;
const NIGHTWEAR = /^(chemise de nuit|robe de chambre|camicia da notte)/;

function titleMeaning(title: string, passedOver?: Meaning): Meaning | undefined {
  const name = fold(title);
  if (NIGHTWEAR.test(name)) return 'underwear';
  // Quotes most often hold a slogan or a model's name.
  return [...new Set([name.replace(QUOTED, ' '), name])]
    .flatMap((text) => text.split(TITLE_BREAK))
    .map((part) => headOf(part, passedOver))
    .find(Boolean);
}

/** On a shelf of T-shirts, a "T-shirt Toy Story" is no toy. */
function shelvedMeaning(title: string, shelf: Meaning | undefined): Meaning | undefined {
  const named = titleMeaning(title);
  const { category } = garmentOf(shelf);
  if (named !== 'not_clothing' || !category || shelf === 'any_accessory') return named;
  const worn = titleMeaning(title, named);
  return garmentOf(worn).category === category ? worn : named;
}

function garmentOf(meaning: Meaning | undefined): Garment {
  if (meaning?.startsWith('any_')) return { category: meaning.slice(4) as Category };
  const type = meaning as GarmentType;
  return type in CATEGORY_OF_TYPE ? { category: CATEGORY_OF_TYPE[type], type } : {};
}

const isLeftOut = (meaning: Meaning | undefined): boolean =>
  meaning === 'underwear' || meaning === 'not_clothing';

/** A shelf may list several things: "Coats & Jackets" still names a category, but "Bras & Tanks" names nothing. */
function shelfMeaning(shelf: string): Meaning | undefined {
  const meanings = shelf.split(/[&,+]|\s(?:and|und|et|y|e|og|och|en|и)\s/).map((name) => headOf(name));
  if (new Set(meanings).size === 1) return meanings[0];
  const categories = new Set(meanings.map((meaning) => garmentOf(meaning).category));
  const [category] = categories;
  return categories.size === 1 && category ? `any_${category}` : undefined;
}

function pathMeanings(path: string): Meaning[] {
  const byId = MEANING_OF_GOOGLE_ID.get(Number(path));
  if (byId) return [byId];
  if (GOOGLE_OTHER_GOODS.test(path)) return ['not_clothing'];
  return path.split(/[>/|»]/).flatMap((shelf) => shelfMeaning(shelf) ?? []);
}

/** Shelves on which shops also put jackets or bags. */
const LOOSE_SHELVES: (Meaning | undefined)[] = ['any_top', 'any_accessory', undefined];

/** What the feed says a product is, from its category paths, most trusted first, and its title. */
export function classifyGarment(title: string, paths: readonly string[]): Garment | Skip {
  const shelves = paths.map((path) => pathMeanings(fold(path))).filter((meanings) => meanings.length > 0);
  const named = shelvedMeaning(title, shelves[0]?.at(-1));
  const leftOut = [named, ...(shelves[0] ?? [])].find(isLeftOut);
  if (leftOut) return { reason: leftOut === 'underwear' ? SKIP.underwear : SKIP.notClothing };

  const deepest = shelves.map((meanings) => meanings.at(-1));
  const shelf =
    deepest.find((meaning) => !LOOSE_SHELVES.includes(meaning) && !isLeftOut(meaning)) ?? deepest[0];
  const [byShelf, byTitle] = [garmentOf(shelf), garmentOf(named)];
  if (byTitle.category === byShelf.category) return byTitle.type ? byTitle : byShelf;
  return LOOSE_SHELVES.includes(shelf) && byTitle.category && (named !== 'vest' || !shelf)
    ? byTitle
    : byShelf;
}
