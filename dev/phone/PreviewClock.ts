import { FakeClock } from '../../test/fakes/FakeClock';

/** A clock that runs in real time from wherever it was set, unless it is paused. */
export class PreviewClock extends FakeClock {
  /** The real time at which `currentTimeMs` was set, or null while the clock is paused. */
  realTimeMs: number | null = null;

  override getCurrentTimeMs(): number {
    return this.currentTimeMs + (this.realTimeMs === null ? 0 : Date.now() - this.realTimeMs);
  }

  setCurrentTimeMs(instantMs: number): void {
    this.currentTimeMs = instantMs;
    this.realTimeMs = this.realTimeMs === null ? null : Date.now();
  }
}
