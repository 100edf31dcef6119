import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/index.js';

export function WeatherScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Weather')} />;
}
