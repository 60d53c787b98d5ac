import type { RootState } from '../../app/store';
import type { NotificationKind } from '../../shared/services/Notifier';
import { isDoseOpen } from '../doses/doseLog';
import type { DoseLog } from '../doses/doseLogSchema';
import { selectDose } from '../doses/doseSelectors';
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

const SUBJECT_FINDERS: Record<NotificationKind, SubjectFinder> = {
  dose: (state, refId) => {
    const dose = selectDose(state, refId);
    const medicine = dose && selectMedicine(state, dose.medicineId);
    return dose && medicine && isDoseOpen(dose, medicine, state.clock.dateTime)
      ? { kind: 'dose', medicine, dose, isFollowUp: false }
      : undefined;
  },
  event: (state, refId) => {
    const occurrence = selectOccurrence(state, parseOccurrenceId(refId));
    return occurrence?.status === 'scheduled' ? { kind: 'event', occurrence } : undefined;
  },
  lowstock: (state, refId) => {
    const medicine = selectMedicine(state, refId);
    return medicine?.status === 'active' && isLowStock(medicine)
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
