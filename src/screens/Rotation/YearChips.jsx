import { StyleSheet } from 'react-native';
import { Chip, Row } from '../../components/index.js';
import { space } from '../../constants/theme.js';
import { gridYears } from '../../domain/seasons/index.js';
import { useToday } from '../../store/today.js';

/** The grid's six years on one line. `chosen` lists the selected ones. */
export function YearChips({ label, chosen, onPress }) {
  return (
    <Row wrap role="group" aria-label={label} style={styles.row}>
      {gridYears(useToday()).map((year) => (
        <Chip
          key={year}
          label={year}
          selected={chosen.includes(year)}
          onPress={() => onPress(year)}
          style={styles.chip}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs },
  chip: { flexGrow: 1, paddingHorizontal: space.xs },
});
