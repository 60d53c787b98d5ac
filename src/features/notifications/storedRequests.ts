import type { NotificationKind, NotificationSummary } from '../../shared/services/Notifier';
import type { Instant } from '../../shared/time/instant';
import type { ScheduledNotification } from './notificationSchema';

/*
 * Most reminders derive from schedules. The three in this file do not, so a change stores them in
 * the scheduled list, where planning finds them.
 */

const SNOOZE_ID_PREFIX = 'snooze:';
export const TEST_REMINDER_ID = 'test';

const createRequest = (
  localId: string,
  kind: NotificationKind,
  refId: string,
  fireAt: Instant,
): ScheduledNotification => ({
  localId,
  kind,
  refId,
  fireAt,
  status: 'unscheduled',
  signature: '',
});

export const createSnooze = (
  kind: NotificationKind,
  refId: string,
  fireAt: Instant,
): ScheduledNotification =>
  createRequest(`${SNOOZE_ID_PREFIX}${refId}:${fireAt}`, kind, refId, fireAt);

export const createLowStockAlert = (medicineId: string, fireAt: Instant): ScheduledNotification =>
  createRequest(`lowstock:${medicineId}`, 'lowstock', medicineId, fireAt);

export const createTestReminder = (fireAt: Instant): ScheduledNotification =>
  createRequest(TEST_REMINDER_ID, 'notice', TEST_REMINDER_ID, fireAt);

export const isSnooze = ({ localId }: { localId: string }): boolean =>
  localId.startsWith(SNOOZE_ID_PREFIX);

/** A record has one snooze at most: the one that was requested last. */
export const isReplacedBy = (earlier: NotificationSummary, later: NotificationSummary): boolean =>
  earlier.refId === later.refId &&
  (earlier.localId === later.localId || (isSnooze(earlier) && isSnooze(later)));
