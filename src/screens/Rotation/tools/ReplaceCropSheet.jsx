import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CropField } from '../../../components/crops/index.js';
import { replaceCrop } from '../../../domain/grid/quickEdits.js';
import { useToday } from '../../../store/today.js';
import { QuickEditSheet } from './QuickEditSheet.jsx';
import { YearsField, useChosenYears } from './YearsField.jsx';

export function ReplaceCropSheet(grid) {
  const { t } = useTranslation();
  const today = useToday();
  const [crop, setCrop] = useState(null);
  const [by, setBy] = useState(null);
  const [years, toggleYear] = useChosenYears(1);

  return (
    <QuickEditSheet
      {...grid}
      title={t('rotation.replaceCrop')}
      cells={crop && by ? replaceCrop(grid.rows, { crop, by, years, today }) : []}
    >
      <CropField required label={t('rotation.replaceThis')} value={crop} onChange={setCrop} />
      <CropField required label={t('rotation.replaceWith')} value={by} onChange={setBy} />
      <YearsField label={t('rotation.inSeasons')} chosen={years} onPress={toggleYear} />
    </QuickEditSheet>
  );
}
