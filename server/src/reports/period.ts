import { TZDate } from '@date-fns/tz';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { InputError } from '../tables/input-error';

export interface Period {
  /** `2027-01` or `2027-Q1`. */
  label: string;
  year: number;
  /** 0 is January. */
  firstMonthIndex: number;
  monthCount: 1 | 3;
}

export function parsePeriod(text: string): Period {
  const [, year, month, quarter] = /^(2\d{3})-?(?:(0[1-9]|1[0-2])|Q([1-4]))$/i.exec(text) ?? [];
  if (!year) {
    throw new InputError(`Period "${text}" must be a month (2027-01) or a quarter (2027-Q1)`);
  }
  return {
    label: `${year}-${month ?? `Q${quarter}`}`,
    year: Number(year),
    firstMonthIndex: month ? Number(month) - 1 : (Number(quarter) - 1) * 3,
    monthCount: month ? 1 : 3,
  };
}

/** Returns the condition that `timestamp` falls within `period` in `timeZone`. */
export function isInPeriod(timestamp: SQLWrapper, period: Period, timeZone: string): SQL {
  const getMonthStart = (monthOffset: number): string =>
    new TZDate(period.year, period.firstMonthIndex + monthOffset, 1, timeZone).toISOString();
  return sql`(${timestamp} >= ${getMonthStart(0)} and ${timestamp} < ${getMonthStart(period.monthCount)})`;
}
