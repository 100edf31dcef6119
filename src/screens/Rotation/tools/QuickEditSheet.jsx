import { useTranslation } from 'react-i18next';
import { Button, Page, Sheet } from '../../../components/index.js';
import { useQuickEdit } from './useQuickEdit.js';

/** A form over the rows in view, whose button says how many `cells` it will change. */
export function QuickEditSheet({ title, cells, rows, filtered, selection, onClose, children }) {
  const { t } = useTranslation();
  const [apply, busy] = useQuickEdit(() => {
    selection.end();
    onClose();
  });
  const scope = selection.active
    ? t('rotation.selected', { total: selection.cells.length })
    : t(filtered ? 'rotation.fieldsShown' : 'rotation.allFields', { total: rows.length });
  const label = cells.length
    ? t('rotation.change', { count: cells.length })
    : t('rotation.nothingToChange');

  return (
    <Sheet
      title={title}
      subtitle={scope}
      onClose={onClose}
      footer={
        <Button label={label} busy={busy} disabled={!cells.length} onPress={() => apply(cells)} />
      }
    >
      <Page>{children}</Page>
    </Sheet>
  );
}
