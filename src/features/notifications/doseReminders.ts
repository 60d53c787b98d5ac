import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { RootState } from '../../app/store';
import type { Clock } from '../../shared/services/Clock';
import { convertToInstant } from '../../shared/time/instant';
import { addDaysToDate, type LocalDate } from '../../shared/time/localDate';
import { listUngeneratedDoses } from '../doses/doseGeneration';
import { isDoseOpen } from '../doses/doseLog';
import type { DoseLog } from '../doses/doseLogSchema';
import { selectRecentDoses } from '../doses/doseSelectors';
import type { Medicine } from '../medicines/medicineSchema';
import { selectReminderOffsets } from '../settings/settingsSelectors';
import type { Reminder } from './reminderSubjects';
import { isSnooze } from './storedRequests';

/** Generated days come from the log, which reflects edits and answers; later days from the schedule. */
const listOpenDoses = (state: RootState, medicine: Medicine, lastDate: LocalDate): DoseLog[] => {
  const now = state.clock;
  const yesterday = addDaysToDate(now.date, -1);
  const loggedDoses = selectRecentDoses(state, medicine.id).filter(
    dose => dose.scheduledAt >= yesterday && isDoseOpen(dose, medicine, now.dateTime),
  );
  return [...loggedDoses, ...listUngeneratedDoses(medicine, now.date, lastDate)];
};

/** Lists the reminders of every unresolved dose up to `lastDate`, including past ones. */
export const listDoseReminders = (
  state: RootState,
  clock: Clock,
  lastDate: LocalDate,
): Reminder[] => {
  const offsets = selectReminderOffsets(state, 'dose');
  const { followUpMinutes } = state.settings;
  const snoozedIds = new Set(
    state.scheduledNotifications.filter(isSnooze).map(({ refId }) => refId),
  );

  const listReminders = (medicine: Medicine, dose: DoseLog): Reminder[] => {
    const dueAtMs = convertToInstant(dose.scheduledAt, clock);
    const createReminder = (localId: string, minutesAfter: number): Reminder => ({
      localId,
      refId: dose.id,
      fireAtMs: dueAtMs + minutesAfter * millisecondsInMinute,
      subject: { kind: 'dose', medicine, dose, isFollowUp: minutesAfter > 0 },
      canDisplayLate: minutesAfter <= 0,
    });
    const reminders = offsets.map(offset => createReminder(`dose:${dose.id}:${offset}`, -offset));
    const hasFollowUp =
      followUpMinutes > 0 &&
      dueAtMs <= state.clock.instantMs + millisecondsInDay &&
      dose.state === 'pending' &&
      dose.scheduledAt >= medicine.addedAt &&
      !snoozedIds.has(dose.id);
    return hasFollowUp
      ? [...reminders, createReminder(`followUp:${dose.id}`, followUpMinutes)]
      : reminders;
  };

  return state.medicines
    .filter(({ status }) => status === 'active')
    .flatMap(medicine =>
      listOpenDoses(state, medicine, lastDate).flatMap(dose => listReminders(medicine, dose)),
    );
};
