import { minutesInHour } from 'date-fns/constants';

import { doIntervalsOverlap, type Interval } from './lanes';

const DEFAULT_HOUR = 8;

/**
 * Returns the hour at the top of a time grid that has just opened: the hour before the current
 * one, or else the hour of the first block. `currentMinute` is null when today is not in view.
 */
export const getInitialHour = (blocks: Interval[], currentMinute: number | null): number => {
  if (currentMinute !== null) {
    return Math.max(0, Math.floor(currentMinute / minutesInHour) - 1);
  }
  // A block that starts at minute 0 is usually the rest of the previous evening's event.
  const laterStarts = blocks.map(({ start }) => start).filter(start => start > 0);
  if (laterStarts.length > 0) {
    return Math.floor(Math.min(...laterStarts) / minutesInHour);
  }
  return blocks.length > 0 ? 0 : DEFAULT_HOUR;
};

/** True when a page would look free although it is not, because every block is out of view. */
export const areAllBlocksHidden = (blocks: Interval[], visibleMinutes: Interval): boolean =>
  blocks.length > 0 && !blocks.some(block => doIntervalsOverlap(block, visibleMinutes));
