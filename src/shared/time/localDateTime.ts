import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { addDaysToDate, countDaysBetween, type LocalDate, padNumber } from './localDate';

/** A wall-clock time, `HH:mm`. */
export type LocalTime = string;
/** A wall-clock date and time without an offset, `YYYY-MM-DDTHH:mm`. */
export type LocalDateTime = string;

export const MIDNIGHT: LocalTime = '00:00';

export const joinDateAndTime = (date: LocalDate, time: LocalTime): LocalDateTime =>
  `${date}T${time}`;

export const getDatePart = (dateTime: LocalDateTime): LocalDate => dateTime.slice(0, 10);

export const getTimePart = (dateTime: LocalDateTime): LocalTime => dateTime.slice(11);

export const toMinuteOfDay = (time: LocalTime): number =>
  Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3, 5));

export const toLocalTime = (minuteOfDay: number): LocalTime =>
  `${padNumber(Math.floor(minuteOfDay / minutesInHour))}:${padNumber(minuteOfDay % minutesInHour)}`;

/** Wall-clock arithmetic: every day has 24 hours. */
export const addMinutesToDateTime = (
  dateTime: LocalDateTime,
  minuteCount: number,
): LocalDateTime => {
  const totalMinutes = toMinuteOfDay(getTimePart(dateTime)) + minuteCount;
  const dayCount = Math.floor(totalMinutes / minutesInDay);
  return joinDateAndTime(
    addDaysToDate(getDatePart(dateTime), dayCount),
    toLocalTime(totalMinutes - dayCount * minutesInDay),
  );
};

/** Wall-clock arithmetic: every day has 24 hours. */
export const countMinutesBetween = (from: LocalDateTime, to: LocalDateTime): number =>
  countDaysBetween(getDatePart(from), getDatePart(to)) * minutesInDay +
  toMinuteOfDay(getTimePart(to)) -
  toMinuteOfDay(getTimePart(from));
