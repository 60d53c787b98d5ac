import type { NotificationRequest } from '../../src/shared/services/Notifier';
import { FakeClock } from '../fakes/FakeClock';
import { mockNativeModules, NOW_MS } from './mockNativeModules';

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

/** Starts the real adapter on Notifee's real JavaScript. */
export const loadNotifier = (...parameters: Parameters<typeof mockNativeModules>) => {
  const mocks = mockNativeModules(...parameters);
  const clock = new FakeClock(new Date(NOW_MS).toISOString().slice(0, 16), 'UTC');
  const notifier = require('../../src/native/notifier/createNotifier').createNotifier(clock);
  const handleAction = jest.fn();
  const handleDelivery = jest.fn();
  notifier.onAction(handleAction);
  notifier.onDelivery(handleDelivery);

  return {
    ...mocks,
    clock,
    handleAction,
    handleDelivery,
    Linking: require('react-native').Linking,
    notifier,
    /** Returns the notification as Notifee's validation passed it to the native module. */
    scheduleNotification: async (changes?: Partial<NotificationRequest>) => {
      await notifier.schedule(createRequest(changes));
      return mocks.nativeModule.createTriggerNotification.mock.lastCall[0];
    },
  };
};
