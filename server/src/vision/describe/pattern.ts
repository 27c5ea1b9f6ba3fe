import { CATEGORY_OF_TYPE, PATTERNS, type Category, type GarmentType, type Pattern } from '@outfit/contract';
import { best } from './vectors';

/** Most clothes are plain, and a pattern named wrongly is worse than none: it must beat "plain" by this many logits. */
const LEAD_OVER_PLAIN = 1.5;

const PRINTS: Pattern[] = ['striped', 'checked', 'floral', 'dotted', 'animal', 'camouflage', 'printed'];

const OF_CATEGORY: Record<Category, Pattern[]> = {
  top: [...PRINTS, 'lace', 'sequined'],
  bottom: PRINTS,
  dress: [...PRINTS, 'pleated', 'lace', 'sequined'],
  outerwear: [...PRINTS, 'quilted', 'sequined'],
  shoes: ['animal'],
  bag: ['animal', 'quilted'],
  accessory: [],
};

const OF_TYPE: Partial<Record<GarmentType, Pattern[]>> = {
  skirt: OF_CATEGORY.dress,
  jeans: [],
  scarf: PRINTS,
  tie: PRINTS,
};

/** `scores` follow the order of `PATTERNS`. Only patterns that the type is made in are considered. */
export function namePattern(type: GarmentType, scores: Float32Array): Pattern {
  const possible = OF_TYPE[type] ?? OF_CATEGORY[CATEGORY_OF_TYPE[type]];
  return best<Pattern>(
    ['plain', ...possible],
    (pattern) => scores[PATTERNS.indexOf(pattern)]! + (pattern === 'plain' ? LEAD_OVER_PLAIN : 0),
  );
}
