import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { fr } from './fr';
import { pt } from './pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  resources: { en: { translation: en }, pt: { translation: pt }, fr: { translation: fr } },
  lng: 'en',
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});
