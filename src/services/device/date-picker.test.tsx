import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { IosDatePicker, NativeDatePicker } from './date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const buildProps = () => ({
  label: 'Birth date',
  value: '2025-03-01',
  minimumDate: '2020-01-01',
  maximumDate: '2026-06-15',
  onChange: jest.fn(),
  onClose: jest.fn(),
});

function openDialog() {
  const props = buildProps();
  render(<NativeDatePicker {...props} />);
  return { dialog: DateTimePickerAndroid.open.mock.lastCall[0], ...props };
}

beforeEach(() => jest.clearAllMocks());

test('opens on local midnight of the value', () => {
  expect(openDialog().dialog.value).toEqual(new Date(2025, 2, 1));
});

test('reports the local date of the selection', () => {
  const { dialog, onChange } = openDialog();
  dialog.onValueChange({}, new Date(2025, 6, 1, 0, 30));
  expect(onChange).toHaveBeenCalledWith('2025-07-01');
});

test('closes after a selection in the Android dialog', () => {
  const { dialog, onClose } = openDialog();
  dialog.onValueChange({}, new Date(2025, 6, 1));
  expect(onClose).toHaveBeenCalled();
});

test('leaves the open dialog alone when its screen renders again', () => {
  openDialog();
  screen.rerender(<NativeDatePicker {...buildProps()} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('reports the local date of the iOS spinner', () => {
  const props = buildProps();
  render(<IosDatePicker {...props} />);
  fireEvent(screen.getByLabelText('Birth date'), 'valueChange', {}, new Date(2025, 6, 1, 0, 30));
  expect(props.onChange).toHaveBeenCalledWith('2025-07-01');
});
