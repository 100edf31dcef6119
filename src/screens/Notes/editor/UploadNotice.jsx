import { useTranslation } from 'react-i18next';
import { Button, Notice, useAction } from '../../../components/index.js';
import { uploadProgress } from '../../../domain/notes/photos.js';
import { useOnline, useServices, useWorkspace } from '../../../store/context.js';
import { useFormat } from '../../../store/format.js';

/** Says where a note's photos are, unless they are all safely uploaded. */
export function UploadNotice({ noteId, photos }) {
  const { t } = useTranslation();
  const { mediaStore } = useServices();
  const { photoUploads } = useWorkspace();
  const format = useFormat();
  const online = useOnline();
  const [retry, busy] = useAction(() => photoUploads.retry(noteId), 'notes');
  const saved = photos.filter((photo) => photo.noteId);
  const progress = uploadProgress(saved);

  if (!mediaStore && photos.length)
    return <Notice icon="phone-portrait-outline" text={t('notes.photosStayHere')} />;
  if (!progress) return null;

  const { count, retryAt } = progress;
  // Offline, the time of the next try is not known.
  const state = progress.state === 'retrying' && !online ? 'waiting' : progress.state;
  const text = t(`notes.uploads.${state}`, { count, time: retryAt && format.time(retryAt) });
  if (state === 'waiting') return <Notice icon="cloud-upload-outline" text={text} />;
  return (
    <Notice tone={state === 'failed' ? 'fault' : 'caution'} text={text}>
      <Button kind="second" label={t('notes.retryUpload')} busy={busy} onPress={retry} />
    </Notice>
  );
}
