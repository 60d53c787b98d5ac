import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Services } from '../shared/services/Services';
import { backupFiles } from './backupFiles';
import { createClock } from './clock';
import { DateTimePicker } from './DateTimePicker';
import { localePreferences } from './localePreferences';
import { createNotifier } from './notifier/createNotifier';
import { pinHasher } from './pinHasher';
import { textSharer } from './textSharer';

/** Names the database file. Changing it leaves every installed app without its data. */
const DATABASE_NAME = 'kinday';

export const createNativeServices = (): Services => {
  const clock = createClock();
  return {
    backupFiles,
    clock,
    locale: localePreferences,
    notifier: createNotifier(clock),
    pinHasher,
    storage: createAsyncStorage(DATABASE_NAME),
    textSharer,
    DateTimePicker,
    // The library types its ref as possibly undefined, and sets it to the `TextInput`.
    SheetTextInput: BottomSheetTextInput as Services['SheetTextInput'],
  };
};
