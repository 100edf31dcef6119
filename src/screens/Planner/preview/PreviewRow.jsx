import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SeasonCells } from '../../../components/crops/index.js';
import { AppText, Fill, Touchable } from '../../../components/index.js';
import { colours, radii, space } from '../../../constants/theme.js';
import { cellsOf } from '../../../domain/grid/cells.js';
import { useFormat } from '../../../store/format.js';

const LARGEST_TEXT = 1.35;

export function PreviewHeading({ columns: { years, cellWidth } }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, styles.heading]}>
      <Fill>
        <AppText kind="caption" muted maxFontSizeMultiplier={LARGEST_TEXT}>
          {t('planner.tapForWhy')}
        </AppText>
      </Fill>
      {years.map((year) => (
        <AppText
          key={year}
          kind="label"
          centred
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={{ width: cellWidth }}
        >
          {year}
        </AppText>
      ))}
    </View>
  );
}

export const PreviewRow = memo(function PreviewRow({ row, columns, onOpen }) {
  const format = useFormat();
  const { id, name, areaHa } = row.field;
  return (
    <Touchable onPress={() => onOpen(id)} style={styles.row}>
      <Fill>
        <AppText kind="tag" numberOfLines={2} maxFontSizeMultiplier={LARGEST_TEXT}>
          {name}
        </AppText>
        <AppText kind="caption" muted maxFontSizeMultiplier={LARGEST_TEXT}>
          {format.area(areaHa)}
        </AppText>
      </Fill>
      <SeasonCells
        name={name}
        cells={cellsOf(row, columns.years, columns.today)}
        cellWidth={columns.cellWidth}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: 6,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.white,
  },
  heading: {
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
});
