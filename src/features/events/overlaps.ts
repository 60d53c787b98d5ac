import { addDaysToDate, type LocalDate } from '../../shared/time/localDate';
import { getDatePart, type LocalDateTime } from '../../shared/time/localDateTime';
import type { EditTarget } from './editorValues';
import type { CalendarEvent, EventException, EventInput } from './eventSchema';
import {
  getLastDate,
  listOccurrences,
  moveSpan,
  type Occurrence,
  type TimeSpan,
} from './occurrences';
import { listNextDates, listOccurrenceDates } from './recurrence';

export type OverlapQuery = Pick<EventInput, 'end' | 'memberIds' | 'recurrence' | 'start'> & {
  now: LocalDateTime;
  /** The occurrences that the edit replaces cannot overlap it. */
  target?: EditTarget;
};

type Overlap = {
  occurrence: Occurrence;
  memberId: string;
  /** The date on which the checked event starts. */
  date: LocalDate;
};

/** A series is checked this far beyond its next date. */
const LOOKAHEAD_DAYS = 182;

/** Spans that only touch do not overlap. A span without duration overlaps what is running then. */
const hasOverlap = (first: TimeSpan, second: TimeSpan): boolean =>
  first.start === second.start || (first.start < second.end && second.start < first.end);

const listUpcomingSpans = (query: OverlapQuery, exceptions: EventException[]): TimeSpan[] => {
  const { start, recurrence, now, target } = query;
  if (!recurrence) {
    return [query];
  }
  const startDate = getDatePart(start);
  const [from] = listNextDates(startDate, recurrence, getDatePart(now), 1);
  if (!from) {
    return [];
  }
  const vacatedDates = exceptions
    .filter(({ eventId }) => eventId === target?.eventId)
    .filter(({ kind, override }) => kind === 'deleted' || override?.start)
    .map(({ occurrenceDate }) => occurrenceDate);
  return listOccurrenceDates(startDate, recurrence, {
    from,
    to: addDaysToDate(from, LOOKAHEAD_DAYS),
  })
    .filter(date => !vacatedDates.includes(date))
    .map(date => moveSpan(query, date))
    .filter(({ end }) => end >= now);
};

const isReplaced = ({ id, occurrenceDate, recurrence }: Occurrence, target?: EditTarget): boolean =>
  id === target?.eventId &&
  (!recurrence || target.scope !== 'this' || occurrenceDate === target.occurrenceDate);

/** Finds the first scheduled occurrence that shares a member and some time with `query`. */
export const findOverlap = (
  events: CalendarEvent[],
  exceptions: EventException[],
  query: OverlapQuery,
): Overlap | undefined => {
  const spans = query.end < query.start ? [] : listUpcomingSpans(query, exceptions);
  const [firstSpan] = spans;
  const lastSpan = spans[spans.length - 1];
  if (!firstSpan || !lastSpan) {
    return undefined;
  }
  const range = { from: getDatePart(firstSpan.start), to: getLastDate(lastSpan) };
  for (const occurrence of listOccurrences(events, exceptions, range)) {
    const memberId = occurrence.memberIds.find(id => query.memberIds.includes(id));
    if (memberId && occurrence.status === 'scheduled' && !isReplaced(occurrence, query.target)) {
      const span = spans.find(candidate => hasOverlap(candidate, occurrence));
      if (span) {
        return { occurrence, memberId, date: getDatePart(span.start) };
      }
    }
  }
  return undefined;
};
