import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/index.js';
import { useOnline } from '../../store/context.js';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return <Notice strip tone="caution" icon="cloud-offline-outline" text={t('common.offline')} />;
}
