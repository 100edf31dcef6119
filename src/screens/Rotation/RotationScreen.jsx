import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/index.js';

export function RotationScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Rotation')} />;
}
