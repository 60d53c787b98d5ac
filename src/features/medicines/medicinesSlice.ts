import { createSlice, current, isAnyOf } from '@reduxjs/toolkit';

import { omitByIds, upsertById } from '../../shared/lib/records';
import { memberDeleted } from '../members/memberActions';
import { medicineDeleted, medicinesChanged, pickupStatusChanged } from './medicineActions';
import type { Medicine } from './medicineSchema';

export const medicinesSlice = createSlice({
  name: 'medicines',
  initialState: [] as Medicine[],
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(medicineDeleted, (medicines, { payload }) =>
        omitByIds(current(medicines), [payload.medicineId]),
      )
      .addCase(memberDeleted, (medicines, { payload }) =>
        omitByIds(current(medicines), payload.medicineIds),
      )
      .addMatcher(isAnyOf(medicinesChanged, pickupStatusChanged), (medicines, { payload }) =>
        upsertById(current(medicines), payload.medicines),
      ),
});
