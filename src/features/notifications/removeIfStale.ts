import type { RootState } from '../../app/store';
import type { NotificationSummary, Notifier } from '../../shared/services/Notifier';
import { getEventReminderIdPrefix } from './eventReminders';
import { CONFIRMATION_NOTICE_ID_PREFIX } from './notices';
import { BUDGET_NOTICE_ID_PREFIX } from './planNotifications';
import { findUnresolvedSubject } from './reminderSubjects';
import { isSnooze } from './storedRequests';

const isNoticeStale = (state: RootState, { localId }: NotificationSummary): boolean =>
  localId.startsWith(BUDGET_NOTICE_ID_PREFIX) ||
  (localId.startsWith(CONFIRMATION_NOTICE_ID_PREFIX) && state.device.deferredActions.length === 0);

/** Removes a displayed notification whose record is resolved or deleted, or whose event moved. */
export const removeIfStale = async (
  state: RootState,
  notifier: Notifier,
  displayed: NotificationSummary,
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
