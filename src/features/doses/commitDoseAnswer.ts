import type { AppThunk, RootState } from '../../app/store';
import type { Clock } from '../../shared/services/Clock';
import { convertToInstant } from '../../shared/time/instant';
import { getMonth } from '../../shared/time/localDate';
import type { LocalDateTime } from '../../shared/time/localDateTime';
import type { Now } from '../../shared/time/now';
import { commitMedicineUpdates } from '../medicines/commitMedicineUpdates';
import type { Medicine } from '../medicines/medicineSchema';
import { selectMedicine } from '../medicines/medicineSelectors';
import { selectCanLogDoses } from '../members/memberSelectors';
import { ChangeError, requireRecord } from '../persistence/ChangeError';
import { advanceDoses } from './doseGeneration';
import { applyAnswer, type DoseAnswer, parseDoseId } from './doseLog';
import type { DoseLog } from './doseLogSchema';
import { selectDose } from './doseSelectors';
import { loadDoseMonths } from './loadDoseMonths';

export const requireLoggableMedicine = (state: RootState, medicineId: string): Medicine => {
  const medicine = requireRecord(selectMedicine(state, medicineId));
  if (!selectCanLogDoses(state, medicine)) {
    throw new ChangeError('notPermitted');
  }
  return medicine;
};

/** Loads the month that `doseId` belongs to, and returns the dose if it exists. */
export const loadDose =
  (doseId: string): AppThunk<Promise<DoseLog | undefined>> =>
  async (dispatch, getState) => {
    await dispatch(loadDoseMonths([getMonth(parseDoseId(doseId).scheduledAt)]));
    return selectDose(getState(), doseId);
  };

/** Converts a time that the user chose for a dose. The current minute means this very instant. */
export const convertChosenTime = (dateTime: LocalDateTime, now: Now, clock: Clock): number => {
  if (dateTime > now.dateTime) {
    throw new ChangeError('timeInFuture');
  }
  return dateTime === now.dateTime ? now.instantMs : convertToInstant(dateTime, clock);
};

/** Saves `answer` with its effect on stock. An as-needed dose exists only while it is taken. */
export const commitDoseAnswer =
  (dose: DoseLog, medicine: Medicine, answer: DoseAnswer): AppThunk<Promise<void>> =>
  (dispatch, getState, { clock }) => {
    const answered = applyAnswer(dose, medicine, answer);
    const doses = dose.isAsNeeded && answer.state !== 'taken' ? [] : [answered.dose];
    // A dose that returns to pending may be too old for that by now, or its medicine paused.
    const after = advanceDoses({ medicine: answered.medicine, doses }, getState().clock, clock);
    return dispatch(commitMedicineUpdates([{ before: { medicine, doses: [dose] }, after }]));
  };
