import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '../types';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}

// Hermes has no Intl.PluralRules. For a language without a region, i18next then
// uses `_one` for 1 and `_other` for the rest, which suits English and Hindi.
void i18next.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

/** Each language under its own name, for a picker. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  hi: 'हिन्दी',
};

export function getLanguage(): Language {
  return i18next.language === 'hi' ? 'hi' : 'en';
}

/** Takes any language tag; one that the app does not have gives English. */
export function applyLanguage(locale: string) {
  const language: Language = /^hi([-_]|$)/.test(locale) ? 'hi' : 'en';
  if (language !== i18next.language) {
    void i18next.changeLanguage(language);
  }
}
