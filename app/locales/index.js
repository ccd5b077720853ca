import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import downloads from 'locales/en/downloads.json';
import common from 'locales/en/common.json';
import map from 'locales/en/map.json';
import trails from 'locales/en/trails.json';
import trees from 'locales/en/trees.json';
import trip from 'locales/en/trip.json';

export function initializeLocales() {
  i18next.use(initReactI18next).init({
    lng: 'en',
    resources: { en: { translation: { ...common, ...downloads, ...map, ...trails, ...trees, ...trip } } },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false }
  });
}
