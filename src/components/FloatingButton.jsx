import { StyleSheet } from 'react-native';
import { colours, radii, shadows, space } from '../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

/** The padding that keeps a list's last row clear of the button. */
export const FLOATING_CLEARANCE = 88;

/** A screen's main action: round, or a pill when its label is `shown`. */
export function FloatingButton({ icon = 'add', label, shown, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, shown && styles.pill]}>
      <Icon name={icon} size={shown ? 20 : 30} />
      {shown && <AppText kind="strong">{label}</AppText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    minWidth: 56,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colours.lime,
    boxShadow: shadows.raised,
  },
  pill: { paddingHorizontal: 20 },
});
