import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeDatePicker } from '../../../src/utils/platform/NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
}));

function renderDatePicker() {
  const handlers = { onChange: jest.fn(), onDismiss: jest.fn() };
  render(<NativeDatePicker label="Pour date" value="2027-03-01" accentColor="red" {...handlers} />);
  return { picker: screen.getByLabelText('Pour date'), ...handlers };
}

it('reports the local date of the picked time', () => {
  const { picker, onChange } = renderDatePicker();
  fireEvent(picker, 'valueChange', {}, new Date(2027, 2, 15, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2027-03-15');
});

it('dismisses when the dialog is cancelled', () => {
  const { picker, onDismiss } = renderDatePicker();
  picker.props.onDismiss();
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('dismisses when the dialog fails to open', () => {
  const { picker, onDismiss } = renderDatePicker();
  picker.props.onError(new Error('No current activity.'));
  expect(onDismiss).toHaveBeenCalledTimes(1);
});
