import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CropPickerSheet, CropSwatch } from '../../../components/crops/index.js';
import {
  Button,
  Card,
  IconButton,
  ListRow,
  Page,
  Sheet,
  confirmDiscard,
  useAction,
} from '../../../components/index.js';
import { useFormat } from '../../../store/format.js';
import { useRotationEdits } from '../../../store/rotation/edits.js';

const [SHORTEST, LONGEST] = [2, 12];

export function SequenceEditor({ sequenceKey, saved = [], onSaved, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { setPreference } = useRotationEdits();
  const [crops, setCrops] = useState(saved);
  const [picking, setPicking] = useState(false);

  const [save, saving] = useAction(async (value) => {
    await setPreference({ kind: 'sequences', key: sequenceKey, value });
    onSaved();
    onClose();
  });

  async function close() {
    if (String(crops) === String(saved) || (await confirmDiscard())) onClose();
  }

  return (
    <>
      <Sheet
        title={t('rotation.sequence')}
        subtitle={t('rotation.sequenceHint')}
        onClose={close}
        footer={
          <Button
            label={t('common.save')}
            busy={saving}
            disabled={crops.length < SHORTEST}
            onPress={() => save(crops)}
          />
        }
      >
        <Page>
          <Card flush>
            {crops.map((crop, at) => (
              <ListRow
                key={at}
                leading={<CropSwatch crop={crop} />}
                title={`${at + 1}. ${format.crop(crop)}`}
              >
                <IconButton
                  icon="close"
                  size={20}
                  label={t('rotation.removeNamed', { name: format.crop(crop) })}
                  onPress={() => setCrops(crops.filter((_, i) => i !== at))}
                />
              </ListRow>
            ))}
            {crops.length < LONGEST && (
              <ListRow
                icon="add"
                title={t('rotation.addCrop')}
                end={null}
                onPress={() => setPicking(true)}
              />
            )}
          </Card>
          {saved.length > 0 && (
            <Button kind="danger" label={t('common.delete')} onPress={() => save(null)} />
          )}
        </Page>
      </Sheet>
      {picking && (
        <CropPickerSheet
          onPick={(crop) => setCrops([...crops, crop])}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
