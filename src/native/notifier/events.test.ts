import { createRequest, loadNotifier } from '../../../test/native/loadNotifier';
import { flushPromises, NOW_MS, PLATFORMS } from '../../../test/native/mockNativeModules';
import { toInstant } from '../../shared/time/instant';

const EVENT_TYPE = { dismissed: 0, press: 1, actionPress: 2, delivered: 3, triggerCreated: 7 };

const createPress = (notification, id) => ({
  type: id === 'default' ? EVENT_TYPE.press : EVENT_TYPE.actionPress,
  detail: { notification, pressAction: { id } },
});

describe.each(PLATFORMS)('on %s', platform => {
  const createNotification = changes => loadNotifier(platform).scheduleNotification(changes);

  test('a button pressed in the background reaches the handler of a new process', async () => {
    const press = createPress(await createNotification(), 'take');
    const { emitBackgroundEvent, handleAction } = loadNotifier(platform);
    await emitBackgroundEvent(press);
    const { localId, kind, refId } = createRequest();
    expect(handleAction.mock.calls).toEqual([
      [{ localId, kind, refId, actionId: 'take', isAppVisible: false }],
    ]);
  });

  test('a button pressed in the foreground reports a visible app', async () => {
    const { emitForegroundEvent, handleAction, scheduleNotification } = loadNotifier(platform);
    await emitForegroundEvent(createPress(await scheduleNotification(), 'skip'));
    expect(handleAction.mock.calls).toMatchObject([[{ actionId: 'skip', isAppVisible: true }]]);
  });

  test('a tap on the notification is the open action', async () => {
    const { emitBackgroundEvent, handleAction, scheduleNotification } = loadNotifier(platform);
    await emitBackgroundEvent(createPress(await scheduleNotification(), 'default'));
    expect(handleAction.mock.calls).toMatchObject([[{ actionId: 'open', isAppVisible: true }]]);
  });

  test('a button that requires a parent reports a visible app from the background', async () => {
    const { emitBackgroundEvent, handleAction, scheduleNotification } = loadNotifier(platform);
    const notification = await scheduleNotification({ requiresParent: true });
    await emitBackgroundEvent(createPress(notification, 'take'));
    expect(handleAction.mock.calls).toMatchObject([[{ actionId: 'take', isAppVisible: true }]]);
  });

  test('Book pickup from a terminated app is delivered even if its event is lost', async () => {
    const press = createPress(await createNotification({ kind: 'lowstock' }), 'bookPickup');
    const { handleAction } = loadNotifier(platform, { initialNotification: press.detail });
    await flushPromises();
    expect(handleAction.mock.calls).toMatchObject([
      [{ actionId: 'bookPickup', isAppVisible: true }],
    ]);
  });

  test.each(['default', 'bookPickup', 'take', 'snooze'])(
    'a %s press that is both the initial notification and an event is delivered once',
    async id => {
      const press = createPress(await createNotification(), id);
      const launch = loadNotifier(platform, { initialNotification: press.detail });
      await launch.emitBackgroundEvent(press);
      expect(launch.handleAction).toHaveBeenCalledTimes(1);
    },
  );

  test('a later press with the same localId as the launch press is delivered', async () => {
    const press = createPress(await createNotification(), 'default');
    const launch = loadNotifier(platform, { initialNotification: press.detail });
    await launch.emitBackgroundEvent(press);
    await launch.emitForegroundEvent(press);
    expect(launch.handleAction).toHaveBeenCalledTimes(2);
  });

  test('an initial notification without a press is a replay and is ignored', async () => {
    const initialNotification = { notification: await createNotification() };
    const { handleAction } = loadNotifier(platform, { initialNotification });
    await flushPromises();
    expect(handleAction).not.toHaveBeenCalled();
  });

  test('the delivery of a trigger reaches the delivery handler', async () => {
    const { emitForegroundEvent, handleDelivery, scheduleNotification } = loadNotifier(platform);
    const notification = await scheduleNotification();
    await emitForegroundEvent({ type: EVENT_TYPE.delivered, detail: { notification } });
    expect(handleDelivery).toHaveBeenCalledTimes(1);
  });

  test('a notification that schedule displayed at once is not reported as a delivery', async () => {
    const { emitForegroundEvent, handleDelivery, nativeModule, notifier } = loadNotifier(platform);
    await notifier.schedule(createRequest({ fireAt: toInstant(NOW_MS) }));
    const [notification] = nativeModule.displayNotification.mock.lastCall;
    await emitForegroundEvent({ type: EVENT_TYPE.delivered, detail: { notification } });
    expect(handleDelivery).not.toHaveBeenCalled();
  });

  test.each(['triggerCreated', 'dismissed'])('a %s event reaches no handler', async name => {
    const launch = loadNotifier(platform);
    const notification = await launch.scheduleNotification();
    await launch.emitBackgroundEvent({ type: EVENT_TYPE[name], detail: { notification } });
    expect(launch.handleAction).not.toHaveBeenCalled();
    expect(launch.handleDelivery).not.toHaveBeenCalled();
  });
});

test('the Android headless task stays alive until the action handler settles', async () => {
  const { emitBackgroundEvent, handleAction, scheduleNotification } = loadNotifier('android');
  let isSaved = false;
  handleAction.mockImplementation(async () => {
    await flushPromises();
    isSaved = true;
  });
  await emitBackgroundEvent(createPress(await scheduleNotification(), 'take'));
  expect(isSaved).toBe(true);
});
