import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  EmptyState,
  FLOATING_CLEARANCE,
  FloatingButton,
  Screen,
} from '../../components/index.js';
import { centredColumn, space } from '../../constants/theme.js';
import { ANY, filterNotes, newestFirst } from '../../domain/notes/list.js';
import { useRecords } from '../../store/context.js';
import { useSyncRefresh } from '../../store/sync/hooks.js';
import { DraftNotice } from './DraftNotice.jsx';
import { NoteCard } from './NoteCard.jsx';
import { NoteFilters } from './NoteFilters.jsx';

const NO_FILTER = { fieldId: ANY, status: ANY };

const renderNote = ({ item }) => <NoteCard note={item} />;

export function NotesScreen({ navigation }) {
  const { t } = useTranslation();
  const refresh = useSyncRefresh();
  const notes = useRecords((state) => state.notes.all());
  const fields = useRecords((state) => state.fields);
  const [{ fieldId: chosenId, status }, setFilter] = useState(NO_FILTER);
  // A field that has since been deleted filters nothing.
  const fieldId = chosenId === null || fields.get(chosenId) ? chosenId : ANY;
  const sorted = useMemo(() => newestFirst(notes), [notes]);
  const shown = useMemo(
    () => filterNotes(sorted, { fieldId, status }, fields),
    [sorted, fieldId, status, fields],
  );

  function addNote() {
    // A new note is open, and should be in view on the way back.
    if (status === 'resolved') setFilter({ fieldId, status: ANY });
    navigation.navigate('NoteEditor', { fieldId: fields.get(fieldId)?.id });
  }

  if (!notes.length)
    return (
      <Screen title={t('common.tabs.Notes')}>
        <DraftNotice style={styles.column} />
        <EmptyState
          icon="document-text-outline"
          title={t('notes.emptyTitle')}
          text={t('notes.emptyText')}
        >
          <Button icon="add" label={t('notes.add')} onPress={addNote} />
        </EmptyState>
      </Screen>
    );

  return (
    <Screen title={t('common.tabs.Notes')}>
      <DraftNotice style={styles.column} />
      <NoteFilters filter={{ fieldId, status }} onChange={setFilter} style={styles.column} />
      {shown.length ? (
        <FlatList
          key={`${fieldId}/${status}`}
          data={shown}
          renderItem={renderNote}
          initialNumToRender={8}
          windowSize={7}
          contentContainerStyle={[styles.column, styles.list]}
          ListHeaderComponent={
            <AppText kind="small" muted>
              {t('notes.count', { count: shown.length })}
            </AppText>
          }
          {...refresh}
        />
      ) : (
        <EmptyState icon="funnel-outline" title={t('notes.noMatch')}>
          <Button kind="second" label={t('notes.showAll')} onPress={() => setFilter(NO_FILTER)} />
        </EmptyState>
      )}
      <FloatingButton label={t('notes.add')} onPress={addNote} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    ...centredColumn,
    paddingHorizontal: space.lg,
  },
  list: { paddingBottom: FLOATING_CLEARANCE },
});
