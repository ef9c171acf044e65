import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { getCalendarDate, getLocalNoon } from '../i18n/calendarDate';
import type { DatePickerProps } from './services';

/** A calendar in the layout on iOS, and the system dialog on Android. */
export function NativeDatePicker({
  label,
  value,
  accentColor,
  onChange,
  onDismiss,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      aria-label={label}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      accentColor={accentColor}
      value={getLocalNoon(value)}
      onValueChange={(_event, time) => onChange(getCalendarDate(time))}
      onDismiss={onDismiss}
      // Android calls only `onError` if the dialog fails to open.
      onError={onDismiss}
    />
  );
}
