import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card } from '../../../components/index.js';
import { daysBefore } from '../../../domain/fields/scenes.js';
import { useFieldSeasons } from '../../../store/rotation/farm.js';
import { useFormat } from '../../../store/format.js';
import { useToday } from '../../../store/today.js';
import { CurveChart } from './CurveChart.jsx';
import { ndviText } from './figures.js';

// A year holds the whole season of any crop, whenever it was sown.
const DAYS_SHOWN = 365;

/** The field's mean NDVI on its usable `scenes`, with its sowings and harvests marked. */
export function SeasonCurve({ fieldId, scenes, date, onPick }) {
  const { t } = useTranslation();
  const format = useFormat();
  const to = useToday();
  const seasons = useFieldSeasons(fieldId);
  const from = daysBefore(to, DAYS_SHOWN);
  const isShown = (item) => item.date >= from && item.date <= to;

  const points = scenes.filter(isShown);
  if (points.length < 2) return null;

  const peak = points.reduce((a, b) => (b.meanNdvi > a.meanNdvi ? b : a));
  const summary = t('ndvi.peak', {
    value: ndviText(format, peak.meanNdvi),
    date: format.date(peak.date),
  });
  const events = seasons.flatMap(({ sowingDate, harvestDate }) => [
    { date: sowingDate, label: t('ndvi.sowing'), line: 0 },
    { date: harvestDate, label: t('ndvi.harvest'), line: 1 },
  ]);

  return (
    <Card>
      <View>
        <AppText kind="heading" role="heading">
          {t('ndvi.curve')}
        </AppText>
        <AppText kind="small" muted>
          {summary}
        </AppText>
      </View>
      <CurveChart
        label={t('ndvi.curve')}
        span={[from, to]}
        points={points}
        events={events.filter(isShown)}
        date={date}
        onPick={onPick}
      />
    </Card>
  );
}
