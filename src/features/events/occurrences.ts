import { groupBy, sortBy } from '../../shared/lib/records';
import { searchForward } from '../../shared/time/horizon';
import {
  addDaysToDate,
  countDaysBetween,
  type DateRange,
  type LocalDate,
} from '../../shared/time/localDate';
import {
  getDatePart,
  getTimePart,
  joinDateAndTime,
  type LocalDateTime,
  MIDNIGHT,
} from '../../shared/time/localDateTime';
import type { CalendarEvent, EventException } from './eventSchema';
import { listOccurrenceDates } from './recurrence';

/** Identifies an occurrence. For an event that does not repeat, `eventId` alone decides. */
export type OccurrenceKey = { eventId: string; occurrenceDate: LocalDate };

/** An event on one of its dates, with its exception applied. `id` is the id of the event. */
export type Occurrence = CalendarEvent & { occurrenceDate: LocalDate };

export type TimeSpan = { start: LocalDateTime; end: LocalDateTime };

export const getOccurrenceKey = ({ id, occurrenceDate }: Occurrence): OccurrenceKey => ({
  eventId: id,
  occurrenceDate,
});

/** Returns a string that is unique to the occurrence. Notifications use it as their `refId`. */
export const getOccurrenceId = ({ id, occurrenceDate }: Occurrence): string =>
  `${id}@${occurrenceDate}`;

export const parseOccurrenceId = (occurrenceId: string): OccurrenceKey => {
  const separatorIndex = occurrenceId.lastIndexOf('@');
  return {
    eventId: occurrenceId.slice(0, separatorIndex),
    occurrenceDate: occurrenceId.slice(separatorIndex + 1),
  };
};

/** The end is exclusive, so a span that ends at midnight last appears on the day before. */
export const getLastDate = ({ start, end }: TimeSpan): LocalDate =>
  end > start && getTimePart(end) === MIDNIGHT
    ? addDaysToDate(getDatePart(end), -1)
    : getDatePart(end);

export const isWithinRange = (span: TimeSpan, { from, to }: DateRange): boolean =>
  span.end >= from && getDatePart(span.start) <= to && getLastDate(span) >= from;

const countDaysSpanned = ({ start, end }: TimeSpan): number =>
  countDaysBetween(getDatePart(start), getDatePart(end));

/** Returns a span with the same times and length that starts on `date`. */
export const moveSpan = (span: TimeSpan, date: LocalDate): TimeSpan => ({
  start: joinDateAndTime(date, getTimePart(span.start)),
  end: joinDateAndTime(addDaysToDate(date, countDaysSpanned(span)), getTimePart(span.end)),
});

/** Returns the event as its series places it on `date`, before any exception. */
export const createOccurrence = (event: CalendarEvent, date: LocalDate): Occurrence => ({
  ...event,
  occurrenceDate: date,
  ...moveSpan(event, date),
});

export const occursOn = ({ start, recurrence }: CalendarEvent, date: LocalDate): boolean =>
  recurrence
    ? listOccurrenceDates(getDatePart(start), recurrence, { from: date, to: date }).length > 0
    : getDatePart(start) === date;

const applyException = (event: CalendarEvent, exception: EventException): Occurrence[] =>
  exception.kind === 'modified'
    ? [{ ...createOccurrence(event, exception.occurrenceDate), ...exception.override }]
    : [];

const listSeriesOccurrences = (
  event: CalendarEvent,
  exceptions: EventException[],
  range: DateRange,
): Occurrence[] => {
  const startDate = getDatePart(event.start);
  if (!event.recurrence) {
    return [createOccurrence(event, startDate)];
  }
  const from = addDaysToDate(range.from, -countDaysSpanned(event));
  const dates = listOccurrenceDates(startDate, event.recurrence, { from, to: range.to });
  const exceptionDates = new Set(exceptions.map(({ occurrenceDate }) => occurrenceDate));
  const relevantExceptions = exceptions.filter(({ occurrenceDate, override }) =>
    override?.start && override.end
      ? isWithinRange({ start: override.start, end: override.end }, range) &&
        occursOn(event, occurrenceDate)
      : dates.includes(occurrenceDate),
  );
  return [
    ...dates.filter(date => !exceptionDates.has(date)).map(date => createOccurrence(event, date)),
    ...relevantExceptions.flatMap(exception => applyException(event, exception)),
  ];
};

/** Lists the occurrences that touch `range`, in order of their start. */
export const listOccurrences = (
  events: CalendarEvent[],
  exceptions: EventException[],
  range: DateRange,
): Occurrence[] => {
  const exceptionsByEventId = groupBy(exceptions, ({ eventId }) => eventId);
  const occurrences = events
    .filter(event => event.recurrence || isWithinRange(event, range))
    .flatMap(event => listSeriesOccurrences(event, exceptionsByEventId.get(event.id) ?? [], range))
    .filter(occurrence => isWithinRange(occurrence, range));
  return sortBy(occurrences, ({ start }) => start);
};

export const findException = (
  exceptions: EventException[],
  { eventId, occurrenceDate }: OccurrenceKey,
): EventException | undefined =>
  exceptions.find(
    exception => exception.eventId === eventId && exception.occurrenceDate === occurrenceDate,
  );

export const findOccurrence = (
  event: CalendarEvent,
  exceptions: EventException[],
  occurrenceDate: LocalDate,
): Occurrence | undefined => {
  if (!event.recurrence) {
    return createOccurrence(event, getDatePart(event.start));
  }
  if (!occursOn(event, occurrenceDate)) {
    return undefined;
  }
  const exception = findException(exceptions, { eventId: event.id, occurrenceDate });
  return exception ? applyException(event, exception)[0] : createOccurrence(event, occurrenceDate);
};

type UpcomingQuery = { memberId: string; after: LocalDateTime; count: number };

/** Lists a member's next scheduled occurrences, however far away, including one in progress. */
export const listUpcomingOccurrences = (
  events: CalendarEvent[],
  exceptions: EventException[],
  { memberId, after, count }: UpcomingQuery,
): Occurrence[] => {
  const from = getDatePart(after);
  const idsWithChangedMembers = new Set(
    exceptions
      .filter(({ override }) => override?.memberIds?.includes(memberId))
      .map(({ eventId }) => eventId),
  );
  const memberEvents = events.filter(
    ({ id, memberIds }) => memberIds.includes(memberId) || idsWithChangedMembers.has(id),
  );
  return searchForward(from, count, to =>
    listOccurrences(memberEvents, exceptions, { from, to }).filter(
      ({ memberIds, status, start, end }) =>
        memberIds.includes(memberId) && status === 'scheduled' && (end > after || start >= after),
    ),
  ).slice(0, count);
};
