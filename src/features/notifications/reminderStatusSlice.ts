import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReminderStatus } from '../../shared/services/Notifier';

export type ReminderStatusState = {
  /** Null until the first reconciliation of this process. */
  system: ReminderStatus | null;
  /** The system rejected a call during the latest reconciliation. */
  hasFailure: boolean;
  /** False while storage holds an outdated list, so that each reconciliation writes it again. */
  isListSaved: boolean;
};

const initialState: ReminderStatusState = { system: null, hasFailure: false, isListSaved: true };

export const reminderStatusSlice = createSlice({
  name: 'reminderStatus',
  initialState,
  reducers: {
    reminderStatusChanged: (_state, action: PayloadAction<ReminderStatusState>) => action.payload,
  },
});

export const { reminderStatusChanged } = reminderStatusSlice.actions;
