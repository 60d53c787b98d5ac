import { millisecondsInDay } from 'date-fns/constants';

import type { RootState } from '../../app/store';
import type { Instant } from '../../shared/time/instant';
import type { SystemNotifications } from './diffNotifications';
import type { ScheduledNotification } from './notificationSchema';
import { findUnresolvedSubject } from './reminderSubjects';
import { isReplacedBy, isSnooze } from './storedRequests';

/** Longer than the largest difference between two time zones, so travel cannot repeat a reminder. */
const DELIVERY_RETENTION_MS = 2 * millisecondsInDay;

/** Updates the stored list from what the system still holds. iOS reports no deliveries itself. */
export const trackDeliveries = (
  stored: ScheduledNotification[],
  { pending, displayed }: SystemNotifications,
  now: Instant,
): ScheduledNotification[] => {
  const pendingIds = new Set(pending.map(({ localId }) => localId));
  const storedIds = new Set(stored.map(({ localId }) => localId));

  const updateStatus = (notification: ScheduledNotification): ScheduledNotification => {
    const { localId, kind, status, fireAt } = notification;
    if (pendingIds.has(localId)) {
      return notification;
    }
    if (status !== 'unscheduled' && fireAt <= now) {
      return { ...notification, status: 'delivered' };
    }
    // A failed write leaves the list behind what is displayed. The test notice reuses its id.
    const delivery = displayed.find(item => item.localId === localId && item.fireAt <= now);
    if (delivery && kind !== 'notice') {
      return { ...notification, status: 'delivered', fireAt: delivery.fireAt };
    }
    // It was never accepted, the system dropped it, or the clock was set back after it fired.
    return { ...notification, status: 'unscheduled' };
  };

  // The system holds notifications that the list lacks when the last write of the list failed.
  const unlisted = pending
    .filter(({ localId }) => !storedIds.has(localId))
    .filter(summary => !stored.some(notification => isReplacedBy(summary, notification)))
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

const isRecentDelivery = (
  { status, kind, fireAt }: ScheduledNotification,
  nowMs: number,
): boolean =>
  status === 'delivered' &&
  (kind === 'dose' || kind === 'event') &&
  Date.parse(fireAt) > nowMs - DELIVERY_RETENTION_MS;

/** No schedule can bring back a snooze or a low-stock alert that did not fit in the budget. */
const isWaitingRequest = (state: RootState, notification: ScheduledNotification): boolean =>
  notification.status !== 'delivered' &&
  (isSnooze(notification) || notification.kind === 'lowstock') &&
  findUnresolvedSubject(state, notification) !== undefined;

/** Returns the next stored list: what `planned` still awaits, and what must be remembered. */
export const mergeIntoStoredList = (
  state: RootState,
  planned: ScheduledNotification[],
): ScheduledNotification[] => {
  const nowMs = state.clock.instantMs;
  const plannedIds = new Set(planned.map(({ localId }) => localId));
  const unplanned = state.scheduledNotifications.filter(({ localId }) => !plannedIds.has(localId));
  return [
    ...planned.filter(({ status }) => status !== 'delivered'),
    ...unplanned.filter(notification => isWaitingRequest(state, notification)),
    ...[...unplanned, ...planned].filter(notification => isRecentDelivery(notification, nowMs)),
  ];
};
