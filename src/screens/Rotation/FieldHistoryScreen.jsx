import { LIMITS } from '@fieldturn/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CellSheet, CropSwatch, seasonText } from '../../components/crops/index.js';
import {
  AppText,
  Button,
  Card,
  Chip,
  FormField,
  Icon,
  ListRow,
  Notice,
  Page,
  Row,
  Screen,
  attempt,
} from '../../components/index.js';
import { colours } from '../../constants/theme.js';
import { seasonIn } from '../../domain/grid/cells.js';
import { gridYears } from '../../domain/seasons/index.js';
import { useFormat } from '../../store/format.js';
import { useRotationEdits } from '../../store/rotation/edits.js';
import { usePreferences } from '../../store/rotation/farm.js';
import { ruledOutChoice } from '../../store/rotation/preferences.js';
import { useGridRow } from '../../store/rotation/rows.js';
import { useToday } from '../../store/today.js';
import { UndoButtons } from './GridActions.jsx';

const EARLIER_STEP = 3;

function RuledOutCrops({ fieldId }) {
  const { t } = useTranslation();
  const format = useFormat();
  const crops = usePreferences().ruledOut[fieldId];
  const { setPreference } = useRotationEdits();
  if (!crops) return null;
  return (
    <FormField label={t('rotation.ruledOut')}>
      <Row wrap>
        {crops.map((crop) => (
          <Chip
            key={crop}
            icon="close"
            label={format.crop(crop)}
            aria-label={t('rotation.removeNamed', { name: format.crop(crop) })}
            onPress={() => attempt(() => setPreference(ruledOutChoice(fieldId, crop, false)))}
          />
        ))}
      </Row>
    </FormField>
  );
}

function History({ row: { field, seasons, warned } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [reach, setReach] = useState(Infinity);
  const [openYear, setOpenYear] = useState(null);

  const known = [
    ...gridYears(today),
    ...seasons.filter((season) => season.crop).map((season) => season.year),
  ];
  const [first, last] = [Math.min(reach, ...known), Math.max(...known)];
  const years = Array.from({ length: last - first + 1 }, (_, i) => last - i);

  return (
    <Page>
      <RuledOutCrops fieldId={field.id} />
      <Card flush>
        {years.map((year) => {
          const season = seasonIn(seasons, year);
          return (
            <ListRow
              key={year}
              leading={
                <>
                  <AppText kind="strong" style={{ fontVariant: ['tabular-nums'] }}>
                    {year}
                  </AppText>
                  <CropSwatch crop={season?.crop} size={28} />
                </>
              }
              title={season?.crop ? format.crop(season.crop) : t('common.notSet')}
              detail={season?.crop && seasonText(season, today, format)}
              onPress={() => setOpenYear(year)}
            >
              {warned.includes(year) && <Icon name="warning" colour={colours.alert} />}
            </ListRow>
          );
        })}
      </Card>
      <Button
        kind="second"
        label={t('rotation.earlierSeasons')}
        disabled={first <= LIMITS.firstYear}
        onPress={() => setReach(Math.max(LIMITS.firstYear, first - EARLIER_STEP))}
      />
      {!!openYear && (
        <CellSheet fieldId={field.id} year={openYear} onClose={() => setOpenYear(null)} />
      )}
    </Page>
  );
}

export function FieldHistoryScreen({ route }) {
  const { t } = useTranslation();
  const row = useGridRow(route.params.fieldId);
  return (
    <Screen title={row?.field.name ?? t('crops.rotation')} actions={<UndoButtons />}>
      {row ? <History row={row} /> : <Notice strip text={t('common.errors.field-gone')} />}
    </Screen>
  );
}
