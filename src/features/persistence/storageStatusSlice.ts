import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `unreadable`: a read rejected. `newerVersion`: a later release of the app wrote the data. */
export type StorageStatus = 'loading' | 'ready' | 'unreadable' | 'newerVersion';

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: 'loading' as StorageStatus,
  reducers: {
    storageStatusChanged: (_status, action: PayloadAction<StorageStatus>) => action.payload,
  },
  selectors: { selectStorageStatus: status => status },
});

export const { storageStatusChanged } = storageStatusSlice.actions;
export const { selectStorageStatus } = storageStatusSlice.selectors;
