import { createSlice, current } from '@reduxjs/toolkit';

import { memberDeleted } from '../members/memberActions';
import { eventDeleted, eventsSaved, exceptionSaved } from './eventActions';
import type { EventException } from './eventSchema';

const omitByEventIds = (exceptions: EventException[], eventIds: string[]): EventException[] =>
  exceptions.filter(({ eventId }) => !eventIds.includes(eventId));

/** An occurrence that is left with no members is deleted. */
const removeMember = (exception: EventException, memberId: string): EventException => {
  const memberIds = exception.override?.memberIds?.filter(id => id !== memberId);
  if (!memberIds) {
    return exception;
  }
  return memberIds.length > 0
    ? { ...exception, override: { ...exception.override, memberIds } }
    : { ...exception, kind: 'deleted', override: null };
};

export const eventExceptionsSlice = createSlice({
  name: 'eventExceptions',
  initialState: [] as EventException[],
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(exceptionSaved, (exceptions, { payload }) => [
        ...current(exceptions).filter(
          ({ eventId, occurrenceDate }) =>
            eventId !== payload.eventId || occurrenceDate !== payload.occurrenceDate,
        ),
        payload,
      ])
      .addCase(eventsSaved, (exceptions, { payload }) => {
        const savedIds = payload.events.map(({ id }) => id);
        return [...omitByEventIds(current(exceptions), savedIds), ...payload.exceptions];
      })
      .addCase(eventDeleted, (exceptions, { payload }) =>
        omitByEventIds(current(exceptions), [payload]),
      )
      .addCase(memberDeleted, (exceptions, { payload }) =>
        omitByEventIds(current(exceptions), payload.eventIds).map(exception =>
          removeMember(exception, payload.memberId),
        ),
      ),
});
