import { createSlice, current, isAnyOf } from '@reduxjs/toolkit';

import { groupBy, omitByIds, upsertById } from '../../shared/lib/records';
import { getMonth, type LocalMonth } from '../../shared/time/localDate';
import { medicineDeleted, medicinesChanged } from '../medicines/medicineActions';
import { memberDeleted } from '../members/memberActions';
import { doseMonthLoaded, doseMonthRecovered } from './doseActions';
import type { DoseLog } from './doseLogSchema';

export type DoseLogsState = {
  /** Has an entry for every stored month, loaded or not. */
  pendingCounts: Record<LocalMonth, number>;
  /** The loaded months. The order within a month is not defined. */
  months: Record<LocalMonth, DoseLog[]>;
};

const initialState: DoseLogsState = { pendingCounts: {}, months: {} };

const groupByMonth = (doses: DoseLog[]): Map<LocalMonth, DoseLog[]> =>
  groupBy(doses, ({ scheduledAt }) => getMonth(scheduledAt));

const replaceMonths = (state: DoseLogsState, entries: [LocalMonth, DoseLog[]][]): DoseLogsState => {
  const pendingCounts = { ...state.pendingCounts };
  const months = { ...state.months };
  entries.forEach(([month, doses]) => {
    pendingCounts[month] = doses.filter(dose => dose.state === 'pending').length;
    months[month] = doses;
  });
  return { pendingCounts, months };
};

/** Builds the state of a complete dose log, with every month loaded. */
export const createDoseLogsState = (doses: DoseLog[]): DoseLogsState =>
  replaceMonths(initialState, [...groupByMonth(doses)]);

const applyDoseChanges = (
  state: DoseLogsState,
  saved: DoseLog[],
  removed: DoseLog[],
): DoseLogsState => {
  const savedByMonth = groupByMonth(saved);
  const removedIds = removed.map(({ id }) => id);
  const changedMonths = [...groupByMonth([...saved, ...removed]).keys()];
  const updateMonth = (month: LocalMonth): DoseLog[] => {
    if (month in state.pendingCounts && !(month in state.months)) {
      throw new Error(`Dose log month ${month} must be loaded before it is changed`);
    }
    return upsertById(
      omitByIds(state.months[month] ?? [], removedIds),
      savedByMonth.get(month) ?? [],
    );
  };
  return replaceMonths(
    state,
    changedMonths.map(month => [month, updateMonth(month)]),
  );
};

const listLoadedDoses = (state: DoseLogsState): DoseLog[] => Object.values(state.months).flat();

export const doseLogsSlice = createSlice({
  name: 'doseLogs',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(medicinesChanged, (state, { payload }) =>
        applyDoseChanges(current(state), payload.savedDoses, payload.removedDoses),
      )
      .addCase(medicineDeleted, (state, { payload }) => {
        const removed = listLoadedDoses(current(state)).filter(
          ({ medicineId }) => medicineId === payload.medicineId,
        );
        return applyDoseChanges(current(state), [], removed);
      })
      .addCase(memberDeleted, (state, { payload }) => {
        const doses = listLoadedDoses(current(state));
        const isRemoved = (dose: DoseLog): boolean => payload.medicineIds.includes(dose.medicineId);
        const saved = doses
          .filter(dose => dose.actedByMemberId === payload.memberId && !isRemoved(dose))
          .map(dose => ({ ...dose, actedByMemberId: null }));
        return applyDoseChanges(current(state), saved, doses.filter(isRemoved));
      })
      .addMatcher(isAnyOf(doseMonthLoaded, doseMonthRecovered), (state, { payload }) =>
        replaceMonths(current(state), [[payload.month, payload.doses]]),
      ),
});
