import type { AppThunk } from '../../app/store';
import { getDoseMonthKey, listDoseMonths } from './storageFormat';

/** Removes the dose-log keys that the index omits. Call it from within a queued task. */
export const removeUnlistedMonths =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { storage }) => {
    try {
      const { pendingCounts } = getState().doseLogs;
      const months = listDoseMonths(await storage.getAllKeys());
      const unlistedKeys = months.filter(month => !(month in pendingCounts)).map(getDoseMonthKey);
      if (unlistedKeys.length > 0) {
        await storage.removeMany(unlistedKeys);
      }
    } catch {
      // Unlisted keys are never read, and the next start-up tries again.
    }
  };
