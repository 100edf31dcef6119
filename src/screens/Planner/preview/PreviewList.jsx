import { useMemo, useState } from 'react';
import { SectionList, StyleSheet, View, useWindowDimensions } from 'react-native';
import { CONTENT_WIDTH, centredColumn, colours, radii, space } from '../../../constants/theme.js';
import { gridYears } from '../../../domain/seasons/index.js';
import { useToday } from '../../../store/today.js';
import { FieldPlanSheet } from './FieldPlanSheet.jsx';
import { PreviewHeading, PreviewRow } from './PreviewRow.jsx';

const NAME_SHARE = 0.32;
const NARROWEST_CELL = 70;
const FEWEST_COLUMNS = 3;

/** The planned seasons, and as many before them as there is room for. */
function useColumns(lastYear) {
  const today = useToday();
  const { width } = useWindowDimensions();
  return useMemo(() => {
    const room = (Math.min(width, CONTENT_WIDTH) - 2 * space.lg) * (1 - NAME_SHARE);
    const years = gridYears(today)
      .filter((year) => year <= lastYear)
      .slice(-Math.max(FEWEST_COLUMNS, Math.floor(room / NARROWEST_CELL)));
    return { today, years, cellWidth: Math.floor(room / years.length) };
  }, [today, width, lastYear]);
}

/** The plan field by field, under the `children`, all in one scrolling list. */
export function PreviewList({ rows, years, empty, children }) {
  const columns = useColumns(years.at(-1));
  const [openId, open] = useState(null);
  const openRow = rows.find(({ field }) => field.id === openId);

  return (
    <>
      <SectionList
        testID="plan"
        sections={rows.length ? [{ data: rows }] : []}
        keyExtractor={({ field }) => field.id}
        initialNumToRender={6}
        windowSize={5}
        stickySectionHeadersEnabled
        // Clipping takes the focus from inputs in the header on Android.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.column}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        renderSectionHeader={() => <PreviewHeading columns={columns} />}
        renderItem={({ item }) => <PreviewRow row={item} columns={columns} onOpen={open} />}
        renderSectionFooter={() => <View style={styles.foot} />}
      />
      {openRow && (
        <FieldPlanSheet
          row={openRow}
          empty={empty.filter(({ fieldId }) => fieldId === openId)}
          onClose={() => open(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: { ...centredColumn, padding: space.lg },
  header: { gap: space.md, marginBottom: space.md },
  foot: {
    height: space.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colours.line,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colours.white,
  },
});
