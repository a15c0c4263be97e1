import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A `YYYY-MM-DD` string with no time zone. String order is chronological order. */
export type CalendarDate = string;

/** Returns the date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date | string): CalendarDate {
  return formatISO(typeof instant === 'string' ? parseISO(instant) : instant, {
    representation: 'date',
  });
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/**
 * Returns `now`, or 1 ms after the latest of `timestamps` if that is later. A record that was dated
 * by a clock running ahead would otherwise outrank every newer one.
 */
export function createLatestTimestamp(now: Date, timestamps: string[]): string {
  const minimumTimesMs = timestamps.map((timestamp) => Date.parse(timestamp) + 1);
  return new Date(Math.max(now.getTime(), ...minimumTimesMs)).toISOString();
}
