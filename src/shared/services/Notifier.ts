import type { Instant } from '../time/instant';

export const NOTIFICATION_KINDS = ['event', 'dose', 'lowstock', 'notice'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export type NotificationButtonId = 'take' | 'skip' | 'snooze' | 'markDone' | 'bookPickup';

/** The buttons of each kind, in display order. */
export const NOTIFICATION_BUTTONS: Record<NotificationKind, NotificationButtonId[]> = {
  event: ['snooze', 'markDone'],
  dose: ['take', 'skip', 'snooze'],
  lowstock: ['bookPickup'],
  notice: [],
};

/** Notifee throws for a past trigger, and iOS never fires one that passes while it is being added. */
export const MIN_TRIGGER_DELAY_MS = 2000;

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type ReminderStatus = {
  permission: NotificationPermission;
  /** Android: the user turned off one of the app's notification channels. */
  hasBlockedChannel: boolean;
  /** Android: without exact alarms, the system may deliver reminders late. */
  isExactAlarmDenied: boolean;
  /** Android: battery optimisation applies to the app, which delays reminders on some phones. */
  isBatteryRestricted: boolean;
};

export type SystemSettingsPage = 'notifications' | 'exactAlarms' | 'battery';

export type NotificationSummary = {
  localId: string;
  kind: NotificationKind;
  refId: string;
  fireAt: Instant;
};

export type NotificationRequest = NotificationSummary & {
  title: string;
  body: string;
  actions: NotificationButtonId[];
  /** Every button except Snooze opens the app, where a parent confirms the action. */
  requiresParent: boolean;
};

export type NotificationAction = {
  localId: string;
  kind: NotificationKind;
  refId: string;
  /** `open` is a tap on the notification itself. */
  actionId: NotificationButtonId | 'open';
  /** The app was in the foreground, or this action opens it. */
  isAppVisible: boolean;
};

export type Notifier = {
  requestPermission(): Promise<'granted' | 'denied'>;
  getPermission(): Promise<NotificationPermission>;
  getStatus(): Promise<ReminderStatus>;
  openSystemSettings(page: SystemSettingsPage): Promise<void>;
  /**
   * Replaces any pending notification with the same `localId`. Displays at once when `fireAt` is
   * less than `MIN_TRIGGER_DELAY_MS` ahead. Does nothing without permission.
   */
  schedule(request: NotificationRequest): Promise<void>;
  /** Removes the notification, whether it is pending or displayed. */
  cancel(localId: string): Promise<void>;
  /** Removes every pending and displayed notification that has this `refId`. */
  cancelByRef(refId: string): Promise<void>;
  /** Includes notifications that are due but that the system has not delivered yet. */
  listPending(): Promise<NotificationSummary[]>;
  listDisplayed(): Promise<NotificationSummary[]>;
  /** Sets the only action handler. A background process stays alive until its promise settles. */
  onAction(handler: (action: NotificationAction) => Promise<void>): void;
  /** Sets the only delivery handler. iOS reports deliveries in the foreground only. */
  onDelivery(handler: () => Promise<void>): void;
};
