import { StyleSheet, Text } from 'react-native';
import { colours, type } from '../constants/theme.js';

/** `kind` names a size of the theme's type. */
export function AppText({ kind = 'body', muted, colour, centred, style, ...props }) {
  return (
    <Text
      style={[
        kinds[kind],
        muted ? styles.muted : styles.plain,
        colour && { color: colour },
        centred && styles.centred,
        style,
      ]}
      {...props}
    />
  );
}

const kinds = StyleSheet.create(type);
const styles = StyleSheet.create({
  plain: { color: colours.text },
  muted: { color: colours.muted },
  centred: { textAlign: 'center' },
});
