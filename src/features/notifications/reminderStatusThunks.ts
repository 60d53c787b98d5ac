import type { AppThunk } from '../../app/store';
import type { Notifier, SystemSettingsPage } from '../../shared/services/Notifier';
import { toInstant } from '../../shared/time/instant';
import { deviceUpdated } from '../device/deviceSlice';
import { i18n } from '../localisation/i18n';
import { commitChange } from '../persistence/commitChange';
import {
  type ChangeThunk,
  refreshStore,
  runChange,
  runParentChange,
  waitUntilIdle,
} from '../persistence/runChange';
import { showToast } from '../toasts/showToast';
import type { ReminderProblem } from './reminderStatusSelectors';
import { notificationRequested } from './scheduledNotificationsSlice';
import { createTestReminder } from './storedRequests';

const TEST_REMINDER_DELAY_MS = 5000;

/** After a refusal the system may not ask again, and then only its settings can grant permission. */
const requestPermission = async (notifier: Notifier): Promise<void> => {
  const wasDenied = (await notifier.getPermission()) === 'denied';
  if ((await notifier.requestPermission()) === 'denied' && wasDenied) {
    await notifier.openSystemSettings('notifications');
  }
};

const FIXES: Record<ReminderProblem, (notifier: Notifier) => Promise<void>> = {
  permission: requestPermission,
  channel: notifier => notifier.openSystemSettings('notifications'),
  exactAlarms: notifier => notifier.openSystemSettings('exactAlarms'),
  // The refresh that follows every fix schedules again.
  scheduling: async () => undefined,
};

const callNotifier =
  (call: (notifier: Notifier) => Promise<void>): AppThunk<Promise<void>> =>
  (dispatch, _getState, { notifier }) =>
    call(notifier).catch(() => dispatch(showToast(i18n.t('reminders:settingsFailed'), 'error')));

export const openSystemSettings = (page: SystemSettingsPage): AppThunk<Promise<void>> =>
  callNotifier(notifier => notifier.openSystemSettings(page));

/** A change in the system's settings is read when the app returns to the foreground. */
export const fixReminderProblem =
  (problem: ReminderProblem): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    await dispatch(callNotifier(FIXES[problem]));
    await dispatch(refreshStore());
    await dispatch(waitUntilIdle());
    if (problem === 'scheduling' && getState().reminderStatus.hasFailure) {
      dispatch(showToast(i18n.t('reminders:retryFailed'), 'error'));
    }
  };

export const recordPermissionAsked = (): ChangeThunk =>
  runChange(commitChange(deviceUpdated({ hasAskedPermission: true })));

export const sendTestReminder = (): ChangeThunk =>
  runParentChange(async (dispatch, getState) => {
    const fireAt = toInstant(getState().clock.instantMs + TEST_REMINDER_DELAY_MS);
    await dispatch(commitChange(notificationRequested(createTestReminder(fireAt))));
    dispatch(showToast(i18n.t('reminders:testSent')));
  });
