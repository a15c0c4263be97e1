import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@domain/calendar-date';

const MONTH_KEYS = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
] as const;

interface DateFormat {
  /** Returns, for example, "Jun". */
  formatMonth(date: CalendarDate): string;
  /** Returns, for example, "5 Jun". */
  formatDayAndMonth(date: CalendarDate): string;
  /** Returns, for example, "5 Jun 2026". */
  formatDate(date: CalendarDate): string;
}

/** Month names are translations, so that a language pack can supply them. */
export function useDateFormat(): DateFormat {
  const { t } = useTranslation();
  const formatMonth = (date: CalendarDate): string =>
    t(`common.monthNames.${MONTH_KEYS[parseISO(date).getMonth()]!}`);
  const formatDayAndMonth = (date: CalendarDate): string =>
    `${parseISO(date).getDate()} ${formatMonth(date)}`;
  return {
    formatMonth,
    formatDayAndMonth,
    formatDate: (date) => `${formatDayAndMonth(date)} ${date.slice(0, 4)}`,
  };
}
