import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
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

const joinDateFields = (year: number, monthIndex: number, day: number): LocalDate =>
  `${padNumber(year, 4)}-${padNumber(monthIndex + 1)}-${padNumber(day)}`;

export const toLocalDate = (date: Date): LocalDate =>
  joinDateFields(date.getFullYear(), date.getMonth(), date.getDate());

/**
 * Days are counted in UTC, where each has 24 hours. date-fns uses the local methods of `Date`, and
 * Hermes looks up the time zone in every one of them.
 */
const toUtcMidnightMs = (date: LocalDate): number => Date.parse(date.slice(0, 10));

export const addDaysToDate = (date: LocalDate, dayCount: number): LocalDate => {
  if (dayCount === 0) {
    return date;
  }
  const result = new Date(toUtcMidnightMs(date) + dayCount * millisecondsInDay);
  return joinDateFields(result.getUTCFullYear(), result.getUTCMonth(), result.getUTCDate());
};

/** Uses the last day of the resulting month when that month is shorter. */
export const addMonthsToDate = (date: LocalDate, monthCount: number): LocalDate =>
  toLocalDate(addMonths(parseLocalDate(date), monthCount));

export const countDaysBetween = (from: LocalDate, to: LocalDate): number =>
  from === to ? 0 : (toUtcMidnightMs(to) - toUtcMidnightMs(from)) / millisecondsInDay;

export const getWeekday = (date: LocalDate): Weekday =>
  new Date(toUtcMidnightMs(date)).getUTCDay() as Weekday;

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
