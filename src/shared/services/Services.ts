import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { Weekday } from '../time/localDate';
import type { LocalDateTime } from '../time/localDateTime';
import type { BackupFileService } from './BackupFileService';
import type { Clock } from './Clock';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Notifier } from './Notifier';
import type { PinHasher } from './PinHasher';

export type LocalePreferences = {
  uses24HourClock(): boolean;
  /** Returns the first day of the week in the phone's region. */
  getWeekStart(): Weekday;
};

export type TextSharer = {
  /** Opens the share sheet. Cancelling resolves normally. */
  shareText(title: string, text: string): Promise<void>;
};

export type DateTimePickerProps = {
  /** Selects the wheels that are shown. `onChange` keeps the other part of `value`. */
  mode: 'date' | 'time' | 'datetime';
  value: LocalDateTime;
  onChange: (value: LocalDateTime) => void;
  accessibilityLabel: string;
};

/** Everything that depends on the platform. An entry point builds one and passes it to the app. */
export type Services = {
  backupFiles: BackupFileService;
  clock: Clock;
  locale: LocalePreferences;
  notifier: Notifier;
  pinHasher: PinHasher;
  storage: KeyValueStorage;
  textSharer: TextSharer;
  /** An inline wheel picker. Mount one at a time: unmounting removes the listeners of all. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** A text input that keeps its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
};
