import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './locales/en';
import { es } from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export type AppLanguage = 'en' | 'es';

export const NAMESPACES = Object.keys(en) as (keyof typeof en)[];

/** The phone's language if the app is translated into it, otherwise English. */
export function getSystemLanguage(): AppLanguage {
  return new Intl.DateTimeFormat().resolvedOptions().locale.startsWith('es') ? 'es' : 'en';
}

export const i18n = i18next.use(initReactI18next);

void i18n.init({
  resources: { en, es },
  lng: getSystemLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
