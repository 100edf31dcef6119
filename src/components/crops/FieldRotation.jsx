import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { gridYears, yearOf } from '../../domain/seasons/index.js';
import { useGridRow } from '../../store/rotation/rows.js';
import { useToday } from '../../store/today.js';
import { AppText, Button, Card } from '../index.js';
import { CellSheet } from './CellSheet.jsx';
import { SeasonStrip } from './SeasonStrip.jsx';

/** A titled card with one field's six seasons. A tap edits one. */
export function FieldRotation({ fieldId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const row = useGridRow(fieldId);
  const [openYear, setOpenYear] = useState(null);
  if (!row) return null;
  const years = gridYears(today);

  return (
    <Card>
      <AppText kind="heading" role="heading">
        {t('crops.rotation')}
      </AppText>
      {[years.slice(0, 3), years.slice(3)].map((line) => (
        <SeasonStrip
          key={line[0]}
          row={row}
          years={line}
          markedYear={yearOf(today)}
          onPress={setOpenYear}
        />
      ))}
      <Button
        kind="second"
        icon="time-outline"
        label={t('crops.wholeHistory')}
        onPress={() => navigation.navigate('FieldHistory', { fieldId })}
      />
      {!!openYear && (
        <CellSheet fieldId={fieldId} year={openYear} onClose={() => setOpenYear(null)} />
      )}
    </Card>
  );
}
