// Hermes has no Intl.PluralRules, and i18next looks for it when it starts.
import 'intl-pluralrules';
import { LANGUAGES } from '@fieldturn/contract';
import { createInstance } from 'i18next';
import * as bg from './bg/index.js';
import * as cs from './cs/index.js';
import * as en from './en/index.js';
import * as ro from './ro/index.js';

export const TRANSLATIONS = { en, bg, cs, ro };
export const LANGUAGE_NAMES = { en: 'English', bg: 'Български', cs: 'Čeština', ro: 'Română' };

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: Object.fromEntries(
    LANGUAGES.map((code) => [code, { translation: { ...TRANSLATIONS[code] } }]),
  ),
  // Strings are drawn as text. What builds markup escapes them itself.
  interpolation: { escapeValue: false },
});

/** The first of the device's languages that the app speaks. */
export const deviceLanguage = (locales) =>
  locales.map((locale) => locale.languageCode).find((code) => LANGUAGES.includes(code)) ?? 'en';
