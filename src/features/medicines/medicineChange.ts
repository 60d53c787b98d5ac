import { toInstant } from '../../shared/time/instant';
import type { MedicineWithDoses } from '../doses/doseGeneration';
import { createLowStockAlert } from '../notifications/storedRequests';
import type { MedicineChange } from './medicineActions';
import { updateLowStockFlag } from './stock';

/** A rule returns the same object for a medicine or dose that it left unchanged. */
export type MedicineUpdate = { before?: MedicineWithDoses; after: MedicineWithDoses };

const isChanged = ({ before, after }: MedicineUpdate): boolean =>
  after.medicine !== before?.medicine ||
  after.doses.length !== before.doses.length ||
  after.doses.some((dose, index) => dose !== before.doses[index]);

/** Lists the records that `updates` changed, and evaluates low stock for each changed medicine. */
export const createMedicineChange = (updates: MedicineUpdate[], nowMs: number): MedicineChange => {
  const change: MedicineChange = {
    medicines: [],
    savedDoses: [],
    removedDoses: [],
    lowStockAlerts: [],
  };
  for (const { before, after } of updates.filter(isChanged)) {
    const previousDoses = new Set(before?.doses);
    const remainingIds = new Set(after.doses.map(({ id }) => id));
    change.savedDoses = change.savedDoses.concat(
      after.doses.filter(dose => !previousDoses.has(dose)),
    );
    change.removedDoses.push(...[...previousDoses].filter(({ id }) => !remainingIds.has(id)));

    if (after.medicine !== before?.medicine) {
      const medicine = updateLowStockFlag(after.medicine);
      change.medicines.push(medicine);
      if (medicine.lowStockNotified && !after.medicine.lowStockNotified) {
        change.lowStockAlerts.push(createLowStockAlert(medicine.id, toInstant(nowMs)));
      }
    }
  }
  return change;
};
