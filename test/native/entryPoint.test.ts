import { createStorageEntries } from '../fixtures/createStorageEntries';
import { buildMedicine, MAYA, SAM } from '../fixtures/records';
import {
  flushPromises,
  mockNativeModules,
  type PlatformName,
  PLATFORMS,
} from './mockNativeModules';

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: jest.fn() },
}));
jest.mock('react-native-quick-base64', () => ({}));

const ACTION_PRESS = 2;

const createStoredValues = () => {
  const medicines = [buildMedicine({ stock: 10, doseAmount: 1, times: ['08:00'] })];
  return new Map(Object.entries(createStorageEntries({ members: [SAM, MAYA], medicines })));
};

/** Loads the phone's bundle without mounting the app, as a background launch does. */
const launchInBackground = (platform: PlatformName, storedValues: Map<string, string>) => {
  const mocks = mockNativeModules(platform, { storedValues });
  require('../../index');
  return mocks;
};

const scheduleInBackground = async (platform: PlatformName, storedValues: Map<string, string>) => {
  const { nativeModule, runHeadlessTask } = launchInBackground(platform, storedValues);
  await runHeadlessTask('BackgroundFetch', { taskId: 'task', timeout: false });
  return nativeModule.createTriggerNotification.mock.calls;
};

describe.each(PLATFORMS)('on %s', platform => {
  test('a background refresh schedules 60 reminders and the notice that follows them', async () => {
    const calls = await scheduleInBackground(platform, createStoredValues());
    expect(calls.map(([notification]) => notification.data.kind)).toEqual([
      ...Array(60).fill('dose'),
      'notice',
    ]);
  });

  test('Take, delivered twice to a terminated app, reduces the stored stock once', async () => {
    const storedValues = createStoredValues();
    const [[notification]] = await scheduleInBackground(platform, storedValues);
    const press = { type: ACTION_PRESS, detail: { notification, pressAction: { id: 'take' } } };

    const { emitBackgroundEvent } = launchInBackground(platform, storedValues);
    await emitBackgroundEvent(press);
    await emitBackgroundEvent(press);
    await flushPromises();

    expect(JSON.parse(storedValues.get('medicines'))).toMatchObject([{ stock: 9 }]);
  });
});
