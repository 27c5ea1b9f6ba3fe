import { z } from 'zod';

/** Each language under its own name. */
export const LANGUAGE_NAMES = {
  ar: 'العربية',
  bg: 'Български',
  bn: 'বাংলা',
  ca: 'Català',
  cs: 'Čeština',
  da: 'Dansk',
  de: 'Deutsch',
  el: 'Ελληνικά',
  en: 'English',
  es: 'Español',
  et: 'Eesti',
  fa: 'فارسی',
  fi: 'Suomi',
  fil: 'Filipino',
  fr: 'Français',
  he: 'עברית',
  hi: 'हिन्दी',
  hr: 'Hrvatski',
  hu: 'Magyar',
  id: 'Bahasa Indonesia',
  it: 'Italiano',
  ja: '日本語',
  ko: '한국어',
  lt: 'Lietuvių',
  ms: 'Bahasa Melayu',
  nb: 'Norsk bokmål',
  nl: 'Nederlands',
  pl: 'Polski',
  'pt-BR': 'Português (Brasil)',
  'pt-PT': 'Português (Portugal)',
  ro: 'Română',
  ru: 'Русский',
  sk: 'Slovenčina',
  sl: 'Slovenščina',
  sr: 'Српски',
  sv: 'Svenska',
  sw: 'Kiswahili',
  ta: 'தமிழ்',
  th: 'ไทย',
  tr: 'Türkçe',
  uk: 'Українська',
  ur: 'اردو',
  vi: 'Tiếng Việt',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
} as const;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as (keyof typeof LANGUAGE_NAMES)[];
export const Language = z.enum(LANGUAGES);
export type Language = z.infer<typeof Language>;

export const isRightToLeft = (language: Language): boolean => ['ar', 'fa', 'he', 'ur'].includes(language);

/** Codes that some systems still report for a language we have. */
const ALIASES: Record<string, Language> = { no: 'nb', nn: 'nb', iw: 'he', in: 'id', tl: 'fil' };

function languageOfTag(tag: string): Language | undefined {
  const [base = '', ...rest] = tag.toLowerCase().split(/[-_]/);
  const has = (...subtags: string[]): boolean => subtags.some((subtag) => rest.includes(subtag));
  if (base === 'zh') return !has('hans') && has('hant', 'tw', 'hk', 'mo') ? 'zh-Hant' : 'zh-Hans';
  if (base === 'pt') return rest.length === 0 || has('br') ? 'pt-BR' : 'pt-PT';
  return Language.safeParse(ALIASES[base] ?? base).data;
}

/** The first of these BCP 47 tags that we speak, or English. */
export const closestLanguage = (tags: readonly string[]): Language =>
  tags.map(languageOfTag).find(Boolean) ?? 'en';

/** What a caller may send: any BCP 47 tag, such as `de-AT`. */
export const LanguageTag = z
  .string()
  .max(35)
  .transform((tag) => closestLanguage([tag]));
