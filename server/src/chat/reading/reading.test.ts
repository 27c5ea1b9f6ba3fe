import { addDays, LANGUAGES } from '@outfit/contract';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { translatorFor } from '../../i18n';
import type { Wearer } from '../../outfits/composer/brief';
import { readMessage } from '.';
import { openSentenceModel } from './sentences';

const WEDNESDAY = '2027-01-06';
const model = openSentenceModel({ onProgress() {}, onError: (error) => expect.fail(String(error)) });
afterAll(() => model.close());
await model.load();

const read = (text: string, wearer: Wearer = {}) => readMessage(text, WEDNESDAY, wearer, model);

test.each([
  ['What to wear to a meeting tomorrow?', 'work', 1],
  ['job interview the day after tomorrow', 'interview', 2],
  ['Office party on Friday next week', 'party', 9],
  ['beach wedding on March 14th', 'wedding', 67],
  ['How should I dress for a funeral on 1/9?', 'funeral', 3],
  ['gym in three days', 'sport', 3],
  ['Was ziehe ich heute Morgen ins Büro an?', 'work', 0],
  ['Hochzeit am 20. Februar', 'wedding', 45],
  ['Tengo una entrevista el viernes por la mañana', 'interview', 2],
  ['Boda el 3 de febrero', 'wedding', 28],
  ['Что надеть на свидание в субботу?', 'date', 3],
  ['ماذا ألبس للمقابلة بعد غد؟', 'interview', 2],
  ['מה ללבוש לחתונה ביום חמישי?', 'wedding', 1],
  ['下周五面试穿什么', 'interview', 9],
  ['2月3日の結婚式に何を着る？', 'wedding', 28],
  ['이번 주말에 소개팅 있어요', 'date', 3],
  ['Nivae nini kwenye harusi kesho?', 'wedding', 1],
  ['Mai đi phỏng vấn mặc gì?', 'interview', 1],
  ['My cousin is tying the knot this weekend', 'wedding', 3],
  ['Morgen spiele ich Basketball, was ziehe ich an?', 'sport', 1],
  ['Montagmorgen habe ich ein Meeting', 'work', 5],
  ['Wedding on Feb 14', 'wedding', 39],
  ['Wedding on 14 Feb 2028', 'wedding', 404],
  ['The party is not tomorrow, but Friday', 'party', 2],
  ['a funeral on the 2nd', 'funeral', 27],
  ['Party this Sat', 'party', 3],
  ["It's not a wedding, it's a birthday party today", 'party', 0],
  ['An informal dinner on Friday', 'date', 2],
  ["I'm running errands tomorrow", 'everyday', 1],
  ['What should I wear tomorrow?', undefined, 1],
  ['What should I wear on March 14?', undefined, 67],
  ['¿Qué me pongo hoy?', undefined, 0],
  ['Que porter aujourd’hui ?', undefined, 0],
])('reads the occasion and day of %j', async (text, occasion, daysAhead) => {
  const { occasion: found, date } = await read(text);
  expect([found, date]).toEqual([occasion, addDays(WEDNESDAY, daysAhead)]);
});

test.each([
  ['A meeting in New York tomorrow', 'New York City'],
  ['what do i wear in london', 'London'],
  ['Завтра встреча в Москве', 'Moscow'],
  ['Huomenna kokous Helsingissä', 'Helsinki'],
  ["Yarın İstanbul'da toplantım var", 'Istanbul'],
  ['明日は大阪で会議です', 'Osaka'],
  ['عندي اجتماع في القاهرة', 'Cairo'],
  ["I'm going to Sofia's party", undefined],
  ['What should I wear to a nice dinner in March?', undefined],
  ['Was ziehe ich zum Essen an?', undefined],
])('reads the place of %j', async (text, name) => expect((await read(text)).city?.name).toBe(name));

