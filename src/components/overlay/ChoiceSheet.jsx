import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '../../constants/theme.js';
import { searchBy } from '../../domain/text.js';
import { ListRow } from '../ListRow.jsx';
import { SearchBox } from '../SearchBox.jsx';
import { Sheet } from './Sheet.jsx';

const SEARCH_FROM = 12;

/** Picks one of `options`, each a `value` with a ListRow's props, and closes. A long list gets a search. */
export function ChoiceSheet({ options, value, onPick, ...sheet }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchable = options.length >= SEARCH_FROM;

  function pick(picked) {
    sheet.onClose();
    onPick(picked);
  }

  return (
    <Sheet tall={searchable} {...sheet}>
      {searchable && (
        <SearchBox
          label={t('common.search')}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <FlatList
        data={searchBy(options, query, (option) => option.title)}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={<ListRow title={t('common.nothingFound')} />}
        renderItem={({ item: { value: own, ...row } }) => (
          <ListRow
            role="radio"
            aria-checked={own === value}
            end={own === value ? 'checkmark' : null}
            onPress={() => pick(own)}
            {...row}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginVertical: space.sm },
  list: { paddingBottom: space.lg },
});
