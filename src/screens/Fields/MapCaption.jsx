import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Icon, Row } from '../../components/index.js';
import { TOUCH, colours, radii, space } from '../../constants/theme.js';

/** A line over the top of a map, clear of its buttons. Taps pass through it. */
export function MapCaption({ icon, busy, text }) {
  return (
    <View style={styles.corner}>
      <Row style={styles.caption}>
        {busy ? (
          <ActivityIndicator aria-hidden color={colours.lime} />
        ) : (
          <Icon name={icon} size={16} colour={colours.lime} />
        )}
        <AppText
          kind="tag"
          aria-live="polite"
          colour={colours.white}
          maxFontSizeMultiplier={1.4}
          style={styles.text}
        >
          {text}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: TOUCH + space.lg,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  caption: {
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: colours.forest,
    opacity: 0.9,
  },
  text: { flexShrink: 1 },
});
