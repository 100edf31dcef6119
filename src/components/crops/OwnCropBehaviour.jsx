import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../store/format.js';
import { useRotationEdits } from '../../store/rotation/edits.js';
import { usePreferences } from '../../store/rotation/farm.js';
import { Card, CheckRow, attempt } from '../index.js';
import { CropPickerSheet } from './CropPickerSheet.jsx';

/** Which rules the user's own crop follows. */
export function OwnCropBehaviour({ crop }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { like, stays } = usePreferences().ownCrops[crop] ?? {};
  const { setPreference } = useRotationEdits();
  const [picking, setPicking] = useState(false);
  const save = (value) => attempt(() => setPreference({ kind: 'ownCrops', key: crop, value }));

  return (
    <Card flush role="radiogroup">
      <CheckRow
        radio
        checked={!like && !stays}
        title={t('crops.noRules')}
        detail={t('crops.noRulesDetail')}
        onPress={() => save(null)}
      />
      <CheckRow
        radio
        checked={!!like}
        title={t('crops.behavesLike')}
        detail={like ? format.crop(like) : t('crops.choose')}
        onPress={() => setPicking(true)}
      />
      <CheckRow
        radio
        checked={!!stays}
        title={t('crops.stays')}
        detail={t('crops.staysDetail')}
        onPress={() => save({ stays: true })}
      />
      {picking && (
        <CropPickerSheet
          catalogueOnly
          title={t('crops.behavesLike')}
          onPick={(picked) => save({ like: picked })}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}
