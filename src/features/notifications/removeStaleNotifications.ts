import type { RootState } from '../../app/store';
import type { NotificationSummary, Notifier } from '../../shared/services/Notifier';
import { selectDose } from '../doses/doseSelectors';
import { getEventReminderIdPrefix } from './eventReminders';
import { CONFIRMATION_NOTICE_ID_PREFIX, FAILURE_NOTICE_ID_PREFIX } from './notices';
import { BUDGET_NOTICE_ID_PREFIX } from './planNotifications';
import { findUnresolvedSubject } from './reminderSubjects';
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

const removeIfStale = async (
  state: RootState,
  displayed: NotificationSummary,
  notifier: Notifier,
): Promise<void> => {
  const { localId, kind, refId } = displayed;
  const subject = findUnresolvedSubject(state, displayed);
  if (kind !== 'notice' && !subject) {
    await notifier.cancelByRef(refId);
    return;
  }
  const hasMoved =
    subject?.kind === 'event' &&
    !isSnooze(displayed) &&
    !localId.startsWith(getEventReminderIdPrefix(subject.occurrence));
  if (hasMoved || isNoticeStale(state, displayed)) {
    await notifier.cancel(localId);
  }
};

/** Removes the displayed notifications whose record is resolved or deleted, or whose event moved. */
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
