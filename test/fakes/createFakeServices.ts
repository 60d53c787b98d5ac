import { TextInput } from 'react-native';

import type { Services } from '../../src/shared/services/Services';
import { FakeBackupFiles } from './FakeBackupFiles';
import { FakeClock } from './FakeClock';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeNotifier } from './FakeNotifier';
import { FakeStorage } from './FakeStorage';
import { webCryptoPinHasher } from './webCryptoPinHasher';

/** A Monday. */
export const DEFAULT_LOCAL_TIME = '2027-03-01T07:00';

export const createFakeServices = (localTime = DEFAULT_LOCAL_TIME, timeZone?: string) => {
  const clock = new FakeClock(localTime, timeZone);
  const sharedTexts: string[] = [];
  return {
    backupFiles: new FakeBackupFiles(),
    clock,
    locale: { uses24HourClock: () => true, getWeekStart: () => 1 },
    notifier: new FakeNotifier(clock),
    pinHasher: webCryptoPinHasher,
    storage: new FakeStorage(),
    textSharer: {
      sharedTexts,
      shareText: async (_title: string, text: string) => {
        sharedTexts.push(text);
      },
    },
    DateTimePicker: FakeDateTimePicker,
    SheetTextInput: TextInput,
  } satisfies Services & { textSharer: { sharedTexts: string[] } };
};

export type FakeServices = ReturnType<typeof createFakeServices>;
