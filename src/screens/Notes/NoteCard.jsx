import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Card, Fill, Icon, Row } from '../../components/index.js';
import { colours, space } from '../../constants/theme.js';
import { oldestFirst } from '../../domain/notes/list.js';
import { uploadProgress } from '../../domain/notes/photos.js';
import { useRecords } from '../../store/context.js';
import { useFormat } from '../../store/format.js';
import { Picture, PictureFrame } from './Picture.jsx';
import { StatusBadge } from './StatusBadge.jsx';

const Detail = ({ icon, text, colour = colours.muted }) => (
  <Row style={styles.detail}>
    <Icon name={icon} size={15} colour={colour} />
    <AppText kind="small" colour={colour} numberOfLines={1} style={styles.shrinks}>
      {text}
    </AppText>
  </Row>
);

export const NoteCard = memo(function NoteCard({ note }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const fieldName = useRecords((state) => state.fields.get(note.fieldId)?.name);
  const photos = useRecords((state) => state.photos.row(note.id));

  return (
    <Card
      testID="note-card"
      onPress={() => navigation.navigate('NoteEditor', { noteId: note.id })}
      style={styles.card}
    >
      <View aria-hidden>
        {photos.length ? (
          <Picture photo={oldestFirst(photos)[0]} style={styles.thumbnail} />
        ) : (
          <PictureFrame icon="location-outline" style={styles.thumbnail} />
        )}
        {photos.length > 1 && (
          <View style={styles.count}>
            <Badge icon="images" label={photos.length} />
          </View>
        )}
      </View>
      <Fill style={styles.summary}>
        <AppText kind="strong">{note.title}</AppText>
        <Detail icon="map-outline" text={fieldName ?? t('notes.noField')} />
        <Row wrap style={styles.foot}>
          <Detail icon="calendar-outline" text={format.date(note.createdAt)} />
          <StatusBadge status={note.status} />
        </Row>
        {uploadProgress(photos)?.state === 'failed' && (
          <Detail icon="warning" colour={colours.red} text={t('notes.uploadFailed')} />
        )}
      </Fill>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginTop: space.md, padding: space.md },
  thumbnail: { width: 72, height: 72 },
  count: { position: 'absolute', right: 2, bottom: 2 },
  summary: { gap: 2 },
  detail: { gap: 6 },
  shrinks: { flexShrink: 1 },
  foot: { justifyContent: 'space-between', gap: space.xs },
});
