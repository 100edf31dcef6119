import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colours } from '../constants/theme.js';
import { useServices } from '../store/context.js';
import { useFormat } from '../store/format.js';
import { useToday } from '../store/today.js';
import { Button } from './Button.jsx';
import { PickerField } from './FormField.jsx';
import { IconButton } from './IconButton.jsx';

/** An optional date, as YYYY-MM-DD or null. An empty one opens its calendar at `startAt`. */
export function DateField({ label, value, startAt, onChange, ...notes }) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const format = useFormat();
  const today = useToday();
  const [picking, setPicking] = useState(false);

  function pick(date) {
    setPicking(false);
    onChange(date);
  }

  return (
    <PickerField
      label={label}
      value={value && format.date(value)}
      placeholder={t('common.notSet')}
      icon="calendar-outline"
      onPress={() => setPicking(!picking)}
      beside={
        value && (
          <IconButton
            icon="close-circle"
            colour={colours.muted}
            label={t('common.clearNamed', { name: label })}
            onPress={() => pick(null)}
          />
        )
      }
      {...notes}
    >
      {picking && (
        <DatePicker
          label={label}
          value={value ?? startAt ?? today}
          language={format.language}
          onPick={pick}
          renderConfirm={(confirm) => (
            <Button kind="second" label={t('common.done')} onPress={confirm} />
          )}
          onDismiss={() => setPicking(false)}
        />
      )}
    </PickerField>
  );
}
