import type { Clock } from '../../src/shared/services/Clock';
import type {
  NotificationAction,
  NotificationRequest,
  Notifier,
  ReminderStatus,
  SystemSettingsPage,
} from '../../src/shared/services/Notifier';

const compareFireAt = (first: NotificationRequest, second: NotificationRequest) =>
  Number(first.fireAt > second.fireAt) - Number(first.fireAt < second.fireAt);

/** Models the system's notification centre: pending triggers, and a tray of displayed ones. */
export class FakeNotifier implements Notifier {
  /** Sorted by `fireAt`. */
  pending: NotificationRequest[] = [];
  displayed: NotificationRequest[] = [];
  /** Every notification that was ever displayed, in order. */
  deliveries: NotificationRequest[] = [];
  openedSettingsPages: SystemSettingsPage[] = [];
  status: ReminderStatus = {
    permission: 'granted',
    hasBlockedChannel: false,
    isExactAlarmDenied: false,
    isBatteryRestricted: false,
  };
  /** The user's answer to the system prompt, which appears only while permission is undetermined. */
  permissionAnswer: 'granted' | 'denied' = 'granted';
  shouldRejectScheduling = false;

  private clock: Clock;
  private actionHandler?: (action: NotificationAction) => Promise<void>;
  private deliveryHandler?: () => Promise<void>;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  async requestPermission() {
    const { permission } = this.status;
    const answer = permission === 'undetermined' ? this.permissionAnswer : permission;
    this.status = { ...this.status, permission: answer };
    return answer;
  }

  async getPermission() {
    return this.status.permission;
  }

  async getStatus() {
    return { ...this.status };
  }

  async openSystemSettings(page: SystemSettingsPage) {
    this.openedSettingsPages.push(page);
  }

  async schedule(request: NotificationRequest) {
    if (this.shouldRejectScheduling) {
      throw new Error(`Scheduling of ${request.localId} rejected: shouldRejectScheduling is true`);
    }
    if (this.status.permission !== 'granted') {
      return;
    }
    const others = this.pending.filter(({ localId }) => localId !== request.localId);
    this.pending = [...others, request].sort(compareFireAt);
    if (this.isDue(request)) {
      this.fire(request.localId);
    }
  }

  async cancel(localId: string) {
    this.removeMatching(request => request.localId === localId);
  }

  async cancelByRef(refId: string) {
    this.removeMatching(request => request.refId === refId);
  }

  async listPending() {
    return this.pending;
  }

  async listDisplayed() {
    return this.displayed;
  }

  onAction(handler: (action: NotificationAction) => Promise<void>) {
    this.actionHandler = handler;
  }

  onDelivery(handler: () => Promise<void>) {
    this.deliveryHandler = handler;
  }

  /** Delivers a pending notification. Without permission, the system discards it. */
  fire(localId: string) {
    const request = this.pending.find(candidate => candidate.localId === localId);
    if (!request) {
      throw new Error(`No pending notification has localId ${localId}`);
    }
    this.removeMatching(candidate => candidate.localId === localId);
    if (this.status.permission === 'granted') {
      this.displayed = [...this.displayed, request];
      this.deliveries.push(request);
    }
  }

  /** Delivers every pending notification whose time has come, and returns them. */
  fireDue() {
    const dueRequests = this.pending.filter(request => this.isDue(request));
    dueRequests.forEach(({ localId }) => this.fire(localId));
    return dueRequests;
  }

  /** Wakes the app as Android does after a delivery. */
  async reportDelivery() {
    await this.deliveryHandler?.();
  }

  /** Presses a delivered notification. Pressing it again models a duplicate or late event. */
  async tap(localId: string, actionId: NotificationAction['actionId'], isAppVisible = true) {
    const request = this.deliveries.filter(candidate => candidate.localId === localId).pop();
    if (!request) {
      throw new Error(`No delivered notification has localId ${localId}`);
    }
    this.dismiss(localId);
    const { kind, refId } = request;
    await this.actionHandler?.({ localId, kind, refId, actionId, isAppVisible });
  }

  dismiss(localId: string) {
    this.displayed = this.displayed.filter(request => request.localId !== localId);
  }

  private isDue({ fireAt }: NotificationRequest) {
    return Date.parse(fireAt) <= this.clock.getCurrentTimeMs();
  }

  private removeMatching(isMatch: (request: NotificationRequest) => boolean) {
    this.pending = this.pending.filter(request => !isMatch(request));
    this.displayed = this.displayed.filter(request => !isMatch(request));
  }
}
