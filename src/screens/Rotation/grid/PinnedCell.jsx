import { Animated, StyleSheet } from 'react-native';
import { colours } from '../../../constants/theme.js';

/** The first column's box, which the seasons slide under. */
export const PinnedCell = ({ width, pin, children }) => (
  <Animated.View style={[styles.cell, { width }, pin]}>{children}</Animated.View>
);

const styles = StyleSheet.create({
  cell: {
    zIndex: 1,
    justifyContent: 'center',
    paddingLeft: 10,
    paddingRight: 2,
    backgroundColor: colours.white,
  },
});
