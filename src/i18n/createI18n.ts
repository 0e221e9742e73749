import { createInstance, type i18n } from 'i18next';

import { de } from './de';
import { en } from './en';
import { fr } from './fr';
import { ja } from './ja';
import type { Language } from './languages';

export const TRANSLATIONS = { en, ja, fr, de };

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // React Native renders plain text, so HTML escaping would corrupt names such as O'Neill.
    interpolation: { escapeValue: false },
  });
  return instance;
}
