import { TZDate } from '@date-fns/tz';

import { type CalendarDate, toCalendarDate } from '@domain/calendar-date';

/** Returns the date of `instant` in `timeZone`, whatever the server's own zone is. */
export function toTeamDate(instant: Date, timeZone: string): CalendarDate {
  return toCalendarDate(new TZDate(instant, timeZone));
}
