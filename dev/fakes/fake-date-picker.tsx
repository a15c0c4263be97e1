import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/services/device/date-picker';

/** Takes any `YYYY-MM-DD` text, also outside the limits that a native picker enforces. */
export function FakeDatePicker({ label, value, onChange }: DatePickerProps): ReactElement {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}
