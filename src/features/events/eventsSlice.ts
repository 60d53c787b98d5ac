import { createSlice, current } from '@reduxjs/toolkit';

import { omitByIds, upsertById } from '../../shared/lib/records';
import { medicineDeleted, pickupStatusChanged } from '../medicines/medicineActions';
import { memberDeleted } from '../members/memberActions';
import { eventDeleted, eventsSaved } from './eventActions';
import type { CalendarEvent } from './eventSchema';

const unlinkMedicines = (events: CalendarEvent[], medicineIds: string[]): CalendarEvent[] =>
  events.map(event =>
    event.medicineId && medicineIds.includes(event.medicineId)
      ? { ...event, medicineId: null }
      : event,
  );

export const eventsSlice = createSlice({
  name: 'events',
  initialState: [] as CalendarEvent[],
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(eventsSaved, (events, { payload }) => upsertById(current(events), payload.events))
      .addCase(eventDeleted, (events, { payload }) => omitByIds(current(events), [payload]))
      .addCase(pickupStatusChanged, (events, { payload }) =>
        upsertById(current(events), [payload.pickup]),
      )
      .addCase(medicineDeleted, (events, { payload }) =>
        unlinkMedicines(omitByIds(current(events), payload.eventIds), [payload.medicineId]),
      )
      .addCase(memberDeleted, (events, { payload }) =>
        unlinkMedicines(omitByIds(current(events), payload.eventIds), payload.medicineIds).map(
          event => ({ ...event, memberIds: event.memberIds.filter(id => id !== payload.memberId) }),
        ),
      ),
});
