// Hermes lacks Intl.PluralRules, which i18next reads during initialization.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './translations/en';
import * as es from './translations/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const NATIVE_LANGUAGE_NAMES = { en: 'English', es: 'Español' };

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: { ...en } }, es: { translation: { ...es } } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React renders strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});
