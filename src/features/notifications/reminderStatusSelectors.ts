import type { RootState } from '../../app/store';
import type { Instant } from '../../shared/time/instant';
import { getLater } from '../../shared/time/localDate';
import { createAppSelector } from '../store/createAppSelector';
import { BUDGET_NOTICE_ID_PREFIX } from './planNotifications';

/** What keeps reminders from arriving on time. */
export type ReminderProblem = 'permission' | 'channel' | 'scheduling' | 'exactAlarms';

export type ReminderCoverage = {
  /** The time of the last reminder that the system holds. */
  lastFireAt: Instant;
  /** Later reminders exist, and are scheduled when the app next runs. */
  hasMore: boolean;
};

const selectHasReminders = (state: RootState): boolean =>
  state.scheduledNotifications.some(({ status }) => status !== 'delivered');

/** The most serious first. Without permission, the other problems make no difference. */
export const selectReminderProblems = createAppSelector(
  [state => state.reminderStatus],
  ({ system, hasFailure }): ReminderProblem[] => {
    if (system && system.permission !== 'granted') {
      return ['permission'];
    }
    const checks: [ReminderProblem, boolean | undefined][] = [
      ['channel', system?.hasBlockedChannel],
      ['scheduling', hasFailure],
      ['exactAlarms', system?.isExactAlarmDenied],
    ];
    return checks.filter(([, isPresent]) => isPresent).map(([problem]) => problem);
  },
);

const selectIsPermissionUndetermined = (state: RootState): boolean =>
  state.reminderStatus.system?.permission === 'undetermined';

export const selectBannerProblem = (state: RootState): ReminderProblem | undefined =>
  selectIsPermissionUndetermined(state) && !selectHasReminders(state)
    ? undefined
    : selectReminderProblems(state)[0];

/** Not a `ReminderProblem`: it is Android's default, and delays reminders on few phones. */
export const selectIsBatteryRestricted = (state: RootState): boolean =>
  state.reminderStatus.system?.isBatteryRestricted ?? false;

/** After an import, the offer to set PINs comes first. */
export const selectShouldAskPermission = (state: RootState): boolean =>
  selectIsPermissionUndetermined(state) &&
  selectHasReminders(state) &&
  !state.device.hasAskedPermission &&
  !state.device.shouldOfferPins;

/** Null when the system holds no reminder. */
export const selectReminderCoverage = createAppSelector(
  [state => state.scheduledNotifications],
  (notifications): ReminderCoverage | null => {
    const fireTimes = notifications
      .filter(({ kind, status }) => kind !== 'notice' && status === 'scheduled')
      .map(({ fireAt }) => fireAt);
    if (fireTimes.length === 0) {
      return null;
    }
    return {
      lastFireAt: fireTimes.reduce(getLater),
      hasMore: notifications.some(({ localId }) => localId.startsWith(BUDGET_NOTICE_ID_PREFIX)),
    };
  },
);
