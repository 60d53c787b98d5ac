import { toInstant } from '../../shared/time/instant';
import { commitMedicineUpdates } from '../medicines/commitMedicineUpdates';
import { requireEditableMedicine } from '../medicines/requireEditableMedicine';
import { selectActiveMember } from '../members/memberSelectors';
import { ChangeError, parseInput, requireRecord } from '../persistence/ChangeError';
import { type ChangeThunk, runParentChange } from '../persistence/runChange';
import { commitDoseAnswer, convertChosenTime, loadDose } from './commitDoseAnswer';
import { getDoseId } from './doseLog';
import { type DoseCorrection, doseCorrectionSchema } from './doseLogSchema';

/**
 * Changes the state and time of a dose, and moves the stock by the difference. Correcting a dose
 * that is not yet due to `missed` makes it pending again, and an as-needed dose is removed by any
 * state other than `taken`.
 */
export const correctDose = (doseId: string, correction: DoseCorrection): ChangeThunk =>
  runParentChange(async (dispatch, getState, { clock }) => {
    const dose = requireRecord(await dispatch(loadDose(doseId)));
    const medicine = requireEditableMedicine(getState(), dose.medicineId);
    const { state, actedAt: dateTime } = parseInput(doseCorrectionSchema, correction);
    const now = getState().clock;

    if (state === 'missed') {
      const unansweredState = dose.scheduledAt > now.dateTime ? 'pending' : 'missed';
      const answer = { state: unansweredState, actedAt: null, actedByMemberId: null } as const;
      await dispatch(commitDoseAnswer(dose, medicine, answer));
      return;
    }

    const actedAt = toInstant(convertChosenTime(dateTime, now, clock));
    if (dose.isAsNeeded && state === 'taken' && dateTime !== dose.scheduledAt) {
      const movedDose = {
        ...dose,
        id: getDoseId(medicine.id, dateTime),
        scheduledAt: dateTime,
        actedAt,
      };
      if (await dispatch(loadDose(movedDose.id))) {
        throw new ChangeError('doseAlreadyLogged');
      }
      const update = {
        before: { medicine, doses: [dose] },
        after: { medicine, doses: [movedDose] },
      };
      await dispatch(commitMedicineUpdates([update]));
      return;
    }

    const actedByMemberId =
      state === dose.state ? dose.actedByMemberId : selectActiveMember(getState())?.id ?? null;
    await dispatch(commitDoseAnswer(dose, medicine, { state, actedAt, actedByMemberId }));
  });
