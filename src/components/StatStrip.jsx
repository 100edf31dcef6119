import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { colours, radii, space } from '../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Row } from './Row.jsx';

const LONGEST_WORD = 84;

/** A few figures side by side: `[{ value, label }]`. */
export function StatStrip({ stats }) {
  const size = { flexGrow: 1, flexBasis: LONGEST_WORD * useWindowDimensions().fontScale };
  return (
    <Row wrap style={styles.strip}>
      {stats.map(({ value, label }) => (
        <View key={label} style={size} accessible role="group" aria-label={`${label}: ${value}`}>
          <AppText kind="heading" centred>
            {value}
          </AppText>
          <AppText kind="caption" muted centred>
            {label}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignItems: 'flex-start',
    padding: space.md,
    borderRadius: radii.card,
    backgroundColor: colours.greenWash,
  },
});
