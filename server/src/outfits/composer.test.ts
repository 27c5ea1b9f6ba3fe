import { addDays, consecutiveDates, isWearable, Occasion, type WardrobeItem } from '@outfit/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anItem, aPlan, aStylebook } from '../../test/support/records';
import { anyItem, clothes, FULL_WARDROBE } from '../../test/support/wardrobes';
import { stylesOf } from '../analysis/style';
import { briefFor, type ClosetRecords, closetOf } from './closet';
import type { Brief, Day, Wearer } from './composer/brief';
import { composeLook } from './composer/compose';
import { ownedGarment } from './composer/garment';
import { ownedAlike, recreateOutfit } from './likeness';
import { suggestOutfit } from './suggest';
import { packFor } from './trip';
import { suggestDays } from './week';

const MONDAY = '2027-04-05';
const noShops = async () => [];
const dayOf = (tempC: number, rainChance = 0, date = MONDAY): Day => ({
  date,
  season: 'spring',
  tempC,
  weather: { tempC, rainChance, condition: 'cloudy' },
});
const daysOf = (tempC: number, count = 7) =>
  consecutiveDates(MONDAY, count).map((date) => dayOf(tempC, 0, date));

function dress(day: Day, given: Partial<Brief> = {}, wardrobe: WardrobeItem[] = FULL_WARDROBE) {
  const closet = closetOf({ wardrobe });
  return suggestOutfit(closet, noShops, briefFor(closet, day, given));
}
const week = (records: ClosetRecords, days = daysOf(18), seed = 0) =>
  suggestDays(closetOf(records), noShops, { days, seed, readOccasion: async () => undefined });
const wordsOf = ({ look }: { look: { pieces: { note: string }[] } | null }) =>
  look?.pieces.map(({ note }) => note).join(', ') ?? '';

test('no look is unwearable, unowned or in the wash in 1,000 seeded wardrobes', async () => {
  const wardrobes = fc.uniqueArray(anyItem, { maxLength: 60, size: 'max', selector: ({ id }) => id });
  const situations = fc.tuple(
    wardrobes,
    fc.constantFrom(...Occasion.options),
    fc.integer({ min: -15, max: 40 }),
  );
  await fc.assert(
    fc.asyncProperty(situations, async ([wardrobe, occasion, tempC]) => {
      const { look, missing } = await dress(dayOf(tempC), { occasion }, wardrobe);
      const usable = wardrobe.filter(({ status, inWash }) => status === 'owned' && !inWash);
      const count = (items: WardrobeItem[], category: string) =>
        items.filter((item) => item.category === category).length;
      const canDress =
        (count(usable, 'top') && count(usable, 'bottom')) ||
        (count(usable, 'dress') && count(usable, 'shoes'));
      if (!look) return void expect([Boolean(canDress), missing.length > 0]).toEqual([false, true]);

      const worn = look.pieces.map(({ wardrobeItemId }) => usable.find(({ id }) => id === wardrobeItemId)!);
      expect(isWearable(worn)).toBe(true);
      expect(['110', '001']).toContain(['top', 'bottom', 'dress'].map((part) => count(worn, part)).join(''));
      expect(count(worn, 'shoes')).toBe(Math.min(1, count(usable, 'shoes')));
    }),
    { numRuns: 1000, seed: 6 },
  );
});

