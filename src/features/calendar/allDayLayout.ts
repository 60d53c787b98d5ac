import { minutesInDay } from 'date-fns/constants';

import { countDaysBetween, type DateRange } from '../../shared/time/localDate';
import { countMinutesBetween, getDatePart } from '../../shared/time/localDateTime';
import { getLastDate, type Occurrence } from '../events/occurrences';
import { assignLanes, countLanes, type Interval } from './lanes';

/** `start` and `end` are indexes of days in the range, and `end` is exclusive. */
export type AllDayBar = Interval & {
  occurrence: Occurrence;
  lane: number;
  startsEarlier: boolean;
  endsLater: boolean;
};

type AllDayLayout = {
  bars: AllDayBar[];
  /** For each day of the range, the number of events whose bar did not fit. */
  hiddenCounts: number[];
};

const MAX_LANE_COUNT = 3;

/** An overnight event that lasts less than a day stays in the time grid, on both of its days. */
export const isInAllDayRow = ({ allDay, start, end }: Occurrence): boolean =>
  allDay || countMinutesBetween(start, end) >= minutesInDay;

/** When the bars need more than `MAX_LANE_COUNT` lanes, the last lane is left for the counts. */
export const layOutAllDayRow = (occurrences: Occurrence[], range: DateRange): AllDayLayout => {
  const dayCount = countDaysBetween(range.from, range.to) + 1;
  const bars = assignLanes(
    occurrences.filter(isInAllDayRow).map(occurrence => {
      const start = countDaysBetween(range.from, getDatePart(occurrence.start));
      const end = countDaysBetween(range.from, getLastDate(occurrence)) + 1;
      return {
        occurrence,
        start: Math.max(start, 0),
        end: Math.min(end, dayCount),
        startsEarlier: start < 0,
        endsLater: end > dayCount,
      };
    }),
  );
  const laneCount = countLanes(bars) > MAX_LANE_COUNT ? MAX_LANE_COUNT - 1 : MAX_LANE_COUNT;
  const hiddenBars = bars.filter(({ lane }) => lane >= laneCount);
  return {
    bars: bars.filter(({ lane }) => lane < laneCount),
    hiddenCounts: Array.from(
      { length: dayCount },
      (_, index) => hiddenBars.filter(({ start, end }) => start <= index && index < end).length,
    ),
  };
};
