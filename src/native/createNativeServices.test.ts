import { NativeModules } from 'react-native';

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: jest.fn() },
}));
jest.mock('react-native-quick-base64', () => ({}));

const setValues = jest.fn();
const emitter = { addListener: jest.fn(), removeListeners: jest.fn(), getConstants: () => ({}) };
Object.assign(NativeModules, {
  NotifeeApiModule: { ...emitter, getInitialNotification: async () => null },
  ReactNativeFs: emitter,
  RNAsyncStorage: { setValues },
  RNDocumentPicker: {},
  RNLocalize: {},
  RNShare: emitter,
});
const { createNativeServices } = require('./createNativeServices');

test('setMany writes every entry to the kinday database in one native transaction', async () => {
  await createNativeServices().storage.setMany({ medicines: '[]', members: '[]' });
  expect(setValues.mock.calls).toEqual([
    [
      'kinday',
      [
        { key: 'medicines', value: '[]' },
        { key: 'members', value: '[]' },
      ],
    ],
  ]);
});
