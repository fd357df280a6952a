// Hermes has no Intl.PluralRules, which i18next needs for the three Romanian plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';
import * as ro from './ro';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ro;
  }
}

/** Each export of `ro/index.ts` and `en/index.ts` is one namespace. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { ro: { ...ro }, en: { ...en } },
  lng: 'ro',
  fallbackLng: 'ro',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
