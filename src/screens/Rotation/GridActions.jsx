import { useTranslation } from 'react-i18next';
import { HeaderButton, attempt, showToast } from '../../components/index.js';
import { useRecords } from '../../store/context.js';
import { useUndo } from '../../store/rotation/edits.js';

export function UndoButtons() {
  const { t } = useTranslation();
  const { undo, redo, canUndo, canRedo } = useUndo();
  const fields = useRecords((state) => state.fields);

  // What a step changes may be off screen.
  const take = (step) =>
    attempt(async () => {
      const cells = await step();
      if (!cells.length) return;
      const [{ fieldId, year }] = cells;
      const text = t('rotation.changed', { count: cells.length });
      showToast(cells.length > 1 ? text : `${text}: ${fields.get(fieldId).name} · ${year}`);
    });

  return (
    <>
      <HeaderButton
        icon="arrow-undo"
        label={t('rotation.undo')}
        disabled={!canUndo}
        onPress={() => take(undo)}
      />
      <HeaderButton
        icon="arrow-redo"
        label={t('rotation.redo')}
        disabled={!canRedo}
        onPress={() => take(redo)}
      />
    </>
  );
}

export function GridActions({ onMap, onMenu }) {
  const { t } = useTranslation();
  return (
    <>
      <UndoButtons />
      <HeaderButton icon="map-outline" label={t('rotation.cropMap')} onPress={onMap} />
      <HeaderButton icon="ellipsis-vertical" label={t('rotation.more')} onPress={onMenu} />
    </>
  );
}
