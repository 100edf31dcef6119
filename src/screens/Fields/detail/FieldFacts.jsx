import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CropSwatch } from '../../../components/crops/index.js';
import { AppText, Fill, Row } from '../../../components/index.js';
import { colours, space } from '../../../constants/theme.js';
import { useFormat } from '../../../store/format.js';
import { useToday } from '../../../store/today.js';
import { useStandingCrop } from '../useStandingCrop.js';

export function FieldFacts({ field }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { year, crop, cropText, sowingDate } = useStandingCrop(field.id, useToday());
  const sowing = sowingDate && t('crops.sowingOn', { date: format.date(sowingDate) });

  return (
    <Row testID="field-facts" style={styles.facts}>
      <CropSwatch crop={crop} size={28} />
      <Fill>
        <AppText kind="label">{cropText ?? t('crops.none')}</AppText>
        <AppText kind="caption" muted>
          {[t('fields.season', { year }), sowing].filter(Boolean).join(' · ')}
        </AppText>
      </Fill>
      <AppText kind="strong">{format.area(field.areaHa)}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { paddingHorizontal: space.md, paddingVertical: space.sm, backgroundColor: colours.white },
});
