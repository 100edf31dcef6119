import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '../../../components/index.js';
import { colours, radii, space } from '../../../constants/theme.js';
import { sumBy } from '../../../domain/collect.js';
import { cropAreas } from '../../../domain/grid/view.js';
import { yearOf } from '../../../domain/seasons/index.js';
import { useFormat } from '../../../store/format.js';
import { PinnedCell } from './PinnedCell.jsx';
import { ShareBar } from '../../../components/crops/ShareBar.jsx';

const areaOf = (rows) => sumBy(rows, (row) => row.field.areaHa);

export function GridHeader({ rows, allRows, layout, pin, selecting, onYear }) {
  const { t } = useTranslation();
  const format = useFormat();
  const farmHa = areaOf(allRows);

  return (
    <View style={styles.header}>
      <PinnedCell width={layout.nameWidth} pin={pin}>
        <AppText kind="caption" muted maxFontSizeMultiplier={1.2}>
          {t('rotation.fieldCount', { count: rows.length })}
          {'\n'}
          {format.area(areaOf(rows))}
        </AppText>
      </PinnedCell>
      {layout.years.map((year) => (
        <Touchable
          key={year}
          aria-label={t(selecting ? 'rotation.selectSeason' : 'rotation.summaryOf', { year })}
          onPress={() => onYear(year)}
          style={[styles.season, { width: layout.cellWidth }]}
        >
          <View style={[styles.year, year === yearOf(layout.today) && styles.now]}>
            <AppText
              kind={layout.fitAll ? 'tag' : 'label'}
              centred
              maxFontSizeMultiplier={layout.fitAll ? 1 : 1.2}
            >
              {year}
            </AppText>
          </View>
          <ShareBar areas={cropAreas(allRows, year)} totalHa={farmHa} height={6} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    paddingTop: space.xs,
    borderBottomWidth: 1,
    borderColor: colours.outline,
  },
  season: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 3,
    paddingVertical: space.xs,
  },
  year: { width: '100%', maxWidth: 58, borderRadius: radii.pill },
  now: { backgroundColor: colours.lime },
});
