import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

import { toMinuteOfDay } from './localDateTime';

export type UtcOffsetLookup = (instantMs: number, timeZone: string) => number;

/** Every offset transition in current use falls on a multiple of 15 minutes. */
const TRANSITION_STEP_MS = 15 * millisecondsInMinute;

/** `getTimezoneOffset` of date-fns-tz reads its argument as wall-clock time, so it is not used. */
export const lookUpUtcOffsetMinutes: UtcOffsetLookup = (instantMs, timeZone) => {
  const offset = formatInTimeZone(instantMs, timeZone, 'xxx');
  const minuteCount = toMinuteOfDay(offset.slice(1));
  return offset.startsWith('-') ? -minuteCount : minuteCount;
};

const roundDown = (value: number, step: number): number => Math.floor(value / step) * step;

/** Wraps `lookUp`, which calls `Intl`, so that a day without a transition costs one call. */
export const cacheUtcOffsets = (lookUp: UtcOffsetLookup): UtcOffsetLookup => {
  const offsetsByZone = new Map<string, Map<number, number>>();

  const getOffset: UtcOffsetLookup = (instantMs, timeZone) => {
    const offsets = offsetsByZone.get(timeZone) ?? new Map<number, number>();
    const offset = offsets.get(instantMs) ?? lookUp(instantMs, timeZone);
    offsetsByZone.set(timeZone, offsets.set(instantMs, offset));
    return offset;
  };

  return (instantMs, timeZone) => {
    const dayStartMs = roundDown(instantMs, millisecondsInDay);
    const dayStartOffset = getOffset(dayStartMs, timeZone);
    return dayStartOffset === getOffset(dayStartMs + millisecondsInDay, timeZone)
      ? dayStartOffset
      : getOffset(roundDown(instantMs, TRANSITION_STEP_MS), timeZone);
  };
};
