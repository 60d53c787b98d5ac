import { groupBy, sortBy } from '../../shared/lib/records';
import {
  addDaysToDate,
  type DateRange,
  DAYS_PER_WEEK,
  getStartOfWeek,
  listDates,
  type LocalDate,
  type Weekday,
} from '../../shared/time/localDate';
import { getDatePart } from '../../shared/time/localDateTime';
import type { DoseLog, DoseState } from './doseLogSchema';

export const ADHERENCE_DAY_COUNT = 30;
const HEATMAP_WEEK_COUNT = 12;

export type DoseCounts = Record<DoseState, number>;
export type DayCounts = DoseCounts & { date: LocalDate };
export type Streaks = { current: number; best: number };

/** A number indexes the theme's `heatmapLevels`, from none taken to all taken. */
export type HeatmapLevel = 0 | 1 | 2 | 3 | 4 | 'unscheduled' | 'unfinished';

const createEmptyCounts = (): DoseCounts => ({ pending: 0, taken: 0, skipped: 0, missed: 0 });

/** Counts each dose on the day that it was scheduled for, oldest day first. As-needed logs never count. */
export const countDosesByDay = (doses: DoseLog[]): DayCounts[] => {
  const days = new Map<LocalDate, DayCounts>();
  for (const dose of doses.filter(({ isAsNeeded }) => !isAsNeeded)) {
    const date = getDatePart(dose.scheduledAt);
    const day = days.get(date) ?? { date, ...createEmptyCounts() };
    day[dose.state] += 1;
    days.set(date, day);
  }
  return sortBy([...days.values()], ({ date }) => date);
};

export const sumCounts = (days: DayCounts[], { from, to }: DateRange): DoseCounts => {
  const counts = createEmptyCounts();
  for (const day of days.filter(({ date }) => date >= from && date <= to)) {
    counts.pending += day.pending;
    counts.taken += day.taken;
    counts.skipped += day.skipped;
    counts.missed += day.missed;
  }
  return counts;
};

const countLoggedDoses = ({ taken, skipped, missed }: DoseCounts): number =>
  taken + skipped + missed;

/** Returns null when no dose is logged. */
export const getAdherencePercent = (counts: DoseCounts): number | null =>
  countLoggedDoses(counts) === 0
    ? null
    : Math.round((100 * counts.taken) / countLoggedDoses(counts));

/** Returns `today` and the days before it, `dayCount` in all. */
export const getTrailingRange = (today: LocalDate, dayCount: number): DateRange => ({
  from: addDaysToDate(today, 1 - dayCount),
  to: today,
});

/** The heatmap ends with the week of `today`. */
export const getHeatmapStart = (today: LocalDate, weekStart: Weekday): LocalDate =>
  addDaysToDate(getStartOfWeek(today, weekStart), (1 - HEATMAP_WEEK_COUNT) * DAYS_PER_WEEK);

/** Splits `range` into calendar weeks. The first and the last may be shorter. */
export const splitIntoWeeks = (range: DateRange, weekStart: Weekday): DateRange[] =>
  [...groupBy(listDates(range), date => getStartOfWeek(date, weekStart)).values()].map(dates => ({
    from: dates[0] ?? range.from,
    to: dates.at(-1) ?? range.to,
  }));

/**
 * `days` is a medicine's whole history, oldest first. A skipped or missed dose ends a streak at
 * once, and a day adds to it only when that day is over and none of its doses is pending.
 */
export const getStreaks = (days: DayCounts[], today: LocalDate): Streaks => {
  let current = 0;
  let best = 0;
  for (const day of days.filter(({ date }) => date <= today)) {
    if (day.skipped + day.missed > 0) {
      current = 0;
    } else if (day.date < today && day.pending === 0) {
      current += 1;
      best = Math.max(best, current);
    }
  }
  return { current, best };
};

export const getHeatmapLevel = (day: DayCounts | undefined, today: LocalDate): HeatmapLevel => {
  if (!day) {
    return 'unscheduled';
  }
  if (day.taken === 0) {
    const isOver = day.date < today && day.pending === 0;
    if (isOver) {
      return 0;
    }
    return day.skipped > 0 ? 1 : 'unfinished';
  }
  const scheduledCount = countLoggedDoses(day) + day.pending;
  if (day.taken === scheduledCount) {
    return 4;
  }
  const thirdsTaken = (3 * day.taken) / scheduledCount;
  if (thirdsTaken <= 1) {
    return 1;
  }
  return thirdsTaken <= 2 ? 2 : 3;
};
