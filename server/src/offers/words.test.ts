import { COLORS, GARMENT_TYPES, type Language, LANGUAGES } from '@outfit/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { translatorFor } from '../i18n';
import { readWish } from './words';

async function read(text: string, language: Language = 'en') {
  const { wanted, unwanted, wantedText, unwantedText } = await readWish(text, language);
  return [
    ...wanted.map((term) => term.name),
    ...unwanted.map((term) => `-${term.name}`),
    wantedText && `"${wantedText}"`,
    unwantedText && `-"${unwantedText}"`,
  ]
    .filter(Boolean)
    .join(' ');
}

it.each([
  ['in green', 'green'],
  ['LONGER, please', 'longer'],
  ['light blue denim jacket', 'light_blue denim_jacket'],
  ['red or navy, not striped', 'red navy -striped'],
  ['no stripes and cheaper', 'cheaper -striped'],
  ['with a hood', '"hood"'],
  ['without sleeves, gray', 'grey -"sleeves"'],
  ['short sleeves', '"short sleeves"'],
  ['  ?! ', ''],
])('reads "%s"', async (text, meaning) => {
  expect(await read(text)).toBe(meaning);
});

it('reads Arabic, with its joined words, and English beside it', async () => {
  expect(await read('بالأخضر و أطول', 'ar')).toBe('green longer');
  expect(await read('green', 'ar')).toBe('green');
});

it.each([
  ['ja', 'ストライプなし', '-striped'],
  ['ja', 'ストライプではなく緑', 'green -striped'],
  ['ko', '스트라이프 말고 초록색', 'green -striped'],
  ['tr', 'yeşil olsun ama çizgili olmasın', 'green -striped'],
  ['tr', 'yeşil kapüşon olmasın', 'green -"kapüşon"'],
  ['hi', 'धारीदार नहीं चाहिए, हरा', 'green -striped'],
  ['hi', 'बिना धारीदार', '-striped'],
  ['hu', 'zöld de nem csíkos', 'green -striped'],
  ['hu', 'zöld, kapucni nélkül', 'green -"kapucni"'],
] as const)('knows on which side of "not" %s puts what it rules out: %s', async (language, text, meaning) => {
  expect(await read(text, language)).toBe(meaning);
});

it.each(LANGUAGES)('knows every colour and type by the name that the app shows in %s', async (language) => {
  const t = await translatorFor(language);
  for (const color of COLORS) expect.soft(await read(t(`garments.color.${color}`), language)).toBe(color);
  for (const type of GARMENT_TYPES) expect.soft(await read(t(`garments.type.${type}`), language)).toBe(type);
});

it('still finds a colour after any other text', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 40 }), async (noise) => {
      expect((await readWish(`${noise} , teal`, 'en')).wanted).toContainEqual({
        kind: 'color',
        name: 'teal',
      });
    }),
    { seed: 1, numRuns: 40 },
  );
});
