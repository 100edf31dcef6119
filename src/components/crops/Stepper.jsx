import { useTranslation } from 'react-i18next';
import { AppText, Fill, IconButton, Row, useAnnouncement } from '../index.js';

export function Stepper({ label, detail, value, text = value, min, max, onChange }) {
  const { t } = useTranslation();
  useAnnouncement(`${label}: ${text}`);
  return (
    <Row>
      <Fill>
        <AppText>{label}</AppText>
        <AppText kind="small" muted>
          {detail}
        </AppText>
      </Fill>
      <IconButton
        icon="remove-circle-outline"
        size={30}
        label={t('crops.less', { name: label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText kind="heading" testID="stepper-value">
        {text}
      </AppText>
      <IconButton
        icon="add-circle-outline"
        size={30}
        label={t('crops.more', { name: label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
