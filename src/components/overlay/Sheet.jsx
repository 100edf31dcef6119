import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { centredColumn, colours, radii, space } from '../../constants/theme.js';
import { AppText } from '../AppText.jsx';
import { IconButton } from '../IconButton.jsx';
import { Fill, Row } from '../Row.jsx';
import { Overlay } from './Overlay.jsx';
import { Scrim } from './Scrim.jsx';

const PULL_TO_CLOSE = 90;
const SLIDE = { duration: 140 };

function SheetPanel({ title, subtitle, tall, footer, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(48);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withTiming(0, SLIDE)), [drop]);

  const pull = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      drop.set(withTiming(0, SLIDE));
      if (translationY > PULL_TO_CLOSE) onClose();
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.stage, { paddingTop: insets.top + space.md }]}
    >
      <Scrim onPress={onClose} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.panel, tall && styles.tall, { paddingBottom: insets.bottom }, slide]}
      >
        <GestureDetector gesture={pull}>
          <View collapsable={false}>
            <View style={styles.grip} />
            <Row style={styles.header}>
              <Fill>
                <AppText kind="title" role="heading">
                  {title}
                </AppText>
                {!!subtitle && (
                  <AppText kind="small" muted>
                    {subtitle}
                  </AppText>
                )}
              </Fill>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Row>
          </View>
        </GestureDetector>
        {children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet, open while mounted. Its child should scroll; `tall` keeps its height steady. */
export const Sheet = (props) => (
  <Overlay onClose={props.onClose}>
    <SheetPanel {...props} />
  </Overlay>
);

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  panel: {
    flexShrink: 1,
    ...centredColumn,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colours.page,
  },
  tall: { height: 760 },
  grip: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colours.outline,
  },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.xs },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
});
