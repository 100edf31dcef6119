import { LIMITS } from '@fieldturn/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Chip, Fill, Row, useAnnouncement } from '../../../components/index.js';
import { space, tones } from '../../../constants/theme.js';
import { sumBy } from '../../../domain/collect.js';
import { TANGLED } from '../../../domain/fields/sketch.js';
import { useFormat } from '../../../store/format.js';
import { useSettings } from '../../../store/settings.js';

const WITHOUT_AREA = ['too-few-points', ...TANGLED];

/** The live area, why the boundary cannot be saved yet, and Undo. */
export function SketchStatus({ drawing: { sketch, problem, areaHa, changed, undo } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { areaUnit } = useSettings();
  const { colour, wash } =
    tones[!problem ? 'good' : problem === 'too-few-points' ? 'neutral' : 'fault'];

  const points = t('fields.draw.points', { count: sumBy(sketch.rings, (ring) => ring.length) });
  const reason =
    problem &&
    t(`fields.errors.${problem}`, {
      min: format.areaNumber(LIMITS.minAreaHa, areaUnit === 'ha' ? 1 : 2),
      max: format.area(LIMITS.maxAreaHa),
      limit: format.number(LIMITS.boundaryPoints),
    });
  const hasArea = !WITHOUT_AREA.includes(problem);
  useAnnouncement(reason);

  return (
    <Row style={[styles.status, { backgroundColor: wash }]}>
      <Fill testID="sketch-status">
        <AppText kind={hasArea ? 'title' : 'strong'} colour={problem && colour}>
          {hasArea ? format.area(areaHa, 2) : reason}
        </AppText>
        {!TANGLED.includes(problem) && (
          <AppText kind="small" colour={colour}>
            {(hasArea && reason) || points}
          </AppText>
        )}
      </Fill>
      <Chip icon="arrow-undo" label={t('fields.draw.undo')} disabled={!changed} onPress={undo} />
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: 64, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
