import { useTranslation } from 'react-i18next';

import { countDaysBetween, toCalendarDate } from '@domain/calendar-date';

import { useToday } from '../records/use-today';

/** Returns a function that writes an instant as "today", "yesterday" or "3 days ago". */
export function useElapsedText(): (timestamp: string) => string {
  const { t } = useTranslation();
  const today = useToday();
  return (timestamp) => {
    const count = countDaysBetween(toCalendarDate(timestamp), today);
    if (count <= 0) return t('common.voice.today');
    return count === 1 ? t('common.voice.yesterday') : t('team.daysAgo', { count });
  };
}