test.each([
  ['everyday', -3, 0, /coat|puffer/, /shorts|sandals|tank_top|sunglasses/],
  ['everyday', 31, 0, /t_shirt|tank_top|dress/, /coat|puffer|sweater|hoodie|boots|scarf|blazer|jacket/],
  ['everyday', 15, 90, /trench_coat/, /sandals|sunglasses/],
  ['work', 18, 0, /(shirt|blouse|sweater).*(trousers|skirt)/, /joggers|shorts|hoodie|evening/],
  ['interview', 18, 0, /blazer/, /jeans|sneakers|t_shirt|backpack/],
  ['wedding', 22, 0, /dress|blazer/, /white dress|jeans|sneakers/],
  ['funeral', 18, 0, /black/, /red|green|pink|yellow|orange|evening/],
  ['sport', 18, 0, /joggers.*sneakers/, /jeans|heels|blazer|handbag/],
  ['beach', 30, 0, /sandals/, /heels|boots|trousers/],
] as const)('dresses for %s at %i °C with %i%% rain', async (occasion, tempC, rain, wanted, unwanted) => {
  for (let seed = 0; seed < 10; seed++) {
    const words = wordsOf(await dress(dayOf(tempC, rain), { occasion, seed }));
    expect(words).toMatch(wanted);
    expect(words).not.toMatch(unwanted);
  }
});

test.each<[Wearer, Wearer, string]>([
  [{ skinTone: 'deep', undertone: 'warm' }, { skinTone: 'deep', undertone: 'cool' }, 'reasons.palette'],
  [{ skinTone: 'fair', undertone: 'warm' }, { skinTone: 'fair', undertone: 'cool' }, 'reasons.palette'],
  [{ styleTags: ['Romantic', 'cottagecore'] }, { styleTags: ['classic'] }, 'reasons.style'],
  [{ heightCm: 155 }, { heightCm: 185 }, 'reasons.longLine'],
  [{ bodyType: 'inverted_triangle' }, { bodyType: 'triangle' }, 'reasons.darkerTop'],
])('%j is dressed otherwise than %j, and is told why', async (one, other, reason) => {
  const outfits = (wearer: Wearer) =>
    Promise.all(Array.from({ length: 20 }, (_, seed) => dress(dayOf(14 + (seed % 10)), { wearer, seed })));
  const [ones, others] = await Promise.all([outfits(one), outfits(other)]);
  expect(
    ones.filter((outfit, index) => wordsOf(outfit) !== wordsOf(others[index]!)).length,
  ).toBeGreaterThanOrEqual(5);
  expect(
    ones.filter(({ reasons }) => reasons.some(({ key }) => key === reason)).length,
  ).toBeGreaterThanOrEqual(5);
});

test('keeps to dislikes and wishes', async () => {
  const days = await week({ wardrobe: FULL_WARDROBE, wearer: { dislikedColors: ['white', 'blue'] } });
  expect(days.map(wordsOf).join()).not.toMatch(/\bwhite|\bblue/);
  expect(wordsOf(await dress(dayOf(22), { occasion: 'formal' }))).toContain('heels');
  expect(
    wordsOf(await dress(dayOf(22), { occasion: 'formal', wishes: { avoidTypes: ['heels'] } })),
  ).not.toContain('heels');
});

test('a week repeats no look, keeps what is planned and dresses an event for its occasion', async () => {
  const book = aStylebook(clothes('white t_shirt', 'blue jeans'));
  const plans = [
    aPlan(addDays(MONDAY, 1), { stylebookId: book.id }),
    aPlan(addDays(MONDAY, 5), { kind: 'event', occasion: 'formal' }),
  ];
  const days = await week({ wardrobe: FULL_WARDROBE, plans, stylebooks: [book] });
  expect(days[1]).toMatchObject({ kept: true, look: book.looks[0] });
  expect(days[5]).toMatchObject({ kept: false, occasion: 'formal', planId: plans[1]!.id });
  expect(new Set(days.map((day) => wordsOf(day).split(', ')[0])).size).toBe(7);
  expect(days.map(wordsOf).join()).not.toContain('white t_shirt');
});

test('a week changes shoes, and puts no belt on a dress or skirt', async () => {
  for (let seed = 0; seed < 5; seed++) {
    const days = await week({ wardrobe: FULL_WARDROBE }, daysOf(18), seed);
    const shoes = days.map(({ look }) => look!.pieces.find(({ category }) => category === 'shoes')!.note);
    expect(new Set(shoes).size).toBeGreaterThanOrEqual(3);
    for (const day of days) expect(wordsOf(day)).not.toMatch(/(dress|skirt),.*belt/);
  }
});

