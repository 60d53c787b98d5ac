import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { doseMonthRecovered } from '../doses/doseActions';
import { memberAdded, memberDeleted } from '../members/memberActions';
import { memberSaved } from '../members/membersSlice';
import { DEFAULT_DEVICE, type Device } from './deviceSchema';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: DEFAULT_DEVICE,
  reducers: {
    deviceUpdated: (device, action: PayloadAction<Partial<Device>>) => {
      Object.assign(device, action.payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(doseMonthRecovered, (device, action) => {
        device.recoveredKeys.push(action.payload.key);
      })
      .addCase(memberAdded, (device, action) => {
        device.shouldOfferPins ||= action.payload.shouldOfferPins;
      })
      // Whoever may save a member may also reset their PIN, so a save ends the lockout.
      .addCase(memberSaved, (device, action) => {
        delete device.pinAttemptsByMemberId[action.payload.id];
      })
      .addCase(memberDeleted, (device, action) => {
        delete device.pinAttemptsByMemberId[action.payload.memberId];
      }),
});

export const { deviceUpdated } = deviceSlice.actions;
