import { minutesInDay } from 'date-fns/constants';

import { assignLanes, countLanes, doIntervalsOverlap, type Interval } from './lanes';

/** `start` and `end` are minutes of the day. `left` and `width` are fractions of the day's width. */
export type BlockFrame = Interval & { left: number; width: number };

/** Splits `intervals`, which are in order of their start, wherever none is in progress. */
const splitIntoClusters = <T extends Interval>(intervals: T[]): T[][] => {
  const clusters: T[][] = [];
  intervals.forEach(interval => {
    const cluster = clusters.at(-1);
    if (cluster?.some(({ end }) => end > interval.start)) {
      cluster.push(interval);
    } else {
      clusters.push([interval]);
    }
  });
  return clusters;
};

/**
 * Places overlapping intervals side by side, each widened over the free lanes to its right. An
 * interval shorter than `minimumMinutes` is first lengthened, within the day, to stay readable.
 */
export const layOutOverlaps = <T extends Interval>(
  intervals: T[],
  minimumMinutes: number,
): (T & BlockFrame)[] => {
  const lengthenedIntervals = intervals.map(interval => {
    const start = Math.min(interval.start, minutesInDay - minimumMinutes);
    return { ...interval, start, end: Math.max(interval.end, start + minimumMinutes) };
  });
  return splitIntoClusters(assignLanes(lengthenedIntervals)).flatMap(cluster => {
    const laneCount = countLanes(cluster);
    return cluster.map(block => {
      const occupiedLanes = cluster
        .filter(other => other.lane > block.lane && doIntervalsOverlap(block, other))
        .map(({ lane }) => lane);
      const laneSpan = Math.min(laneCount, ...occupiedLanes) - block.lane;
      return { ...block, left: block.lane / laneCount, width: laneSpan / laneCount };
    });
  });
};
