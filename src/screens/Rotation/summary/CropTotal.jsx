import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CropSwatch } from '../../../components/crops/index.js';
import { AppText, Fill, Row } from '../../../components/index.js';
import { useFormat } from '../../../store/format.js';

const SAME_WITHIN_HA = 0.005;

export function CropTotal({ crop, areaHa, share, targetHa, changeHa }) {
  const { t } = useTranslation();
  const format = useFormat();
  const trend = Math.abs(changeHa) < SAME_WITHIN_HA ? 'same' : changeHa > 0 ? 'more' : 'less';

  return (
    <Row accessible role="group">
      <CropSwatch crop={crop} />
      <Fill>
        <AppText kind="label">{format.crop(crop)}</AppText>
        {changeHa !== null && (
          <AppText kind="caption" muted>
            {t(`rotation.trend.${trend}`, { area: format.area(Math.abs(changeHa)) })}
          </AppText>
        )}
      </Fill>
      <View style={styles.figures}>
        <AppText kind="label">
          {format.area(areaHa)} · {format.percent(share)}
        </AppText>
        {targetHa !== null && (
          <AppText kind="caption" muted>
            {t('rotation.target', { area: format.area(targetHa) })}
          </AppText>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end' } });
