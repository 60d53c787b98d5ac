import type { RootState } from '../../app/store';
import { ChangeError, requireRecord } from '../persistence/ChangeError';
import type { Medicine } from './medicineSchema';
import { selectMedicine } from './medicineSelectors';

/** A discontinued medicine is read-only apart from Delete. */
export const requireEditableMedicine = (state: RootState, medicineId: string): Medicine => {
  const medicine = requireRecord(selectMedicine(state, medicineId));
  if (medicine.status === 'discontinued') {
    throw new ChangeError('medicineDiscontinued');
  }
  return medicine;
};
