import type { Language } from '../src/languages';
import english from './en';

export { english };

export interface Strings {
  [key: string]: string | Strings;
}

// Written out, since bundlers follow only literal paths. Each language is its own download on the web.
const LOADERS: Partial<Record<Language, () => Promise<{ default: Strings }>>> = {
  ar: () => import('./ar'),
};

export const loadStrings = async (language: Language): Promise<Strings> =>
  (await LOADERS[language]?.())?.default ?? english;
