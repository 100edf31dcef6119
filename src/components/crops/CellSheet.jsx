import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme.js';
import { seasonIn } from '../../domain/grid/cells.js';
import { findingsIfGrown } from '../../domain/rotation/index.js';
import { useFormat } from '../../store/format.js';
import { useRotationEdits } from '../../store/rotation/edits.js';
import { usePreferences } from '../../store/rotation/farm.js';
import { useGridRow } from '../../store/rotation/rows.js';
import { findingBrief } from '../../utils/rotationText.js';
import { AppText, Sheet, attempt } from '../index.js';
import { CropList } from './CropList.jsx';
import { CropRulesSheet } from './CropRulesSheet.jsx';
import { CurrentCrop } from './CurrentCrop.jsx';
import { DatesSheet } from './DatesSheet.jsx';
import { SeasonStrip } from './SeasonStrip.jsx';
import { Suggestions } from './Suggestions.jsx';

const EARLIER_SEASONS = [3, 2, 1, 0];

/** Everything about one field in one season. A pick is saved at once, and closes the sheet. */
export function CellSheet({ fieldId, year: openedYear, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const preferences = usePreferences();
  const row = useGridRow(fieldId);
  const { setCells } = useRotationEdits();
  const [year, setYear] = useState(openedYear);
  const [rulesCrop, setRulesCrop] = useState(null);
  const [editingDates, setEditingDates] = useState(false);
  if (!row) return null;

  const season = seasonIn(row.seasons, year);
  const save = (changes) => attempt(() => setCells([{ fieldId, year, ...changes }]));

  function pick(crop) {
    onClose();
    save({ crop });
  }

  function describe(crop) {
    const [worst] = findingsIfGrown(fieldId, row.seasons, year, crop, preferences);
    return (
      worst && {
        note: findingBrief(worst, format),
        tone: worst.level === 'warning' ? 'fault' : 'caution',
      }
    );
  }

  const header = (
    <View style={styles.header}>
      <SeasonStrip
        row={row}
        years={EARLIER_SEASONS.map((back) => Math.max(year, openedYear) - back)}
        markedYear={year}
        onPress={setYear}
      />
      {!!season?.crop && (
        <CurrentCrop
          row={row}
          season={season}
          onRules={setRulesCrop}
          onDates={() => setEditingDates(true)}
          onPlanned={(isPlan) => save({ isPlan })}
          onClear={() => pick(null)}
        />
      )}
      <Suggestions
        fieldId={fieldId}
        year={year}
        present={season?.crop}
        onPick={pick}
        onRules={setRulesCrop}
      />
      <AppText kind="strong" role="heading">
        {t('crops.all')}
      </AppText>
    </View>
  );

  return (
    <>
      <Sheet
        tall
        title={`${row.field.name} · ${year}`}
        subtitle={t('crops.cellSubtitle', { area: format.area(row.field.areaHa), year })}
        onClose={onClose}
      >
        <CropList header={header} describe={describe} onPick={pick} onRules={setRulesCrop} />
      </Sheet>
      {!!rulesCrop && (
        <CropRulesSheet crop={rulesCrop} field={row.field} onClose={() => setRulesCrop(null)} />
      )}
      {editingDates && !!season?.crop && (
        <DatesSheet
          row={row}
          season={season}
          onSaved={setYear}
          onClose={() => setEditingDates(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: space.sm, marginBottom: space.sm } });
