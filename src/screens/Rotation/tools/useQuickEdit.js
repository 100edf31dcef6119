import { useTranslation } from 'react-i18next';
import { showToast, useAction } from '../../../components/index.js';
import { useRotationEdits } from '../../../store/rotation/edits.js';

/** `[apply, busy]`: saves cells as one undo step and says how many changed. */
export function useQuickEdit(onDone) {
  const { t } = useTranslation();
  const { setCells } = useRotationEdits();
  return useAction(async (cells) => {
    const count = await setCells(cells);
    onDone();
    showToast(t('rotation.changed', { count }));
  });
}
