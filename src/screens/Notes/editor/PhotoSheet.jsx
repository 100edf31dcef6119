import { useTranslation } from 'react-i18next';
import { Button, Page, Sheet } from '../../../components/index.js';
import { Picture } from '../Picture.jsx';

export function PhotoSheet({ photo, onRemove, ...sheet }) {
  const { t } = useTranslation();
  return (
    <Sheet
      footer={
        <Button
          kind="danger"
          icon="trash-outline"
          label={t('notes.removePhoto')}
          onPress={onRemove}
        />
      }
      {...sheet}
    >
      <Page>
        <Picture
          photo={photo}
          alt={sheet.title}
          missingText={photo.remoteKey ? t('notes.photoUnreachable') : t('notes.photoElsewhere')}
          style={{ aspectRatio: photo.width / photo.height }}
        />
      </Page>
    </Sheet>
  );
}
