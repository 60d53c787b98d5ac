import {
  addDaysToDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  type LocalDate,
} from '../../shared/time/localDate';
import { getDatePart } from '../../shared/time/localDateTime';
import type { CalendarEvent, EventException, EventOverride } from './eventSchema';
import { findException, moveSpan, occursOn } from './occurrences';
import { countOccurrencesBefore, getOccurrenceDate } from './recurrence';
import { getFirstDate, omitChangedFields } from './seriesEdits';

/** An event before and after an edit. `editedDate` is the occurrence that the user opened. */
type SeriesEdit = { before: CalendarEvent; after: CalendarEvent; editedDate: LocalDate };

const MAX_DAYS_PER_MONTH = 31;

/** Lists the exceptions of `event` on the dates that it still has. */
export const listExceptions = (
  exceptions: EventException[],
  event: CalendarEvent,
): EventException[] =>
  exceptions.filter(
    ({ eventId, occurrenceDate }) => eventId === event.id && occursOn(event, occurrenceDate),
  );

/** Returns undefined when every occurrence of `event` is deleted. */
export const findFirstRemainingDate = (
  exceptions: EventException[],
  event: CalendarEvent,
): LocalDate | undefined => {
  const { id: eventId, start, recurrence } = event;
  if (!recurrence) {
    return getDatePart(start);
  }
  for (let index = 0; ; index += 1) {
    const occurrenceDate = getOccurrenceDate(getDatePart(start), recurrence, index);
    if (findException(exceptions, { eventId, occurrenceDate })?.kind !== 'deleted') {
      return occursOn(event, occurrenceDate) ? occurrenceDate : undefined;
    }
  }
};

const listCandidateDates = ({ before, after }: SeriesEdit, date: LocalDate): LocalDate[] => {
  const { recurrence: oldRule } = before;
  const { recurrence: newRule } = after;
  if (!oldRule || !newRule || occursOn(before, getFirstDate(after))) {
    return [date];
  }
  const shiftDays = countDaysBetween(getFirstDate(before), getFirstDate(after));
  const hasSamePeriod = oldRule.freq === newRule.freq && oldRule.interval === newRule.interval;
  const isMonthBased = oldRule.freq === 'monthly' || oldRule.freq === 'yearly';
  if (hasSamePeriod && isMonthBased && Math.abs(shiftDays) < MAX_DAYS_PER_MONTH) {
    const index = countOccurrencesBefore(getDatePart(before.start), oldRule, date);
    return [getOccurrenceDate(getDatePart(after.start), newRule, index)];
  }
  const shiftedDate = addDaysToDate(date, shiftDays);
  const canShift = Math.abs(shiftDays) < DAYS_PER_WEEK && !occursOn(before, shiftedDate);
  return canShift ? [date, shiftedDate] : [date];
};

/**
 * Returns the date that the occurrence on `date` has after the edit. It follows a series that
 * moved by less than a week or, for a monthly or yearly one, by less than a month.
 */
export const findNewDate = (edit: SeriesEdit, date: LocalDate): LocalDate | undefined =>
  listCandidateDates(edit, date).find(newDate => occursOn(edit.after, newDate));

/** Times on the occurrence's own date follow it. An occurrence that the user moved stays there. */
const moveOverride = (override: EventOverride, from: LocalDate, to: LocalDate): EventOverride => {
  const { start, end } = override;
  return start && end && getDatePart(start) === from
    ? { ...override, ...moveSpan({ start, end }, to) }
    : override;
};

/**
 * Moves the exceptions of `before` to `after`. The occurrence that the user opened gives up its
 * own values for the fields that the edit changed.
 */
const carryExceptions = (exceptions: EventException[], edit: SeriesEdit): EventException[] => {
  const { before, after, editedDate } = edit;
  return exceptions.flatMap(({ kind, occurrenceDate: date, override }) => {
    const newDate = findNewDate(edit, date);
    if (!newDate) {
      return [];
    }
    const keptOverride =
      override && date === editedDate ? omitChangedFields(override, before, after) : override;
    return {
      eventId: after.id,
      occurrenceDate: newDate,
      kind,
      override: keptOverride && moveOverride(keptOverride, date, newDate),
    };
  });
};

/**
 * Returns `after` with its exceptions. A single event holds "done" itself and a series holds it in
 * an exception, so the status changes place when an event starts or stops repeating.
 */
export const applySeriesEdit = (
  exceptions: EventException[],
  edit: SeriesEdit,
): { event: CalendarEvent; exceptions: EventException[] } => {
  const { before, after } = edit;
  if (!after.recurrence) {
    const key = { eventId: before.id, occurrenceDate: getDatePart(after.start) };
    const status = findException(exceptions, key)?.override?.status ?? after.status;
    return { event: { ...after, status }, exceptions: [] };
  }
  if (before.recurrence || before.status !== 'done') {
    return { event: after, exceptions: carryExceptions(exceptions, edit) };
  }
  const completion: EventException = {
    eventId: before.id,
    occurrenceDate: getDatePart(before.start),
    kind: 'modified',
    override: { status: 'done' },
  };
  return {
    event: { ...after, status: 'scheduled' },
    exceptions: carryExceptions([completion], edit),
  };
};
