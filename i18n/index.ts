import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as de from './de';
import * as en from './en';
import type { Translation } from './types';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Maps a BCP 47 tag such as `de-AT` to a supported language; the fallback is English. */
export function resolveLanguage(languageTag: string | null | undefined): Language {
  return LANGUAGES.find((language) => languageTag?.startsWith(language)) ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: {
    en: { translation: { ...en } },
    de: { translation: { ...de } satisfies Translation<typeof en> },
  },
  // React renders interpolated values as text. Code that builds HTML escapes them itself.
  interpolation: { escapeValue: false },
});
