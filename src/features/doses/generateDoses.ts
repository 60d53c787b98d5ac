import type { AppThunk } from '../../app/store';
import { commitMedicineUpdates } from '../medicines/commitMedicineUpdates';
import { advanceDoses } from './doseGeneration';
import { selectRecentDoses } from './doseSelectors';

/** Generates outstanding doses and marks missed ones. The recent months must be loaded. */
export const generateDoses =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, { clock }) => {
    const state = getState();
    const updates = state.medicines.map(medicine => {
      const before = { medicine, doses: selectRecentDoses(state, medicine.id) };
      return { before, after: advanceDoses(before, state.clock, clock) };
    });
    return dispatch(commitMedicineUpdates(updates));
  };
