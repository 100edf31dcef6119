import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, ListRow } from '../../../components/index.js';
import { space } from '../../../constants/theme.js';
import { centreOf } from '../../../domain/fields/geometry.js';
import { useFormat } from '../../../store/format.js';

const SHOWN_AT_FIRST = 3;

export function FieldNotes({ field, notes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const edit = (params) => navigation.navigate('NoteEditor', params);

  return (
    <Card>
      <AppText kind="heading" role="heading">
        {t('common.tabs.Notes')}
      </AppText>
      {notes.length > 0 && (
        <View style={styles.rows}>
          {notes.slice(0, limit).map(({ id, title, status, createdAt }) => (
            <ListRow
              key={id}
              icon={status === 'resolved' ? 'checkmark-circle-outline' : 'flag-outline'}
              title={title}
              detail={`${format.date(createdAt)} · ${t(`notes.status.${status}`)}`}
              onPress={() => edit({ noteId: id })}
            />
          ))}
          {notes.length > limit && (
            <Button
              kind="quiet"
              label={t('fields.allNotes', { number: notes.length })}
              onPress={() => setLimit(Infinity)}
            />
          )}
        </View>
      )}
      <Button
        kind="second"
        icon="add"
        label={t('fields.addNote')}
        onPress={() => edit({ fieldId: field.id, position: centreOf(field) })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg } });
