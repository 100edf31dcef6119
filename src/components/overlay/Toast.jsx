import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, colours, radii, shadows, space } from '../../constants/theme.js';
import { AppText } from '../AppText.jsx';
import { IconButton } from '../IconButton.jsx';
import { Row } from '../Row.jsx';
import { useAnnouncement } from '../useAnnouncement.js';
import { hideToast, useFeedback } from './feedback.js';

const SHOWN_MS = 3500;
// Above the tab bar and a floating button.
const LIFT = 144;

export function Toast() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const toast = useFeedback((state) => state.toast);
  useAnnouncement(toast?.text);

  useEffect(() => {
    if (!toast) return;
    const timer = toast.fault ? undefined : setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      style={[
        styles.stage,
        toast.fault ? styles.tappable : styles.passive,
        { bottom: insets.bottom + LIFT },
      ]}
    >
      <Row
        role={toast.fault ? 'alert' : 'status'}
        style={[styles.toast, toast.fault && styles.fault]}
      >
        <AppText kind="label" colour={colours.white} style={styles.text}>
          {toast.text}
        </AppText>
        {toast.fault && (
          <IconButton
            icon="close"
            colour={colours.white}
            label={t('common.dismiss')}
            onPress={hideToast}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    justifyContent: 'center',
  },
  passive: { pointerEvents: 'none' },
  tappable: { pointerEvents: 'box-none' },
  toast: {
    flexShrink: 1,
    maxWidth: CONTENT_WIDTH,
    gap: 0,
    borderRadius: radii.card,
    backgroundColor: colours.forestLight,
    boxShadow: shadows.raised,
  },
  fault: { backgroundColor: colours.red },
  text: { flexShrink: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
});
