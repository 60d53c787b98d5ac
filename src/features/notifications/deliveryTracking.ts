import { millisecondsInDay } from 'date-fns/constants';

import type { NotificationSummary } from '../../shared/services/Notifier';
import { toInstant } from '../../shared/time/instant';
import type { ScheduledNotification } from './notificationSchema';
import { isSnooze } from './storedRequests';

/** Longer than the largest difference between two time zones, so travel cannot repeat a reminder. */
const DELIVERY_RETENTION_MS = 2 * millisecondsInDay;

/** Updates the stored list from what the system still holds. iOS reports no deliveries itself. */
export const trackDeliveries = (
  stored: ScheduledNotification[],
  pending: NotificationSummary[],
  nowMs: number,
): ScheduledNotification[] => {
  const now = toInstant(nowMs);
  const pendingIds = new Set(pending.map(({ localId }) => localId));
  const storedIds = new Set(stored.map(({ localId }) => localId));

  const updateStatus = (notification: ScheduledNotification): ScheduledNotification => {
    if (notification.status === 'unscheduled' || pendingIds.has(notification.localId)) {
      return notification;
    }
    // One that is gone before its time was dropped by the system, or the clock was set back.
    return { ...notification, status: notification.fireAt <= now ? 'delivered' : 'unscheduled' };
  };

  // The system holds notifications that the list lacks when the last write of the list failed.
  const unlisted = pending
    .filter(({ localId }) => !storedIds.has(localId))
    .map(
      ({ localId, kind, refId, fireAt }): ScheduledNotification => ({
        localId,
        kind,
        refId,
        fireAt,
        status: 'scheduled',
        signature: '',
      }),
    );
  return [...stored.map(updateStatus), ...unlisted];
};

/** Whether the list keeps a notification that is not, or is no longer, waiting in the plan. */
export const isWorthKeeping = (notification: ScheduledNotification, nowMs: number): boolean =>
  notification.status === 'delivered'
    ? (notification.kind === 'dose' || notification.kind === 'event') &&
      Date.parse(notification.fireAt) > nowMs - DELIVERY_RETENTION_MS
    : isSnooze(notification);