test('a loud coat goes over a quiet top', async () => {
  const wardrobe = clothes('red parka', 'red sweater', 'orange sweater', 'grey sweater', 'blue jeans');
  for (let seed = 0; seed < 10; seed++)
    expect(wordsOf(await dress(dayOf(2), { seed }, wardrobe))).toContain('grey sweater');
});

test.each([
  [9, -1],
  [29, 1],
])('at %i °C, the picture decides between two dresses', (tempC, summery) => {
  const [sundress, knitted, shoes] = clothes('beige dress', 'beige dress', 'white sneakers').map((item) =>
    ownedGarment(item),
  );
  const pool = [{ ...sundress!, summery: 1 }, { ...knitted!, summery: -1 }, shoes!];
  for (let seed = 0; seed < 10; seed++)
    expect(composeLook(pool, briefFor(closetOf({ wardrobe: [] }), dayOf(tempC), { seed }))![0]).toMatchObject(
      { summery },
    );
});

test('a small wardrobe gives every look that it has, and then names what is missing', async () => {
  const bare = (name: string, category: WardrobeItem['category']) =>
    anItem({ name, category, color: 'Dark Blue' });
  const wardrobe = [
    bare('A', 'top'),
    bare('B', 'top'),
    bare('C', 'top'),
    bare('D', 'bottom'),
    bare('E', 'bottom'),
    bare('F', 'shoes'),
  ];
  const days = await week({ wardrobe });
  expect(new Set(days.slice(0, 6).map(wordsOf).filter(Boolean)).size).toBe(6);
  expect(days[6]).toMatchObject({ look: null, missing: [{ category: 'top', offer: null }] });
});

test('names the coat and the shoes that a frosty day lacks', async () => {
  const { missing, reasons } = await dress(
    dayOf(-2),
    {},
    clothes('grey sweater', 'blue jeans', 'brown sandals'),
  );
  expect(missing.map(({ category }) => category)).toEqual(['shoes', 'outerwear']);
  expect(reasons.map(({ key }) => key)).not.toContain('reasons.cold');
});

test('a trip packs far fewer pieces than a week at home wears', async () => {
  const { pieces, days } = await packFor(closetOf({ wardrobe: FULL_WARDROBE }), noShops, {
    days: daysOf(18),
    occasion: 'travel',
    seed: 0,
    readOccasion: async () => undefined,
  });
  const worn = new Set(days.flatMap(({ look }) => look!.pieces.map(({ note }) => note)));
  expect(new Set(pieces.map(({ note }) => note))).toEqual(worn);
  expect(new Set(days.map(wordsOf)).size).toBe(7);
  expect(pieces.length).toBeLessThanOrEqual(10);
});

test('recreates a seen look from the nearest owned pieces', async () => {
  const closet = closetOf({ wardrobe: FULL_WARDROBE });
  const seen = clothes('grey sweater', 'navy jeans', 'red leather_jacket', 'white sneakers').map((item) =>
    ownedGarment(item),
  );
  expect(seen.map((garment) => ownedAlike(garment, closet)?.piece.note)).toEqual([
    'grey sweater',
    undefined,
    undefined,
    'white sneakers',
  ]);
  const suggestion = await recreateOutfit(seen, closet, noShops, dayOf(15));
  expect(wordsOf(suggestion)).toBe('grey sweater, blue jeans, white sneakers');
  expect(suggestion.missing).toMatchObject([{ type: 'leather_jacket' }]);
});

test('suggests the styles that a wardrobe shows', () => {
  const styles = (...names: string[]) => stylesOf(clothes(...names).map((item) => ownedGarment(item)));
  expect(styles('red hoodie', 'green joggers', 'red leggings', 'pink sneakers')[0]).toBe('sporty');
  expect(styles('navy blazer', 'light_blue shirt', 'camel trousers', 'brown loafers')).toEqual(['classic']);
  expect(styles('navy blazer')).toEqual([]);
});
