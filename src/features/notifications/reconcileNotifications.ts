import type { AppThunk } from '../../app/store';
import { hasSameJson } from '../../shared/lib/records';
import type { ReminderStatus } from '../../shared/services/Notifier';
import { toInstant } from '../../shared/time/instant';
import { readNow } from '../../shared/time/now';
import { clockRead } from '../clock/clockSlice';
import { serialiseChanges } from '../persistence/storageFormat';
import { applyDiff } from './applyDiff';
import { mergeIntoStoredList, trackDeliveries } from './deliveryTracking';
import { diffNotifications } from './diffNotifications';
import type { ScheduledNotification } from './notificationSchema';
import { planNotifications } from './planNotifications';
import { reminderStatusChanged, type ReminderStatusState } from './reminderStatusSlice';
import { removeStaleNotifications } from './removeStaleNotifications';
import { notificationsReconciled } from './scheduledNotificationsSlice';

/**
 * A force stop removes Android's alarms but not its list of them, and so does revoking exact
 * alarms. Every trigger is therefore recreated once in each process and after a status change.
 */
const shouldRecreateTriggers = (previous: ReminderStatusState, status: ReminderStatus): boolean =>
  previous.hasFailure || !hasSameJson(previous.system, status);

/** Resolves to false if the write fails. The list describes the system, so it is not rolled back. */
const saveStoredList =
  (notifications: ScheduledNotification[]): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { storage }) => {
    const previous = getState();
    const hasChanged = !hasSameJson(previous.scheduledNotifications, notifications);
    if (!hasChanged && previous.reminderStatus.isListSaved) {
      return true;
    }
    dispatch(notificationsReconciled(notifications));
    return storage.setMany(serialiseChanges(previous, getState())).then(
      () => true,
      () => false,
    );
  };

const applyPlan =
  (): AppThunk<Promise<ReminderStatusState>> => async (dispatch, getState, services) => {
    const { notifier, clock } = services;
    const [status, pending, displayed] = await Promise.all([
      notifier.getStatus(),
      notifier.listPending(),
      notifier.listDisplayed(),
    ]);
    // Read after the lists, so that a notification that fired meanwhile counts as delivered.
    dispatch(clockRead(readNow(clock)));
    const now = toInstant(getState().clock.instantMs);
    const stored = trackDeliveries(getState().scheduledNotifications, { pending, displayed }, now);
    const state = { ...getState(), scheduledNotifications: stored };

    const diff = diffNotifications(
      planNotifications(state, clock),
      { pending, displayed },
      { stored, now, shouldRecreateTriggers: shouldRecreateTriggers(state.reminderStatus, status) },
    );
    const hasPermission = status.permission === 'granted';
    await removeStaleNotifications(state, displayed, notifier);
    const { notifications, hasFailure } = await applyDiff(diff, { now, hasPermission }, services);
    const isListSaved = await dispatch(saveStoredList(mergeIntoStoredList(state, notifications)));
    return { system: status, hasFailure, isListSaved };
  };

/**
 * Cancels and schedules the difference between the plan and what the system holds. What the system
 * rejects is tried again the next time. Call it from within a queued task.
 */
export const reconcileNotifications = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const previous = getState().reminderStatus;
  const next = await dispatch(applyPlan()).catch(() => ({ ...previous, hasFailure: true }));
  if (!hasSameJson(previous, next)) {
    dispatch(reminderStatusChanged(next));
  }
};
