import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Now } from '../../shared/time/now';

/** Replaced by the first reading, before any screen renders. */
const initialState: Now = {
  instantMs: 0,
  dateTime: '1970-01-01T00:00',
  date: '1970-01-01',
  startOfDayMs: 0,
};

/** The time of the latest change or minute tick. Screens and selectors read the time from here. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    clockRead: (_state, action: PayloadAction<Now>) => action.payload,
  },
  selectors: {
    selectNow: now => now,
    selectNowDateTime: now => now.dateTime,
    selectToday: now => now.date,
  },
});

export const { clockRead } = clockSlice.actions;
export const { selectNow, selectNowDateTime, selectToday } = clockSlice.selectors;
