import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  CheckRow,
  Fill,
  IconButton,
  Row,
} from '../../../components/index.js';
import { applySequence, rotatedRows } from '../../../domain/grid/quickEdits.js';
import { useServices } from '../../../store/context.js';
import { useFormat } from '../../../store/format.js';
import { usePreferences } from '../../../store/rotation/farm.js';
import { useGridRows } from '../../../store/rotation/rows.js';
import { QuickEditSheet } from './QuickEditSheet.jsx';
import { SequenceEditor } from './SequenceEditor.jsx';
import { YearsField, useChosenYears } from './YearsField.jsx';

export function SequencesSheet(grid) {
  const { t } = useTranslation();
  const format = useFormat();
  const { newId } = useServices();
  const preferences = usePreferences();
  const allRows = useGridRows();
  const { sequences } = preferences;
  const [chosenKey, choose] = useState(Object.keys(sequences)[0]);
  const [editedKey, edit] = useState(null);
  const [years, toggleYear] = useChosenYears(0);

  const { byField } = grid.selection;
  const crops = sequences[chosenKey];
  const rows = byField
    ? allRows.filter((row) => byField.get(row.field.id)?.length)
    : rotatedRows(grid.rows, years, preferences);
  const cells = crops
    ? applySequence(rows, { crops, yearsOf: (id) => byField?.get(id) ?? years, preferences })
    : [];

  return (
    <>
      <QuickEditSheet {...grid} title={t('rotation.sequences')} cells={cells}>
        <AppText kind="small" muted>
          {t('rotation.sequencesText')} {!byField && t('rotation.sequencesSkip')}
        </AppText>
        {Object.entries(sequences).map(([key, sequence]) => {
          const name = sequence.map(format.crop).join(' → ');
          return (
            <Card flush key={key}>
              <Row>
                <Fill>
                  <CheckRow
                    radio
                    title={name}
                    checked={key === chosenKey}
                    onPress={() => choose(key)}
                  />
                </Fill>
                <IconButton
                  icon="create-outline"
                  size={20}
                  label={t('rotation.editNamed', { name })}
                  onPress={() => edit(key)}
                />
              </Row>
            </Card>
          );
        })}
        <Button
          kind="second"
          icon="add"
          label={t('rotation.newSequence')}
          onPress={() => edit(newId())}
        />
        {!byField && (
          <YearsField label={t('rotation.inSeasons')} chosen={years} onPress={toggleYear} />
        )}
      </QuickEditSheet>
      {!!editedKey && (
        <SequenceEditor
          sequenceKey={editedKey}
          saved={sequences[editedKey]}
          onSaved={() => choose(editedKey)}
          onClose={() => edit(null)}
        />
      )}
    </>
  );
}
