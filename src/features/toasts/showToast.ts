import type { AppThunk } from '../../app/store';
import { createId } from '../../shared/lib/records';
import { type Toast, toastShown } from './toastsSlice';

const TOAST_DURATION_MS = 5000;

export const showToast =
  (message: string, tone: Toast['tone'] = 'success'): AppThunk =>
  (dispatch, _getState, { clock }) => {
    const expiresAtMs = clock.getCurrentTimeMs() + TOAST_DURATION_MS;
    dispatch(toastShown({ id: createId(), message, tone, expiresAtMs }));
  };
