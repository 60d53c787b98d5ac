import type { Clock } from '../../src/shared/services/Clock';
import { convertToInstant } from '../../src/shared/time/instant';
import { cacheUtcOffsets, lookUpUtcOffsetMinutes } from '../../src/shared/time/utcOffset';

const getUtcOffsetMinutes = cacheUtcOffsets(lookUpUtcOffsetMinutes);

/** A clock that moves only when it is told to. */
export class FakeClock implements Clock {
  currentTimeMs = 0;
  timeZone: string;

  constructor(localDateTime: string, timeZone = 'America/New_York') {
    this.timeZone = timeZone;
    this.setLocalTime(localDateTime);
  }

  getCurrentTimeMs() {
    return this.currentTimeMs;
  }

  getTimeZone() {
    return this.timeZone;
  }

  getUtcOffsetMinutes(instantMs: number) {
    return getUtcOffsetMinutes(instantMs, this.timeZone);
  }

  setLocalTime(localDateTime: string) {
    this.currentTimeMs = convertToInstant(localDateTime, this);
  }

  advanceMinutes(minuteCount: number) {
    this.currentTimeMs += minuteCount * 60_000;
  }
}
