import { type CalendarDate, countDaysBetween } from '@domain/calendar-date';
import { calculateAgeMonths } from '@domain/child-age';

import type { PromptSegment } from './prompt';

/** Says `date` as "tomorrow", "in 2 days" or "about 3 months ago". */
export function buildRelativeDatePrompt(date: CalendarDate, today: CalendarDate): PromptSegment[] {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return ['common.voice.today'];
  if (dayCount === 1) return ['common.voice.tomorrow'];
  if (dayCount === -1) return ['common.voice.yesterday'];
  if (dayCount > 0)
    return ['common.voice.futureDaysPrefix', dayCount, 'common.voice.futureDaysSuffix'];

  const monthCount = calculateAgeMonths(date, today);
  return monthCount < 2
    ? ['common.voice.pastDaysPrefix', -dayCount, 'common.voice.pastDaysSuffix']
    : ['common.voice.pastMonthsPrefix', monthCount, 'common.voice.pastMonthsSuffix'];
}
