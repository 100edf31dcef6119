import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../components/index.js';
import { FileGuide } from './FileGuide.jsx';
import { ImportPreview } from './ImportPreview.jsx';
import { ReadingProgress } from './ReadingProgress.jsx';
import { useFarmFile } from './useFarmFile.js';

export function ImportScreen() {
  const { t } = useTranslation();
  const { picked, progress, file, error, choose, takeNamesFrom } = useFarmFile();
  // Choices outlast a change of name column, but not a change of file.
  const [decided, setDecided] = useState({});

  if (file)
    return (
      <ImportPreview
        fileName={picked.name}
        file={file}
        choices={decided.picked === picked ? decided.choices : undefined}
        onChoices={(choices) => setDecided({ picked, choices })}
        onNameColumn={takeNamesFrom}
        onOtherFile={choose}
      />
    );

  return (
    <Screen
      title={t('exchange.title')}
      footer={
        !picked && (
          <Button icon="folder-open-outline" label={t('exchange.choose')} onPress={choose} />
        )
      }
    >
      {picked ? (
        <ReadingProgress fileName={picked.name} share={progress} />
      ) : (
        <FileGuide error={error} />
      )}
    </Screen>
  );
}
