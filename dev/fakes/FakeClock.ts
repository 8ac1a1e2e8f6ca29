import type { Clock } from '../../src/platform/Clock';

/** A clock that moves only when told to. */
export class FakeClock implements Clock {
  private now: Date;

  /** `time` is an ISO date and time; without an offset it is local. */
  constructor(time: string) {
    this.now = new Date(time);
  }

  getNow(): Date {
    return this.now;
  }

  setTime(time: string): void {
    this.now = new Date(time);
  }

  advance(durationMs: number): void {
    this.now = new Date(this.now.getTime() + durationMs);
  }
}
