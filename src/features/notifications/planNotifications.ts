import { millisecondsInMinute } from 'date-fns/constants';

import type { RootState } from '../../app/store';
import { sortBy } from '../../shared/lib/records';
import type { Clock } from '../../shared/services/Clock';
import type { NotificationSummary } from '../../shared/services/Notifier';
import { searchForward } from '../../shared/time/horizon';
import { convertToInstant, toInstant } from '../../shared/time/instant';
import type { LocalDate } from '../../shared/time/localDate';
import { joinDateAndTime } from '../../shared/time/localDateTime';
import { listDoseReminders } from './doseReminders';
import { listEventReminders } from './eventReminders';
import { getReminderContent, type ReminderContent } from './reminderContent';
import { findUnresolvedSubject, type Reminder, type ReminderSubject } from './reminderSubjects';
import { isSnooze, TEST_REMINDER_ID } from './storedRequests';

/** iOS holds about 64 pending notifications. */
const REMINDER_BUDGET = 60;

export const BUDGET_NOTICE_ID_PREFIX = 'budget:';

export type PlannedNotification = NotificationSummary & {
  content: ReminderContent;
  /** Changes whenever the notification must be scheduled again. */
  signature: string;
};

const listStoredReminders = (state: RootState): Reminder[] => {
  const requests = state.scheduledNotifications.filter(
    stored => isSnooze(stored) || stored.kind === 'lowstock' || stored.localId === TEST_REMINDER_ID,
  );

  return requests.flatMap(({ localId, kind, refId, fireAt }) => {
    const subject: ReminderSubject | undefined =
      localId === TEST_REMINDER_ID
        ? { kind: 'notice', topic: 'test' }
        : findUnresolvedSubject(state, { kind, refId });
    const fireAtMs = Date.parse(fireAt);
    return subject ? { localId, refId, fireAtMs, subject, canDisplayLate: true } : [];
  });
};

const createBudgetNotice = (lastFireAtMs: number): Reminder => {
  const fireAtMs = lastFireAtMs + millisecondsInMinute;
  const localId = `${BUDGET_NOTICE_ID_PREFIX}${fireAtMs}`;
  const subject = { kind: 'notice', topic: 'budget' } as const;
  return { localId, refId: localId, fireAtMs, subject, canDisplayLate: false };
};

/**
 * Returns the notifications that should exist at the time in `state.clock`: the nearest 60 and,
 * when there are more, a notice to open the app. One whose time has passed stays in the plan only
 * if an earlier plan held it and it has not been delivered.
 */
export const planNotifications = (state: RootState, clock: Clock): PlannedNotification[] => {
  const nowMs = state.clock.instantMs;
  const storedById = new Map(state.scheduledNotifications.map(stored => [stored.localId, stored]));
  const storedReminders = listStoredReminders(state);

  const isOutstanding = ({ localId, fireAtMs, canDisplayLate }: Reminder): boolean => {
    const stored = storedById.get(localId);
    if (!stored || stored.status === 'delivered') {
      return !stored && fireAtMs > nowMs;
    }
    const isAwaitingSystem =
      stored.status === 'scheduled' && Date.parse(stored.fireAt) === fireAtMs;
    return fireAtMs > nowMs || canDisplayLate || isAwaitingSystem;
  };

  const listOutstandingThrough = (lastDate: LocalDate): Reminder[] => {
    // A dose reminder fires up to an hour early, so the list is complete only to noon.
    const horizonMs = convertToInstant(joinDateAndTime(lastDate, '12:00'), clock);
    return [
      ...storedReminders,
      ...listDoseReminders(state, clock, lastDate),
      ...listEventReminders(state, clock, lastDate),
    ].filter(reminder => reminder.fireAtMs <= horizonMs && isOutstanding(reminder));
  };

  const outstanding = searchForward(state.clock.date, REMINDER_BUDGET + 1, listOutstandingThrough);
  const reminders = sortBy(outstanding, ({ fireAtMs }) => fireAtMs).slice(0, REMINDER_BUDGET);
  if (outstanding.length > REMINDER_BUDGET) {
    reminders.push(
      createBudgetNotice(Math.max(nowMs, ...reminders.map(({ fireAtMs }) => fireAtMs))),
    );
  }

  // iOS keeps a trigger's wall-clock time across zones, so a new zone must reschedule everything.
  const timeZone = clock.getTimeZone();
  return reminders.map(reminder => {
    const { localId, refId, fireAtMs } = reminder;
    const content = getReminderContent(state, clock, reminder);
    const signature = JSON.stringify([fireAtMs, timeZone, content]);
    return { localId, kind: content.kind, refId, fireAt: toInstant(fireAtMs), content, signature };
  });
};
