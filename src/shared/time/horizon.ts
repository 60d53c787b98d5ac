import { addDaysToDate, type LocalDate } from './localDate';

const HORIZONS_IN_DAYS = [2, 8, 32, 128, 512, 2048, 8192, 32768];

/**
 * Searches an unbounded future: calls `listThrough` with ever later dates until it returns at
 * least `minimumCount` items, so that the cost follows the count and not the length of a series.
 */
export const searchForward = <T>(
  today: LocalDate,
  minimumCount: number,
  listThrough: (lastDate: LocalDate) => T[],
): T[] => {
  let items: T[] = [];
  for (const dayCount of HORIZONS_IN_DAYS) {
    items = listThrough(addDaysToDate(today, dayCount));
    if (items.length >= minimumCount) {
      break;
    }
  }
  return items;
};
