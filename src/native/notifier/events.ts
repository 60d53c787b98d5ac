import notifee, { type Event, type EventDetail, EventType } from '@notifee/react-native';

import {
  NOTIFICATION_BUTTONS,
  type NotificationAction,
  type Notifier,
} from '../../shared/services/Notifier';
import { shouldOpenApp } from './buttons';
import { decodeNotificationData } from './notificationData';

const BUTTON_IDS = Object.values(NOTIFICATION_BUTTONS).flat();

const parseAction = (
  { notification, pressAction }: EventDetail,
  isForeground: boolean,
): NotificationAction | null => {
  const data = decodeNotificationData(notification);
  if (!data || !pressAction) {
    return null;
  }
  const { localId, kind, refId, requiresParent } = data;
  const buttonId = BUTTON_IDS.find(id => id === pressAction.id);
  const isAppVisible = isForeground || !buttonId || shouldOpenApp(buttonId, requiresParent);
  return { localId, kind, refId, actionId: buttonId ?? 'open', isAppVisible };
};

const isNavigation = ({ actionId }: NotificationAction): boolean =>
  actionId === 'open' || actionId === 'bookPickup';

/**
 * Returns the press that launched the app, if it only navigates. Android also reports background
 * buttons here, and replays an old press, without `pressAction`, on a launch from recent apps.
 */
const readLaunchAction = async (): Promise<NotificationAction | null> => {
  const initialNotification = await notifee.getInitialNotification().catch(() => null);
  const action = initialNotification && parseAction(initialNotification, false);
  return action && isNavigation(action) ? action : null;
};

/**
 * Routes Notifee's foreground, background and launch events to one pair of handlers. Set both
 * handlers while the bundle loads: a headless launch renders no component.
 */
export const subscribeToEvents = (): Pick<Notifier, 'onAction' | 'onDelivery'> => {
  let actionHandler: ((action: NotificationAction) => Promise<void>) | undefined;
  let deliveryHandler: (() => Promise<void>) | undefined;
  let unmatchedLaunchAction: NotificationAction | null = null;

  // Android can drop the event of a press that arrives while React Native is starting.
  const launchActionRead = readLaunchAction().then(action => {
    unmatchedLaunchAction = action;
    return action;
  });
  launchActionRead.then(action => action && actionHandler?.(action));

  /** The launch press normally arrives a second time, as an event. */
  const consumeLaunchDuplicate = async ({ localId, actionId }: NotificationAction) => {
    await launchActionRead;
    const isDuplicate =
      unmatchedLaunchAction?.localId === localId && unmatchedLaunchAction.actionId === actionId;
    if (isDuplicate) {
      unmatchedLaunchAction = null;
    }
    return isDuplicate;
  };

  const handlePress = async (detail: EventDetail, isForeground: boolean) => {
    const action = parseAction(detail, isForeground);
    if (!action || (isNavigation(action) && (await consumeLaunchDuplicate(action)))) {
      return;
    }
    await actionHandler?.(action);
  };

  // Events that `schedule` itself causes are ignored: reconciling on them would loop.
  const handleEvent = async ({ type, detail }: Event, isForeground: boolean) => {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      await handlePress(detail, isForeground);
    } else if (
      type === EventType.DELIVERED &&
      !decodeNotificationData(detail.notification)?.isImmediate
    ) {
      await deliveryHandler?.();
    }
  };

  notifee.onForegroundEvent(event => handleEvent(event, true));
  notifee.onBackgroundEvent(event => handleEvent(event, false));

  return {
    onAction: handler => {
      actionHandler = handler;
    },
    onDelivery: handler => {
      deliveryHandler = handler;
    },
  };
};
