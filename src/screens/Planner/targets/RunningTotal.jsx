import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Chip, Fill, Row } from '../../../components/index.js';
import { TOUCH, colours, space } from '../../../constants/theme.js';
import { useFormat } from '../../../store/format.js';
import { ShareBar } from '../../../components/crops/ShareBar.jsx';

/** The targets against the land. Its height is steady, so no slider moves under the thumb. */
export function RunningTotal({ crops, targetHa, landHa, excessHa, onFit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const balance = excessHa > 0 ? 'over' : excessHa < 0 ? 'under' : 'even';

  return (
    <View style={styles.total}>
      <Row style={styles.figures}>
        <Fill>
          <AppText kind="label">
            {t('planner.total', { total: format.areaNumber(targetHa), land: format.area(landHa) })}
          </AppText>
          <AppText kind="caption" colour={excessHa ? colours.amber : colours.muted}>
            {t(`planner.balance.${balance}`, { area: format.area(Math.abs(excessHa)) })}
          </AppText>
        </Fill>
        {!!excessHa && targetHa > 0 && (
          <Chip tone="caution" label={t('planner.fit')} onPress={onFit} />
        )}
      </Row>
      <ShareBar areas={crops} totalHa={Math.max(landHa, targetHa) || 1} height={10} />
    </View>
  );
}

const styles = StyleSheet.create({ total: { gap: space.sm }, figures: { minHeight: TOUCH } });
