import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';

import type {
  NotificationPermission,
  ReminderStatus,
  SystemSettingsPage,
} from '../../shared/services/Notifier';

/** Android 13 introduced the notification permission prompt. */
const PROMPT_API_LEVEL = 33;
const HAS_PROMPTED_KEY = 'hasPrompted';

/** Separate from the family's data, which an import replaces. */
const permissionStorage = createAsyncStorage('notification-permission');

const PERMISSION_BY_STATUS: Record<AuthorizationStatus, NotificationPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

const SETTINGS_OPENERS: Record<SystemSettingsPage, () => Promise<void>> = {
  // `openNotificationSettings` does nothing on iOS.
  notifications: () =>
    Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
  battery: () => notifee.openBatteryOptimizationSettings(),
};

const hasAndroidPrompt = (): boolean =>
  Platform.OS === 'android' && Platform.Version >= PROMPT_API_LEVEL;

export const isGranted = ({ authorizationStatus }: NotificationSettings): boolean =>
  PERMISSION_BY_STATUS[authorizationStatus] === 'granted';

export const isExactAlarmDenied = ({ android }: NotificationSettings): boolean =>
  android.alarm === AndroidNotificationSetting.DISABLED;

export const showPermissionPrompt = async (): Promise<NotificationSettings> => {
  const settings = await notifee.requestPermission({ badge: false, carPlay: false });
  if (hasAndroidPrompt()) {
    // If the write fails, the only effect is one more prompt, so the answer is still returned.
    await permissionStorage.setItem(HAS_PROMPTED_KEY, 'true').catch(() => undefined);
  }
  return settings;
};

/** Notifee reports DENIED on Android before the first prompt, so the prompt is recorded here. */
export const resolvePermission = async (
  settings: NotificationSettings,
): Promise<NotificationPermission> => {
  const permission = PERMISSION_BY_STATUS[settings.authorizationStatus];
  if (permission !== 'denied' || !hasAndroidPrompt()) {
    return permission;
  }
  return (await permissionStorage.getItem(HAS_PROMPTED_KEY)) ? 'denied' : 'undetermined';
};

export const resolveStatus = async (settings: NotificationSettings): Promise<ReminderStatus> => {
  const [permission, channels, isBatteryRestricted] = await Promise.all([
    resolvePermission(settings),
    notifee.getChannels(),
    notifee.isBatteryOptimizationEnabled(),
  ]);
  return {
    permission,
    hasBlockedChannel: channels.some(({ blocked }) => blocked),
    isExactAlarmDenied: isExactAlarmDenied(settings),
    isBatteryRestricted,
  };
};

export const openSystemSettings = (page: SystemSettingsPage): Promise<void> =>
  SETTINGS_OPENERS[page]();
