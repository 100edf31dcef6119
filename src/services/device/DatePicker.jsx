import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { colours } from '../../constants/theme.js';

const toText = (date) => dayjs(date).format('YYYY-MM-DD');

// Opened once: the library's component reopens it, back on its first date, on any redraw.
function Dialog({ value, onPick, onDismiss }) {
  const pick = useEffectEvent(onPick);
  const dismiss = useEffectEvent(onDismiss);
  const [start] = useState(value);
  useEffect(() => {
    DateTimePickerAndroid.open({
      value: dayjs(start).toDate(),
      onValueChange: (_, date) => pick(toText(date)),
      onDismiss: () => dismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [start]);
  return null;
}

// Turning its month wheel changes the value too, so the date counts only once confirmed.
function Calendar({ value, language, onPick, renderConfirm }) {
  const [date, setDate] = useState(() => dayjs(value).toDate());
  return (
    <>
      <DateTimePicker
        mode="date"
        display="inline"
        value={date}
        locale={language}
        accentColor={colours.green}
        onValueChange={(_, changed) => setDate(changed)}
      />
      {renderConfirm(() => onPick(toText(date)))}
    </>
  );
}

/** Dates are YYYY-MM-DD. */
export const DatePicker = Platform.select({ android: Dialog, ios: Calendar });
