/** A half-open interval of minutes or of day indexes. */
export type Interval = { start: number; end: number };

export const doIntervalsOverlap = (first: Interval, second: Interval): boolean =>
  first.start < second.end && second.start < first.end;

/**
 * Gives each interval the lowest lane in which it overlaps no other. Returns the intervals in order
 * of their start; of two that start together, the longer one is first.
 */
export const assignLanes = <T extends Interval>(intervals: T[]): (T & { lane: number })[] => {
  const laneEnds: number[] = [];
  return [...intervals]
    .sort((first, second) => first.start - second.start || second.end - first.end)
    .map(interval => {
      const freeLane = laneEnds.findIndex(end => end <= interval.start);
      const lane = freeLane === -1 ? laneEnds.length : freeLane;
      laneEnds[lane] = interval.end;
      return { ...interval, lane };
    });
};

export const countLanes = (intervals: { lane: number }[]): number =>
  Math.max(0, ...intervals.map(({ lane }) => lane + 1));
