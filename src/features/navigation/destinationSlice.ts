import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OccurrenceKey } from '../events/occurrences';

/** The screen that a notification asked for. It waits here until the navigator is ready. */
export type Destination =
  | ({ type: 'event' } & OccurrenceKey)
  | { type: 'medicine'; medicineId: string }
  | { type: 'pickup'; medicineId: string };

export const destinationSlice = createSlice({
  name: 'destination',
  initialState: null as Destination | null,
  reducers: {
    destinationRequested: (_state, action: PayloadAction<Destination>) => action.payload,
    destinationOpened: () => null,
  },
  selectors: { selectDestination: destination => destination },
});

export const { destinationRequested, destinationOpened } = destinationSlice.actions;
export const { selectDestination } = destinationSlice.selectors;
