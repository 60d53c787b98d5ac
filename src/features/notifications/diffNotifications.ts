import { MIN_TRIGGER_DELAY_MS, type NotificationSummary } from '../../shared/services/Notifier';
import { type Instant, toInstant } from '../../shared/time/instant';
import type { ScheduledNotification } from './notificationSchema';
import type { PlannedNotification } from './planNotifications';

export type SystemNotifications = {
  pending: NotificationSummary[];
  displayed: NotificationSummary[];
};

export type PlanEntry = {
  planned: PlannedNotification;
  /** The status that holds unless the system accepts a new request. */
  status: ScheduledNotification['status'];
  shouldSchedule: boolean;
};

export type NotificationDiff = {
  /** Notifications that the plan lacks, whose time or text has changed, or that fired early. */
  outdatedIds: string[];
  entries: PlanEntry[];
};

type DiffOptions = {
  stored: ScheduledNotification[];
  now: Instant;
  /** Schedules future notifications again even if the system lists them as pending. */
  shouldRecreateTriggers: boolean;
};

/** Compares the plan with what the system holds. `stored` tells what each was scheduled with. */
export const diffNotifications = (
  plan: PlannedNotification[],
  { pending, displayed }: SystemNotifications,
  { stored, now, shouldRecreateTriggers }: DiffOptions,
): NotificationDiff => {
  const dueBefore = toInstant(Date.parse(now) + MIN_TRIGGER_DELAY_MS);
  const pendingIds = new Set(pending.map(({ localId }) => localId));
  const displayedIds = new Set(displayed.map(({ localId }) => localId));
  const signaturesById = new Map(stored.map(({ localId, signature }) => [localId, signature]));
  // One that fired while the clock was ahead would later count as delivered at its true time.
  const earlyIds = plan
    .filter(({ localId, fireAt }) => displayedIds.has(localId) && fireAt >= dueBefore)
    .map(({ localId }) => localId);
  const isUpToDate = ({ localId, signature }: PlannedNotification): boolean =>
    pendingIds.has(localId) &&
    signaturesById.get(localId) === signature &&
    !earlyIds.includes(localId);

  const createEntry = (planned: PlannedNotification): PlanEntry => {
    const isDue = planned.fireAt < dueBefore;
    if (isUpToDate(planned)) {
      // A due notification is left to the system, which may be running late.
      return { planned, status: 'scheduled', shouldSchedule: shouldRecreateTriggers && !isDue };
    }
    // After travel east, iOS fires a trigger at its wall-clock time, before the stored instant.
    if (isDue && displayedIds.has(planned.localId) && !pendingIds.has(planned.localId)) {
      return { planned, status: 'delivered', shouldSchedule: false };
    }
    return { planned, status: 'unscheduled', shouldSchedule: true };
  };

  const upToDateIds = new Set(plan.filter(isUpToDate).map(({ localId }) => localId));
  return {
    outdatedIds: [...new Set([...pendingIds, ...earlyIds])].filter(
      localId => !upToDateIds.has(localId),
    ),
    entries: plan.map(createEntry),
  };
};
