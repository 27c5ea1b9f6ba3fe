import { CATEGORIES, type Category, garmentLabel, type Translate, type WardrobeItem } from '@outfit/contract';

export type Filter = 'all' | Category | 'wishlist' | 'inWash' | 'neverWorn';

export const FILTERS: Filter[] = ['all', ...CATEGORIES, 'wishlist', 'inWash', 'neverWorn'];

export function passes(item: WardrobeItem, filter: Filter, wearDates: Map<string, string[]>): boolean {
  if (filter === 'wishlist') return item.status === 'wishlist';
  if (filter === 'inWash') return Boolean(item.inWash);
  if (filter === 'neverWorn') return item.status === 'owned' && !wearDates.has(item.id);
  return filter === 'all' || item.category === filter;
}

/** Without case, accents or Arabic vowel marks. The Turkish dotless i folds with the dotted one. */
const folded = (words: string): string =>
  words
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u064b-\u0655]/g, '')
    .replace(/ı/g, 'i');

/** Whether a text holds every word of the query. */
export function matcherFor(query: string): (words: string) => boolean {
  const terms = folded(query).split(/\s+/);
  return (words) => {
    const text = folded(words);
    return terms.every((term) => text.includes(term));
  };
}

/** All the words by which an item can be found, its tags in the user's language among them. */
export function searchableWords(items: WardrobeItem[], t: Translate): Map<string, string> {
  // Thousands of items share a few dozen labels, and translating is the slow part.
  const labels = new Map<string, string>();
  const labelOf = (item: WardrobeItem): string => {
    const key = [item.category, item.type, item.color, item.pattern].join();
    if (!labels.has(key)) {
      labels.set(
        key,
        [
          garmentLabel(item, t),
          t(`garments.category.${item.category}`),
          t(`garments.color.${item.color}`, { defaultValue: item.color }),
        ].join(' '),
      );
    }
    return labels.get(key)!;
  };
  return new Map(
    items.map((item) => [
      item.id,
      [item.name, item.notes, item.offer?.brand, item.offer?.store, labelOf(item)].join(' '),
    ]),
  );
}
