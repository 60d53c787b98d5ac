import type { RootState } from '../../app/store';
import type { NotificationSummary, Notifier } from '../../shared/services/Notifier';
import { addDaysToDate } from '../../shared/time/localDate';
import { selectDose, selectLastTakenDose } from '../doses/doseSelectors';
import { getLastDate } from '../events/occurrences';
import { getEventReminderIdPrefix } from './eventReminders';
import { CONFIRMATION_NOTICE_ID_PREFIX, FAILURE_NOTICE_ID_PREFIX } from './notices';
import { BUDGET_NOTICE_ID_PREFIX } from './planNotifications';
import { findUnresolvedSubject, type ReminderSubject } from './reminderSubjects';
import { isSnooze } from './storedRequests';

const isNoticeStale = (state: RootState, { localId, fireAt }: NotificationSummary): boolean => {
  if (localId.startsWith(FAILURE_NOTICE_ID_PREFIX)) {
    // "The dose was not saved" would invite a second dose once somebody has logged it.
    const dose = selectDose(state, localId.slice(FAILURE_NOTICE_ID_PREFIX.length));
    return (dose?.actedAt ?? '') > fireAt;
  }
  if (localId.startsWith(CONFIRMATION_NOTICE_ID_PREFIX)) {
    return state.device.deferredActions.length === 0;
  }
  return localId.startsWith(BUDGET_NOTICE_ID_PREFIX);
};

/** Whether the text of a displayed notification misleads, although its record is unresolved. */
const isOutdated = (
  state: RootState,
  displayed: NotificationSummary,
  subject: ReminderSubject,
): boolean => {
  if (subject.kind === 'dose') {
    // It cannot mention a dose that was taken after it appeared, and its Take does not ask first.
    const lastDose = selectLastTakenDose(state, subject.medicine.id);
    return lastDose !== undefined && lastDose.takenAtMs > Date.parse(displayed.fireAt);
  }
  if (subject.kind === 'event') {
    const hasMoved =
      !isSnooze(displayed) &&
      !displayed.localId.startsWith(getEventReminderIdPrefix(subject.occurrence));
    return hasMoved || getLastDate(subject.occurrence) < addDaysToDate(state.clock.date, -1);
  }
  return false;
};

const removeIfStale = async (
  state: RootState,
  displayed: NotificationSummary,
  notifier: Notifier,
): Promise<void> => {
  const subject = findUnresolvedSubject(state, displayed);
  if (displayed.kind !== 'notice' && !subject) {
    await notifier.cancelByRef(displayed.refId);
  } else if (subject ? isOutdated(state, displayed, subject) : isNoticeStale(state, displayed)) {
    await notifier.cancel(displayed.localId);
  }
};

/** Removes the displayed notifications whose record is resolved or deleted, or that are outdated. */
export const removeStaleNotifications = async (
  state: RootState,
  displayed: NotificationSummary[],
  notifier: Notifier,
): Promise<void> => {
  for (const summary of displayed) {
    // One that the system fails to remove is still displayed at the next reconciliation.
    await removeIfStale(state, summary, notifier).catch(() => undefined);
  }
};
