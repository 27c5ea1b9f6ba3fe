import { feetAndInches, readCentimetres, readFeetAndInches } from './height';

test.each([
  ['168', 168],
  ['1,68', 168],
  ['1.7', 170],
  ['١٦٨', 168],
  ['۱٫۶۸', 168],
  ['१६८', 168],
  [' ', null],
  ['tall', NaN],
])('reads %j as %d cm', (typed, centimetres) => expect(readCentimetres(typed)).toBe(centimetres));

test('every height in feet and inches comes back as it was typed', () => {
  for (let inches = 40; inches <= 90; inches++) {
    const typed: [string, string] = [String(Math.floor(inches / 12)), String(inches % 12)];
    expect(feetAndInches(readFeetAndInches(...typed)!)).toEqual(typed);
  }
  expect([readFeetAndInches('6', ''), readFeetAndInches('', '')]).toEqual([183, null]);
});
