import type { RootState } from '../../app/store';
import { createId } from '../../shared/lib/records';
import { toInstant } from '../../shared/time/instant';
import type { LocalDate } from '../../shared/time/localDate';
import { getDatePart } from '../../shared/time/localDateTime';
import { isPickup } from '../medicines/pickups';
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
import { createOccurrence, findException, type OccurrenceKey } from './occurrences';
import {
  createOverride,
  type EditScope,
  getFirstDate,
  getSeriesBefore,
  getSeriesFrom,
  normaliseRecurrence,
} from './seriesEdits';
import {
  applySeriesEdit,
  findFirstRemainingDate,
  findNewDate,
  listExceptions,
} from './seriesExceptions';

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

/** Returns the series before the occurrence on `date`, unless none of its occurrences remains. */
const findEarlierPart = (
  { eventExceptions, clock }: RootState,
  event: CalendarEvent,
  date: LocalDate,
): CalendarEvent | undefined => {
  const part = { ...getSeriesBefore(event, date), updatedAt: toInstant(clock.instantMs) };
  return part.recurrence && findFirstRemainingDate(eventExceptions, part) ? part : undefined;
};

const applyInput = (event: CalendarEvent, input: EventInput): CalendarEvent =>
  isPickup(event)
    ? { ...event, ...input, category: event.category, recurrence: null }
    : { ...event, ...input };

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
 * if the series no longer has it, of the first one that remains.
 */
export const updateEvent = (
  key: OccurrenceKey,
  scope: EditScope,
  rawInput: EventInput,
): ChangeThunk<OccurrenceKey> =>
  runParentChange(async (dispatch, getState) => {
    const state = getState();
    const event = requireSeries(state, key);
    const input = parseEventInput(state, rawInput);
    const date = key.occurrenceDate;

    if (scope === 'this' && event.recurrence) {
      const status = findException(state.eventExceptions, key)?.override?.status;
      const changes = createOverride(createOccurrence(event, date), input);
      const override = status ? { ...changes, status } : changes;
      await dispatch(commitChange(exceptionSaved({ ...key, kind: 'modified', override })));
      return key;
    }

    const isFollowing = scope === 'following';
    const earlierPart = isFollowing ? findEarlierPart(state, event, date) : undefined;
    const before = isFollowing ? getSeriesFrom(event, date) : event;
    const after = {
      ...applyInput(before, input),
      id: earlierPart ? createId() : event.id,
      updatedAt: toInstant(state.clock.instantMs),
    };
    const edit = { before, after, editedDate: date };
    const edited = applySeriesEdit(listExceptions(state.eventExceptions, before), edit);
    const earlierParts = earlierPart ? [earlierPart] : [];
    const exceptions = [
      ...earlierParts.flatMap(part => listExceptions(state.eventExceptions, part)),
      ...edited.exceptions,
    ];
    await dispatch(
      commitChange(eventsSaved({ events: [...earlierParts, edited.event], exceptions })),
    );
    const newDate = isFollowing ? undefined : findNewDate(edit, date);
    return {
      eventId: after.id,
      occurrenceDate: newDate ?? findFirstRemainingDate(exceptions, after) ?? getFirstDate(after),
    };
  });

/** A series that is left without occurrences is deleted as a whole. */
export const deleteEvent = (key: OccurrenceKey, scope: EditScope): ChangeThunk =>
  runParentChange(async (dispatch, getState) => {
    const state = getState();
    const event = requireSeries(state, key);
    const deletion: EventException = { ...key, kind: 'deleted', override: null };
    const hasOtherOccurrences =
      event.recurrence && findFirstRemainingDate([deletion, ...state.eventExceptions], event);
    const earlierPart = findEarlierPart(state, event, key.occurrenceDate);

    if (scope === 'this' && hasOtherOccurrences) {
      await dispatch(commitChange(exceptionSaved(deletion)));
    } else if (scope === 'following' && earlierPart) {
      const exceptions = listExceptions(state.eventExceptions, earlierPart);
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
