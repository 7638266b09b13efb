import type { Clock } from "@/platform/clock";

/** Runs at the speed of `Date.now()`, so Jest's fake timers advance it too. */
export class FakeClock implements Clock {
  private epochOffsetMs = 0;
  private monotonicOffsetMs = -Date.now();

  getEpochMs(): number {
    return Date.now() + this.epochOffsetMs;
  }

  getMonotonicMs(): number {
    return Date.now() + this.monotonicOffsetMs;
  }

  /** Changes the wall clock only, as the user can. A string without an offset is local time. */
  setTime(instant: string | number | Date): void {
    this.epochOffsetMs = new Date(instant).getTime() - Date.now();
  }

  /** Advances both clocks without firing timers, as when the app is suspended. */
  advance(durationMs: number): void {
    this.epochOffsetMs += durationMs;
    this.monotonicOffsetMs += durationMs;
  }
}
