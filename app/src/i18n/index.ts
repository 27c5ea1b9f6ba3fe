import { closestLanguage, isRightToLeft, type Language } from '@outfit/contract';
import { english, loadStrings } from '@outfit/contract/locales';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { applyDirection } from './direction';

export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  load: 'currentOnly',
  resources: { en: { translation: english } },
  interpolation: { escapeValue: false },
  initAsync: false,
});

export const deviceLanguage = (): Language =>
  closestLanguage(getLocales().map((locale) => locale.languageTag));

export const currentLanguage = (): Language => i18n.language as Language;

let latestRequest: Language | undefined;

/** Shows the app in this language, or in the device's when there is none. */
export async function showLanguage(chosen?: Language | null): Promise<void> {
  const language = chosen ?? deviceLanguage();
  latestRequest = language;
  if (!i18n.hasResourceBundle(language, 'translation')) {
    // The web app fetches a language when it is first used; offline, it stays in the present one.
    const strings = await loadStrings(language).catch(() => undefined);
    if (!strings || latestRequest !== language) return;
    i18n.addResourceBundle(language, 'translation', strings);
  }
  await i18n.changeLanguage(language);
  await applyDirection(language);
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function useRightToLeft(): boolean {
  return isRightToLeft(useLanguage());
}
