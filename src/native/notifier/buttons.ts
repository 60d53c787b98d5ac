import type { AndroidAction, IOSNotificationCategory } from '@notifee/react-native';

import { i18n } from '../../features/localisation/i18n';
import {
  NOTIFICATION_BUTTONS,
  type NotificationButtonId,
  type NotificationRequest,
} from '../../shared/services/Notifier';

type ButtonSet = Pick<NotificationRequest, 'actions' | 'requiresParent'>;

const getButtonTitle = (buttonId: NotificationButtonId): string =>
  i18n.t(`actions.${buttonId}`, { ns: 'notifications' });

export const shouldOpenApp = (buttonId: NotificationButtonId, requiresParent: boolean): boolean =>
  buttonId === 'bookPickup' || (requiresParent && buttonId !== 'snooze');

export const buildAndroidActions = ({ actions, requiresParent }: ButtonSet): AndroidAction[] =>
  actions.map(id => ({
    title: getButtonTitle(id),
    pressAction: shouldOpenApp(id, requiresParent) ? { id, launchActivity: 'default' } : { id },
  }));

export const getCategoryId = ({ actions, requiresParent }: ButtonSet): string =>
  [requiresParent ? 'parent' : 'anyone', ...actions].join('.');

const buildCategory = (buttonSet: ButtonSet): IOSNotificationCategory => ({
  id: getCategoryId(buttonSet),
  actions: buttonSet.actions.map(id => ({
    id,
    title: getButtonTitle(id),
    foreground: shouldOpenApp(id, buttonSet.requiresParent),
  })),
});

/** An iOS notification has no buttons of its own: it names a category that was registered before. */
export const buildCategories = (): IOSNotificationCategory[] =>
  Object.values(NOTIFICATION_BUTTONS).flatMap(actions => [
    buildCategory({ actions, requiresParent: false }),
    buildCategory({ actions, requiresParent: true }),
  ]);
