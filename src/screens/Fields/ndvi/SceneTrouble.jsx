import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../components/index.js';
import { useFormat } from '../../../store/format.js';

/** Says why a scene's picture is missing, if it is. */
export function SceneTrouble({ scene }) {
  const { t } = useTranslation();
  const date = useFormat().date(scene.date);
  if (scene.state === 'online-only')
    return <Notice icon="cloud-offline-outline" text={t('ndvi.notOnDevice', { date })} />;
  if (scene.state !== 'failed') return null;
  return (
    <Notice tone="fault" text={t('ndvi.notLoaded', { date })}>
      <Button kind="second" label={t('common.retry')} onPress={scene.retry} />
    </Notice>
  );
}
