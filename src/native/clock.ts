import { getTimeZone } from 'react-native-localize';

import type { Clock } from '../shared/services/Clock';
import {
  cacheUtcOffsets,
  lookUpUtcOffsetMinutes,
  type UtcOffsetLookup,
} from '../shared/time/utcOffset';

/** Returns null when `Intl` rejects `timeZone`, which date-fns-tz reports as an invalid date. */
const tryLookUp = (instantMs: number, timeZone: string): number | null => {
  try {
    return lookUpUtcOffsetMinutes(instantMs, timeZone);
  } catch {
    return null;
  }
};

/**
 * Hermes on iOS has rejected valid names, such as Asia/Kolkata. Its own name for the system zone is
 * tried next. `Date` comes last, because its offset is stale from a zone change until a restart.
 */
const lookUpWithFallback: UtcOffsetLookup = (instantMs, timeZone) =>
  tryLookUp(instantMs, timeZone) ??
  tryLookUp(instantMs, new Intl.DateTimeFormat().resolvedOptions().timeZone) ??
  -new Date(instantMs).getTimezoneOffset();

export const createClock = (): Clock => {
  const getOffsetMinutes = cacheUtcOffsets(lookUpWithFallback);
  return {
    getCurrentTimeMs: () => Date.now(),
    getTimeZone,
    getUtcOffsetMinutes: instantMs => getOffsetMinutes(instantMs, getTimeZone()),
  };
};
