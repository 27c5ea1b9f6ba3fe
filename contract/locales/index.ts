import type { Language } from '../src/languages';
import english from './en.json';

export { english };

export interface Strings {
  [key: string]: string | Strings;
}

// Written out, since bundlers follow only literal paths. Each language is its own download on the web.
const LOADERS: Partial<Record<Language, () => Promise<{ default: Strings }>>> = {
  en: async () => ({ default: english }),
  ar: () => import('./ar.json'),
  ca: () => import('./ca.json'),
  de: () => import('./de.json'),
  es: () => import('./es.json'),
  fr: () => import('./fr.json'),
  it: () => import('./it.json'),
  nl: () => import('./nl.json'),
  pl: () => import('./pl.json'),
  'pt-BR': () => import('./pt-BR.json'),
  'pt-PT': () => import('./pt-PT.json'),
  ro: () => import('./ro.json'),
  ru: () => import('./ru.json'),
  sv: () => import('./sv.json'),
  uk: () => import('./uk.json'),
};

export const loadStrings = async (language: Language): Promise<Strings> =>
  (await LOADERS[language]?.())?.default ?? english;
