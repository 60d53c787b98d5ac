import type { Notification } from '@notifee/react-native';
import { z } from 'zod';

import {
  NOTIFICATION_KINDS,
  type NotificationRequest,
  type NotificationSummary,
} from '../../shared/services/Notifier';

/** Notifee rejects booleans in `data`, so flags are stored as strings. */
const notificationDataSchema = z.object({
  localId: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  refId: z.string(),
  fireAt: z.string(),
  requiresParent: z.stringbool(),
  isImmediate: z.stringbool(),
});

export type NotificationData = z.output<typeof notificationDataSchema>;

export const encodeNotificationData = (
  { localId, kind, refId, fireAt, requiresParent }: NotificationRequest,
  isImmediate: boolean,
): z.input<typeof notificationDataSchema> => ({
  localId,
  kind,
  refId,
  fireAt,
  requiresParent: String(requiresParent),
  isImmediate: String(isImmediate),
});

/** Returns null for a notification that the system made, such as Android's group summary. */
export const decodeNotificationData = (notification?: Notification): NotificationData | null =>
  notificationDataSchema.safeParse(notification?.data).data ?? null;

export const listSummaries = (entries: { notification?: Notification }[]): NotificationSummary[] =>
  entries
    .flatMap(({ notification }) => decodeNotificationData(notification) ?? [])
    .map(({ localId, kind, refId, fireAt }) => ({ localId, kind, refId, fireAt }));
