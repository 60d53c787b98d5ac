import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { Clock } from '../services/Clock';
import type { LocalDateTime } from './localDateTime';

/** A point in time, as `Date.prototype.toISOString` writes it. String order is chronological. */
export type Instant = string;

export const toInstant = (instantMs: number): Instant => new Date(instantMs).toISOString();

const getOffsetMs = (instantMs: number, clock: Clock): number =>
  clock.getUtcOffsetMinutes(instantMs) * millisecondsInMinute;

/**
 * Returns the epoch milliseconds at which the clock's zone shows `localDateTime`. A time that
 * daylight saving skips moves forward, and a time that occurs twice is the first of the two.
 */
export const convertToInstant = (localDateTime: LocalDateTime, clock: Clock): number => {
  const wallClockMs = Date.parse(`${localDateTime}:00Z`);
  const earlierOffsetMs = getOffsetMs(wallClockMs - millisecondsInDay, clock);
  const laterOffsetMs = getOffsetMs(wallClockMs + millisecondsInDay, clock);
  if (earlierOffsetMs === laterOffsetMs) {
    return wallClockMs - earlierOffsetMs;
  }
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    offsetMs => getOffsetMs(wallClockMs - offsetMs, clock) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? earlierOffsetMs);
};

export const convertToLocalDateTime = (instantMs: number, clock: Clock): LocalDateTime =>
  toInstant(instantMs + getOffsetMs(instantMs, clock)).slice(0, 16);
