import { createRequest, loadNotifier } from '../../../test/native/loadNotifier';
import { createSettings, NOW_MS, PLATFORMS } from '../../../test/native/mockNativeModules';
import { NOTIFICATION_BUTTONS, NOTIFICATION_KINDS } from '../../shared/services/Notifier';
import { toInstant } from '../../shared/time/instant';

const ALARM_TYPE = { inexactAllowWhileIdle: 1, exactAllowWhileIdle: 3 };
const ANDROID_TRIGGERS_ONLY = 2;

const VARIANTS = NOTIFICATION_KINDS.flatMap(kind =>
  [false, true].map(requiresParent => ({
    kind,
    requiresParent,
    actions: NOTIFICATION_BUTTONS[kind],
  })),
);

describe.each(PLATFORMS)('on %s', platform => {
  test.each(VARIANTS)(
    'a $kind notification with requiresParent $requiresParent passes Notifee’s validation',
    async variant => {
      const { nativeModule, notifier } = loadNotifier(platform);
      await notifier.schedule(createRequest(variant));
      await notifier.schedule(createRequest({ ...variant, fireAt: toInstant(NOW_MS) }));
      expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(1);
      expect(nativeModule.displayNotification).toHaveBeenCalledTimes(1);
    },
  );

  test('a notification without a body passes Notifee’s validation', async () => {
    const { scheduleNotification } = loadNotifier(platform);
    expect(await scheduleNotification({ body: '' })).toMatchObject({ id: 'dose:1', body: '' });
  });

  test.each([-3_600_000, 0, 1999])('a fireAt %i ms from now displays at once', async delayMs => {
    const { nativeModule, notifier } = loadNotifier(platform);
    await notifier.schedule(createRequest({ fireAt: toInstant(NOW_MS + delayMs) }));
    expect(nativeModule.displayNotification).toHaveBeenCalledTimes(1);
    expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('a trigger is rounded up to a whole second and does not repeat', async () => {
    const { nativeModule, scheduleNotification } = loadNotifier(platform);
    await scheduleNotification({ fireAt: '2027-03-01T07:10:00.250Z' });
    expect(nativeModule.createTriggerNotification.mock.lastCall[1]).toMatchObject({
      timestamp: Date.parse('2027-03-01T07:10:01Z'),
      repeatFrequency: -1,
    });
  });

  test('nothing is scheduled without permission', async () => {
    const { nativeModule, notifier } = loadNotifier(platform);
    nativeModule.getNotificationSettings.mockResolvedValue(createSettings(0));
    await notifier.schedule(createRequest());
    expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('scheduling works straight after the user grants permission', async () => {
    const { nativeModule, notifier } = loadNotifier(platform);
    nativeModule.getNotificationSettings.mockResolvedValue(createSettings(0));
    await notifier.schedule(createRequest());
    await notifier.requestPermission();
    await notifier.schedule(createRequest());
    expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(1);
  });

  test('scheduling notices a permission granted in the system settings', async () => {
    const { clock, nativeModule, notifier } = loadNotifier(platform);
    nativeModule.getNotificationSettings.mockResolvedValueOnce(createSettings(0));
    await notifier.schedule(createRequest());
    clock.advanceMinutes(1);
    await notifier.schedule(createRequest());
    expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(1);
  });

  test('61 reminders cost one native call each, plus the settings and the channels', async () => {
    const { nativeModule, notifier } = loadNotifier(platform);
    jest.clearAllMocks();
    for (let index = 0; index < 61; index++) {
      await notifier.schedule(createRequest({ localId: `dose:${index}` }));
    }
    const calls = Object.values(nativeModule).flatMap(method => method.mock?.calls ?? []);
    expect(calls).toHaveLength(63);
  });

  test('a native scheduling failure rejects', async () => {
    const { nativeModule, notifier } = loadNotifier(platform);
    nativeModule.createTriggerNotification.mockRejectedValue(new Error('alarm limit'));
    await expect(notifier.schedule(createRequest())).rejects.toThrow('alarm limit');
  });

  test('listPending returns the summary that was scheduled', async () => {
    const { nativeModule, notifier, scheduleNotification } = loadNotifier(platform);
    const { localId, kind, refId, fireAt } = createRequest();
    nativeModule.getTriggerNotifications.mockResolvedValue([
      { notification: await scheduleNotification() },
    ]);
    expect(await notifier.listPending()).toEqual([{ localId, kind, refId, fireAt }]);
  });

  test('listDisplayed omits notifications that the app did not build', async () => {
    const { nativeModule, notifier, scheduleNotification } = loadNotifier(platform);
    nativeModule.getDisplayedNotifications.mockResolvedValue([
      { id: '2147483647', notification: { id: '2147483647' } },
      { id: 'dose:1', notification: await scheduleNotification() },
      {},
    ]);
    expect(await notifier.listDisplayed()).toMatchObject([{ localId: 'dose:1' }]);
  });

  test('cancelByRef removes the pending and displayed notifications of one record', async () => {
    const { nativeModule, notifier, scheduleNotification } = loadNotifier(platform);
    nativeModule.getTriggerNotifications.mockResolvedValue([
      { notification: await scheduleNotification({ localId: 'followUp', refId: 'first' }) },
      { notification: await scheduleNotification({ localId: 'other', refId: 'second' }) },
    ]);
    nativeModule.getDisplayedNotifications.mockResolvedValue([
      { notification: await scheduleNotification({ localId: 'reminder', refId: 'first' }) },
    ]);
    await notifier.cancelByRef('first');
    const [localIds] = nativeModule.cancelAllNotificationsWithIds.mock.lastCall;
    expect(localIds).toEqual(['followUp', 'reminder']);
  });
});

describe('on Android', () => {
  test('a reminder uses an exact alarm that fires in Doze, so it is not delivered late', async () => {
    const { nativeModule, scheduleNotification } = loadNotifier('android');
    await scheduleNotification();
    const [, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
    expect(trigger.alarmManager).toEqual({ type: ALARM_TYPE.exactAllowWhileIdle });
  });

  test('a reminder uses an inexact alarm when exact alarms are denied', async () => {
    const { nativeModule, scheduleNotification } = loadNotifier('android');
    nativeModule.getNotificationSettings.mockResolvedValue(createSettings(1, 0));
    await scheduleNotification();
    const [, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
    expect(trigger.alarmManager).toEqual({ type: ALARM_TYPE.inexactAllowWhileIdle });
  });

  test('displaying at once cancels the pending trigger with the same localId', async () => {
    const { nativeModule, notifier } = loadNotifier('android');
    await notifier.schedule(createRequest({ fireAt: toInstant(NOW_MS) }));
    expect(nativeModule.cancelAllNotificationsWithIds).toHaveBeenCalledWith(
      ['dose:1'],
      ANDROID_TRIGGERS_ONLY,
      null,
    );
  });

  test.each(NOTIFICATION_KINDS)('a %s notification uses a channel with sound', async kind => {
    const { nativeModule, scheduleNotification } = loadNotifier('android');
    const { android } = await scheduleNotification({ kind });
    expect(nativeModule.createChannels.mock.lastCall[0]).toContainEqual(
      expect.objectContaining({ id: android.channelId, sound: 'default' }),
    );
  });

  test('channels are created again after a failure', async () => {
    const { nativeModule, notifier } = loadNotifier('android');
    nativeModule.createChannels.mockRejectedValueOnce(new Error('binder failure'));
    await expect(notifier.schedule(createRequest())).rejects.toThrow('binder failure');
    await notifier.schedule(createRequest());
    expect(nativeModule.createChannels).toHaveBeenCalledTimes(2);
  });

  test('the user’s text is escaped, so it is not parsed as HTML', async () => {
    const { scheduleNotification } = loadNotifier('android');
    expect(await scheduleNotification({ title: 'A&E <b>', body: '<5 ml\nfood' })).toMatchObject({
      title: 'A&amp;E &lt;b&gt;',
      body: '&lt;5 ml<br>food',
      android: { style: { text: '&lt;5 ml<br>food' } },
    });
  });

  test('a tap on the notification opens the app', async () => {
    const { android } = await loadNotifier('android').scheduleNotification();
    expect(android.pressAction.launchActivity).toBe('default');
  });
});

describe('on iOS', () => {
  test('the user’s text is not escaped', async () => {
    const { scheduleNotification } = loadNotifier('ios');
    expect(await scheduleNotification({ title: 'A&E <b>' })).toMatchObject({ title: 'A&E <b>' });
  });

  test('a dose reminder is time-sensitive and has a sound', async () => {
    const { ios } = await loadNotifier('ios').scheduleNotification();
    expect(ios).toMatchObject({ interruptionLevel: 'timeSensitive', sound: 'default' });
  });

  test('displaying at once cancels the pending trigger with the same localId', async () => {
    const { nativeModule, notifier } = loadNotifier('ios');
    await notifier.schedule(createRequest({ fireAt: toInstant(NOW_MS) }));
    expect(nativeModule.cancelTriggerNotification).toHaveBeenCalledWith('dose:1');
  });

  test('cancel removes the notification whether it is pending or displayed', async () => {
    const { nativeModule, notifier } = loadNotifier('ios');
    await notifier.cancel('dose:1');
    expect(nativeModule.cancelNotification).toHaveBeenCalledWith('dose:1');
  });
});
