import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform } from 'react-native';
import { colours } from '../../constants/theme.js';

/** A dialog on Android and a calendar in place on iOS. Dates are YYYY-MM-DD. */
export function DatePicker({ value, language, onPick, onDismiss }) {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.select({ ios: 'inline', default: 'default' })}
      value={dayjs(value).toDate()}
      locale={language}
      accentColor={colours.green}
      onValueChange={(_, date) => onPick(dayjs(date).format('YYYY-MM-DD'))}
      onDismiss={onDismiss}
    />
  );
}
