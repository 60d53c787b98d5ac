import type { RootState } from '../../app/store';
import { createId } from '../../shared/lib/records';
import { addDaysToDate } from '../../shared/time/localDate';
import { advanceDoses, applyMedicineEdit } from '../doses/doseGeneration';
import { selectRecentDoses } from '../doses/doseSelectors';
import { loadDoseMonths } from '../doses/loadDoseMonths';
import { positiveQuantitySchema } from '../localisation/fieldSchemas';
import { selectMember } from '../members/memberSelectors';
import { parseInput, requireRecord } from '../persistence/ChangeError';
import { commitChange } from '../persistence/commitChange';
import { type ChangeThunk, runParentChange } from '../persistence/runChange';
import { commitMedicineUpdates } from './commitMedicineUpdates';
import { medicineDeleted } from './medicineActions';
import {
  type Medicine,
  type MedicineInput,
  medicineInputSchema,
  medicineSchema,
} from './medicineSchema';
import { selectMedicine } from './medicineSelectors';
import { isOpenPickupOf } from './pickups';
import { requireEditableMedicine } from './requireEditableMedicine';
import { isAsNeeded } from './schedule';
import { addStock } from './stock';

const parseMedicine = (state: RootState, fields: Medicine): Medicine => {
  const medicine = parseInput(medicineSchema, fields);
  requireRecord(selectMember(state, medicine.memberId));
  return isAsNeeded(medicine) ? { ...medicine, times: [] } : medicine;
};

/** Resolves to the id of the new medicine. */
export const createMedicine = (input: MedicineInput): ChangeThunk<string> =>
  runParentChange(async (dispatch, getState, { clock }) => {
    const now = getState().clock;
    const medicine = parseMedicine(getState(), {
      id: createId(),
      ...parseInput(medicineInputSchema, input),
      lowStockNotified: false,
      addedAt: now.dateTime,
      generatedThrough: addDaysToDate(now.date, -1),
    });
    const after = advanceDoses({ medicine, doses: [] }, now, clock);
    await dispatch(commitMedicineUpdates([{ after }]));
    return medicine.id;
  });

/**
 * Also pauses, resumes and discontinues. `changes` holds only the fields that the user edited, so
 * that an open editor cannot overwrite the stock of a dose that was taken from a notification.
 */
export const updateMedicine = (medicineId: string, changes: Partial<MedicineInput>): ChangeThunk =>
  runParentChange(async (dispatch, getState, { clock }) => {
    const state = getState();
    const medicine = requireEditableMedicine(state, medicineId);
    const before = { medicine, doses: selectRecentDoses(state, medicineId) };
    const editedMedicine = parseMedicine(state, { ...medicine, ...changes });
    const after = applyMedicineEdit(before, editedMedicine, state.clock, clock);
    await dispatch(commitMedicineUpdates([{ before, after }]));
  });

/** A negative `quantity` removes stock, down to zero at most. */
export const adjustStock = (medicineId: string, quantity: number): ChangeThunk =>
  runParentChange(async (dispatch, getState) => {
    parseInput(positiveQuantitySchema, Math.abs(quantity));
    const medicine = addStock(requireEditableMedicine(getState(), medicineId), quantity);
    await dispatch(commitMedicineUpdates([{ after: { medicine, doses: [] } }]));
  });

export const deleteMedicine = (medicineId: string): ChangeThunk =>
  runParentChange(async (dispatch, getState) => {
    requireRecord(selectMedicine(getState(), medicineId));
    await dispatch(loadDoseMonths());
    const openPickups = getState().events.filter(event => isOpenPickupOf(event, [medicineId]));
    const eventIds = openPickups.map(({ id }) => id);
    await dispatch(commitChange(medicineDeleted({ medicineId, eventIds })));
  });
