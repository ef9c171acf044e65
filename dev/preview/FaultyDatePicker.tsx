import type { ReactElement } from 'react';
import type { DatePickerProps } from '../../src/utils/platform/services';
import { BrowserDatePicker } from './BrowserDatePicker';
import { getRenderFault } from './devControls';

/** Throws during render while the render fault is active, which shows the crash screen. */
export function FaultyDatePicker(props: DatePickerProps): ReactElement {
  if (getRenderFault() === 'datePicker') throw new Error('Injected render fault.');
  return <BrowserDatePicker {...props} />;
}
