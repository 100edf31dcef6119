import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../store/format.js';
import { useSettings } from '../../store/settings.js';
import { createWeatherFormat } from './weatherFormat.js';

export function useWeatherFormat() {
  const { t } = useTranslation();
  const format = useFormat();
  const { tempUnit } = useSettings();
  return useMemo(() => createWeatherFormat({ format, tempUnit, t }), [format, tempUnit, t]);
}
