import { minutesInHour } from 'date-fns/constants';

import { addDaysToDate, getLater, type LocalDate } from '../../shared/time/localDate';
import {
  addMinutesToDateTime,
  countMinutesBetween,
  getDatePart,
  getTimePart,
  joinDateAndTime,
  type LocalDateTime,
  type LocalTime,
  MIDNIGHT,
  toMinuteOfDay,
} from '../../shared/time/localDateTime';
import type { EventInput } from './eventSchema';
import { getLastDate, type TimeSpan } from './occurrences';
import { moveRecurrence } from './recurrencePresets';

export type EventSchedule = Pick<EventInput, 'allDay' | 'end' | 'recurrence' | 'start'>;

type TimesOfDay = { startTime: LocalTime; endTime: LocalTime };

const DEFAULT_DURATION_MINUTES = 60;
const DEFAULT_TIMES: TimesOfDay = { startTime: '09:00', endTime: '10:00' };

export const getNextFullHour = (now: LocalDateTime): LocalDateTime =>
  addMinutesToDateTime(now, minutesInHour - (toMinuteOfDay(getTimePart(now)) % minutesInHour));

export const createDefaultSpan = (start: LocalDateTime): TimeSpan => ({
  start,
  end: addMinutesToDateTime(start, DEFAULT_DURATION_MINUTES),
});

/** Converts the inclusive `lastDate` that users see to the exclusive end that is stored. */
export const toAllDayEnd = (lastDate: LocalDate): LocalDateTime =>
  joinDateAndTime(addDaysToDate(lastDate, 1), MIDNIGHT);

/** The inverse of `toAllDayEnd`, also for an end that is not after the start. */
export const getAllDayLastDate = (end: LocalDateTime): LocalDate =>
  getDatePart(addMinutesToDateTime(end, -1));

/** Keeps the duration. An end before the start stays, so that moving the start can correct it. */
export const moveStart = (schedule: EventSchedule, start: LocalDateTime): EventSchedule => {
  const { allDay, recurrence } = schedule;
  const durationMinutes = countMinutesBetween(schedule.start, schedule.end);
  const isValid = allDay ? durationMinutes > 0 : durationMinutes >= 0;
  return {
    allDay,
    start,
    end: isValid ? addMinutesToDateTime(start, durationMinutes) : schedule.end,
    recurrence:
      recurrence && moveRecurrence(recurrence, getDatePart(schedule.start), getDatePart(start)),
  };
};

export const getTimesOfDay = ({ allDay, start, end }: EventSchedule): TimesOfDay =>
  allDay ? DEFAULT_TIMES : { startTime: getTimePart(start), endTime: getTimePart(end) };

/** Covers every date on which `span` appears. */
export const toAllDaySpan = (span: TimeSpan): TimeSpan => {
  const firstDate = getDatePart(span.start);
  return {
    start: joinDateAndTime(firstDate, MIDNIGHT),
    end: toAllDayEnd(getLater(firstDate, getLastDate(span))),
  };
};

/** Gives an all-day span times on its first and last dates. */
export const toTimedSpan = (span: TimeSpan, { startTime, endTime }: TimesOfDay): TimeSpan => {
  const start = joinDateAndTime(getDatePart(span.start), startTime);
  const end =
    endTime === MIDNIGHT ? span.end : joinDateAndTime(getAllDayLastDate(span.end), endTime);
  return end < start ? createDefaultSpan(start) : { start, end };
};
