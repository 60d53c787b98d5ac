import { addMonths } from 'date-fns/addMonths';
import { monthsInYear } from 'date-fns/constants';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { searchForward } from '../../shared/time/horizon';
import {
  addDaysToDate,
  countDaysBetween,
  type DateRange,
  DAYS_PER_WEEK,
  getEarlier,
  getLater,
  getMonth,
  getStartOfWeek,
  getWeekday,
  getWeekdayIndex,
  type LocalDate,
  MONDAY,
  parseLocalDate,
  toLocalDate,
} from '../../shared/time/localDate';
import type { Recurrence } from './recurrenceSchema';

const SHORTEST_MONTH_DAY_COUNT = 28;

/** The dates of a series as a sequence without an ending. Index 0 is the first occurrence. */
type DateSequence = {
  getDate(index: number): LocalDate;
  /** Returns an index, possibly negative, no later than that of the first date from `date` on. */
  estimateIndex(date: LocalDate): number;
};

const createDailySequence = (startDate: LocalDate, { interval }: Recurrence): DateSequence => ({
  getDate: index => addDaysToDate(startDate, index * interval),
  estimateIndex: date => Math.ceil(countDaysBetween(startDate, date) / interval),
});

const createWeeklySequence = (startDate: LocalDate, recurrence: Recurrence): DateSequence => {
  const firstMonday = getStartOfWeek(startDate, MONDAY);
  const periodDays = recurrence.interval * DAYS_PER_WEEK;
  const dayOffsets = recurrence.weekdays.map(weekday => getWeekdayIndex(weekday, MONDAY)).sort();
  const startOffset = getWeekdayIndex(getWeekday(startDate), MONDAY);
  const skippedCount = dayOffsets.filter(dayOffset => dayOffset < startOffset).length;
  return {
    getDate: index => {
      const periodIndex = Math.floor((index + skippedCount) / dayOffsets.length);
      const dayOffset = dayOffsets[(index + skippedCount) % dayOffsets.length] ?? 0;
      return addDaysToDate(firstMonday, periodIndex * periodDays + dayOffset);
    },
    estimateIndex: date =>
      Math.floor(countDaysBetween(firstMonday, date) / periodDays) * dayOffsets.length -
      skippedCount,
  };
};

const getDayInMonth = (firstOfMonth: Date, startDay: number, recurrence: Recurrence): number => {
  if (!recurrence.weekdayOrdinal) {
    const day = recurrence.dayOfMonth ?? startDay;
    return day <= SHORTEST_MONTH_DAY_COUNT ? day : Math.min(day, getDaysInMonth(firstOfMonth));
  }
  const [weekday = 0] = recurrence.weekdays;
  const firstMatchingDay = 1 + getWeekdayIndex(weekday, firstOfMonth.getDay());
  const weekCount =
    recurrence.weekdayOrdinal > 0
      ? recurrence.weekdayOrdinal - 1
      : Math.floor((getDaysInMonth(firstOfMonth) - firstMatchingDay) / DAYS_PER_WEEK);
  return firstMatchingDay + weekCount * DAYS_PER_WEEK;
};

const createMonthlySequence = (startDate: LocalDate, recurrence: Recurrence): DateSequence => {
  const startMonth = parseLocalDate(`${getMonth(startDate)}-01`);
  const startDay = Number(startDate.slice(8));
  const periodMonths = recurrence.interval * (recurrence.freq === 'yearly' ? monthsInYear : 1);
  const getDateInPeriod = (periodIndex: number): LocalDate => {
    const firstOfMonth = addMonths(startMonth, periodIndex * periodMonths);
    const day = getDayInMonth(firstOfMonth, startDay, recurrence);
    return addDaysToDate(toLocalDate(firstOfMonth), day - 1);
  };
  const skippedCount = getDateInPeriod(0) < startDate ? 1 : 0;
  return {
    getDate: index => getDateInPeriod(index + skippedCount),
    estimateIndex: date =>
      Math.ceil(differenceInCalendarMonths(parseLocalDate(date), startMonth) / periodMonths) -
      skippedCount,
  };
};

const SEQUENCE_FACTORIES = {
  daily: createDailySequence,
  weekly: createWeeklySequence,
  monthly: createMonthlySequence,
  yearly: createMonthlySequence,
};

const createSequence = (startDate: LocalDate, recurrence: Recurrence): DateSequence =>
  SEQUENCE_FACTORIES[recurrence.freq](startDate, recurrence);

const findFirstIndexFrom = (sequence: DateSequence, date: LocalDate): number => {
  let index = Math.max(0, sequence.estimateIndex(date));
  while (sequence.getDate(index) < date) {
    index += 1;
  }
  return index;
};

/** Returns the date of the occurrence at `index`, ignoring the ending of the series. */
export const getOccurrenceDate = (
  startDate: LocalDate,
  recurrence: Recurrence,
  index: number,
): LocalDate => createSequence(startDate, recurrence).getDate(index);

/** Counts the occurrences before `date`, ignoring the ending of the series. */
export const countOccurrencesBefore = (
  startDate: LocalDate,
  recurrence: Recurrence,
  date: LocalDate,
): number => findFirstIndexFrom(createSequence(startDate, recurrence), date);

/** Lists the dates within an inclusive range, before exceptions, without visiting earlier ones. */
export const listOccurrenceDates = (
  startDate: LocalDate,
  recurrence: Recurrence,
  { from, to }: DateRange,
): LocalDate[] => {
  const { endType, until, count } = recurrence;
  const lastDate = endType === 'until' && until ? getEarlier(until, to) : to;
  const indexLimit = endType === 'count' && count ? count : Infinity;
  if (lastDate < from || lastDate < startDate) {
    return [];
  }
  const sequence = createSequence(startDate, recurrence);
  const dates: LocalDate[] = [];
  for (let index = Math.max(0, sequence.estimateIndex(from)); index < indexLimit; index += 1) {
    const date = sequence.getDate(index);
    if (date > lastDate) {
      break;
    }
    if (date >= from) {
      dates.push(date);
    }
  }
  return dates;
};

/** Lists up to `count` dates from `from` on, however far away. */
export const listNextDates = (
  startDate: LocalDate,
  recurrence: Recurrence,
  from: LocalDate,
  count: number,
): LocalDate[] =>
  searchForward(getLater(startDate, from), count, to =>
    listOccurrenceDates(startDate, recurrence, { from, to }),
  ).slice(0, count);

export const endsBeforeFirstDate = (startDate: LocalDate, recurrence: Recurrence): boolean =>
  recurrence.endType === 'until' &&
  (recurrence.until ?? '') < getOccurrenceDate(startDate, recurrence, 0);
