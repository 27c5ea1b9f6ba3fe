import { type City, loadCities } from '../../weather';
import { comparable } from './lexicon';
import { type Spotted, unexplained } from './spotting';

const MOST_TRIES = 6;
/** Written without a capital, only a city this large is not more likely a common word. */
const METROPOLIS = 1_000_000;

/** A small town's exact name is more often a large city's inflected one. */
const mostLikely = (exact?: City, inflected?: City): City | undefined =>
  exact && exact.population >= 100_000 ? exact : (inflected ?? exact);

/** The city that a message names. The reply repeats it, so a wrong guess shows. */
export async function readPlace(message: string, spotted: Spotted): Promise<City | undefined> {
  const { language, placeWords } = spotted.lexicon;
  const cities = await loadCities();
  const rest = unexplained(spotted);
  const words = message.match(/[\p{L}\p{M}]+(?:['’-][\p{L}\p{M}]+)*/gu) ?? [];
  const isCapitalised = (word: string): boolean => /^\p{Lu}/u.test(word);

  const starts = words.flatMap((word, index) => {
    const follows = placeWords.includes(words[index - 1]?.toLowerCase() ?? '');
    const isCandidate = placeWords.length > 0 ? follows || words.length <= 2 : isCapitalised(word);
    // "Sofia's party" is at no city.
    return isCandidate && /^\p{LC}/u.test(word) && !/['’]s$/.test(word) ? [index] : [];
  });
  for (const start of starts.slice(0, MOST_TRIES)) {
    for (const length of [3, 2, 1]) {
      const name = words
        .slice(start, start + length)
        .join(' ')
        .replace(/['’]\p{Ll}+$/u, '');
      const isCue = length === 1 && !rest.includes(comparable(name, language));
      if (isCue || start + length > words.length || name.length < (/^\p{Lu}+$/u.test(name) ? 3 : 4)) continue;
      const inflects =
        length === 1 && isCapitalised(name) && !['en', 'de', 'fr', 'es', 'it'].includes(language);
      const city = mostLikely(
        placeWords.length > 0 ? cities.named(name) : undefined,
        inflects ? cities.inflected(name) : undefined,
      );
      if (city && (isCapitalised(name) || city.population >= METROPOLIS)) return city;
    }
  }
  return cities.within(rest);
}
