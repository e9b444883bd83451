import type { Clock } from "@hereabouts/contract";

/** A clock that can be advanced. It follows system time, or stands still at `frozenTime` if that is given. */
export class AdjustableClock implements Clock {
  offsetMs = 0;

  constructor(private readonly frozenTime?: Date) {}

  getNow(): Date {
    return new Date((this.frozenTime?.getTime() ?? Date.now()) + this.offsetMs);
  }

  advanceBy(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
