import type { Language, Translate } from '@outfit/contract';
import { english, loadStrings } from '@outfit/contract/locales';
import { createInstance } from 'i18next';

const i18n = createInstance();
void i18n.init({
  fallbackLng: 'en',
  load: 'currentOnly',
  resources: { en: { translation: english } },
  interpolation: { escapeValue: false },
  initAsync: false,
});

/** Words keys in one language, or in English where it lacks them. */
export async function translatorFor(language: Language): Promise<Translate> {
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', await loadStrings(language));
  }
  return (key, values) => i18n.t(key, { ...values, lng: language });
}
