import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../store/format.js';
import { PickerField } from '../index.js';
import { CropPickerSheet } from './CropPickerSheet.jsx';
import { CropSwatch } from './CropSwatch.jsx';

/** A form's crop: a catalogue id, the user's own text or, unless `required`, null. */
export function CropField({ label, value, required, onChange, ...notes }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  return (
    <PickerField
      label={label}
      value={value && format.crop(value)}
      placeholder={t('crops.choose')}
      leading={value ? <CropSwatch crop={value} /> : null}
      onPress={() => setPicking(true)}
      {...notes}
    >
      {picking && (
        <CropPickerSheet
          title={label}
          clearable={!!value && !required}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </PickerField>
  );
}
