import { useTranslation } from 'react-i18next';
import { Chip, Notice } from '../../../components/index.js';
import { cropIn } from '../../../domain/grid/cells.js';
import { useFormat } from '../../../store/format.js';

/** Says what an autumn sowing date does to both seasons, before it is saved. */
export function SeasonMove({ form, to }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { year, crop, alsoGrown } = form.values;
  const harvested = form.initialValues.crop;
  const displaced = cropIn(form.seasons, to);
  const isAnother = (other) => !!other && other !== crop;

  const sentences = [
    t('crops.movesOn', { year: to }),
    isAnother(displaced) && t('crops.displaces', { name: format.crop(displaced) }),
    isAnother(harvested) && t('fields.seasonKeeps', { year, name: format.crop(harvested) }),
  ];

  return (
    <Notice tone="caution" text={sentences.filter(Boolean).join(' ')}>
      {harvested === crop && (
        <Chip
          icon={alsoGrown ? 'checkbox' : 'square-outline'}
          label={t('fields.alsoGrown', { year })}
          selected={alsoGrown}
          onPress={() => form.setFieldValue('alsoGrown', !alsoGrown)}
        />
      )}
    </Notice>
  );
}
