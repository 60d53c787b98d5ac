import type { AppThunk } from '../../app/store';
import type { LocalMonth } from '../../shared/time/localDate';
import { type ChangeResult, runTask } from '../persistence/runChange';
import { loadDoseMonths } from './loadDoseMonths';

/**
 * Loads the stored months from `firstMonth` to `lastMonth`, newest first. Each month is its own
 * task in the queue, so a tap waits for one month at most.
 */
export const loadDoseHistory =
  (
    firstMonth: LocalMonth = '0000-01',
    lastMonth: LocalMonth = '9999-12',
  ): AppThunk<Promise<ChangeResult>> =>
  async (dispatch, getState) => {
    const { pendingCounts, months: loadedMonths } = getState().doseLogs;
    const months = Object.keys(pendingCounts).filter(
      month => month >= firstMonth && month <= lastMonth && !(month in loadedMonths),
    );
    for (const month of months.sort().reverse()) {
      const result = await dispatch(runTask(loadDoseMonths([month])));
      if (!result.isOk) {
        return result;
      }
    }
    return { isOk: true, value: undefined };
  };
