import { LegendList } from '@legendapp/list/react-native';
import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { FLOATING_CLEARANCE } from '../../../components/index.js';
import { colours } from '../../../constants/theme.js';
import { useServices } from '../../../store/context.js';
import { GridHeader } from './GridHeader.jsx';
import { GridRow } from './GridRow.jsx';
import { createMotion } from './motion.js';
import { useSeasonScroll } from './useSeasonScroll.js';

const NO_YEARS = [];
const ROWS_AT_FIRST = 9;
const keyOf = (row) => row.field.id;

// Rows are recycled, since mounting one's drawing takes longer than a frame on a slow phone.
export const Grid = memo(function Grid({ rows, allRows, view, layout, selection, taps, onYear }) {
  const { pin, yearsOnScreen, scrollerProps } = useSeasonScroll(layout);
  const { keyboardScrolling } = useServices();
  const [motion] = useState(createMotion);
  const { rowHeight } = layout;

  const list = useRef(null);
  useEffect(() => {
    if (list.current.getState().scroll) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [view]);

  const renderItem = useCallback(
    ({ item }) => (
      <GridRow
        row={item}
        selectedYears={selection && (selection.get(item.field.id) ?? NO_YEARS)}
        {...{ layout, taps, pin, yearsOnScreen, motion }}
      />
    ),
    [selection, layout, taps, pin, yearsOnScreen, motion],
  );
  const sizeOfRow = useCallback(() => rowHeight, [rowHeight]);

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      overScrollMode="never"
      showsHorizontalScrollIndicator={false}
      snapToInterval={layout.cellWidth}
      decelerationRate="fast"
      scrollEventThrottle={1}
      keyboardShouldPersistTaps="handled"
      style={styles.grid}
      testID="grid"
      {...scrollerProps}
    >
      <View style={{ width: layout.contentWidth }}>
        <GridHeader {...{ rows, allRows, layout, pin, onYear }} selecting={!!selection} />
        <LegendList
          ref={list}
          data={rows}
          keyExtractor={keyOf}
          renderItem={renderItem}
          extraData={renderItem}
          recycleItems
          onScroll={motion.onScroll}
          getFixedItemSize={sizeOfRow}
          estimatedItemSize={rowHeight}
          estimatedListSize={{ width: layout.contentWidth, height: ROWS_AT_FIRST * rowHeight }}
          maintainVisibleContentPosition={false}
          style={styles.grid}
          {...keyboardScrolling}
          contentContainerStyle={styles.rows}
          id="grid-rows"
        />
      </View>
    </Animated.ScrollView>
  );
});

const styles = StyleSheet.create({
  grid: { flex: 1, backgroundColor: colours.white },
  rows: { paddingBottom: FLOATING_CLEARANCE },
});
