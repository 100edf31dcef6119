import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText, FLOATING_CLEARANCE, SearchBox } from '../../../components/index.js';
import { space } from '../../../constants/theme.js';
import { sumOfAreas } from '../../../domain/collect.js';
import { searchBy } from '../../../domain/text.js';
import { useFormat } from '../../../store/format.js';
import { useLatestScenes } from '../../../store/scenes/hooks.js';
import { useSyncRefresh } from '../../../store/sync/hooks.js';
import { useToday } from '../../../store/today.js';
import { FieldCard } from './FieldCard.jsx';

export function FieldList({ fields, query, onSearch }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const latestOf = useLatestScenes();
  const refresh = useSyncRefresh();
  const matches = useMemo(() => searchBy(fields, query, (field) => field.name), [fields, query]);
  const area = format.area(sumOfAreas(matches));

  return (
    <>
      <SearchBox
        label={t('fields.search')}
        value={query}
        onChangeText={onSearch}
        style={styles.search}
      />
      <FlatList
        data={matches}
        renderItem={({ item }) => <FieldCard field={item} latest={latestOf(item)} today={today} />}
        ListHeaderComponent={
          <AppText kind="label" muted>
            {matches.length
              ? t('fields.total', { count: matches.length, area })
              : t('fields.noMatch')}
          </AppText>
        }
        initialNumToRender={8}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        {...refresh}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginTop: space.md, marginBottom: space.sm },
  list: { paddingHorizontal: space.lg, paddingBottom: FLOATING_CLEARANCE },
});
