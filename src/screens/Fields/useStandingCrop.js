import { useTranslation } from 'react-i18next';
import { standingYear } from '../../domain/fields/cropEntry.js';
import { seasonIn } from '../../domain/grid/cells.js';
import { isPlanned, yearOf } from '../../domain/seasons/index.js';
import { useFieldSeasons } from '../../store/rotation/farm.js';
import { useFormat } from '../../store/format.js';

/** The season in the ground, with its crop in words as `cropText` if it has one. */
export function useStandingCrop(fieldId, today) {
  const { t } = useTranslation();
  const format = useFormat();
  const seasons = useFieldSeasons(fieldId);
  const year = standingYear(seasons, today);
  const season = seasonIn(seasons, year);
  if (!season?.crop) return { year };

  const name = format.crop(season.crop);
  const planned = year === yearOf(today) && isPlanned(season, today);
  return { ...season, cropText: planned ? t('fields.planned', { name }) : name };
}
