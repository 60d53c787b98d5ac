import { formatDate } from '../../shared/time/format';
import { getMonthRange } from '../../shared/time/localDate';
import { deviceUpdated } from '../device/deviceSlice';
import { i18n } from '../localisation/i18n';
import { COLLECTION_NAMES } from './collections';
import { commitChange } from './commitChange';
import { type ChangeThunk, runChange } from './runChange';
import { listDoseMonths } from './storageFormat';

const MAX_NAMED_MONTH_COUNT = 3;

const describeDoseMonths = (recoveredKeys: string[]): string[] => {
  const months = [...new Set(listDoseMonths(recoveredKeys))].sort();
  if (months.length > MAX_NAMED_MONTH_COUNT) {
    return [i18n.t('recovery:notice.doseMonths', { count: months.length })];
  }
  return months.map(month =>
    i18n.t('recovery:notice.doseMonth', {
      month: formatDate(getMonthRange(month).from, 'monthAndYear'),
    }),
  );
};

/** Names the data that each of the storage keys held, once, in the user's words. */
export const describeRecoveredKeys = (recoveredKeys: string[]): string[] => [
  ...COLLECTION_NAMES.filter(name => name !== 'scheduledNotifications')
    .filter(name => recoveredKeys.includes(name))
    .map(name => i18n.t(`recovery:notice.keys.${name}`)),
  ...describeDoseMonths(recoveredKeys),
];

/** The dose log is hidden along with its medicines, and `device` can hold an unconfirmed Take. */
export const mayHaveLostDoses = (recoveredKeys: string[]): boolean =>
  listDoseMonths(recoveredKeys).length > 0 ||
  recoveredKeys.some(key => key === 'medicines' || key === 'device');

/** Keeps any key that was recovered after the notice showed `readKeys`. */
export const dismissRecoveryNotice = (readKeys: string[]): ChangeThunk =>
  runChange(async (dispatch, getState) => {
    const recoveredKeys = getState().device.recoveredKeys.filter(key => !readKeys.includes(key));
    await dispatch(commitChange(deviceUpdated({ recoveredKeys })));
  });
