import { createInstance } from 'i18next';
import { describe, expect, test } from 'vitest';
import { english, loadStrings, type Strings } from '.';
import {
  CATEGORIES,
  COLORS,
  ErrorCode,
  GARMENT_TYPES,
  LANGUAGES,
  Occasion,
  PATTERNS,
  Season,
  StyleTag,
} from '../src';

const flatten = (strings: Strings, prefix = ''): [string, string][] =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const placeholdersByKey = (strings: Strings) =>
  Object.fromEntries(
    flatten(strings).map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]),
  );

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

/** English's keys and placeholders, with each counted string in the plural forms that this language has. */
function expectedOf(language: string) {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  // Arabic and Hebrew write small counts as words.
  const isSpelledOut = (form: string) => ['ar', 'he'].includes(language) && /zero|one|two/.test(form);
  return Object.fromEntries(
    Object.entries(placeholdersByKey(english)).flatMap(([key, placeholders]) =>
      PLURAL_FORM.test(key)
        ? forms.map((form) => [
            key.replace(PLURAL_FORM, `_${form}`),
            isSpelledOut(form) ? expect.toBeOneOf([[], placeholders]) : placeholders,
          ])
        : [[key, placeholders]],
    ),
  );
}

test.each([
  ['en', [1, 3], ['1 piece', '3 pieces']],
  ['ru', [1, 3, 5, 21], ['1 вещь', '3 вещи', '5 вещей', '21 вещь']],
  ['ar', [1, 2, 3, 11], ['قطعة واحدة', 'قطعتان', '3 قطع', '11 قطعة']],
] as const)('a count takes its plural form in %s', async (lng, counts, expected) => {
  const t = await createInstance().init({
    lng,
    resources: { [lng]: { translation: await loadStrings(lng) } },
  });
  expect(counts.map((count) => t('scan.pieces', { count, number: count }))).toEqual(expected);
});

test('English words every code that the server sends', () => {
  const codes = {
    errors: ErrorCode.options,
    'garments.category': CATEGORIES,
    'garments.type': GARMENT_TYPES,
    'garments.color': COLORS,
    'garments.pattern': PATTERNS,
    'garments.occasion': Occasion.options,
    'garments.season': Season.options,
    'garments.style': StyleTag.options,
  };
  const keys = Object.entries(codes).flatMap(([section, names]) => names.map((name) => `${section}.${name}`));
  expect(Object.keys(placeholdersByKey(english))).toEqual(expect.arrayContaining(keys));
});

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  test("has English's keys and placeholders, and its own plural forms", async () => {
    expect(placeholdersByKey(await loadStrings(language))).toEqual(expectedOf(language));
  });

  test('leaves no sentence empty or in English', async () => {
    const source = new Map(flatten(english));
    const isSentence = (text: string) =>
      text
        .replace(/{{.*?}}/g, '')
        .trim()
        .split(' ').length > 3;
    const untranslated = flatten(await loadStrings(language)).filter(
      ([key, text]) => !text || (isSentence(text) && text === source.get(key)),
    );
    expect(untranslated).toEqual([]);
  });
});
