import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { CONTENT_WIDTH, colours, radii, space } from '../../constants/theme.js';
import { cellsOf } from '../../domain/grid/cells.js';
import { useToday } from '../../store/today.js';
import { AppText, useWidth } from '../index.js';
import { SeasonCells } from './SeasonCells.jsx';

/** A few seasons of one field under their years, as wide as there is room. */
export function SeasonStrip({ row, years, markedYear, onPress }) {
  const today = useToday();
  const screen = useWindowDimensions();
  const [width, onLayout] = useWidth(Math.min(screen.width, CONTENT_WIDTH) - 2 * space.lg);
  return (
    <View onLayout={onLayout} style={styles.strip}>
      <View style={styles.years}>
        {years.map((year) => (
          <View key={year} style={styles.year}>
            <AppText
              kind="tag"
              muted={year !== markedYear}
              maxFontSizeMultiplier={1.2}
              style={year === markedYear && styles.marked}
            >
              {year}
            </AppText>
          </View>
        ))}
      </View>
      <SeasonCells
        name={row.field.name}
        cells={cellsOf(row, years, today)}
        cellWidth={width / years.length}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { overflow: 'hidden' },
  years: { flexDirection: 'row' },
  year: { flex: 1, alignItems: 'center' },
  marked: {
    paddingHorizontal: 6,
    borderRadius: radii.cell,
    overflow: 'hidden',
    backgroundColor: colours.lime,
  },
});
