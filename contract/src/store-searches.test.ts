import { expect, test } from 'vitest';
import { storeSearches } from './store-searches';

test("puts the country's own stores first", () => {
  expect(storeSearches('blaue Jeansjacke', 'at').slice(0, 2)).toEqual([
    { store: 'Zalando', url: 'https://www.zalando.at/catalog/?q=blaue%20Jeansjacke' },
    { store: 'Amazon', url: 'https://www.amazon.de/s?k=blaue%20Jeansjacke' },
  ]);
});

test('has stores for an unknown country, and keeps the words as text', () => {
  const searches = storeSearches('black & white #1');
  expect(searches.map(({ store }) => store)).toEqual(['ASOS', 'eBay', 'Etsy']);
  expect(new URL(searches[0].url).searchParams.get('q')).toBe('black & white #1');
});
