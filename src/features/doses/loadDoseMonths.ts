import { z } from 'zod';

import type { AppThunk, RootState } from '../../app/store';
import { getEarlier, getLater, getMonthRange, type LocalMonth } from '../../shared/time/localDate';
import { ChangeError } from '../persistence/ChangeError';
import { commitChange } from '../persistence/commitChange';
import { getCorruptCopyKey, getDoseMonthKey, parseStoredValue } from '../persistence/storageFormat';
import { doseMonthLoaded, doseMonthRecovered } from './doseActions';
import { listScheduledDoses } from './doseGeneration';
import { type DoseLog, doseLogSchema } from './doseLogSchema';

/** Compiled, because a streak or an export validates every month. */
const doseMonthSchema = z.compile(z.array(doseLogSchema));

/**
 * Returns the pending doses that a lost month held, so that their reminders continue. Earlier
 * doses are not offered again, because they may have been taken.
 */
const listUpcomingDoses = ({ medicines, clock: now }: RootState, month: LocalMonth): DoseLog[] => {
  const { from, to } = getMonthRange(month);
  return medicines
    .filter(({ status }) => status === 'active')
    .flatMap(medicine =>
      listScheduledDoses(medicine, {
        from: getLater(from, now.date),
        to: getEarlier(to, medicine.generatedThrough),
      }),
    )
    .filter(({ scheduledAt }) => scheduledAt > now.dateTime);
};

const loadDoseMonth =
  (month: LocalMonth): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage }) => {
    const key = getDoseMonthKey(month);
    const text = await storage.getItem(key).catch(() => {
      throw new ChangeError('storageUnreadable');
    });
    const doses = text === null ? undefined : parseStoredValue(doseMonthSchema, text);
    if (doses) {
      dispatch(doseMonthLoaded({ month, doses }));
      return;
    }
    const state = getState();
    const corruptCopy = text ? { [getCorruptCopyKey(key, state.clock.instantMs)]: text } : {};
    const recovery = doseMonthRecovered({ key, month, doses: listUpcomingDoses(state, month) });
    await dispatch(commitChange(recovery, corruptCopy));
  };

/** Loads the given months, or all of them, one at a time. Call it from within a queued task. */
export const loadDoseMonths =
  (months?: LocalMonth[]): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    for (const month of months ?? Object.keys(getState().doseLogs.pendingCounts)) {
      const { pendingCounts, months: loadedMonths } = getState().doseLogs;
      if (month in pendingCounts && !(month in loadedMonths)) {
        await dispatch(loadDoseMonth(month));
      }
    }
  };
