import { matcherFor } from './filters';
import { readPrice } from './itemFormValues';

test.each([
  ['49', '49'],
  ['49,90', '49.90'],
  ['1,600.00', '1600.00'],
  ['1.600,00', '1600.00'],
  ['1 600', '1600'],
  ['٤٩٫٩٠', '49.90'],
  ['1,299', undefined],
  ['1.299', undefined],
  ['-5', undefined],
  ['cheap', undefined],
])('the typed price %s reads %s', (typed, price) => expect(readPrice(typed)).toBe(price));

test('search ignores case, accents and the order of words', () => {
  expect(['Écru linen shirt', 'Ecru wool', 'KIRMIZI linen'].filter(matcherFor(' LINEN ecru'))).toEqual([
    'Écru linen shirt',
  ]);
  expect(matcherFor('kırmızı')('KIRMIZI elbise')).toBe(true);
});
