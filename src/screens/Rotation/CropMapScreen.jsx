import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CellSheet, CropSwatch } from '../../components/crops/index.js';
import { AppText, Row, Screen } from '../../components/index.js';
import { LabelledMap } from '../../components/map/LabelledMap.jsx';
import { colours, space } from '../../constants/theme.js';
import { cropColour } from '../../domain/crops/index.js';
import { boundsOf } from '../../domain/fields/geometry.js';
import { cropIn } from '../../domain/grid/cells.js';
import { cropAreas } from '../../domain/grid/view.js';
import { yearOf } from '../../domain/seasons/index.js';
import { useRecords } from '../../store/context.js';
import { useFormat } from '../../store/format.js';
import { useGridRows } from '../../store/rotation/rows.js';
import { useToday } from '../../store/today.js';
import { UndoButtons } from './GridActions.jsx';
import { YearChips } from './YearChips.jsx';

const SHORT_NAME_SIZE = { width: 40, height: 18 };

function shapeOf({ field, seasons, warned }, year) {
  const crop = cropIn(seasons, year);
  const outline = warned.includes(year)
    ? { stroke: colours.alert, strokeWidth: 3 }
    : { stroke: colours.white, strokeWidth: 1 };
  return {
    id: field.id,
    geometry: field.boundary,
    fill: crop ? cropColour(crop) : colours.scrim,
    ...outline,
  };
}

export function CropMapScreen({ route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const rows = useGridRows();
  const fields = useRecords((state) => state.fields.all());
  const [year, setYear] = useState(route.params?.year ?? yearOf(today));
  const [openField, setOpenField] = useState(null);
  const bounds = useMemo(() => boundsOf(fields), [fields]);
  const polygons = useMemo(() => rows.map((row) => shapeOf(row, year)), [rows, year]);
  const labelOf = useCallback(
    ({ id }) => {
      const crop = cropIn(rows.find((row) => row.field.id === id).seasons, year);
      return crop ? format.cropShort(crop) : '+';
    },
    [rows, year, format],
  );

  return (
    <Screen title={t('rotation.cropMap')} actions={<UndoButtons />}>
      <View style={styles.years}>
        <YearChips label={t('rotation.season')} chosen={[year]} onPress={setYear} />
      </View>
      <LabelledMap
        label={t('rotation.cropMap')}
        bounds={bounds}
        polygons={polygons}
        fields={fields}
        labelOf={labelOf}
        labelSize={SHORT_NAME_SIZE}
        onField={setOpenField}
      />
      <ScrollView tabIndex={0} style={styles.legend} contentContainerStyle={styles.legendContent}>
        <AppText kind="caption" muted>
          {t('rotation.mapHint', { year })}
        </AppText>
        <Row wrap style={styles.keys}>
          {cropAreas(rows, year).map(([crop, areaHa]) => (
            <Row key={crop} style={styles.key}>
              <CropSwatch crop={crop} size={14} />
              <AppText kind="tag" style={styles.key}>
                {format.crop(crop)}{' '}
                <AppText kind="caption" muted>
                  {format.area(areaHa)}
                </AppText>
              </AppText>
            </Row>
          ))}
        </Row>
      </ScrollView>
      {openField && (
        <CellSheet fieldId={openField.id} year={year} onClose={() => setOpenField(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  years: { padding: space.sm },
  legend: { flexGrow: 0, height: 150 },
  legendContent: { gap: space.sm, padding: space.md },
  keys: { columnGap: space.lg },
  key: { flexShrink: 1, gap: 6 },
});
