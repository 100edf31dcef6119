import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button, CheckRow, Chip, ListRow, Row, SearchBox, Sheet } from '../../components/index.js';
import { space } from '../../constants/theme.js';
import { sumOfAreas } from '../../domain/collect.js';
import { searchBy } from '../../domain/text.js';
import { useFormat } from '../../store/format.js';

/** Ticks the fields to plan. "All" and "None" act on those that the search has found. */
export function FieldsSheet({ fields, ownCrops, isIncluded, onInclude, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const found = searchBy(fields, query, (field) => field.name);
  const included = fields.filter(isIncluded);
  const includedHa = sumOfAreas(included);

  return (
    <Sheet
      tall
      title={t('planner.fields')}
      subtitle={`${t('rotation.fieldCount', { count: included.length })} · ${format.area(includedHa)}`}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Row wrap style={styles.tools}>
        <SearchBox
          label={t('rotation.findField')}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
        <Row>
          <Chip label={t('planner.all')} onPress={() => onInclude(found, true)} />
          <Chip label={t('planner.none')} onPress={() => onInclude(found, false)} />
        </Row>
      </Row>
      <FlatList
        data={found}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<ListRow title={t('rotation.noMatch')} />}
        renderItem={({ item: field }) => (
          <CheckRow
            title={field.name}
            detail={[format.area(field.areaHa), ownCrops.get(field.id)].filter(Boolean).join(' · ')}
            checked={isIncluded(field)}
            onPress={() => onInclude([field], !isIncluded(field))}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tools: { marginHorizontal: space.lg, marginVertical: space.sm },
  search: { flexGrow: 1, flexBasis: 140 },
});
