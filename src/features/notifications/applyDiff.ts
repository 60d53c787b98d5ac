import { NOTIFICATION_BUTTONS, type NotificationRequest } from '../../shared/services/Notifier';
import type { Services } from '../../shared/services/Services';
import { convertToLocalDateTime, type Instant } from '../../shared/time/instant';
import { getDatePart } from '../../shared/time/localDateTime';
import type { NotificationDiff } from './diffNotifications';
import type { ScheduledNotification } from './notificationSchema';
import type { PlannedNotification } from './planNotifications';
import { formatReminder } from './reminderText';

export type AppliedDiff = { notifications: ScheduledNotification[]; hasFailure: boolean };

const createRequest = (
  { localId, kind, refId, fireAt, content }: PlannedNotification,
  { clock, locale }: Services,
): NotificationRequest => {
  const displayAtMs = Math.max(Date.parse(fireAt), clock.getCurrentTimeMs());
  const displayDate = getDatePart(convertToLocalDateTime(displayAtMs, clock));
  return {
    localId,
    kind,
    refId,
    fireAt,
    ...formatReminder(content, displayDate, locale.uses24HourClock()),
    actions: NOTIFICATION_BUTTONS[kind],
    requiresParent: content.kind !== 'notice' && content.requiresParent,
  };
};

/**
 * Cancels first, so that the system never holds more than the budget, and then schedules. A call
 * that the system rejects does not stop the others. Resolves to the status of each planned entry.
 */
export const applyDiff = async (
  { outdatedIds, entries }: NotificationDiff,
  { now, hasPermission }: { now: Instant; hasPermission: boolean },
  services: Services,
): Promise<AppliedDiff> => {
  const { notifier } = services;
  const applied: AppliedDiff = { notifications: [], hasFailure: false };
  const tryCall = async (call: () => Promise<void>): Promise<boolean> => {
    try {
      await call();
      return true;
    } catch {
      applied.hasFailure = true;
      return false;
    }
  };

  for (const localId of outdatedIds) {
    await tryCall(() => notifier.cancel(localId));
  }
  for (const { planned, status, shouldSchedule } of entries) {
    const { localId, kind, refId, fireAt, signature } = planned;
    const isAccepted =
      shouldSchedule &&
      hasPermission &&
      (await tryCall(() => notifier.schedule(createRequest(planned, services))));
    // The system displays a request at once when its time has passed.
    const acceptedStatus = fireAt <= now ? 'delivered' : 'scheduled';
    const stored = { localId, kind, refId, fireAt, status: isAccepted ? acceptedStatus : status };
    applied.notifications.push({ ...stored, signature });
  }
  return applied;
};
