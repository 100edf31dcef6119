import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Chip, Notice, Row } from '../../../components/index.js';
import { colours, space } from '../../../constants/theme.js';
import { useFormat } from '../../../store/format.js';
import { zoneAreaText } from './figures.js';

const LARGEST_SHOWN = 6;

/** The area of a scene's problem zones, and a way to each of the largest. */
export function ProblemZones({ field, scene: { zones, problemAreaHa }, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!problemAreaHa) return <Notice icon="checkmark-circle-outline" text={t('ndvi.noZones')} />;

  const share = problemAreaHa / field.areaHa;
  const percent = share < 0.01 ? `<${format.percent(0.01)}` : format.percent(share);

  return (
    <View style={styles.zones}>
      <View>
        <AppText kind="strong">
          {t('ndvi.zones', { area: zoneAreaText(format, problemAreaHa) })}
        </AppText>
        <AppText kind="small" muted>
          {t('ndvi.zonesText', { percent })}
        </AppText>
      </View>
      <Row wrap>
        {zones.slice(0, LARGEST_SHOWN).map((zone, i) => {
          const area = zoneAreaText(format, zone.areaHa);
          return (
            <Chip
              key={i}
              icon="locate"
              label={area}
              aria-label={t('ndvi.showZone', { area })}
              onPress={() => onPress(zone)}
            />
          );
        })}
        {zones.length > LARGEST_SHOWN && (
          <AppText kind="small" muted>
            {t('ndvi.smallerZones', { number: zones.length - LARGEST_SHOWN })}
          </AppText>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  zones: { gap: space.sm, paddingTop: space.md, borderTopWidth: 1, borderColor: colours.line },
});
