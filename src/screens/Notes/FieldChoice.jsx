import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../components/index.js';
import { useSortedFields } from '../../store/format.js';

/** Picks a field's id, null for no field, or one of the options put `first`. */
export function FieldChoice({ first = [], ...sheet }) {
  const { t } = useTranslation();
  const fields = useSortedFields().map(({ id, name }) => ({ value: id, title: name }));
  return (
    <ChoiceSheet
      options={[...first, { value: null, title: t('notes.noField') }, ...fields]}
      {...sheet}
    />
  );
}
