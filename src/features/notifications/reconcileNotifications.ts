import type { AppThunk } from '../../app/store';
import { hasSameJson } from '../../shared/lib/records';
import {
  NOTIFICATION_BUTTONS,
  type NotificationRequest,
  type ReminderStatus,
} from '../../shared/services/Notifier';
import type { Services } from '../../shared/services/Services';
import { convertToLocalDateTime, toInstant } from '../../shared/time/instant';
import { getLater } from '../../shared/time/localDate';
import { getDatePart } from '../../shared/time/localDateTime';
import { readNow } from '../../shared/time/now';
import { clockRead } from '../clock/clockSlice';
import { serialiseChanges } from '../persistence/storageFormat';
import { isWorthKeeping, trackDeliveries } from './deliveryTracking';
import type { ScheduledNotification } from './notificationSchema';
import { type PlannedNotification, planNotifications } from './planNotifications';
import { reminderStatusChanged, type ReminderStatusState } from './reminderStatusSlice';
import { findUnresolvedSubject } from './reminderSubjects';
import { formatReminder } from './reminderText';
import { removeIfStale } from './removeIfStale';
import { notificationsReconciled } from './scheduledNotificationsSlice';

const createRequest = (
  { localId, kind, refId, fireAt, content }: PlannedNotification,
  { clock, locale }: Services,
): NotificationRequest => {
  const displayAtMs = Date.parse(getLater(fireAt, toInstant(clock.getCurrentTimeMs())));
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
 * A force stop removes Android's alarms but not its list of them, and so does revoking exact
 * alarms. Every trigger is therefore recreated once in each process and after a status change.
 */
const shouldRecreateTriggers = (previous: ReminderStatusState, status: ReminderStatus): boolean =>
  previous.hasFailure || !hasSameJson(previous.system, status);

const saveScheduledList =
  (notifications: ScheduledNotification[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage }) => {
    const previous = getState();
    if (!hasSameJson(previous.scheduledNotifications, notifications)) {
      dispatch(notificationsReconciled(notifications));
      // No rollback: the list describes what the system now holds, whether or not it is saved.
      await storage.setMany(serialiseChanges(previous, getState())).catch(() => undefined);
    }
  };

const applyPlan =
  (): AppThunk<Promise<ReminderStatusState>> => async (dispatch, getState, services) => {
    const { notifier, clock } = services;
    const [status, pending, displayed] = await Promise.all([
      notifier.getStatus(),
      notifier.listPending(),
      notifier.listDisplayed(),
    ]);
    // Read after the lists, so that a notification that fired meanwhile counts as delivered.
    dispatch(clockRead(readNow(clock)));
    const nowMs = getState().clock.instantMs;
    const now = toInstant(nowMs);
    const tracked = trackDeliveries(getState().scheduledNotifications, pending, nowMs);
    const state = { ...getState(), scheduledNotifications: tracked };
    const plan = planNotifications(state, clock);

    const signaturesById = new Map(tracked.map(({ localId, signature }) => [localId, signature]));
    const plannedById = new Map(plan.map(planned => [planned.localId, planned]));
    const currentIds = new Set(
      pending
        .map(({ localId }) => localId)
        .filter(localId => plannedById.get(localId)?.signature === signaturesById.get(localId)),
    );
    const displayedIds = new Set(displayed.map(({ localId }) => localId));
    const shouldRecreate = shouldRecreateTriggers(state.reminderStatus, status);

    let hasFailure = false;
    const attempt = async (call: () => Promise<void>): Promise<boolean> => {
      try {
        await call();
        return true;
      } catch {
        hasFailure = true;
        return false;
      }
    };

    const schedule = async (
      planned: PlannedNotification,
    ): Promise<ScheduledNotification['status']> => {
      const isDue = planned.fireAt <= now;
      const isCurrent = currentIds.has(planned.localId);
      if (isDue && displayedIds.has(planned.localId)) {
        return 'delivered';
      }
      if (isCurrent && (isDue || !shouldRecreate)) {
        return 'scheduled';
      }
      const isAccepted =
        status.permission === 'granted' &&
        (await attempt(() => notifier.schedule(createRequest(planned, services))));
      if (isAccepted && isDue) {
        return 'delivered';
      }
      return isAccepted || isCurrent ? 'scheduled' : 'unscheduled';
    };

    for (const { localId } of pending.filter(summary => !currentIds.has(summary.localId))) {
      await attempt(() => notifier.cancel(localId));
    }
    for (const summary of displayed) {
      await attempt(() => removeIfStale(state, notifier, summary));
    }
    const waiting: ScheduledNotification[] = [];
    const kept = tracked.filter(
      stored =>
        !plannedById.has(stored.localId) &&
        (stored.status === 'delivered' || findUnresolvedSubject(state, stored)),
    );
    for (const planned of plan) {
      const { localId, kind, refId, fireAt, signature } = planned;
      const stored = { localId, kind, refId, fireAt, status: await schedule(planned), signature };
      (stored.status === 'delivered' ? kept : waiting).push(stored);
    }
    await dispatch(
      saveScheduledList([...waiting, ...kept.filter(stored => isWorthKeeping(stored, nowMs))]),
    );
    return { system: status, hasFailure };
  };

/**
 * Cancels and schedules the difference between the plan and what the system holds. What the system
 * rejects is tried again the next time. Call it from within a queued task.
 */
export const reconcileNotifications = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const previous = getState().reminderStatus;
  const next = await dispatch(applyPlan()).catch(() => ({ ...previous, hasFailure: true }));
  if (!hasSameJson(previous, next)) {
    dispatch(reminderStatusChanged(next));
  }
};
