import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeDatePicker } from './date-picker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderPicker() {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(
    <NativeDatePicker
      label="Birth date"
      value="2025-03-01"
      minimumDate="2020-01-01"
      maximumDate="2026-06-15"
      {...handlers}
    />,
  );
  return { picker: screen.getByLabelText('Birth date'), ...handlers };
}

test('opens on local midnight of the value', () => {
  expect(renderPicker().picker.props.value).toEqual(new Date(2025, 2, 1));
});

test('reports the local date of the selection', () => {
  const { picker, onChange } = renderPicker();
  fireEvent(picker, 'valueChange', {}, new Date(2025, 6, 1, 0, 30));
  expect(onChange).toHaveBeenCalledWith('2025-07-01');
});

test('closes after a selection in the Android dialog', () => {
  const { picker, onClose } = renderPicker();
  fireEvent(picker, 'valueChange', {}, new Date(2025, 6, 1));
  expect(onClose).toHaveBeenCalled();
});
