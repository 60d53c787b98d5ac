import type { AppThunk } from '../../app/store';
import { readNow } from '../../shared/time/now';
import { clockRead } from '../clock/clockSlice';
import { selectRecentMonths } from '../doses/doseSelectors';
import { generateDoses } from '../doses/generateDoses';
import { loadDoseMonths } from '../doses/loadDoseMonths';
import { i18n } from '../localisation/i18n';
import { selectCanManageFamily } from '../members/memberSelectors';
import { reconcileNotifications } from '../notifications/reconcileNotifications';
import { showToast } from '../toasts/showToast';
import { ChangeError, type ChangeFailure } from './ChangeError';
import { loadStore } from './loadStore';

export type ChangeResult<T = void> =
  | { isOk: true; value: T }
  | { isOk: false; failure: ChangeFailure };

export type ChangeThunk<T = void> = AppThunk<Promise<ChangeResult<T>>>;

/** Runs `task` in the queue. A `ChangeError` becomes an error toast and a failed result. */
export const runTask =
  <T>(task: AppThunk<Promise<T>>): ChangeThunk<T> =>
  (dispatch, getState, { queue }) =>
    queue.enqueue(async () => {
      try {
        return { isOk: true, value: await dispatch(task) };
      } catch (error) {
        if (!(error instanceof ChangeError)) {
          throw error;
        }
        // Until the store is ready, a whole screen explains the failure.
        if (getState().storageStatus === 'ready') {
          dispatch(showToast(i18n.t(`errors:change.${error.failure}`), 'error'));
        }
        return { isOk: false, failure: error.failure };
      }
    });

/**
 * The one path for every tap, notification action and refresh: reads the clock, loads the store,
 * generates outstanding doses, then runs `change`. Resolves after the write; the reconciliation of
 * reminders follows in the queue. `change` must not dispatch another `ChangeThunk`, which would
 * wait behind it forever.
 */
export const runChange = <T>(change: AppThunk<Promise<T>>): ChangeThunk<T> =>
  runTask(async (dispatch, getState, { clock, queue }) => {
    dispatch(clockRead(readNow(clock)));
    if (getState().storageStatus !== 'ready') {
      await dispatch(loadStore());
    }
    try {
      await dispatch(loadDoseMonths(selectRecentMonths(getState())));
      await dispatch(generateDoses());
      return await dispatch(change);
    } finally {
      queue.enqueue(() => dispatch(reconcileNotifications()));
    }
  });

/** `runChange` for a change that only a parent may make. */
export const runParentChange = <T>(change: AppThunk<Promise<T>>): ChangeThunk<T> =>
  runChange(async (dispatch, getState) => {
    if (!selectCanManageFamily(getState())) {
      throw new ChangeError('notPermitted');
    }
    return dispatch(change);
  });

/** Brings the store and the reminders up to the current time, and loads the store if necessary. */
export const refreshStore = (): ChangeThunk => runChange(async () => undefined);

export const waitUntilIdle =
  (): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { queue }) =>
    queue.waitUntilIdle();
