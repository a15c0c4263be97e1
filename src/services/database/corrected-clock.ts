import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';

import { type CalendarDate, countDaysBetween, toCalendarDate } from '@domain/calendar-date';

import type { QueryBuilder, QueryQueue } from './query-queue';
import { defineValueKey, readValue, writeValue } from './value-store';

const MAX_BACKWARD_JUMP_MS = millisecondsInDay;
const MAX_FORWARD_JUMP_MS = 180 * millisecondsInDay;
/** Stands in for the last known time until the first sync or save. */
const EARLIEST_PLAUSIBLE_TIME_MS = Date.UTC(2025, 0, 1, 12);

interface ClockState {
  /** The true time minus the device's time. */
  offsetMs: number;
  /** The latest of the last server time, the last confirmed date and the last stamp. */
  lastKnownTimeMs: number | null;
}

const CLOCK_STATE_KEY = defineValueKey<ClockState>('clock');

export interface DeviceClock {
  now(): Date;
}

export interface CorrectedClock {
  /** The device's time plus the server offset, or the last known time while that is implausible. */
  now(): Date;
  getToday(): CalendarDate;
  /** True after the clock has jumped back by a day or forward by 180 days. */
  isPlainlyWrong(): boolean;
  /** Stores the worker's answer to "what is today's date?". */
  confirmToday(date: CalendarDate): Promise<void>;
  recordServerTime(serverTime: string): Promise<void>;
}

export interface StampingClock extends CorrectedClock {
  /** Returns an `updatedAt` later than `previousUpdatedAt`. Call it inside a write transaction. */
  createStamp(builder: QueryBuilder, previousUpdatedAt?: string): Promise<string>;
}

export async function loadCorrectedClock(
  queue: QueryQueue,
  deviceClock: DeviceClock,
  onCorrection: () => void,
): Promise<StampingClock> {
  const storedState = await queue.read((builder) => readValue(builder, CLOCK_STATE_KEY));
  let state: ClockState = storedState ?? { offsetMs: 0, lastKnownTimeMs: null };

  const getOffsetTimeMs = (): number => deviceClock.now().getTime() + state.offsetMs;
  const getLastKnownTimeMs = (): number => state.lastKnownTimeMs ?? EARLIEST_PLAUSIBLE_TIME_MS;

  function isPlainlyWrong(): boolean {
    const elapsedMs = getOffsetTimeMs() - getLastKnownTimeMs();
    if (elapsedMs < -MAX_BACKWARD_JUMP_MS) return true;
    return state.lastKnownTimeMs !== null && elapsedMs > MAX_FORWARD_JUMP_MS;
  }

  function getTimeMs(): number {
    if (isPlainlyWrong()) return getLastKnownTimeMs();
    return Math.max(getOffsetTimeMs(), getLastKnownTimeMs());
  }

  const getToday = (): CalendarDate => toCalendarDate(new Date(getTimeMs()));

  async function setTime(timeMs: number): Promise<void> {
    const previous = { today: getToday(), isWrong: isPlainlyWrong() };
    state = { offsetMs: timeMs - deviceClock.now().getTime(), lastKnownTimeMs: timeMs };
    await queue.write((builder) => writeValue(builder, CLOCK_STATE_KEY, state));
    if (previous.isWrong || previous.today !== getToday()) onCorrection();
  }

  return {
    now: () => new Date(getTimeMs()),
    getToday,
    isPlainlyWrong,
    recordServerTime: (serverTime) => setTime(Date.parse(serverTime)),
    confirmToday(date) {
      const deviceTime = deviceClock.now();
      const dayCount = countDaysBetween(toCalendarDate(deviceTime), date);
      const confirmedTimeMs = addDays(deviceTime, dayCount).getTime();
      // On an unchanged date, the next record must still follow the earlier ones of that day.
      const earliestTimeMs = date === getToday() ? getTimeMs() : -Infinity;
      return setTime(Math.max(confirmedTimeMs, earliestTimeMs));
    },
    async createStamp(builder, previousUpdatedAt) {
      const timeMs = Math.max(getTimeMs(), getLastKnownTimeMs() + 1);
      state = { ...state, lastKnownTimeMs: timeMs };
      await writeValue(builder, CLOCK_STATE_KEY, state);
      const earliestTimeMs = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : timeMs;
      return new Date(Math.max(timeMs, earliestTimeMs)).toISOString();
    },
  };
}
