import { FakeClock } from '../../server/test/fake-clock';

/** Starts at the fake clock's time and then advances with real time. */
export class RunningFakeClock extends FakeClock {
  private readonly startTimeMs = Date.now();

  override now(): Date {
    return new Date(super.now().getTime() + Date.now() - this.startTimeMs);
  }
}
