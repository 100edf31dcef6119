import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CheckRow } from '../../../components/index.js';
import { copySeason } from '../../../domain/grid/quickEdits.js';
import { yearOf } from '../../../domain/seasons/index.js';
import { useToday } from '../../../store/today.js';
import { QuickEditSheet } from './QuickEditSheet.jsx';
import { YearsField } from './YearsField.jsx';

export function CopySeasonSheet(grid) {
  const { t } = useTranslation();
  const thisYear = yearOf(useToday());
  const [from, setFrom] = useState(thisYear);
  const [to, setTo] = useState(thisYear + 1);
  const [overwrite, setOverwrite] = useState(false);

  return (
    <QuickEditSheet
      {...grid}
      title={t('rotation.copySeason')}
      cells={copySeason(grid.rows, { from, to, overwrite })}
    >
      <YearsField label={t('rotation.copyFrom')} chosen={[from]} onPress={setFrom} />
      <YearsField label={t('rotation.copyTo')} chosen={[to]} onPress={setTo} />
      <Card flush>
        <CheckRow
          title={t('rotation.overwrite')}
          checked={overwrite}
          onPress={() => setOverwrite(!overwrite)}
        />
      </Card>
    </QuickEditSheet>
  );
}
