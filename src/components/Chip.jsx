import { StyleSheet } from 'react-native';
import { TOUCH, colours, radii, space, tones } from '../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

const PLAIN = { colour: colours.text, wash: colours.white, border: colours.outline };
const SELECTED = { colour: colours.lime, wash: colours.forest };

/** A pill to tap. Given `selected`, true or false, it reads out as a checkbox. */
export function Chip({ label, icon, selected, tone, style, ...props }) {
  const { colour, wash, border = wash } = selected ? SELECTED : (tones[tone] ?? PLAIN);
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={[styles.chip, { backgroundColor: wash, borderColor: border }, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} colour={colour} />}
      <AppText kind="label" colour={colour} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
