// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { FALLBACK_LANGUAGE, selectLanguageTag, type Language } from './languages';
import { en, type Translations } from './locales/en';
import { fr } from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

export const RESOURCES: Record<Language, { translation: Translations }> = {
  en: { translation: en },
  fr: { translation: fr },
};

export function createI18n(languageTags: string[]): i18n {
  const instance = createInstance();
  instance.init({
    lng: selectLanguageTag(languageTags),
    fallbackLng: FALLBACK_LANGUAGE,
    resources: RESOURCES,
    initAsync: false,
    // React draws strings as text, and the PDF builder escapes its own.
    interpolation: { escapeValue: false },
  });
  return instance;
}
