import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { toCalendarDate, type CalendarDate } from '@domain/calendar-date';

export interface DatePickerProps {
  label: string;
  value: CalendarDate;
  minimumDate: CalendarDate;
  maximumDate: CalendarDate;
  onChange: (date: CalendarDate) => void;
  /** Called when a dialog has closed. The caller then unmounts the picker. */
  onClose: () => void;
}

/** A dialog on Android, which opens on mount, and an inline spinner on iOS. */
export function NativeDatePicker({
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      aria-label={label}
      mode="date"
      display="spinner"
      value={parseISO(value)}
      minimumDate={parseISO(minimumDate)}
      maximumDate={parseISO(maximumDate)}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        if (Platform.OS === 'android') onClose();
        onChange(toCalendarDate(date));
      }}
    />
  );
}
