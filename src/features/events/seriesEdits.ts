import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { hasSameJson } from '../../shared/lib/records';
import { addDaysToDate, type LocalDate, parseLocalDate } from '../../shared/time/localDate';
import { getDatePart } from '../../shared/time/localDateTime';
import {
  type CalendarEvent,
  type EventInput,
  type EventOverride,
  OCCURRENCE_FIELDS,
} from './eventSchema';
import { createOccurrence } from './occurrences';
import { countOccurrencesBefore, getOccurrenceDate } from './recurrence';
import { LEAP_DAY, type Recurrence } from './recurrenceSchema';

export const EDIT_SCOPES = ['this', 'following', 'all'] as const;

export type EditScope = (typeof EDIT_SCOPES)[number];

/** An override holds all of these or none, so that a series edit cannot invert start and end. */
const TIME_FIELDS: string[] = ['start', 'end', 'allDay'];

export const getFirstDate = ({ start, recurrence }: EventInput): LocalDate =>
  recurrence ? getOccurrenceDate(getDatePart(start), recurrence, 0) : getDatePart(start);

/** Clears the fields that the frequency and the ending do not use. */
export const normaliseRecurrence = (recurrence: Recurrence, startDate: LocalDate): Recurrence => {
  const { freq, endType, dayOfMonth } = recurrence;
  const weekdayOrdinal = freq === 'monthly' ? recurrence.weekdayOrdinal : null;
  const start = parseLocalDate(startDate);
  const isByDate =
    freq === 'monthly' ? weekdayOrdinal === null : freq === 'yearly' && dayOfMonth === LEAP_DAY;
  const isStartClamped =
    start.getDate() === getDaysInMonth(start) && start.getDate() < (dayOfMonth ?? 0);
  return {
    ...recurrence,
    weekdays: freq === 'weekly' || weekdayOrdinal !== null ? recurrence.weekdays : [],
    weekdayOrdinal,
    dayOfMonth: isByDate && isStartClamped ? dayOfMonth : null,
    until: endType === 'until' ? recurrence.until : null,
    count: endType === 'count' ? recurrence.count : null,
  };
};

/** Returns the part of a series before the occurrence on `date`. */
export const getSeriesBefore = (event: CalendarEvent, date: LocalDate): CalendarEvent => ({
  ...event,
  recurrence: event.recurrence && {
    ...event.recurrence,
    endType: 'until',
    until: addDaysToDate(date, -1),
    count: null,
  },
});

/** Returns the part of a series from the occurrence on `date`, with the remaining count. */
export const getSeriesFrom = (event: CalendarEvent, date: LocalDate): CalendarEvent => {
  const { recurrence } = event;
  if (!recurrence) {
    return event;
  }
  const startDate = getDatePart(event.start);
  const { start, end } = createOccurrence(event, date);
  const remainingRecurrence = {
    ...recurrence,
    dayOfMonth: recurrence.dayOfMonth ?? parseLocalDate(startDate).getDate(),
    count:
      recurrence.count && recurrence.count - countOccurrencesBefore(startDate, recurrence, date),
  };
  return { ...event, start, end, recurrence: normaliseRecurrence(remainingRecurrence, date) };
};

const listChangedFields = (before: EventInput, after: EventInput): string[] => {
  const fields = OCCURRENCE_FIELDS.filter(field => !hasSameJson(before[field], after[field]));
  return fields.some(field => TIME_FIELDS.includes(field)) ? [...fields, ...TIME_FIELDS] : fields;
};

const filterFields = (values: EventOverride, isKept: (field: string) => boolean): EventOverride =>
  Object.fromEntries(Object.entries(values).filter(([field]) => isKept(field)));

/** Returns only the fields that differ, so that later edits to the series reach the others. */
export const createOverride = (seriesValues: EventInput, input: EventInput): EventOverride => {
  const changedFields = listChangedFields(seriesValues, input);
  return filterFields(input, field => changedFields.includes(field));
};

/** Returns `override` without the fields that differ between `before` and `after`. */
export const omitChangedFields = (
  override: EventOverride,
  before: EventInput,
  after: EventInput,
): EventOverride => {
  const changedFields = listChangedFields(before, after);
  return filterFields(override, field => !changedFields.includes(field));
};