test.each([
  ['It will be -5°C and snowing', { weather: { tempC: -5, sky: 'snow' } }],
  ['20 degrees, no rain', { weather: { tempC: 20, sky: undefined } }],
  ['a hot pink dress', { weather: undefined, wishes: { wantColors: ['pink'] } }],
  ['Will it rain tomorrow?', { intent: 'wear', weather: undefined }],
  ['wedding, under 1.5k dollars', { budget: { amount: 1500, currency: 'USD' } }],
  ['Besprechung von 10 bis 12', { budget: undefined }],
  ['a blouse with 3/4 sleeves', { date: undefined }],
  ['about 68 degrees', { weather: { tempC: 20 }, budget: undefined }],
  ['Es regnet bei 12 Grad', { weather: { tempC: 12, sky: 'rain' } }],
  ['الجو ٣٥ درجة', { weather: { tempC: 35 } }],
  ['wedding, under $1,200.50', { budget: { amount: 1200.5, currency: 'USD' } }],
  ['Hochzeit, höchstens 1.200 Euro', { budget: { amount: 1200, currency: 'EUR' } }],
  ['予算は2万円', { budget: { amount: 20_000, currency: 'JPY' } }],
  ['party, my budget is 80', { budget: { amount: 80, currency: undefined } }],
  ['meeting at 10:30 for 12 people', { budget: undefined, weather: undefined, date: undefined }],
  [
    'no heels, but a red dress',
    { wishes: { avoidTypes: ['heels'], wantTypes: ['dress'], wantColors: ['red'] } },
  ],
  ['ヒールはなしで', { wishes: { avoidTypes: ['heels'] } }],
  ['sin tacones', { wishes: { avoidTypes: ['heels'] } }],
  ['black tie dinner', { occasion: 'formal', wishes: { wantTypes: [], wantColors: [] } }],
  ['подешевле', { changes: ['cheaper'] }],
  ["I can't afford those", { changes: ['cheaper'] }],
  ['What is the population of Peru?', { intent: undefined, occasion: undefined, changes: [] }],
])('reads %j', async (text, expected) => expect(await read(text)).toMatchObject(expected));

test.each([
  ['I want a red dress with no heels', ['dress'], ['heels']],
  ['No heels with the dress', ['dress'], ['heels']],
  ['Une robe rouge sans talons', ['dress'], ['heels']],
  ['Красное платье без каблуков', ['dress'], ['heels']],
  ['ヒールなしで赤いワンピースがいい', ['dress'], ['heels']],
  ['Magassarkú nélkül, szoknya legyen', ['skirt'], ['heels']],
  ['Swap the heels for flats', ['flats'], ['heels']],
  ['A dress with no sleeves', ['dress'], []],
  ['Ein Kleid ohne Ärmel', ['dress'], []],
  ['no heels, boots or sandals', [], ['heels', 'boots', 'sandals']],
  ['no heels, boots please', ['boots'], ['heels']],
  ['Heels are not an option', [], ['heels']],
  ["I don't know what to wear with jeans", ['jeans'], []],
  ['Не знаю что надеть с джинсами', ['jeans'], []],
])('tells what %j asks for from what it rules out', async (text, wantTypes, avoidTypes) =>
  expect((await read(text)).wishes).toMatchObject({ wantTypes, avoidTypes, avoidColors: [] }),
);

test.each(LANGUAGES)("understands the app's own ready-made messages in %s", async (language) => {
  const t = await translatorFor(language);
  const readKey = (key: string) => read(t(`chat.${key}`), { language });
  expect(await readKey('askMeeting')).toMatchObject({
    occasion: 'work',
    date: '2027-01-07',
    city: undefined,
  });
  expect(await readKey('askWedding')).toMatchObject({
    occasion: 'wedding',
    date: '2027-01-09',
    city: undefined,
  });
  expect([(await readKey('askBuy')).intent, (await readKey('askGoesWith')).intent]).toEqual([
    'buy',
    'goesWith',
  ]);
  for (const change of ['warmer', 'cheaper', 'another'])
    expect((await readKey(change)).changes).toEqual([change]);
});

test('any text gives a real date and a finite budget, or none', async () => {
  const fragments = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('31/2', '30 February', 'in ', '€', '9999999999', '°', '(', '2027-13-45'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fragments), async (parts) => {
      const { date = WEDNESDAY, budget } = await read(`party ${parts.join(' ')}`);
      expect([addDays(date, 0), Number.isFinite(budget?.amount ?? 0)]).toEqual([date, true]);
    }),
    { numRuns: 100, seed: 8 },
  );
});
