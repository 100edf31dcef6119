import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { i18n } from '../locales/index.js';
import { confirm } from './overlay/feedback.js';

export const confirmDiscard = () =>
  confirm({
    title: i18n.t('common.discardTitle'),
    text: i18n.t('common.discardText'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.keepEditing'),
    danger: true,
  });

/** Asks before a screen with unsaved work is left. Call the result first to leave after saving. */
export function useLeaveGuard(unsaved, onDiscard) {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (!released.current) {
      if (!(await confirmDiscard())) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    released.current = true;
  };
}
