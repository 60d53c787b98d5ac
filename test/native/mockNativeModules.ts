export const PLATFORMS = ['android', 'ios'] as const;
export type PlatformName = (typeof PLATFORMS)[number];

/** `Date.now`, which Notifee's validation reads, returns this instant. */
export const NOW_MS = Date.parse('2027-03-01T07:00:00Z');

const NOTIFICATION_EVENT = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT = 'app.notifee.notification-event-background';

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
  getKeys: async () => [...values.keys()],
  removeValues: async (_name: string, keys: string[]) => keys.forEach(key => values.delete(key)),
  setValues: async (_name: string, entries: { key: string; value: string }[]) =>
    entries.forEach(({ key, value }) => values.set(key, value)),
});

export const flushPromises = () => new Promise(resolve => setImmediate(resolve));

/** Models a new process on `platform`: modules load afresh, on mocks of their native halves. */
export const mockNativeModules = (
  platform: PlatformName,
  { apiLevel = 36, initialNotification = null as unknown, storedValues = new Map() } = {},
) => {
  jest.resetModules();
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const headlessTasks = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => headlessTasks.set(name, getTask));

  const nativeModule = createNotifeeModule(apiLevel, initialNotification);
  const createModule = (methods = {}) => ({
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getConstants: () => ({}),
    ...methods,
  });
  Object.assign(NativeModules, {
    NotifeeApiModule: nativeModule,
    ReactNativeFs: createModule(),
    RNAsyncStorage: createStorageModule(storedValues),
    RNBackgroundFetch: createModule({ configure: resolveWith(), finish: jest.fn() }),
    RNDatePicker: createModule(),
    RNDocumentPicker: createModule(),
    RNLocalize: { getCountry: () => 'GB', getTimeZone: () => 'UTC', uses24HourClock: () => true },
    RNShare: createModule(),
  });

  const runHeadlessTask = (name: string, event: unknown) => headlessTasks.get(name)()(event);
  const emitEvent = async (name: string, event: unknown) => {
    DeviceEventEmitter.emit(name, event);
    await flushPromises();
  };

  return {
    nativeModule,
    runHeadlessTask,
    emitForegroundEvent: (event: unknown) => emitEvent(NOTIFICATION_EVENT, event),
    emitBackgroundEvent: (event: unknown) =>
      platform === 'android'
        ? runHeadlessTask(NOTIFICATION_EVENT, event)
        : emitEvent(IOS_BACKGROUND_EVENT, event),
  };
};
