// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import type { Language } from '@pertinho/shared';
import { createInstance } from 'i18next';
import { english } from './en';
import { portuguese, type Translations } from './pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'pt-BR',
  fallbackLng: 'pt-BR',
  resources: { 'pt-BR': { translation: portuguese }, en: { translation: english } },
  initAsync: false,
  showSupportNotice: false,
  // The text is never rendered as HTML.
  interpolation: { escapeValue: false },
});

/** Returns the app's language for a device whose ISO 639 language is `languageCode`. */
export function selectLanguage(languageCode: string | null | undefined): Language {
  return languageCode === 'en' ? 'en' : 'pt-BR';
}

export function getLanguage(): Language {
  return selectLanguage(i18n.language);
}
