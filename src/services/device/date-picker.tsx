import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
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

interface NativeDateProps {
  mode: 'date';
  display: 'spinner';
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
}

function toNativeProps({ value, minimumDate, maximumDate }: DatePickerProps): NativeDateProps {
  return {
    mode: 'date',
    display: 'spinner',
    value: parseISO(value),
    minimumDate: parseISO(minimumDate),
    maximumDate: parseISO(maximumDate),
  };
}

/** Opens once. The library's component would reset the dialog's date on every render. */
function AndroidDatePicker(props: DatePickerProps): null {
  const closePicker = useEffectEvent(props.onClose);
  const selectDate = useEffectEvent((date: Date) => {
    props.onClose();
    props.onChange(toCalendarDate(date));
  });
  const getNativeProps = useEffectEvent(() => toNativeProps(props));
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getNativeProps(),
      onDismiss: () => closePicker(),
      onValueChange: (_event, date) => selectDate(date),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export function IosDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...toNativeProps(props)}
      aria-label={props.label}
      onValueChange={(_event, date) => props.onChange(toCalendarDate(date))}
    />
  );
}

/** A dialog on Android, which opens on mount, and an inline spinner on iOS. */
export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
