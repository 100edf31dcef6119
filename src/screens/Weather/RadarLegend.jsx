import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../components/index.js';
import { TOUCH, radii } from '../../constants/theme.js';
import { RADAR_COLOURS } from '../../domain/weather/index.js';

export function RadarLegend() {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('weather.map.legend')} style={styles.legend}>
      <AppText kind="caption">{t('weather.map.light')}</AppText>
      <View style={styles.scale}>
        {RADAR_COLOURS.map((backgroundColor) => (
          <View key={backgroundColor} style={[styles.band, { backgroundColor }]} />
        ))}
      </View>
      <AppText kind="caption">{t('weather.map.heavy')}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { minHeight: TOUCH },
  scale: { flexDirection: 'row', overflow: 'hidden', borderRadius: radii.pill },
  band: { width: 16, height: 10 },
});
