import assert from 'node:assert';

import type { NotificationRequest } from '../../src/shared/services/Notifier';
import type { FakeNotifier } from '../fakes/FakeNotifier';
import type { FamilyModel, Reminder } from './model/FamilyModel';
import { DAY, formatDateTime, parseMinutes } from './model/time';

const REMINDER_BUDGET = 60;
/** How far the model looks for missing reminders when the app claims to have set them all. */
const UNBOUNDED_HORIZON = 120 * DAY;

const isReminder = ({ kind }: NotificationRequest) => kind !== 'notice';

const describeReminder = ({ key, fireAt }: Reminder) => `${key} at ${formatDateTime(fireAt)}Z`;

/** Removes and returns the reminder that `request` stands for. Fails if there is none. */
const takeMatch = (reminders: Reminder[], request: NotificationRequest, verb: string) => {
  const fireAt = parseMinutes(request.fireAt);
  const index = reminders.findIndex(item => item.fireAt === fireAt && item.refId === request.refId);
  assert(
    index >= 0,
    `Unexpected or repeated reminder ${verb}: ${request.localId} at ${request.fireAt}`,
  );
  return reminders.splice(index, 1)[0];
};

/** Holds the reminder invariants, by comparing the notification centre with the model. */
export class ReminderChecker {
  private model: FamilyModel;
  private notifier: FakeNotifier;
  /** The model's reminder for each pending notification, as of the last time that the app ran. */
  private pendingByLocalId = new Map<string, Reminder>();

  constructor(model: FamilyModel, notifier: FakeNotifier) {
    this.model = model;
    this.notifier = notifier;
  }

  /** Records what the system fired while the app was not running. */
  recordDeliveries(requests: NotificationRequest[]) {
    for (const { localId } of requests.filter(isReminder)) {
      const reminder = this.pendingByLocalId.get(localId);
      assert(reminder, `Unexpected reminder fired: ${localId}`);
      this.model.deliveredAtByKey.set(reminder.key, reminder.fireAt);
      this.pendingByLocalId.delete(localId);
    }
  }

  /** Call it after the app has run. `displayed` is what the app displayed at once meanwhile. */
  checkNotifications(displayed: NotificationRequest[]) {
    const { model, notifier } = this;
    assert(notifier.pending.length <= REMINDER_BUDGET + 1, `${notifier.pending.length} pending`);
    model.forgetFutureDeliveries();
    model.withdrawResolvedRequests();

    const pending = notifier.pending.filter(isReminder);
    const displayedNow = displayed.filter(isReminder);
    const horizon = this.getHorizon(pending.length + displayedNow.length);
    const lastFireAt = Math.max(...pending.map(({ fireAt }) => parseMinutes(fireAt)));
    const unmatched = model.listReminders(Math.max(horizon, lastFireAt));
    const previous = [...this.pendingByLocalId.values()];

    for (const request of displayedNow) {
      const { key, fireAt } = takeMatch(unmatched, request, 'displayed');
      model.deliveredAtByKey.set(key, fireAt);
    }
    this.pendingByLocalId = new Map(
      pending.map(request => [request.localId, takeMatch(unmatched, request, 'pending')]),
    );
    for (const { localId, refId } of notifier.displayed.filter(isReminder)) {
      assert(model.isUnresolved(refId), `Reminder of a resolved record is displayed: ${localId}`);
    }
    if (notifier.status.permission === 'granted' && !notifier.shouldRejectScheduling) {
      const lost = unmatched.find(reminder => this.isRequired(reminder, horizon, previous));
      assert(!lost, lost && `Lost reminder: ${describeReminder(lost)}`);
    }
  }

  /** Returns the instant before which every reminder must be set. */
  private getHorizon(reminderCount: number) {
    const { pending, status, shouldRejectScheduling } = this.notifier;
    const notice = pending.find(request => !isReminder(request));
    if (status.permission !== 'granted' || shouldRejectScheduling) {
      return this.model.clock.instant;
    }
    if (!notice) {
      return this.model.clock.instant + UNBOUNDED_HORIZON;
    }
    assert(reminderCount >= REMINDER_BUDGET, `The notice follows only ${reminderCount} reminders`);
    assert(notice === pending.at(-1), 'The notice precedes a reminder');
    // The 61st reminder can share its time with the 60th.
    return parseMinutes(notice.fireAt) - 1;
  }

  private isRequired(reminder: Reminder, horizon: number, previous: Reminder[]) {
    if (reminder.fireAt > this.model.clock.instant) {
      return reminder.fireAt < horizon;
    }
    const wasPending = previous.some(
      ({ key, fireAt }) =>
        key === reminder.key && (fireAt === reminder.fireAt || reminder.isWorthDisplayingLate),
    );
    return wasPending || reminder.type === 'alert' || reminder.type === 'snooze';
  }
}
