import type { RootState } from '../../app/store';
import { createId } from '../../shared/lib/records';
import { toInstant } from '../../shared/time/instant';
import type { LocalDate } from '../../shared/time/localDate';
import { getDatePart } from '../../shared/time/localDateTime';
import { commitPickupStatus } from '../medicines/pickupThunks';
import { selectMember } from '../members/memberSelectors';
import { parseInput, requireRecord } from '../persistence/ChangeError';
import { commitChange } from '../persistence/commitChange';
import { type ChangeThunk, runParentChange } from '../persistence/runChange';
import { eventDeleted, eventsSaved, exceptionSaved } from './eventActions';
import {
  type CalendarEvent,
  type EventException,
  type EventInput,
  eventInputSchema,
} from './eventSchema';
import { selectEvent, selectOccurrence } from './eventSelectors';
import { createOccurrence, findException, type OccurrenceKey, occursOn } from './occurrences';
import {
  carryExceptions,
  createOverride,
  type EditScope,
  getFirstDate,
  getSeriesBefore,
  getSeriesFrom,
  normaliseRecurrence,
} from './seriesEdits';

const parseEventInput = (state: RootState, input: EventInput): EventInput => {
  const { recurrence, ...fields } = parseInput(eventInputSchema, input);
  fields.memberIds.forEach(memberId => requireRecord(selectMember(state, memberId)));
  return {
    ...fields,
    recurrence: recurrence && normaliseRecurrence(recurrence, getDatePart(fields.start)),
  };
};

const requireSeries = (state: RootState, key: OccurrenceKey): CalendarEvent => {
  requireRecord(selectOccurrence(state, key));
  return requireRecord(selectEvent(state, key.eventId));
};

/** An event that does not repeat, and "following" on a first occurrence, affect the whole event. */
const resolveScope = (event: CalendarEvent, date: LocalDate, scope: EditScope): EditScope =>
  !event.recurrence || (scope === 'following' && date === getFirstDate(event)) ? 'all' : scope;

const listExceptions = (state: RootState, event: CalendarEvent): EventException[] =>
  state.eventExceptions.filter(
    ({ eventId, occurrenceDate }) => eventId === event.id && occursOn(event, occurrenceDate),
  );

const applyInput = (event: CalendarEvent, input: EventInput, updatedAt: string): CalendarEvent => {
  const recurrence = event.medicineId ? null : input.recurrence;
  // A completed event that starts to repeat must not mark every future occurrence as done.
  const status = recurrence && event.status === 'done' ? 'scheduled' : event.status;
  return { ...event, ...input, recurrence, status, updatedAt };
};

/** Resolves to the key of the first occurrence. */
export const createEvent = (input: EventInput): ChangeThunk<OccurrenceKey> =>
  runParentChange(async (dispatch, getState) => {
    const event: CalendarEvent = {
      id: createId(),
      ...parseEventInput(getState(), input),
      medicineId: null,
      pickupQty: null,
      status: 'scheduled',
      updatedAt: toInstant(getState().clock.instantMs),
    };
    await dispatch(commitChange(eventsSaved({ events: [event], exceptions: [] })));
    return { eventId: event.id, occurrenceDate: getFirstDate(event) };
  });

/**
 * `rawInput` describes the occurrence for `this`, `getSeriesFrom(event, occurrenceDate)` for
 * `following`, and the stored event for `all`. Resolves to the key of the edited occurrence or,
 * if the series no longer has it, of the first occurrence.
 */
export const updateEvent = (
  key: OccurrenceKey,
  requestedScope: EditScope,
  rawInput: EventInput,
): ChangeThunk<OccurrenceKey> =>
  runParentChange(async (dispatch, getState) => {
    const state = getState();
    const event = requireSeries(state, key);
    const input = parseEventInput(state, rawInput);
    const date = key.occurrenceDate;
    const scope = resolveScope(event, date, requestedScope);

    if (scope === 'this') {
      const status = findException(state.eventExceptions, key)?.override?.status;
      const changes = createOverride(createOccurrence(event, date), input);
      const override = status ? { ...changes, status } : changes;
      await dispatch(commitChange(exceptionSaved({ ...key, kind: 'modified', override })));
      return key;
    }

    const updatedAt = toInstant(state.clock.instantMs);
    const isSplit = scope === 'following';
    const earlierParts = isSplit ? [{ ...getSeriesBefore(event, date), updatedAt }] : [];
    const before = isSplit ? getSeriesFrom(event, date) : event;
    const after = { ...applyInput(before, input, updatedAt), id: isSplit ? createId() : event.id };
    const exceptions = [
      ...earlierParts.flatMap(part => listExceptions(state, part)),
      ...carryExceptions(listExceptions(state, before), before, after, date),
    ];
    await dispatch(commitChange(eventsSaved({ events: [...earlierParts, after], exceptions })));
    return {
      eventId: after.id,
      occurrenceDate: occursOn(after, date) ? date : getFirstDate(after),
    };
  });

export const deleteEvent = (key: OccurrenceKey, requestedScope: EditScope): ChangeThunk =>
  runParentChange(async (dispatch, getState) => {
    const state = getState();
    const event = requireSeries(state, key);
    const scope = resolveScope(event, key.occurrenceDate, requestedScope);
    if (scope === 'this') {
      await dispatch(commitChange(exceptionSaved({ ...key, kind: 'deleted', override: null })));
    } else if (scope === 'following') {
      const updatedAt = toInstant(state.clock.instantMs);
      const earlierPart = { ...getSeriesBefore(event, key.occurrenceDate), updatedAt };
      const exceptions = listExceptions(state, earlierPart);
      await dispatch(commitChange(eventsSaved({ events: [earlierPart], exceptions })));
    } else {
      await dispatch(commitChange(eventDeleted(event.id)));
    }
  });

/** Marks one occurrence as done, or reverses that. Repeating the call changes nothing. */
export const setOccurrenceStatus = (
  key: OccurrenceKey,
  status: 'done' | 'scheduled',
): ChangeThunk =>
  runParentChange(async (dispatch, getState) => {
    const state = getState();
    const event = requireSeries(state, key);
    if (event.recurrence) {
      const override = { ...findException(state.eventExceptions, key)?.override, status };
      await dispatch(commitChange(exceptionSaved({ ...key, kind: 'modified', override })));
      return;
    }
    const updatedEvent = { ...event, status, updatedAt: toInstant(state.clock.instantMs) };
    if (event.medicineId) {
      await dispatch(commitPickupStatus(event, updatedEvent));
    } else {
      await dispatch(commitChange(eventsSaved({ events: [updatedEvent], exceptions: [] })));
    }
  });
