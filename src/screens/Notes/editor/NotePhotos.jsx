import { LIMITS } from '@fieldturn/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  FormField,
  Notice,
  Row,
  Touchable,
  attempt,
  Spinner,
} from '../../../components/index.js';
import { useServices } from '../../../store/context.js';
import { errorText } from '../../../utils/errorText.js';
import { Picture, PictureFrame } from '../Picture.jsx';
import { PhotoSheet } from './PhotoSheet.jsx';
import { UploadNotice } from './UploadNotice.jsx';

export function NotePhotos({ form: { noteId, photos, removePhoto }, sources }) {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  const [viewedId, setViewedId] = useState(null);
  const viewed = photos.find((photo) => photo.id === viewedId);
  const { busy, problem } = sources;
  const nameOf = (photo) =>
    t('notes.photoOf', { number: photos.indexOf(photo) + 1, total: photos.length });

  return (
    <FormField label={t('notes.photos', { number: photos.length, limit: LIMITS.notePhotos })}>
      {(photos.length > 0 || busy) && (
        <Row wrap>
          {photos.map((photo) => (
            <Touchable
              key={photo.id}
              aria-label={nameOf(photo)}
              onPress={() => setViewedId(photo.id)}
            >
              <Picture photo={photo} style={styles.tile} />
            </Touchable>
          ))}
          {busy && (
            <PictureFrame style={styles.tile}>
              <Spinner label={t('notes.preparing')} />
            </PictureFrame>
          )}
        </Row>
      )}
      {sources.hasRoom && (
        <Row wrap>
          <Button
            kind="second"
            icon="camera-outline"
            label={t('notes.camera')}
            disabled={busy}
            onPress={sources.take}
            style={styles.source}
          />
          <Button
            kind="second"
            icon="images-outline"
            label={t('notes.library')}
            disabled={busy}
            onPress={sources.pick}
            style={styles.source}
          />
        </Row>
      )}
      {problem && (
        <Notice tone="fault" text={errorText(problem, 'notes')}>
          {['camera-denied', 'library-denied'].includes(problem.code) && (
            <Button
              kind="second"
              label={t('notes.openSettings')}
              onPress={() => attempt(openSettings)}
            />
          )}
        </Notice>
      )}
      <UploadNotice noteId={noteId} photos={photos} />
      {viewed && (
        <PhotoSheet
          title={nameOf(viewed)}
          photo={viewed}
          onRemove={() => removePhoto(viewed)}
          onClose={() => setViewedId(null)}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  tile: { width: 76, height: 76 },
  source: { flexGrow: 1, minWidth: '45%' },
});
