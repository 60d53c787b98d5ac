import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

/** A calendar date, `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;
/** A calendar month, `YYYY-MM`. */
export type LocalMonth = string;
/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;
/** Both bounds are inclusive. */
export type DateRange = { from: LocalDate; to: LocalDate };

export const DAYS_PER_WEEK = 7;
export const MONDAY = 1;

export const padNumber = (value: number, digitCount = 2): string =>
  String(value).padStart(digitCount, '0');

/**
 * Returns a `Date` for date-fns, at noon in the runtime's zone. It is not an instant: noon keeps
 * the calendar date stable in any zone, including a stale one.
 */
export const parseLocalDate = (date: LocalDate): Date =>
  new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)), 12);

export const toLocalDate = (date: Date): LocalDate =>
  `${padNumber(date.getFullYear(), 4)}-${padNumber(date.getMonth() + 1)}-${padNumber(
    date.getDate(),
  )}`;

export const addDaysToDate = (date: LocalDate, dayCount: number): LocalDate =>
  dayCount === 0 ? date : toLocalDate(addDays(parseLocalDate(date), dayCount));

/** Uses the last day of the resulting month when that month is shorter. */
export const addMonthsToDate = (date: LocalDate, monthCount: number): LocalDate =>
  toLocalDate(addMonths(parseLocalDate(date), monthCount));

export const countDaysBetween = (from: LocalDate, to: LocalDate): number =>
  from === to ? 0 : differenceInCalendarDays(parseLocalDate(to), parseLocalDate(from));

export const getWeekday = (date: LocalDate): Weekday => parseLocalDate(date).getDay() as Weekday;

/** Returns the number of days from `weekStart` forward to `weekday`, from 0 to 6. */
export const getWeekdayIndex = (weekday: number, weekStart: number): number =>
  (weekday - weekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK;

export const getStartOfWeek = (date: LocalDate, weekStart: Weekday): LocalDate =>
  addDaysToDate(date, -getWeekdayIndex(getWeekday(date), weekStart));

export const listWeekdays = (weekStart: Weekday): Weekday[] =>
  Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => ((weekStart + index) % DAYS_PER_WEEK) as Weekday,
  );

export const getYear = (date: LocalDate): number => Number(date.slice(0, 4));

/** Accepts a `LocalDate` or a `LocalDateTime`. */
export const getMonth = (date: string): LocalMonth => date.slice(0, 7);

export const getMonthRange = (month: LocalMonth): DateRange => {
  const from = `${month}-01`;
  return { from, to: toLocalDate(lastDayOfMonth(parseLocalDate(from))) };
};

export const listDates = ({ from, to }: DateRange): LocalDate[] =>
  Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDaysToDate(from, index));

export const getEarlier = (first: string, second: string): string =>
  first < second ? first : second;

export const getLater = (first: string, second: string): string =>
  first > second ? first : second;
