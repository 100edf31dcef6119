import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme.js';

/** Children side by side, on more lines if they `wrap`. */
export const Row = ({ wrap, style, ...props }) => (
  <View style={[styles.row, wrap && styles.wrap, style]} {...props} />
);

/** Takes the room that is left. */
export const Fill = ({ style, ...props }) => <View style={[styles.fill, style]} {...props} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
