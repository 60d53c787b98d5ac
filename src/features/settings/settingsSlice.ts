import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { memberDeleted } from '../members/memberActions';
import { DEFAULT_SETTINGS, type Settings } from './settingsSchema';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsUpdated: (settings, action: PayloadAction<Partial<Settings>>) => {
      Object.assign(settings, action.payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(memberDeleted, (settings, { payload }) => {
      settings.activeMemberId = payload.activeMemberId;
      settings.filterMemberIds = settings.filterMemberIds.filter(id => id !== payload.memberId);
    }),
});

export const { settingsUpdated } = settingsSlice.actions;
