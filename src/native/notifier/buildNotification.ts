import {
  AlarmType,
  AndroidCategory,
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  type Notification,
  type TimestampTrigger,
  TriggerType,
} from '@notifee/react-native';
import { millisecondsInSecond } from 'date-fns/constants';
import { Platform } from 'react-native';

import { i18n } from '../../features/localisation/i18n';
import {
  NOTIFICATION_KINDS,
  type NotificationKind,
  type NotificationRequest,
} from '../../shared/services/Notifier';
import { LIGHT_THEME } from '../../shared/theme/themes';
import { buildAndroidActions, getCategoryId } from './buttons';
import { encodeNotificationData } from './notificationData';

/** Android fixes a channel's importance and sound at creation: a change needs a new channel id. */
const IMPORTANCE_BY_KIND: Record<NotificationKind, AndroidImportance> = {
  dose: AndroidImportance.HIGH,
  event: AndroidImportance.HIGH,
  lowstock: AndroidImportance.DEFAULT,
  notice: AndroidImportance.HIGH,
};

export const buildChannels = (): AndroidChannel[] =>
  NOTIFICATION_KINDS.map(kind => ({
    id: kind,
    name: i18n.t(`channels.${kind}`, { ns: 'notifications' }),
    importance: IMPORTANCE_BY_KIND[kind],
    sound: 'default',
  }));

/** Notifee parses text as HTML on Android only. */
const encodeText = (text: string): string =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;').replace(/\n/g, '<br>')
    : text;

export const buildNotification = (
  request: NotificationRequest,
  isImmediate: boolean,
): Notification => {
  const body = encodeText(request.body);
  return {
    id: request.localId,
    title: encodeText(request.title),
    body,
    data: encodeNotificationData(request, isImmediate),
    android: {
      channelId: request.kind,
      // Android 7 has no channels and reads the importance here.
      importance: IMPORTANCE_BY_KIND[request.kind],
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      color: LIGHT_THEME.colours.accent,
      showTimestamp: true,
      pressAction: { id: 'default' },
      actions: buildAndroidActions(request),
      // Without this style Android truncates the body to one line. Notifee rejects an empty text.
      style: body ? { type: AndroidStyle.BIGTEXT, text: body } : undefined,
    },
    ios: {
      categoryId: getCategoryId(request),
      threadId: request.kind,
      sound: 'default',
      interruptionLevel: request.kind === 'dose' ? 'timeSensitive' : 'active',
    },
  };
};

export const buildTrigger = (fireAtMs: number, isExactAlarmDenied: boolean): TimestampTrigger => ({
  type: TriggerType.TIMESTAMP,
  // iOS drops the milliseconds, which would deliver before `fireAtMs`.
  timestamp: Math.ceil(fireAtMs / millisecondsInSecond) * millisecondsInSecond,
  // Notifee reports success for a denied exact alarm and sets none. The fallback is an inexact
  // alarm, not WorkManager, which waits out Doze and does not replace an alarm with the same id.
  alarmManager: {
    type: isExactAlarmDenied
      ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
  },
});
