import type { RootState } from '../../app/store';
import { findById } from '../../shared/lib/records';
import type { NotificationKind } from '../../shared/services/Notifier';
import { getDatePart } from '../../shared/time/localDateTime';
import { listUngeneratedDoses } from '../doses/doseGeneration';
import { isDoseOpen, parseDoseId } from '../doses/doseLog';
import type { DoseLog } from '../doses/doseLogSchema';
import { selectDose, selectRecentDoses } from '../doses/doseSelectors';
import { selectOccurrence } from '../events/eventSelectors';
import { type Occurrence, parseOccurrenceId } from '../events/occurrences';
import type { Medicine } from '../medicines/medicineSchema';
import { selectMedicine } from '../medicines/medicineSelectors';
import { isLowStock } from '../medicines/stock';

/** The record that a reminder is about. */
export type ReminderSubject =
  | { kind: 'dose'; medicine: Medicine; dose: DoseLog; isFollowUp: boolean }
  | { kind: 'event'; occurrence: Occurrence }
  | { kind: 'lowstock'; medicine: Medicine }
  | { kind: 'notice'; topic: 'budget' | 'test' };

export type Reminder = {
  localId: string;
  refId: string;
  fireAtMs: number;
  subject: ReminderSubject;
  /** Whether it is still worth displaying when its time passed without a trigger for it. */
  canDisplayLate: boolean;
};

type SubjectFinder = (state: RootState, refId: string) => ReminderSubject | undefined;

/** A reminder can fire for a dose that the log lacks, when the write that generates it failed. */
const findDose = (state: RootState, medicine: Medicine, doseId: string): DoseLog | undefined => {
  const date = getDatePart(parseDoseId(doseId).scheduledAt);
  return (
    selectDose(state, doseId) ??
    findById(listUngeneratedDoses(medicine, state.clock.date, date), doseId)
  );
};

/** A paused medicine still needs its pickup, because running out is a common reason to pause. */
export const shouldRemindOf = (state: RootState, { status, medicineId }: Occurrence): boolean =>
  status === 'scheduled' && selectMedicine(state, medicineId)?.status !== 'discontinued';

/** A course needs no refill once its last dose is logged. */
const hasDosesLeft = (state: RootState, { id, endDate }: Medicine): boolean =>
  endDate === null ||
  endDate > state.clock.date ||
  selectRecentDoses(state, id).some(dose => dose.state === 'pending');

const SUBJECT_FINDERS: Record<NotificationKind, SubjectFinder> = {
  dose: (state, refId) => {
    const medicine = selectMedicine(state, parseDoseId(refId).medicineId);
    const dose = medicine && findDose(state, medicine, refId);
    return dose && medicine && isDoseOpen(dose, medicine, state.clock.dateTime)
      ? { kind: 'dose', medicine, dose, isFollowUp: false }
      : undefined;
  },
  event: (state, refId) => {
    const occurrence = selectOccurrence(state, parseOccurrenceId(refId));
    return occurrence && shouldRemindOf(state, occurrence)
      ? { kind: 'event', occurrence }
      : undefined;
  },
  lowstock: (state, refId) => {
    const medicine = selectMedicine(state, refId);
    return medicine?.status === 'active' && isLowStock(medicine) && hasDosesLeft(state, medicine)
      ? { kind: 'lowstock', medicine }
      : undefined;
  },
  notice: () => undefined,
};

/** Returns undefined once the record is resolved, paused or deleted. */
export const findUnresolvedSubject = (
  state: RootState,
  { kind, refId }: { kind: NotificationKind; refId: string },
): ReminderSubject | undefined => SUBJECT_FINDERS[kind](state, refId);
