import { useCallback } from 'react';
import { Animated, FlatList, StyleSheet, View } from 'react-native';
import { FLOATING_CLEARANCE } from '../../../components/index.js';
import { colours } from '../../../constants/theme.js';
import { GridHeader } from './GridHeader.jsx';
import { GridRow } from './GridRow.jsx';
import { useSeasonScroll } from './useSeasonScroll.js';

const NO_YEARS = [];
const keyOf = (row) => row.field.id;

export function Grid({ rows, allRows, layout, selection, taps, onYear }) {
  const { pin, yearsOnScreen, scrollerProps } = useSeasonScroll(layout);
  const { rowHeight } = layout;

  const renderItem = useCallback(
    ({ item }) => (
      <GridRow
        row={item}
        selectedYears={selection && (selection.get(item.field.id) ?? NO_YEARS)}
        {...{ layout, taps, pin, yearsOnScreen }}
      />
    ),
    [selection, layout, taps, pin, yearsOnScreen],
  );
  const getItemLayout = useCallback(
    (_, index) => ({ length: rowHeight, offset: rowHeight * index, index }),
    [rowHeight],
  );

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
        <FlatList
          data={rows}
          keyExtractor={keyOf}
          renderItem={renderItem}
          getItemLayout={getItemLayout}
          initialNumToRender={12}
          windowSize={5}
          strictMode
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.rows}
          testID="grid-rows"
        />
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, backgroundColor: colours.white },
  rows: { paddingBottom: FLOATING_CLEARANCE },
});
