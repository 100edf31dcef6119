import { useTranslation } from 'react-i18next';
import { isPlanned, yearOf } from '../../domain/seasons/index.js';
import { useFormat } from '../../store/format.js';
import { useToday } from '../../store/today.js';
import { AppText, Card, Chip, Fill, IconButton, Row } from '../index.js';
import { CropSwatch } from './CropSwatch.jsx';
import { Findings } from './Findings.jsx';
import { seasonText } from './seasonText.js';

/** The crop that a cell holds, and what can be done with it. */
export function CurrentCrop({ row, season, onRules, onDates, onPlanned, onClear }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const name = format.crop(season.crop);
  const planned = isPlanned(season, today);
  // In any other year, or once its sowing date has passed, the calendar decides.
  const userDecides =
    season.year === yearOf(today) && isPlanned({ ...season, isPlan: true }, today);

  return (
    <Card>
      <Row>
        <CropSwatch crop={season.crop} size={32} />
        <Fill>
          <AppText kind="strong">{name}</AppText>
          <AppText kind="caption" muted>
            {seasonText(season, today, format)}
          </AppText>
        </Fill>
        <IconButton
          icon="options-outline"
          size={20}
          label={t('crops.rulesOf', { name })}
          onPress={() => onRules(season.crop)}
        />
      </Row>
      <Findings row={row} season={season} />
      <Row wrap>
        {userDecides && (
          <Chip
            label={t(planned ? 'crops.markSown' : 'crops.markPlan')}
            onPress={() => onPlanned(!planned)}
          />
        )}
        <Chip icon="calendar-outline" label={t('crops.dates')} onPress={onDates} />
        <Chip icon="close" label={t('crops.clear')} onPress={onClear} />
      </Row>
    </Card>
  );
}
