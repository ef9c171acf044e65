import type { ReactElement } from 'react';
import type { DatePickerProps } from '../../src/utils/platform/services';

/** Stands in for the phone's date picker with the browser's date input. */
export function BrowserDatePicker({ label, value, onChange }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ minHeight: 48, padding: '0 12px', font: '17px Barlow-Medium' }}
    />
  );
}
