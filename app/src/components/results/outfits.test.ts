import type { DetectedItem, Offer } from '@outfit/contract';
import { cheapestOffer, closestFirst, outfitsOf } from './outfits';

const offer = (id: string, price: string, currency: string, similarity: number, more = {}) =>
  ({
    id,
    price,
    currency,
    similarity,
    matchType: 'alternative',
    url: 'https://shop.example/p',
    ...more,
  }) as Offer;

const OFFERS = [
  offer('near', '80.00', 'EUR', 0.9),
  offer('cheap', '9.99', 'EUR', 0.6),
  offer('yen', '5', 'JPY', 0.7),
  offer('same', '120.00', 'EUR', 0.8, { matchType: 'exact' }),
  offer('free', '0.00', 'EUR', 1),
  offer('insecure', '1.00', 'EUR', 1, { url: 'http://shop.example/p' }),
];

test('the closest offer is an exact match, and offers without a price or https are dropped', () => {
  expect(closestFirst(OFFERS, 'EUR').map(({ id }) => id)).toEqual(['same', 'near', 'yen', 'cheap']);
});

test('the cheapest offer is never found by comparing two currencies', () => {
  expect(['EUR', 'JPY', 'USD'].map((currency) => cheapestOffer(OFFERS, currency)?.id)).toEqual([
    'cheap',
    'yen',
    'cheap',
  ]);
});

test('each person has an outfit from head to foot, and loose items come last', () => {
  const item = (category: string, person: number | null, y: number) =>
    ({ category, person, box: { y } }) as DetectedItem;
  const items = [
    item('bag', null, 0),
    item('shoes', 1, 0.9),
    item('accessory', 1, 0),
    item('top', 1, 0.2),
    item('dress', 0, 0.2),
  ];
  expect(outfitsOf(items).map((outfit) => outfit.items.map(({ category }) => category))).toEqual([
    ['dress'],
    ['top', 'shoes', 'accessory'],
    ['bag'],
  ]);
});
