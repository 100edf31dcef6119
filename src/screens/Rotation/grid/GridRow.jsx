import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SeasonCells } from '../../../components/crops/index.js';
import { AppText, Touchable } from '../../../components/index.js';
import { colours } from '../../../constants/theme.js';
import { cellsOf } from '../../../domain/grid/cells.js';
import { useFormat } from '../../../store/format.js';
import { useIsPassing } from './motion.js';
import { PinnedCell } from './PinnedCell.jsx';

export const GridRow = memo(function GridRow({
  row,
  selectedYears,
  layout,
  taps,
  pin,
  yearsOnScreen,
  motion,
}) {
  const format = useFormat();
  const passing = useIsPassing(motion);
  const { id, name, areaHa } = row.field;
  const cells = cellsOf(row, layout.years, layout.today);

  return (
    <View style={[styles.row, { height: layout.rowHeight }]}>
      <PinnedCell width={layout.nameWidth} pin={pin}>
        <Touchable
          onPress={() => taps.name(id, yearsOnScreen())}
          onLongPress={() => taps.hold(id, yearsOnScreen())}
          style={styles.name}
        >
          <AppText
            kind={layout.wide ? 'label' : 'tag'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.35}
          >
            {name}
          </AppText>
          <AppText kind="caption" muted numberOfLines={1} maxFontSizeMultiplier={1.35}>
            {format.area(areaHa)}
          </AppText>
        </Touchable>
      </PinnedCell>
      <SeasonCells
        name={name}
        cells={
          selectedYears
            ? cells.map((cell) => ({ ...cell, selected: selectedYears.includes(cell.year) }))
            : cells
        }
        glimpsedYears={passing ? yearsOnScreen() : undefined}
        cellWidth={layout.cellWidth}
        onPress={(year) => taps.cell(id, year)}
        onLongPress={(year) => taps.hold(id, [year])}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colours.line,
  },
  name: { flex: 1, justifyContent: 'center' },
});
