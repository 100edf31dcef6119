import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/index.js';

export function NotesScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Notes')} />;
}
