import type { ReminderStatus } from '../../src/shared/services/Notifier';
import type { LocalDateTime } from '../../src/shared/time/localDateTime';
import type { FamilyData } from '../../test/fixtures/createStorageEntries';

export type DatasetName = 'demo' | 'fresh' | 'tenYears';

export type PhoneSettings = {
  uses24HourClock: boolean;
  fontScale: number;
  shouldRejectReads: boolean;
  shouldRejectWrites: boolean;
};

/** Describes a newly installed phone. */
export type PhoneSetup = Partial<PhoneSettings> & {
  /** Defaults to `demo`. */
  dataset?: DatasetName;
  /** Replaces these collections of the dataset. `settings` and `device` are merged. */
  data?: FamilyData;
  /** Raw values that replace those of the dataset, such as a corrupt one. */
  storageEntries?: Record<string, string>;
  /** Pauses the clock at this time. By default the clock shows the real time. */
  localTime?: LocalDateTime;
  timeZone?: string;
  reminderStatus?: Partial<ReminderStatus>;
  /** The answer to the system's permission prompt. */
  permissionAnswer?: 'granted' | 'denied';
};

export const DEFAULT_PHONE_SETTINGS: PhoneSettings = {
  uses24HourClock: true,
  fontScale: 1,
  shouldRejectReads: false,
  shouldRejectWrites: false,
};

export const LARGE_FONT_SCALE = 2;

/** Loading the page with this hash erases the phone and applies `setup`. */
export const encodeSetupHash = (setup: PhoneSetup): string =>
  `#${encodeURIComponent(JSON.stringify(setup))}`;

export const decodeSetupHash = (hash: string): PhoneSetup | null =>
  hash.startsWith('#%7B') ? JSON.parse(decodeURIComponent(hash.slice(1))) : null;
