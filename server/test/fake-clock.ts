import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';

import type { Clock } from '../src/clock';

export class FakeClock implements Clock {
  private time: Date;

  constructor(timestamp = '2026-06-15T12:00:00.000Z') {
    this.time = new Date(timestamp);
  }

  now(): Date {
    return this.time;
  }

  set(timestamp: string): void {
    this.time = new Date(timestamp);
  }

  advance(duration: Duration): void {
    this.time = add(this.time, duration);
  }
}
