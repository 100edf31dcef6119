import { Pressable, StyleSheet } from 'react-native';
import { colours } from '../../constants/theme.js';

export const Scrim = ({ onPress }) => (
  <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.scrim} />
);

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colours.scrim,
  },
});
