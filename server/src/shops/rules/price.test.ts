import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromMinorUnits, parsePrice } from './price';
import { pricingOf } from './sale';
import { SKIP } from './skip';

test.each([
  ['1,600.00', '1600.00', undefined],
  ['1.600,00', '1600.00', undefined],
  ['1 600.00', '1600.00', undefined],
  ['1,600 USD', '1600.00', 'USD'],
  ['45,00 DKK', '45.00', 'DKK'],
  ['50DKK', '50.00', 'DKK'],
  ["CHF 1'299.90", '1299.90', 'CHF'],
  ['Rs. 1,23,456', '123456.00', undefined],
  ['29,- €', '29.00', 'EUR'],
  ['299:-', '299.00', undefined],
  ['$.99', '0.99', undefined],
  ['12.500 KWD', '12.500', 'KWD'],
  ['250.000 VND', '250000', 'VND'],
  ['1.250.000 CLP', '1250000', 'CLP'],
  ['١٬٢٩٩٫٥٠ SAR', '1299.50', 'SAR'],
  ['1.299900e+03 EUR', '1299.90', 'EUR'],
  ['1.25E7 VND', '12500000', 'VND'],
  ['1.899,- € *', '1899.00', 'EUR'],
  ['NZD $49.90', '49.90', 'NZD'],
  ['NZ$49.90', '49.90', 'NZD'],
  ['129.50 ر.س', '129.50', 'SAR'],
  ['19.989999 usd', '19.99', 'USD'],
])('reads %s', (text, amount, currency) => expect(parsePrice(text)).toEqual({ amount, currency }));

test.each([
  '-5.00 EUR',
  '10 - 20 EUR',
  'from 10 EUR',
  '1.2k',
  '12.05.2030',
  '1,2,3',
  '20%',
  '10 ABC',
  'free',
])('refuses %s', (text) => expect(parsePrice(text)).toEqual({ reason: SKIP.badPrice, value: text }));

test('names a price that has lost digits to its exponent', () => {
  expect(parsePrice('1.30E+03')).toMatchObject({ reason: SKIP.roundedPrice });
});

test('reads three digits after a lone point only with evidence', () => {
  expect(parsePrice('1.600 EUR')).toMatchObject({ reason: SKIP.ambiguousPrice });
  expect(parsePrice('1.600 EUR', { usualDecimal: ',' })).toMatchObject({ amount: '1600.00' });
  expect(parsePrice('140.000', { decimal: '.' })).toMatchObject({ amount: '140.00' });
});

test('reads any amount as any of these locales writes it', () => {
  const locales = fc.constantFrom(
    'en-US',
    'en-IN',
    'de-DE',
    'de-CH',
    'fr-FR',
    'pt-BR',
    'sv-SE',
    'pl-PL',
    'tr-TR',
    'ar-EG',
    'fa-IR',
  );
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2e9 }), locales, (cents, locale) => {
      const text = new Intl.NumberFormat(locale, {
        style: 'currency',
        currency: 'EUR',
        currencyDisplay: 'code',
      }).format(cents / 100);
      expect(parsePrice(text)).toEqual({ amount: fromMinorUnits(String(cents), 2), currency: 'EUR' });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('gives a decimal string or a reason for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0123456789.,' -€$E") }), (text) => {
      const parsed = parsePrice(text);
      expect('amount' in parsed ? parsed.amount : parsed.reason).toMatch(/^\d{1,12}\.\d\d$|price/);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

const onSale = (dates: object) =>
  pricingOf({ price: '80.00 EUR', salePrice: '60.00 EUR', ...dates }, {}, new Date('2030-06-15T12:00Z'));

test.each([
  [{}, '60.00'],
  [{ saleDates: '2030-06-15/2030-06-15' }, '60.00'],
  [{ saleDates: '2030-06-01T00:00Z/2030-06-15T05:00-0800' }, '60.00'],
  [{ saleDates: '2030-06-01T00:00Z/2030-06-15T13:00+02:00' }, '80.00'],
  [{ saleDates: '2030-06-16/2030-07-01' }, '80.00'],
  [{ saleStart: '2030-06-01 0:00:00', saleEnd: '30.06.2030' }, '60.00'],
  [{ saleDates: '2030/06/01/2030/06/30' }, '60.00'],
  [{ saleDates: '14/06/2030 - 30/06/2030' }, '60.00'],
  [{ saleDates: '2030-06-01T00:00Z, 2030-06-14T00:00Z' }, '80.00'],
  [{ saleDates: '/' }, '60.00'],
  [{ saleStart: '47649', saleEnd: '47649' }, '60.00'],
  [{ saleEnd: '47649.25' }, '80.00'],
  [{ saleEnd: '01/02/2030' }, '80.00'],
])('applies the sale window %j', (dates, price) => expect(onSale(dates)).toMatchObject({ price }));

test('does not guess a sale date whose two readings disagree', () => {
  expect(onSale({ saleEnd: '01/08/2030' })).toMatchObject({ reason: SKIP.badSaleDates });
});
