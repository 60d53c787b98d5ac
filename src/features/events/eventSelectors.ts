import type { RootState } from '../../app/store';
import { findById } from '../../shared/lib/records';
import type { LocalDate } from '../../shared/time/localDate';
import { createAppSelector } from '../store/createAppSelector';
import type { CalendarEvent, EventException } from './eventSchema';
import {
  findOccurrence,
  listOccurrences,
  type Occurrence,
  type OccurrenceKey,
} from './occurrences';

export const selectEvents = (state: RootState): CalendarEvent[] => state.events;

export const selectEventExceptions = (state: RootState): EventException[] => state.eventExceptions;

export const selectEvent = (state: RootState, eventId: string): CalendarEvent | undefined =>
  findById(state.events, eventId);

/** The occurrences that touch the inclusive range, before the calendar's filters. */
export const selectOccurrences = createAppSelector(
  [
    selectEvents,
    selectEventExceptions,
    (_state: RootState, from: LocalDate) => from,
    (_state: RootState, _from: LocalDate, to: LocalDate) => to,
  ],
  (events, exceptions, from, to) => listOccurrences(events, exceptions, { from, to }),
);

export const selectOccurrence = createAppSelector(
  [
    (state: RootState, { eventId }: OccurrenceKey) => selectEvent(state, eventId),
    selectEventExceptions,
    (_state: RootState, { occurrenceDate }: OccurrenceKey) => occurrenceDate,
  ],
  (event, exceptions, occurrenceDate): Occurrence | undefined =>
    event && findOccurrence(event, exceptions, occurrenceDate),
);
