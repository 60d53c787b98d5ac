import notifee, { type NotificationSettings } from '@notifee/react-native';

import type { Clock } from '../../shared/services/Clock';
import {
  MIN_TRIGGER_DELAY_MS,
  type NotificationRequest,
  type Notifier,
} from '../../shared/services/Notifier';
import { buildChannels, buildNotification, buildTrigger } from './buildNotification';
import { buildCategories } from './buttons';
import { subscribeToEvents } from './events';
import { listSummaries } from './notificationData';
import {
  isExactAlarmDenied,
  isGranted,
  openSystemSettings,
  resolvePermission,
  resolveStatus,
  showPermissionPrompt,
} from './permission';

/** Lets consecutive `schedule` calls share one read of the system's settings. */
const SETTINGS_MAX_AGE_MS = 1000;

const listPending: Notifier['listPending'] = async () =>
  listSummaries(await notifee.getTriggerNotifications());

const listDisplayed: Notifier['listDisplayed'] = async () =>
  listSummaries(await notifee.getDisplayedNotifications());

const cancelByRef: Notifier['cancelByRef'] = async refId => {
  // Pending first: one that is delivered between the two reads is then in both lists, not neither.
  const summaries = [...(await listPending()), ...(await listDisplayed())];
  const localIds = summaries.filter(item => item.refId === refId).map(item => item.localId);
  if (localIds.length > 0) {
    await notifee.cancelAllNotifications(localIds);
  }
};

export const createNotifier = (clock: Clock): Notifier => {
  let hasRegisteredChannels = false;
  let cache: { settings: NotificationSettings; readAtMs: number } | undefined;

  const cacheSettings = (settings: NotificationSettings) => {
    cache = { settings, readAtMs: clock.getCurrentTimeMs() };
    return settings;
  };

  const readSettings = async () => cacheSettings(await notifee.getNotificationSettings());

  const readCachedSettings = async () =>
    cache && Math.abs(clock.getCurrentTimeMs() - cache.readAtMs) < SETTINGS_MAX_AGE_MS
      ? cache.settings
      : readSettings();

  /** Each of the two calls does nothing on the other platform. */
  const registerChannels = async () => {
    if (!hasRegisteredChannels) {
      await notifee.createChannels(buildChannels());
      await notifee.setNotificationCategories(buildCategories());
      hasRegisteredChannels = true;
    }
  };

  const schedule = async (request: NotificationRequest) => {
    const settings = await readCachedSettings();
    if (!isGranted(settings)) {
      return;
    }
    await registerChannels();
    const fireAtMs = Date.parse(request.fireAt);
    if (fireAtMs - clock.getCurrentTimeMs() < MIN_TRIGGER_DELAY_MS) {
      await notifee.cancelTriggerNotification(request.localId);
      await notifee.displayNotification(buildNotification(request, true));
    } else {
      await notifee.createTriggerNotification(
        buildNotification(request, false),
        buildTrigger(fireAtMs, isExactAlarmDenied(settings)),
      );
    }
  };

  return {
    requestPermission: async () =>
      isGranted(cacheSettings(await showPermissionPrompt())) ? 'granted' : 'denied',
    getPermission: async () => resolvePermission(await readSettings()),
    getStatus: async () => resolveStatus(await readSettings()),
    openSystemSettings,
    schedule,
    cancel: localId => notifee.cancelNotification(localId),
    cancelByRef,
    listPending,
    listDisplayed,
    ...subscribeToEvents(),
  };
};
