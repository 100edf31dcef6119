import { useTranslation } from 'react-i18next';
import { HeaderButton, attempt } from '../../components/index.js';
import { useUndo } from '../../store/rotation/edits.js';

export function UndoButtons() {
  const { t } = useTranslation();
  const { undo, redo, canUndo, canRedo } = useUndo();
  return (
    <>
      <HeaderButton
        icon="arrow-undo"
        label={t('rotation.undo')}
        disabled={!canUndo}
        onPress={() => attempt(undo)}
      />
      <HeaderButton
        icon="arrow-redo"
        label={t('rotation.redo')}
        disabled={!canRedo}
        onPress={() => attempt(redo)}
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
