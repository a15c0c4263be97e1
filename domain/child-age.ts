import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';

import { type CalendarDate, toCalendarDate } from './calendar-date';

/**
 * Returns completed calendar months, and 0 when `referenceDate` precedes `birthDate`.
 * An anniversary that a month lacks, such as 31 April, falls on that month's last day.
 */
export function calculateAgeMonths(birthDate: CalendarDate, referenceDate: CalendarDate): number {
  const birth = parseISO(birthDate);
  const monthCount = differenceInCalendarMonths(parseISO(referenceDate), birth);
  const anniversary = toCalendarDate(addMonths(birth, monthCount));
  return Math.max(0, anniversary <= referenceDate ? monthCount : monthCount - 1);
}

/** Returns a birth date for which `calculateAgeMonths` gives `ageMonths` on `referenceDate`. */
export function estimateBirthDate(ageMonths: number, referenceDate: CalendarDate): CalendarDate {
  return toCalendarDate(addMonths(parseISO(referenceDate), -ageMonths));
}
