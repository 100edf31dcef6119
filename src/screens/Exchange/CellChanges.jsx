import { useTranslation } from 'react-i18next';
import { CropSwatch } from '../../components/crops/index.js';
import { CheckRow, ListRow } from '../../components/index.js';
import { useFormat } from '../../store/format.js';
import { PreviewList } from './PreviewList.jsx';

function CellList({ fields, ...list }) {
  const format = useFormat();

  function renderRow({ entry, fieldId, year, crop, before }) {
    const name = fieldId ? fields.find((field) => field.id === fieldId).name : entry.newName;
    const crops = [before, crop].filter(Boolean).map(format.crop);
    return (
      <ListRow
        leading={<CropSwatch crop={crop} />}
        title={name}
        detail={`${year}: ${crops.join(' → ')}`}
      />
    );
  }

  return <PreviewList renderRow={renderRow} {...list} />;
}

export function CellChanges({ plan }) {
  const { t } = useTranslation();
  return (
    <CellList title={t('exchange.changes')} tone="good" fields={plan.fields} items={plan.changes} />
  );
}

export function CellConflicts({ plan, overwrite, onOverwrite }) {
  const { t } = useTranslation();
  return (
    <CellList
      title={t('exchange.conflicts.title')}
      text={t('exchange.conflicts.text')}
      tone="caution"
      fields={plan.fields}
      items={plan.conflicts}
    >
      <CheckRow
        checked={overwrite}
        title={t('exchange.conflicts.overwrite')}
        onPress={() => onOverwrite(!overwrite)}
      />
    </CellList>
  );
}
