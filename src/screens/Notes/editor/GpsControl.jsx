import { useTranslation } from 'react-i18next';
import { AppText, Button, Chip, Fill, Notice, Row, attempt } from '../../../components/index.js';
import { errorText } from '../../../utils/errorText.js';

/** "My location", or why it is not there. `gps` comes from `useGpsFix`. */
export function GpsControl({ gps }) {
  const { t } = useTranslation();
  if (!gps.permission) return null;

  if (gps.permission === 'denied')
    return (
      <Row>
        <Fill>
          <AppText kind="small" muted>
            {t('notes.locationOff')}
          </AppText>
        </Fill>
        <Chip label={t('notes.allowLocation')} onPress={() => attempt(gps.allow)} />
      </Row>
    );

  return (
    <>
      <Button
        kind="second"
        icon="locate"
        label={t('notes.myLocation')}
        busy={gps.busy}
        onPress={gps.locate}
      />
      {gps.error && <Notice tone="fault" text={errorText(gps.error, 'notes')} />}
    </>
  );
}
