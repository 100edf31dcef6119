import { isUsableScene } from '@fieldturn/contract';
import { useTranslation } from 'react-i18next';
import { Button, Notice, useAction } from '../../../components/index.js';
import { useOnline } from '../../../store/context.js';

const LOOKS = {
  offline: { icon: 'cloud-offline-outline' },
  waiting: { icon: 'cloud-upload-outline' },
  preparing: { icon: 'hourglass-outline' },
  failed: { tone: 'fault' },
  'all-cloudy': { icon: 'cloud', tone: 'caution' },
};

function situationOf({ status, scenes, loading }, online) {
  if (loading) return null;
  if (status === 'failed' || status === 'not-set-up') return status;
  if (!online && !scenes.length) return 'offline';
  if (online && status !== 'ready') return status;
  if (!scenes.length) return 'none';
  return scenes.some(isUsableScene) ? null : 'all-cloudy';
}

/** Says why a field has no NDVI to show, or not all of it yet. */
export function ImageryStatus({ imagery }) {
  const { t } = useTranslation();
  const situation = situationOf(imagery, useOnline());
  const [retry, retrying] = useAction(imagery.retry);
  if (!situation) return null;

  return (
    <Notice text={t(`ndvi.status.${situation}`)} {...LOOKS[situation]}>
      {situation === 'failed' && (
        <Button kind="second" label={t('common.retry')} busy={retrying} onPress={retry} />
      )}
    </Notice>
  );
}
