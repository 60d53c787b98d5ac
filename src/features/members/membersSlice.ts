import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import { omitByIds, upsertById } from '../../shared/lib/records';
import { memberAdded, memberDeleted } from './memberActions';
import type { Member } from './memberSchema';

export const membersSlice = createSlice({
  name: 'members',
  initialState: [] as Member[],
  reducers: {
    memberSaved: (members, action: PayloadAction<Member>) =>
      upsertById(current(members), [action.payload]),
  },
  extraReducers: builder =>
    builder
      .addCase(memberAdded, (members, action) => [...current(members), action.payload.member])
      .addCase(memberDeleted, (members, action) =>
        omitByIds(current(members), [action.payload.memberId]),
      ),
});

export const { memberSaved } = membersSlice.actions;
