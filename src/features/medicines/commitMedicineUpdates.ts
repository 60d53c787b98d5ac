import type { AppThunk } from '../../app/store';
import { commitChange } from '../persistence/commitChange';
import { medicinesChanged } from './medicineActions';
import { createMedicineChange, type MedicineUpdate } from './medicineChange';

/** The caller has loaded the month of every dose in `updates`. */
export const commitMedicineUpdates =
  (updates: MedicineUpdate[]): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const change = createMedicineChange(updates, getState().clock.instantMs);
    if (Object.values(change).some(records => records.length > 0)) {
      await dispatch(commitChange(medicinesChanged(change)));
    }
  };
