import i18next, { type i18n as I18n } from 'i18next';
// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import type { Locale } from '../api/generated/endpoints';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language is named in itself, so that a user can find theirs. */
export const LANGUAGE_NAMES: Record<Locale, string> = { en: 'English', es: 'Español' };

export function resolveLocale(languageCode: string): Locale {
  return languageCode === 'es' ? 'es' : 'en';
}

export function createI18n(): I18n {
  const instance = i18next.createInstance();
  instance.init({
    resources: { en: { translation: en }, es: { translation: es } },
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders text as text.
    interpolation: { escapeValue: false },
  });
  return instance;
}
