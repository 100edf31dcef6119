import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, Row, SearchBox } from '../../../components/index.js';
import { colours, space } from '../../../constants/theme.js';
import { sumBy } from '../../../domain/collect.js';
import { useFormat } from '../../../store/format.js';

export function GridToolbar({ allRows, view, layout, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const warnings = sumBy(allRows, (row) => row.warned.length);
  const onlyWarnings = view.show === 'warnings';
  const filter = { empty: t('rotation.show.empty'), crop: view.crop && format.crop(view.crop) }[
    view.show
  ];

  return (
    <>
      <Row style={styles.bar}>
        <SearchBox
          label={t('rotation.findField')}
          value={view.query}
          onChangeText={(query) => onChange({ query })}
          style={styles.search}
        />
        {(warnings > 0 || onlyWarnings) && (
          <Chip
            tone="fault"
            icon="warning"
            label={warnings}
            aria-label={t('rotation.warningCount', { count: warnings })}
            selected={onlyWarnings}
            onPress={() => onChange({ show: onlyWarnings ? 'all' : 'warnings' })}
          />
        )}
        {!layout.wide && (
          <Chip
            label={t('rotation.allSeasons')}
            selected={layout.fitAll}
            onPress={() => layout.setFitAll(!layout.fitAll)}
            style={styles.switch}
          />
        )}
      </Row>
      {!!filter && (
        <Row style={styles.bar}>
          <Chip
            tone="good"
            icon="close"
            label={`${view.year}: ${filter}`}
            aria-label={t('common.clearNamed', { name: `${view.year}: ${filter}` })}
            onPress={() => onChange({ show: 'all' })}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6, paddingHorizontal: 10, paddingTop: space.sm, backgroundColor: colours.white },
  search: { flex: 1 },
  switch: { maxWidth: '42%' },
});
