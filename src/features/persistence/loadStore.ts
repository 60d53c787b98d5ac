import type { AppThunk } from '../../app/store';
import { selectRecentMonths } from '../doses/doseSelectors';
import { loadDoseMonths } from '../doses/loadDoseMonths';
import { ChangeError } from './ChangeError';
import { collectionsReplaced } from './collections';
import { readCollections } from './readCollections';
import { removeUnlistedMonths } from './removeUnlistedMonths';
import { storageStatusChanged } from './storageStatusSlice';

/** Loads the collections and the recent dose-log months. Call it from within a queued task. */
export const loadStore =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage }) => {
    try {
      dispatch(collectionsReplaced(await readCollections(storage, getState().clock.instantMs)));
      await dispatch(loadDoseMonths(selectRecentMonths(getState())));
    } catch (error) {
      const isNewer = error instanceof ChangeError && error.failure === 'newerVersion';
      dispatch(storageStatusChanged(isNewer ? 'newerVersion' : 'unreadable'));
      throw new ChangeError(isNewer ? 'newerVersion' : 'storageUnreadable');
    }
    dispatch(storageStatusChanged('ready'));
    await dispatch(removeUnlistedMonths());
  };
