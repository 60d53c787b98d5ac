import { monthsInYear } from 'date-fns/constants';

import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  type DateRange,
  DAYS_PER_WEEK,
  getMonth,
  getMonthRange,
  getStartOfWeek,
  type LocalDate,
  type Weekday,
} from '../../shared/time/localDate';
import type { CalendarPreferences } from '../settings/settingsSchema';

export type CalendarView = CalendarPreferences['calendarView'];

/** The month, week or day that one page of the calendar shows. */
export type Period = DateRange & { view: CalendarView };

const EPOCH_DATE: LocalDate = '1970-01-01';

const getWeekRange = (date: LocalDate, weekStart: Weekday): DateRange => {
  const from = getStartOfWeek(date, weekStart);
  return { from, to: addDaysToDate(from, DAYS_PER_WEEK - 1) };
};

export const getPeriod = (view: CalendarView, date: LocalDate, weekStart: Weekday): Period => {
  switch (view) {
    case 'month':
      return { view, ...getMonthRange(getMonth(date)) };
    case 'week':
      return { view, ...getWeekRange(date, weekStart) };
    case 'day':
      return { view, from: date, to: date };
  }
};

/** Returns the period that is `periodCount` periods later, or earlier for a negative count. */
export const shiftPeriod = ({ view, from, to }: Period, periodCount: number): Period => {
  if (view === 'month') {
    return { view, ...getMonthRange(getMonth(addMonthsToDate(from, periodCount))) };
  }
  const dayCount = periodCount * (view === 'week' ? DAYS_PER_WEEK : 1);
  return { view, from: addDaysToDate(from, dayCount), to: addDaysToDate(to, dayCount) };
};

/** Returns an integer that increases by 1 from each period to the next one of the same view. */
export const getPeriodIndex = ({ view, from }: Period): number => {
  switch (view) {
    case 'month':
      return Number(from.slice(0, 4)) * monthsInYear + Number(from.slice(5, 7));
    case 'week':
      return Math.floor(countDaysBetween(EPOCH_DATE, from) / DAYS_PER_WEEK);
    case 'day':
      return countDaysBetween(EPOCH_DATE, from);
  }
};

export const includesDate = ({ from, to }: DateRange, date: LocalDate): boolean =>
  from <= date && date <= to;

/** Widens `range` to whole weeks. */
export const extendToWeeks = ({ from, to }: DateRange, weekStart: Weekday): DateRange => ({
  from: getStartOfWeek(from, weekStart),
  to: getWeekRange(to, weekStart).to,
});
