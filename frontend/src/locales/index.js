// Hermes has no Intl.PluralRules, which i18next needs for the Polish and Russian plural forms.
import 'intl-pluralrules';
import { DEFAULT_LANGUAGE, LANGUAGES, SHARED_TRANSLATIONS } from '@kwitek/common';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import * as pl from './pl';
import * as ru from './ru';

export function getDeviceLanguage() {
  const [{ languageCode }] = getLocales();
  return LANGUAGES.includes(languageCode) ? languageCode : DEFAULT_LANGUAGE;
}

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {
    en: { translation: { ...SHARED_TRANSLATIONS.en, ...en } },
    pl: { translation: { ...SHARED_TRANSLATIONS.pl, ...pl } },
    ru: { translation: { ...SHARED_TRANSLATIONS.ru, ...ru } },
  },
  lng: getDeviceLanguage(),
  fallbackLng: DEFAULT_LANGUAGE,
  interpolation: { escapeValue: false },
});

export default i18n;
