import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cropIn } from '../../domain/grid/cells.js';
import { setDates } from '../../domain/grid/quickEdits.js';
import { isAutumnSown } from '../../domain/rotation/index.js';
import { datesProblem, seasonForEntry } from '../../domain/seasons/index.js';
import { useFormat } from '../../store/format.js';
import { useRotationEdits } from '../../store/rotation/edits.js';
import { usePreferences } from '../../store/rotation/farm.js';
import { useToday } from '../../store/today.js';
import { Button, DateField, Notice, Page, Sheet, confirmDiscard, useAction } from '../index.js';

/** A season's sowing and harvest dates. `onSaved` gets the year that the entry ends up in. */
export function DatesSheet({ row, season, onSaved, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const preferences = usePreferences();
  const { setCells, replacedBy } = useRotationEdits();
  const [sowingDate, setSowingDate] = useState(season.sowingDate);
  const [harvestDate, setHarvestDate] = useState(season.harvestDate);

  const year = seasonForEntry(season.year, sowingDate);
  const problem = datesProblem({ year, sowingDate, harvestDate });
  const errorOf = (kind) =>
    problem?.startsWith(kind) && t(`crops.dateProblems.${problem}`, { year });
  const replaced = replacedBy(season);
  const displaced = cropIn(row.seasons, year);

  const [save, saving] = useAction(async () => {
    await setCells(setDates(season, { sowingDate, harvestDate }, { replaced, today }));
    onClose();
    onSaved(year);
  });

  async function close() {
    const unchanged = sowingDate === season.sowingDate && harvestDate === season.harvestDate;
    if (unchanged || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={`${format.crop(season.crop)} · ${year}`}
      subtitle={row.field.name}
      onClose={close}
      footer={<Button label={t('common.save')} busy={saving} disabled={!!problem} onPress={save} />}
    >
      <Page>
        <DateField
          label={t('crops.sowingDate')}
          value={sowingDate}
          startAt={isAutumnSown(season.crop, preferences) ? `${year - 1}-09-15` : `${year}-04-01`}
          error={errorOf('sown')}
          onChange={setSowingDate}
        />
        {year !== season.year && (
          <Notice
            tone="caution"
            text={[
              t('crops.movesOn', { year }),
              replaced?.crop &&
                t('crops.givesBack', { year: season.year, name: format.crop(replaced.crop) }),
              displaced &&
                displaced !== season.crop &&
                t('crops.displaces', { name: format.crop(displaced) }),
            ]
              .filter(Boolean)
              .join(' ')}
          />
        )}
        <DateField
          label={t('crops.harvestDate')}
          value={harvestDate}
          startAt={`${year}-08-01`}
          error={errorOf('harvest')}
          onChange={setHarvestDate}
        />
      </Page>
    </Sheet>
  );
}
