import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from 'locales/en.json';

export function initializeLocales() {
  i18next.use(initReactI18next).init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false }
  });
}
