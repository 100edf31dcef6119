import { ndviColour } from '@fieldturn/contract';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Fill } from '../../../components/index.js';
import { space } from '../../../constants/theme.js';
import { daysBefore } from '../../../domain/fields/scenes.js';
import { useFormat } from '../../../store/format.js';
import { FieldOutline } from '../FieldOutline.jsx';
import { ndviText } from '../ndvi/figures.js';
import { useStandingCrop } from '../useStandingCrop.js';

// Further back than this, a date without its year could be taken for a recent one.
const RECENT_DAYS = 270;

function LatestScene({ latest, today }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!latest)
    return (
      <AppText kind="caption" muted style={styles.none}>
        {t('ndvi.none')}
      </AppText>
    );

  const dateText = latest.date > daysBefore(today, RECENT_DAYS) ? format.dayMonth : format.date;
  return (
    <View style={styles.latest}>
      <AppText kind="caption" muted>
        NDVI
      </AppText>
      <AppText kind="heading">{ndviText(format, latest.meanNdvi)}</AppText>
      <AppText kind="caption" muted>
        {dateText(latest.date)}
      </AppText>
    </View>
  );
}

export const FieldCard = memo(function FieldCard({ field, latest, today }) {
  const navigation = useNavigation();
  const format = useFormat();
  const { cropText } = useStandingCrop(field.id, today);

  return (
    <Card
      testID="field-card"
      onPress={() => navigation.navigate('FieldDetail', { fieldId: field.id })}
      style={styles.card}
    >
      <FieldOutline
        boundary={field.boundary}
        fill={latest ? ndviColour(latest.meanNdvi) : undefined}
      />
      <Fill>
        <AppText kind="strong">{field.name}</AppText>
        <AppText kind="small" muted numberOfLines={2}>
          {[format.area(field.areaHa), cropText].filter(Boolean).join(' · ')}
        </AppText>
      </Fill>
      <LatestScene latest={latest} today={today} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: space.sm, padding: 10 },
  none: { maxWidth: '20%', textAlign: 'right' },
  latest: { maxWidth: '40%', alignItems: 'flex-end' },
});
