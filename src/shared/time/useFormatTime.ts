import { useCallback } from 'react';

import { useServices } from '../services/ServicesContext';
import { formatTime } from './format';
import type { LocalTime } from './localDateTime';

/** Returns a formatter that follows the phone's 12-hour or 24-hour setting. */
export const useFormatTime = (): ((time: LocalTime) => string) => {
  const uses24HourClock = useServices().locale.uses24HourClock();
  return useCallback(time => formatTime(time, uses24HourClock), [uses24HourClock]);
};
