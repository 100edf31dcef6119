import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../components/index.js';
import { useFormat } from '../../store/format.js';

const LATEST_CROPS = 2;

/** Asks which of the account's fields an entry of the file is. */
export function TargetSheet({ entry, fields, onPick, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, status, boundary, crops, fieldIds, candidateIds } = entry;

  const optionsWhere = (fits) =>
    fields
      .filter(({ id }) => candidateIds.includes(id) === fits)
      .map((field) => ({ value: field.id, title: field.name, detail: format.area(field.areaHa) }));
  const fitting = optionsWhere(true);
  const options = [
    ...fitting,
    fitting.length > 1 && {
      value: candidateIds.join(),
      icon: 'copy-outline',
      title: t('exchange.target.all'),
      detail: fitting.map((option) => option.title).join(', '),
    },
    boundary && { value: 'new', icon: 'add-circle-outline', title: t('exchange.target.new') },
    { value: 'left-out', icon: 'remove-circle-outline', title: t('exchange.target.skip') },
    ...optionsWhere(false),
  ].filter(Boolean);

  // The latest crops tell two rows of one name apart.
  const latest = Object.entries(crops)
    .slice(-LATEST_CROPS)
    .map(([year, crop]) => `${year}: ${format.crop(crop)}`);

  function pick(value) {
    if (value === 'new') onPick({ isNew: true });
    else onPick({ fieldIds: value === 'left-out' ? [] : value.split(',') });
  }

  return (
    <ChoiceSheet
      title={name}
      subtitle={latest.join(' · ')}
      options={options}
      value={fieldIds.join() || status}
      onPick={pick}
      onClose={onClose}
    />
  );
}
