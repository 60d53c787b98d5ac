import type { NotificationRequest } from '../../src/shared/services/Notifier';
import { FakeClock } from '../fakes/FakeClock';

export const PLATFORMS = ['android', 'ios'] as const;

const FOREGROUND_EVENT = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT = 'app.notifee.notification-event-background';

/** Both the fake clock and `Date.now`, which Notifee's validation reads, return this instant. */
export const NOW_MS = Date.parse('2027-03-01T07:00:00Z');

export const createRequest = (changes: Partial<NotificationRequest> = {}): NotificationRequest => ({
  localId: 'dose:1',
  kind: 'dose',
  refId: 'amoxicillin@2027-03-01T08:00',
  fireAt: '2027-03-01T08:00:00.000Z',
  title: 'Leo: Amoxicillin',
  body: '5 ml at 08:00',
  actions: ['take', 'skip', 'snooze'],
  requiresParent: false,
  ...changes,
});

export const createSettings = (authorizationStatus: number, alarm = 1) => ({
  authorizationStatus,
  android: { alarm },
  ios: {},
});

const resolveWith = (value?: unknown) => jest.fn().mockResolvedValue(value);

const createNotifeeModule = (apiLevel: number, initialNotification: unknown) => ({
  ANDROID_API_LEVEL: apiLevel,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelAllNotificationsWithIds: resolveWith(),
  cancelNotification: resolveWith(),
  cancelTriggerNotification: resolveWith(),
  createChannels: resolveWith(),
  createTriggerNotification: resolveWith(),
  displayNotification: resolveWith(),
  getChannels: resolveWith([]),
  getDisplayedNotifications: resolveWith([]),
  getInitialNotification: resolveWith(initialNotification),
  getNotificationSettings: resolveWith(createSettings(1)),
  getTriggerNotifications: resolveWith([]),
  isBatteryOptimizationEnabled: resolveWith(false),
  openAlarmPermissionSettings: resolveWith(),
  openBatteryOptimizationSettings: resolveWith(),
  openNotificationSettings: resolveWith(),
  requestPermission: resolveWith(createSettings(1)),
  setNotificationCategories: resolveWith(),
});

const createStorageModule = (values: Map<string, string>) => ({
  getValues: async (_name: string, keys: string[]) =>
    keys.map(key => ({ key, value: values.get(key) ?? null })),
  setValues: async (_name: string, entries: { key: string; value: string }[]) =>
    entries.forEach(({ key, value }) => values.set(key, value)),
});

export const flushPromises = () => new Promise(resolve => setImmediate(resolve));

/** Starts the real adapter and Notifee's real JavaScript, as a new process on `platform` does. */
export const loadNotifier = (
  platform: (typeof PLATFORMS)[number],
  { apiLevel = 36, initialNotification = null as unknown, storedValues = new Map() } = {},
) => {
  jest.resetModules();
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  const {
    AppRegistry,
    DeviceEventEmitter,
    Linking,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = platform;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const headlessTasks = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => headlessTasks.set(name, getTask));
  const nativeModule = createNotifeeModule(apiLevel, initialNotification);
  NativeModules.NotifeeApiModule = nativeModule;
  NativeModules.RNAsyncStorage = createStorageModule(storedValues);

  const clock = new FakeClock('2027-03-01T07:00', 'UTC');
  const notifier = require('../../src/native/notifier/createNotifier').createNotifier(clock);
  const handleAction = resolveWith();
  const handleDelivery = resolveWith();
  notifier.onAction(handleAction);
  notifier.onDelivery(handleDelivery);

  const emitEvent = async (name: string, event: unknown) => {
    DeviceEventEmitter.emit(name, event);
    await flushPromises();
  };

  return {
    clock,
    handleAction,
    handleDelivery,
    Linking,
    nativeModule,
    notifier,
    /** Returns the notification as Notifee's validation passed it to the native module. */
    scheduleNotification: async (changes?: Partial<NotificationRequest>) => {
      await notifier.schedule(createRequest(changes));
      return nativeModule.createTriggerNotification.mock.lastCall[0];
    },
    emitForegroundEvent: (event: unknown) => emitEvent(FOREGROUND_EVENT, event),
    emitBackgroundEvent: (event: unknown) =>
      platform === 'android'
        ? headlessTasks.get(FOREGROUND_EVENT)()(event)
        : emitEvent(IOS_BACKGROUND_EVENT, event),
  };
};
