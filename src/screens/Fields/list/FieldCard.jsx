import { ndviColour } from '@fieldturn/contract';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Fill } from '../../../components/index.js';
import { space } from '../../../constants/theme.js';
import { useFormat } from '../../../store/format.js';
import { FieldOutline } from '../FieldOutline.jsx';
import { ndviText } from '../ndvi/figures.js';
import { useStandingCrop } from '../useStandingCrop.js';

export const FieldCard = memo(function FieldCard({ field, latest, today }) {
  const { t } = useTranslation();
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
        <AppText kind="strong" numberOfLines={2}>
          {field.name}
        </AppText>
        <AppText kind="small" muted numberOfLines={2}>
          {[format.area(field.areaHa), cropText].filter(Boolean).join(' · ')}
        </AppText>
      </Fill>
      <View style={styles.latest}>
        {latest && (
          <AppText kind="caption" muted>
            NDVI <AppText kind="heading">{ndviText(format, latest.meanNdvi)}</AppText>
          </AppText>
        )}
        <AppText kind="caption" muted>
          {latest ? format.date(latest.date) : t('ndvi.none')}
        </AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: space.sm, padding: 10 },
  latest: { maxWidth: '40%', alignItems: 'flex-end' },
});
