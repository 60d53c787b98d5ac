import { TextInput } from 'react-native';

import { startApp } from '../../src/app/startApp';
import type { AppStore } from '../../src/app/store';
import { waitUntilIdle } from '../../src/features/persistence/runChange';
import type { NotificationAction, ReminderStatus } from '../../src/shared/services/Notifier';
import type { Services } from '../../src/shared/services/Services';
import { convertToInstant, convertToLocalDateTime } from '../../src/shared/time/instant';
import { MONDAY } from '../../src/shared/time/localDate';
import type { LocalDateTime } from '../../src/shared/time/localDateTime';
import { FakeNotifier } from '../../test/fakes/FakeNotifier';
import { webCryptoPinHasher } from '../../test/fakes/webCryptoPinHasher';
import { browserBackupFiles, browserTextSharer } from './browserSharing';
import {
  type DatasetName,
  DEFAULT_PHONE_SETTINGS,
  encodeSetupHash,
  type PhoneSettings,
} from './phoneSetup';
import { PreviewClock } from './PreviewClock';
import type { PreviewStorage } from './PreviewStorage';
import { WheelDateTimePicker } from './WheelDateTimePicker';

const SNAPSHOT_KEY = 'kinday.phone';
const TICK_INTERVAL_MS = 1000;

/** The operating system around the app: its clock, notifications, storage and settings. */
export class PreviewPhone {
  readonly clock = new PreviewClock('2000-01-01T00:00');
  readonly notifier = new FakeNotifier(this.clock);
  readonly storage: PreviewStorage;
  readonly services: Services;
  readonly store: AppStore;
  settings = DEFAULT_PHONE_SETTINGS;

  constructor(storage: PreviewStorage) {
    this.storage = storage;
    this.services = {
      backupFiles: browserBackupFiles,
      clock: this.clock,
      locale: { uses24HourClock: () => this.settings.uses24HourClock, getWeekStart: () => MONDAY },
      notifier: this.notifier,
      pinHasher: webCryptoPinHasher,
      storage,
      textSharer: browserTextSharer,
      DateTimePicker: WheelDateTimePicker,
      SheetTextInput: TextInput,
    };
    this.store = startApp(this.services);
  }

  /** Delivers reminders as they fall due, and keeps the phone's state for the next page load. */
  startTicking(): void {
    window.addEventListener('pagehide', () => this.saveSnapshot());
    setInterval(() => {
      this.deliverDueReminders();
      this.saveSnapshot();
    }, TICK_INTERVAL_MS);
  }

  /** Returns false when this browser has no saved phone. */
  restoreSnapshot(): boolean {
    const snapshot = JSON.parse(localStorage.getItem(SNAPSHOT_KEY) ?? 'null');
    if (!snapshot) {
      return false;
    }
    Object.assign(this.clock, snapshot.clock);
    Object.assign(this.notifier, snapshot.notifier);
    this.updateSettings(snapshot.settings);
    this.notifier.fireDue();
    return true;
  }

  getLocalTime(instantMs = this.clock.getCurrentTimeMs()): LocalDateTime {
    return convertToLocalDateTime(instantMs, this.clock);
  }

  /** The app reads `fontScale` and `uses24HourClock` when it renders, so restart it afterwards. */
  updateSettings(settings: Partial<PhoneSettings>): void {
    this.settings = { ...this.settings, ...settings };
    this.storage.shouldRejectReads = this.settings.shouldRejectReads;
    this.storage.shouldRejectWrites = this.settings.shouldRejectWrites;
  }

  async setCurrentTimeMs(instantMs: number): Promise<void> {
    this.clock.setCurrentTimeMs(instantMs);
    await this.deliverDueReminders();
    await this.resumeApp();
  }

  setLocalTime(localTime: LocalDateTime): Promise<void> {
    return this.setCurrentTimeMs(convertToInstant(localTime, this.clock));
  }

  advanceMinutes(minuteCount: number): Promise<void> {
    return this.setCurrentTimeMs(this.clock.getCurrentTimeMs() + minuteCount * 60_000);
  }

  async advanceToNextReminder(): Promise<void> {
    await this.waitUntilIdle();
    const [nextRequest] = this.notifier.pending;
    if (nextRequest) {
      await this.setCurrentTimeMs(Date.parse(nextRequest.fireAt));
    }
  }

  setTimeZone(timeZone: string): Promise<void> {
    this.clock.timeZone = timeZone;
    return this.resumeApp();
  }

  updateReminderStatus(status: Partial<ReminderStatus>): Promise<void> {
    this.notifier.status = { ...this.notifier.status, ...status };
    return this.resumeApp();
  }

  async pressReminder(localId: string, actionId: NotificationAction['actionId']): Promise<void> {
    await this.notifier.tap(localId, actionId);
    await this.waitUntilIdle();
  }

  waitUntilIdle(): Promise<void> {
    return this.store.dispatch(waitUntilIdle());
  }

  async restartApp(): Promise<void> {
    await this.waitUntilIdle();
    window.location.reload();
  }

  async corruptStorage(key: string): Promise<void> {
    await this.waitUntilIdle();
    await this.storage.corruptValue(key);
  }

  /** Erases the phone, and keeps only its display settings. */
  loadDataset(dataset: DatasetName): Promise<void> {
    const { fontScale, uses24HourClock } = this.settings;
    window.history.replaceState(null, '', encodeSetupHash({ dataset, fontScale, uses24HourClock }));
    return this.restartApp();
  }

  private async deliverDueReminders(): Promise<void> {
    if (this.notifier.fireDue().length > 0) {
      await this.notifier.reportDelivery();
    }
  }

  /** `AppState` reports this event as a return to the foreground, as from the system settings. */
  private resumeApp(): Promise<void> {
    document.dispatchEvent(new Event('visibilitychange'));
    return this.waitUntilIdle();
  }

  private saveSnapshot(): void {
    const { pending, displayed, status, permissionAnswer } = this.notifier;
    const notifier = { pending, displayed, deliveries: displayed, status, permissionAnswer };
    const snapshot = { clock: this.clock, notifier, settings: this.settings };
    localStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
  }
}
