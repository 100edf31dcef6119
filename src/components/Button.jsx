import { ActivityIndicator, StyleSheet } from 'react-native';
import { colours, radii, space } from '../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

const LABEL_COLOURS = {
  main: colours.forest,
  second: colours.forest,
  quiet: colours.green,
  danger: colours.red,
};

export function Button({ label, icon, kind = 'main', busy, disabled, style, ...props }) {
  const colour = LABEL_COLOURS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colour} />
      ) : (
        icon && <Icon name={icon} colour={colour} />
      )}
      <AppText kind="strong" centred colour={colour} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
  main: { backgroundColor: colours.lime },
  second: { backgroundColor: colours.white, borderWidth: 1, borderColor: colours.outline },
  danger: { backgroundColor: colours.redWash },
});
