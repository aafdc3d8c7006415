import type { Clock } from '../../server/utils/Clock';

export interface Span {
  days?: number;
  hours?: number;
  minutes?: number;
  seconds?: number;
  milliseconds?: number;
}

/** Stands still, but for one millisecond before each `call`, so that records made in turn sort in turn. */
export class TestClock implements Clock {
  private time = Date.now();
  private frozen = false;
  private runningSince: number | undefined;

  now() {
    return new Date(this.time + (this.runningSince === undefined ? 0 : Date.now() - this.runningSince));
  }

  set(time: Date | string | number) {
    this.time += new Date(time).getTime() - this.now().getTime();
  }

  advance({ days = 0, hours = 0, minutes = 0, seconds = 0, milliseconds = 0 }: Span) {
    this.time += (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000 + milliseconds;
  }

  /** Stops the step before each call, for ties and exact boundaries. */
  freeze(frozen = true) {
    this.frozen = frozen;
  }

  /** Follows real time from here on. */
  run() {
    this.runningSince ??= Date.now();
  }

  step() {
    if (!this.frozen) this.time += 1;
  }
}
