import { useLocales } from 'expo-localization';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceLanguage, i18n } from '../locales/index.js';

/** Keeps the app in the chosen language, or the device's. Gives `t` and the language in force. */
export function useLanguage(chosen) {
  const locales = useLocales();
  const wanted = chosen ?? deviceLanguage(locales);
  const { t } = useTranslation();
  useEffect(() => {
    if (i18n.language !== wanted) i18n.changeLanguage(wanted);
  }, [wanted]);
  return { t, language: i18n.language };
}
