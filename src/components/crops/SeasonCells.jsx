import { Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { colours, fonts } from '../../constants/theme.js';
import { useFormat } from '../../store/format.js';
import { CellShape } from './CellShape.jsx';
import { cellSpeech } from './cellSpeech.js';

const SHORT_NAMES_BELOW = 66;
const GAP = { x: 2, y: 4 };

/** A row's height and font size. They follow the system's text size as far as cells allow. */
export function useCellSize() {
  const scale = Math.min(1.35, Math.max(1, useWindowDimensions().fontScale));
  return { height: Math.round(58 * scale), fontSize: 12 * scale };
}

/**
 * One row of the grid. `cells` are `{ year, crop, planned, warning, selected }`, and `name` is the
 * field's, for screen readers. `onPress` and `onLongPress` get the year. A row that is only
 * scrolling past draws its `glimpsedYears` alone, and takes no taps.
 */
export function SeasonCells({ name, cells, cellWidth, glimpsedYears, onPress, onLongPress }) {
  const format = useFormat();
  const { height, fontSize } = useCellSize();
  const nameOf = cellWidth < SHORT_NAMES_BELOW ? format.cropShort : format.crop;
  const size = { width: cellWidth * cells.length, height };
  const boxAt = (i) => ({
    x: i * cellWidth + GAP.x,
    y: GAP.y,
    width: cellWidth - 2 * GAP.x,
    height: height - 2 * GAP.y,
  });

  function target(cell) {
    const label = `${name}, ${cell.year}, ${cellSpeech(cell, format)}`;
    if (!onPress)
      return (
        <View key={cell.year} accessible role="img" aria-label={label} style={styles.target} />
      );
    return (
      <Pressable
        key={cell.year}
        role={cell.selected === undefined ? 'button' : 'checkbox'}
        aria-checked={cell.selected}
        aria-label={label}
        onPress={() => onPress(cell.year)}
        onLongPress={onLongPress && (() => onLongPress(cell.year))}
        style={targetStyle}
      />
    );
  }

  return (
    <View style={[styles.row, size]}>
      <Svg aria-hidden {...size} style={styles.drawing}>
        <G fontFamily={fonts.medium} fill={colours.text} textAnchor="middle">
          {cells.map(
            ({ year, ...cell }, i) =>
              (!glimpsedYears || glimpsedYears.includes(year)) && (
                <CellShape
                  key={year}
                  {...cell}
                  text={cell.crop && nameOf(cell.crop)}
                  {...boxAt(i)}
                  fontSize={fontSize}
                  editable={!!onPress}
                />
              ),
          )}
        </G>
      </Svg>
      {!glimpsedYears && cells.map(target)}
    </View>
  );
}

const targetStyle = ({ pressed }) => (pressed ? styles.pressed : styles.target);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  drawing: { position: 'absolute' },
  target: { flex: 1 },
  pressed: { flex: 1, backgroundColor: colours.white, opacity: 0.45 },
});
