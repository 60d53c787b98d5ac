import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DoseUndo } from '../doses/doseThunks';

export type Toast = {
  id: string;
  message: string;
  tone: 'success' | 'error';
  expiresAtMs: number;
  undo?: DoseUndo;
};

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: [] as Toast[],
  reducers: {
    toastShown: (toasts, { payload }: PayloadAction<Toast>) => [
      ...toasts.filter(({ message, undo }) => undo || message !== payload.message),
      payload,
    ],
    toastDismissed: (toasts, action: PayloadAction<string>) =>
      toasts.filter(({ id }) => id !== action.payload),
    errorToastsDismissed: toasts => toasts.filter(({ tone }) => tone !== 'error'),
  },
  selectors: { selectToasts: toasts => toasts },
});

export const { toastShown, toastDismissed, errorToastsDismissed } = toastsSlice.actions;
export const { selectToasts } = toastsSlice.selectors;
