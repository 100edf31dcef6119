import { StyleSheet } from 'react-native';
import { colours, radii, space } from '../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Fill, Row } from './Row.jsx';

/** A few figures side by side: `[{ value, label }]`. */
export function StatStrip({ stats }) {
  return (
    <Row style={styles.strip}>
      {stats.map(({ value, label }) => (
        <Fill key={label} accessible role="group" aria-label={`${label}: ${value}`}>
          <AppText kind="heading" centred>
            {value}
          </AppText>
          <AppText kind="caption" muted centred>
            {label}
          </AppText>
        </Fill>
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
