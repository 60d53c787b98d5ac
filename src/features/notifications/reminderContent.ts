import type { RootState } from '../../app/store';
import type { Clock } from '../../shared/services/Clock';
import { convertToLocalDateTime } from '../../shared/time/instant';
import type { LocalDateTime } from '../../shared/time/localDateTime';
import { selectLastTakenDose } from '../doses/doseSelectors';
import { isRecentAt } from '../doses/doseSpacing';
import type { Medicine } from '../medicines/medicineSchema';
import { selectCanLogDoses, selectCanManageFamily, selectMember } from '../members/memberSelectors';
import type { Reminder, ReminderSubject } from './reminderSubjects';

type RecordContent = {
  memberNames: string[];
  /** The medicine or event. Null when reminders are private. */
  name: string | null;
  requiresParent: boolean;
};

/** The values that a notification's text and buttons are built from. */
export type ReminderContent =
  | (RecordContent & {
      kind: 'dose';
      amount: number;
      unit: string;
      scheduledAt: LocalDateTime;
      lastTakenAt: LocalDateTime | null;
      stage: 'due' | 'followUp' | 'awaitingParent';
    })
  | (RecordContent & {
      kind: 'event';
      start: LocalDateTime;
      allDay: boolean;
      location: string | null;
    })
  | (RecordContent & { kind: 'lowstock'; stock: number; unit: string })
  | Extract<ReminderSubject, { kind: 'notice' }>;

const listMemberNames = (state: RootState, memberIds: string[]): string[] =>
  memberIds.flatMap(memberId => selectMember(state, memberId)?.name ?? []);

const getMedicineLabel = ({ name, strength }: Medicine): string =>
  strength ? `${name} ${strength}` : name;

export const getReminderContent = (
  state: RootState,
  clock: Clock,
  { subject, fireAtMs }: Reminder,
): ReminderContent => {
  const hideIfPrivate = (text: string | null): string | null =>
    state.settings.hasPrivateReminders ? null : text;

  switch (subject.kind) {
    case 'dose': {
      const { medicine, dose, isFollowUp } = subject;
      const isAwaitingParent = state.device.deferredActions.some(
        ({ actionId, refId }) => actionId === 'take' && refId === dose.id,
      );
      const unansweredStage = isFollowUp ? 'followUp' : 'due';
      const lastDose = selectLastTakenDose(state, medicine.id);
      return {
        kind: 'dose',
        memberNames: listMemberNames(state, [medicine.memberId]),
        name: hideIfPrivate(getMedicineLabel(medicine)),
        requiresParent: !selectCanLogDoses(state, medicine),
        amount: dose.amount,
        unit: dose.unit,
        scheduledAt: dose.scheduledAt,
        lastTakenAt:
          lastDose && isRecentAt(lastDose, medicine, fireAtMs)
            ? convertToLocalDateTime(lastDose.takenAtMs, clock)
            : null,
        stage: isAwaitingParent ? 'awaitingParent' : unansweredStage,
      };
    }
    case 'event': {
      const { memberIds, title, start, allDay, location } = subject.occurrence;
      return {
        kind: 'event',
        memberNames: listMemberNames(state, memberIds),
        name: hideIfPrivate(title),
        requiresParent: !selectCanManageFamily(state),
        start,
        allDay,
        location: hideIfPrivate(location),
      };
    }
    case 'lowstock':
      return {
        kind: 'lowstock',
        memberNames: listMemberNames(state, [subject.medicine.memberId]),
        name: hideIfPrivate(getMedicineLabel(subject.medicine)),
        requiresParent: !selectCanManageFamily(state),
        stock: subject.medicine.stock,
        unit: subject.medicine.doseUnit,
      };
    case 'notice':
      return subject;
  }
};
