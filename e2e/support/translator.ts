import { createInstance } from 'i18next';
import type { TFunction } from 'i18next';
import { resources } from '../../src/locales/resources';

export type Language = keyof typeof resources;

export type Translator = TFunction;

/** Returns `t` over the app's own locale files, with the app's interpolation. */
export function createTranslator(language: Language): Promise<Translator> {
  return createInstance().init({
    resources,
    lng: language,
    interpolation: { escapeValue: false },
  });
}
