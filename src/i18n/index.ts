// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import type { Language } from '../domain/catalog';
import { en } from '../locales/en';
import { ko } from '../locales/ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  i18n.init({
    resources: { en: { translation: en }, ko: { translation: ko } },
    lng: language,
    initAsync: false,
    // React Native renders strings as text, so they need no HTML escaping.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
