import { minutesInDay } from 'date-fns/constants';

import {
  addDaysToDate,
  type DateRange,
  DAYS_PER_WEEK,
  getWeekdayIndex,
  type LocalDate,
} from '../../shared/time/localDate';
import {
  getDatePart,
  joinDateAndTime,
  type LocalDateTime,
  toMinuteOfDay,
} from '../../shared/time/localDateTime';
import {
  countOccurrencesBefore,
  getOccurrenceDate,
  listOccurrenceDates,
} from '../events/recurrence';
import type { Recurrence } from '../events/recurrenceSchema';
import type { Medicine } from './medicineSchema';

const toRecurrence = ({ schedule, endDate }: Medicine): Recurrence => ({
  freq: schedule.type === 'weekdays' ? 'weekly' : 'daily',
  interval: schedule.type === 'interval' ? schedule.intervalDays : 1,
  weekdays: schedule.type === 'weekdays' ? schedule.weekdays : [],
  weekdayOrdinal: null,
  dayOfMonth: null,
  endType: endDate ? 'until' : 'never',
  until: endDate,
  count: null,
});

export const isAsNeeded = (medicine: Medicine): boolean => medicine.schedule.type === 'asNeeded';

export const isCourseFinished = ({ endDate }: Medicine, today: LocalDate): boolean =>
  endDate !== null && endDate < today;

/** Lists the dose times that the schedule gives within `range`, whatever the medicine's status. */
export const listScheduledTimes = (medicine: Medicine, range: DateRange): LocalDateTime[] =>
  isAsNeeded(medicine)
    ? []
    : listOccurrenceDates(medicine.startDate, toRecurrence(medicine), range).flatMap(date =>
        medicine.times.map(time => joinDateAndTime(date, time)),
      );

/** Returns the dose date at `index` among those from `from` on, ignoring the end date. */
export const getDoseDate = (medicine: Medicine, from: LocalDate, index: number): LocalDate => {
  const recurrence = toRecurrence(medicine);
  const earlierCount = countOccurrencesBefore(medicine.startDate, recurrence, from);
  return getOccurrenceDate(medicine.startDate, recurrence, earlierCount + index);
};

/** Returns the first dose time after `after`, ignoring the end date. */
export const findNextDoseTime = (
  medicine: Medicine,
  after: LocalDateTime,
): LocalDateTime | undefined =>
  [getDatePart(after), addDaysToDate(getDatePart(after), 1)]
    .map(from => getDoseDate(medicine, from, 0))
    .flatMap(date => medicine.times.map(time => joinDateAndTime(date, time)))
    .find(dateTime => dateTime > after);

const getShortestDayGap = ({ schedule }: Medicine): number => {
  if (schedule.type !== 'weekdays') {
    return schedule.type === 'interval' ? schedule.intervalDays : 1;
  }
  const gaps = schedule.weekdays.flatMap(weekday =>
    schedule.weekdays.map(other => getWeekdayIndex(other, weekday) || DAYS_PER_WEEK),
  );
  return Math.min(...gaps);
};

/** Returns the shortest time between two consecutive doses of a scheduled medicine. */
export const getShortestIntervalMinutes = (medicine: Medicine): number => {
  const minutes = medicine.times.map(toMinuteOfDay);
  const nextDoseDayStart = Math.min(...minutes) + getShortestDayGap(medicine) * minutesInDay;
  return Math.min(
    ...minutes.map((minute, index) => (minutes[index + 1] ?? nextDoseDayStart) - minute),
  );
};
