import { StyleSheet, View } from 'react-native';
import { colours, radii, shadows, space } from '../constants/theme.js';
import { Touchable } from './Touchable.jsx';

/** `flush` drops the padding, for a card of list rows. */
export function Card({ flush, style, ...props }) {
  const Surface = props.onPress ? Touchable : View;
  return <Surface style={[styles.card, !flush && styles.padded, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colours.white, boxShadow: shadows.card },
  padded: { padding: space.lg, gap: space.md },
});
