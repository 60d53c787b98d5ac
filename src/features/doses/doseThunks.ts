import { millisecondsInMinute } from 'date-fns/constants';

import type { AppThunk } from '../../app/store';
import { createId } from '../../shared/lib/records';
import { convertToLocalDateTime, toInstant } from '../../shared/time/instant';
import { addMinutesToDateTime, type LocalDateTime } from '../../shared/time/localDateTime';
import { i18n } from '../localisation/i18n';
import type { Medicine } from '../medicines/medicineSchema';
import { isAsNeeded } from '../medicines/schedule';
import { selectActiveMember, selectMember } from '../members/memberSelectors';
import { ChangeError, parseInput, requireRecord } from '../persistence/ChangeError';
import { type ChangeThunk, runChange } from '../persistence/runChange';
import { toastShown } from '../toasts/toastsSlice';
import {
  commitDoseAnswer,
  convertChosenTime,
  loadDose,
  requireLoggableMedicine,
} from './commitDoseAnswer';
import { createPendingDose, getDoseId, isAnswered, isDoseOpen, parseDoseId } from './doseLog';
import {
  type AsNeededDoseInput,
  asNeededDoseInputSchema,
  type DoseLog,
  type DoseState,
} from './doseLogSchema';
import { selectLastTakenDose, selectRecentDoses } from './doseSelectors';
import {
  type AsNeededSummary,
  isRecentAt,
  summariseAsNeededDoses,
  type TakenDose,
} from './doseSpacing';

const UNDO_DURATION_MS = 10_000;

export type DoseUndo = { doseId: string; previousState: DoseState; expiresAtMs: number };

type AnswerOptions = {
  /** Skips the question about a recent dose. */
  isConfirmed?: boolean;
  /** When the user answered, if that was before this call. */
  actedAtMs?: number;
};

const recordAnswer =
  (
    dose: DoseLog,
    medicine: Medicine,
    state: 'taken' | 'skipped',
    actedAtMs: number,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock }) => {
    const actedByMemberId = selectActiveMember(getState())?.id ?? null;
    await dispatch(
      commitDoseAnswer(dose, medicine, { state, actedAt: toInstant(actedAtMs), actedByMemberId }),
    );
    const expiresAtMs = clock.getCurrentTimeMs() + UNDO_DURATION_MS;
    const message = i18n.t(`notifications:toast.${state}`, {
      member: selectMember(getState(), medicine.memberId)?.name,
      medicine: medicine.name,
    });
    const undo = { doseId: dose.id, previousState: dose.state, expiresAtMs };
    dispatch(toastShown({ id: createId(), message, tone: 'success', expiresAtMs, undo }));
  };

/**
 * Takes or skips a scheduled dose. Repeating the same answer changes nothing. Resolves to null
 * once the dose is logged, or to the recent dose that the user must see before they confirm Take.
 */
export const answerDose = (
  doseId: string,
  doseState: 'taken' | 'skipped',
  { isConfirmed = false, actedAtMs }: AnswerOptions = {},
): ChangeThunk<TakenDose | null> =>
  runChange(async (dispatch, getState, { clock }) => {
    const medicine = requireLoggableMedicine(getState(), parseDoseId(doseId).medicineId);
    const dose = requireRecord(await dispatch(loadDose(doseId)));
    const answeredAtMs = actedAtMs ?? getState().clock.instantMs;
    if (dose.state === doseState) {
      return null;
    }
    if (!isDoseOpen(dose, medicine, convertToLocalDateTime(answeredAtMs, clock))) {
      throw new ChangeError(isAnswered(dose) ? 'doseAlreadyLogged' : 'doseExpired');
    }
    const lastDose = selectLastTakenDose(getState(), medicine.id);
    const isTooSoon = lastDose && isRecentAt(lastDose, medicine, answeredAtMs);
    if (doseState === 'taken' && isTooSoon && !isConfirmed) {
      return lastDose;
    }
    await dispatch(recordAnswer(dose, medicine, doseState, answeredAtMs));
    return null;
  });

/**
 * A dose's id holds its wall-clock minute, which occurs again after travel west. Resolves to the
 * latest unused minute up to `takenAt`, and refuses a second dose in the same real minute.
 */
const findFreeMinute =
  (
    medicineId: string,
    takenAt: LocalDateTime,
    takenAtMs: number,
  ): AppThunk<Promise<LocalDateTime>> =>
  async dispatch => {
    const existingDose = await dispatch(loadDose(getDoseId(medicineId, takenAt)));
    if (!existingDose) {
      return takenAt;
    }
    if (Math.abs(Date.parse(existingDose.actedAt ?? '') - takenAtMs) < millisecondsInMinute) {
      throw new ChangeError('doseAlreadyLogged');
    }
    return dispatch(findFreeMinute(medicineId, addMinutesToDateTime(takenAt, -1), takenAtMs));
  };

/** Resolves to null once the dose is logged, or to the summary whose limits it would exceed. */
export const logAsNeededDose = (
  medicineId: string,
  input: AsNeededDoseInput,
  { isConfirmed = false }: Pick<AnswerOptions, 'isConfirmed'> = {},
): ChangeThunk<AsNeededSummary | null> =>
  runChange(async (dispatch, getState, { clock }) => {
    const medicine = requireLoggableMedicine(getState(), medicineId);
    if (medicine.status !== 'active') {
      throw new ChangeError(
        medicine.status === 'paused' ? 'medicinePaused' : 'medicineDiscontinued',
      );
    }
    if (!isAsNeeded(medicine)) {
      throw new ChangeError('invalidInput');
    }
    const { amount, takenAt } = parseInput(asNeededDoseInputSchema, input);
    const takenAtMs = convertChosenTime(takenAt, getState().clock, clock);
    const scheduledAt = await dispatch(findFreeMinute(medicineId, takenAt, takenAtMs));
    const dose = { ...createPendingDose(medicine, scheduledAt), amount };
    const recentDoses = selectRecentDoses(getState(), medicineId);
    const summary = summariseAsNeededDoses(medicine, recentDoses, takenAtMs);
    if (summary.nextAllowedAtMs !== null && !isConfirmed) {
      return summary;
    }
    await dispatch(recordAnswer(dose, medicine, 'taken', takenAtMs));
    return null;
  });

/** Returns the dose to its state before the answer, and restores the stock that was deducted. */
export const undoDose = ({ doseId, previousState, expiresAtMs }: DoseUndo): ChangeThunk =>
  runChange(async (dispatch, getState) => {
    const medicine = requireLoggableMedicine(getState(), parseDoseId(doseId).medicineId);
    const dose = requireRecord(await dispatch(loadDose(doseId)));
    if (getState().clock.instantMs > expiresAtMs) {
      throw new ChangeError('undoExpired');
    }
    const answer = { state: previousState, actedAt: null, actedByMemberId: null };
    await dispatch(commitDoseAnswer(dose, medicine, answer));
  });
