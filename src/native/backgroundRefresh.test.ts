import { AppRegistry, DeviceEventEmitter, NativeModules } from 'react-native';

import { flushPromises } from '../../test/native/mockNativeModules';

const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  configure: jest.fn().mockResolvedValue(2),
  finish: jest.fn(),
};
NativeModules.RNBackgroundFetch = nativeModule;
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const { registerBackgroundRefresh } = require('./backgroundRefresh');

const runHeadlessTask = event => registerHeadlessTask.mock.lastCall[1]()(event);

const emitFetchEvent = async event => {
  DeviceEventEmitter.emit('fetch', event);
  await flushPromises();
};

beforeEach(() => jest.clearAllMocks());

test('refresh continues after the app is terminated and after a reboot', () => {
  registerBackgroundRefresh(jest.fn());
  expect(nativeModule.configure).toHaveBeenCalledWith(
    expect.objectContaining({ stopOnTerminate: false, startOnBoot: true, enableHeadless: true }),
  );
});

describe.each([
  ['a running app', emitFetchEvent],
  ['a headless task', runHeadlessTask],
])('in %s', (_name, runTask) => {
  test('the task finishes only after the refresh resolves', async () => {
    let resolveRefresh;
    registerBackgroundRefresh(() => new Promise(resolve => (resolveRefresh = resolve)));
    runTask({ taskId: 'task', timeout: false });
    await flushPromises();
    expect(nativeModule.finish).not.toHaveBeenCalled();
    resolveRefresh();
    await flushPromises();
    expect(nativeModule.finish).toHaveBeenCalledWith('task');
  });

  test('a timeout finishes the task without another refresh', async () => {
    const refresh = jest.fn();
    registerBackgroundRefresh(refresh);
    await runTask({ taskId: 'task', timeout: true });
    expect(nativeModule.finish).toHaveBeenCalledWith('task');
    expect(refresh).not.toHaveBeenCalled();
  });
});

test('the task finishes when the refresh rejects', async () => {
  registerBackgroundRefresh(() => Promise.reject(new Error('storage is locked')));
  await expect(runHeadlessTask({ taskId: 'task' })).rejects.toThrow('storage is locked');
  expect(nativeModule.finish).toHaveBeenCalledWith('task');
});
