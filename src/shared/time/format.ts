import { format } from 'date-fns/format';

import { addDaysToDate, type LocalDate, parseLocalDate, type Weekday } from './localDate';
import type { LocalTime } from './localDateTime';

const DATE_PATTERNS = {
  /** Tue 12 Jan */
  short: 'EEE d MMM',
  /** Tue 12 Jan 2027 */
  shortWithYear: 'EEE d MMM yyyy',
  /** Tue 12 January */
  medium: 'EEE d MMMM',
  /** Tuesday 12 January 2027 */
  full: 'EEEE d MMMM yyyy',
  /** 12 January */
  dayAndMonth: 'd MMMM',
  /** 12 Jan */
  dayAndShortMonth: 'd MMM',
  /** 12 Jan 2027 */
  withYear: 'd MMM yyyy',
  /** January 2027 */
  monthAndYear: 'MMMM yyyy',
  month: 'MMMM',
  shortMonth: 'MMM',
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  narrowWeekday: 'EEEEE',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

const REFERENCE_SUNDAY: LocalDate = '2023-01-01';

export const formatDate = (date: LocalDate, style: DateStyle): string =>
  format(parseLocalDate(date), DATE_PATTERNS[style]);

/** Adds the year only when it differs from the year of `today`. */
export const formatShortDate = (date: LocalDate, today: LocalDate): string =>
  formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'shortWithYear');

export const formatWeekday = (
  weekday: Weekday,
  style: 'weekday' | 'shortWeekday' | 'narrowWeekday',
): string => formatDate(addDaysToDate(REFERENCE_SUNDAY, weekday), style);

export const formatTime = (time: LocalTime, uses24HourClock: boolean): string =>
  uses24HourClock ? time : format(new Date(`${REFERENCE_SUNDAY}T${time}`), 'h:mm\u00a0aaa');
