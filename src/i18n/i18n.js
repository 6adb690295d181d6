import { createInstance } from 'i18next';

import { resources } from './resources';

const DEFAULT_LANGUAGE = 'en';
const TRADITIONAL_CHINESE_REGIONS = ['TW', 'HK', 'MO'];

export const LANGUAGES = [
  { id: 'en', name: 'English' },
  { id: 'zh-Hans', name: '简体中文' },
  { id: 'zh-Hant', name: '繁體中文' },
  { id: 'es', name: 'Español' },
  { id: 'ja', name: '日本語' },
  { id: 'ko', name: '한국어' },
  { id: 'de', name: 'Deutsch' },
];

export const i18n = createInstance();

i18n.init({
  resources,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  // Strings are never rendered as HTML.
  interpolation: { escapeValue: false },
});

/** Returns a `t` function fixed to `language`, for code outside React. */
export function getTranslator(language) {
  return i18n.getFixedT(language);
}

function getLanguageId({ languageCode, scriptCode, countryCode }) {
  if (languageCode !== 'zh') {
    return languageCode;
  }
  const regionScript = TRADITIONAL_CHINESE_REGIONS.includes(countryCode)
    ? 'Hant'
    : 'Hans';
  return `zh-${scriptCode ?? regionScript}`;
}

/** Returns the first supported language of `deviceLocales`, or English. */
export function findLanguage(deviceLocales) {
  return (
    deviceLocales.map(getLanguageId).find(id => id in resources) ??
    DEFAULT_LANGUAGE
  );
}
