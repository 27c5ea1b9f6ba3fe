import fc from 'fast-check';
import { expect, it } from 'vitest';
import { arrangeOffers, hasLowestPrice, type Offer } from './offers';

const offer = (price: string, currency: string, fields: Partial<Offer> = {}) =>
  ({
    price,
    currency,
    url: 'https://shop.example/',
    matchType: 'alternative',
    similarity: 0.5,
    ...fields,
  }) as Offer;
const prices = (offers: Offer[]) => offers.map(({ price, currency }) => `${price} ${currency}`);

it("puts exact matches first, then the user's currency, then each other one, cheapest first", () => {
  const offers = [
    offer('100', 'USD'),
    offer('5', 'EUR'),
    offer('9.50', 'USD'),
    offer('1', 'GBP'),
    offer('300', 'EUR', { matchType: 'exact' }),
  ];
  expect(prices(arrangeOffers(offers, 'USD'))).toEqual(['300 EUR', '9.50 USD', '100 USD', '5 EUR', '1 GBP']);
});

it('drops offers without a price or an https link', () => {
  const links = ['http://shop.example/', 'javascript:alert(1)', ''].map((url) => offer('5', 'EUR', { url }));
  expect(arrangeOffers([offer('0.00', 'EUR'), ...links])).toEqual([]);
});

it('gives every currency a lowest price, and arranges any order of offers alike', () => {
  const anyOffer = fc
    .tuple(fc.integer({ min: 1, max: 99_999 }), fc.constantFrom('EUR', 'USD', 'KWD'))
    .map(([cents, currency]) => offer((cents / 100).toFixed(2), currency));
  fc.assert(
    fc.property(fc.array(anyOffer), (offers) => {
      const currencies = (some: Offer[]) => new Set(some.map(({ currency }) => currency));
      expect(currencies(offers.filter((one) => hasLowestPrice(one, offers)))).toEqual(currencies(offers));
      expect(arrangeOffers([...offers].reverse(), 'USD')).toEqual(arrangeOffers(offers, 'USD'));
    }),
    { seed: 1 },
  );
});
