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
  test("has English's keys and placeholders", async () => {
    expect(placeholdersByKey(await loadStrings(language))).toEqual(placeholdersByKey(english));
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
