import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/services/device/date-picker';

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={props.label}
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      onChange={({ target }) => target.value && props.onChange(target.value)}
      style={{ minHeight: 56, fontSize: 17 }}
    />
  );
}
