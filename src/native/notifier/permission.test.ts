import { loadNotifier } from '../../../test/native/loadNotifier';
import { createSettings } from '../../../test/native/mockNativeModules';

const loadDeniedNotifier = options => {
  const launch = loadNotifier('android', options);
  launch.nativeModule.getNotificationSettings.mockResolvedValue(createSettings(0));
  launch.nativeModule.requestPermission.mockResolvedValue(createSettings(0));
  return launch.notifier;
};

test.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('iOS authorization status %i is %s', async (status, expected) => {
  const { nativeModule, notifier } = loadNotifier('ios');
  nativeModule.getNotificationSettings.mockResolvedValue(createSettings(status));
  expect(await notifier.getPermission()).toBe(expected);
});

test('Android 13 is undetermined before the first prompt, although Notifee says denied', async () => {
  expect(await loadDeniedNotifier({ apiLevel: 33 }).getPermission()).toBe('undetermined');
});

test('a refusal on Android is still denied after a restart', async () => {
  const storedValues = new Map();
  expect(await loadDeniedNotifier({ storedValues }).requestPermission()).toBe('denied');
  expect(await loadDeniedNotifier({ storedValues }).getPermission()).toBe('denied');
});

test('Android 12 has no prompt, so disabled notifications are denied', async () => {
  expect(await loadDeniedNotifier({ apiLevel: 32 }).getPermission()).toBe('denied');
});

test('the Android status reports a blocked channel, denied alarms and battery limits', async () => {
  const { nativeModule, notifier } = loadNotifier('android');
  nativeModule.getNotificationSettings.mockResolvedValue(createSettings(1, 0));
  nativeModule.getChannels.mockResolvedValue([{ blocked: false }, { blocked: true }]);
  nativeModule.isBatteryOptimizationEnabled.mockResolvedValue(true);
  expect(await notifier.getStatus()).toEqual({
    permission: 'granted',
    hasBlockedChannel: true,
    isExactAlarmDenied: true,
    isBatteryRestricted: true,
  });
});

test('the iOS status reports none of Android’s restrictions', async () => {
  expect(await loadNotifier('ios').notifier.getStatus()).toEqual({
    permission: 'granted',
    hasBlockedChannel: false,
    isExactAlarmDenied: false,
    isBatteryRestricted: false,
  });
});

test.each([
  ['notifications', 'openNotificationSettings'],
  ['exactAlarms', 'openAlarmPermissionSettings'],
  ['battery', 'openBatteryOptimizationSettings'],
])('Android opens its %s settings', async (page, methodName) => {
  const { nativeModule, notifier } = loadNotifier('android');
  await notifier.openSystemSettings(page);
  expect(nativeModule[methodName]).toHaveBeenCalledTimes(1);
});

test('iOS opens the app’s page in Settings', async () => {
  const { Linking, notifier } = loadNotifier('ios');
  await notifier.openSystemSettings('notifications');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
