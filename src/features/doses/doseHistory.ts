import { weakMapMemoize } from '@reduxjs/toolkit';

import type { RootState } from '../../app/store';
import { sortBy } from '../../shared/lib/records';
import { getLater, type LocalDate, type LocalMonth } from '../../shared/time/localDate';
import { getDatePart } from '../../shared/time/localDateTime';
import { countDosesByDay, type DayCounts } from './adherence';
import type { DoseLog } from './doseLogSchema';

/** One medicine's part of a month. `loggedDoses` is newest first, and `days` oldest first. */
export type MonthHistory = { loggedDoses: DoseLog[]; days: DayCounts[] };

/** A change replaces only its own month's array, so every other month keeps its cached result. */
const summariseMonth = weakMapMemoize((monthDoses: DoseLog[], medicineId: string): MonthHistory => {
  const doses = monthDoses.filter(dose => dose.medicineId === medicineId);
  const loggedDoses = doses.filter(({ state }) => state !== 'pending');
  return {
    loggedDoses: sortBy(loggedDoses, ({ scheduledAt }) => scheduledAt).reverse(),
    days: countDosesByDay(doses),
  };
});

/** Returns the latest stored month that is not loaded, or an empty string when all are. */
export const selectLatestUnloadedMonth = ({ doseLogs }: RootState): LocalMonth =>
  Object.keys(doseLogs.pendingCounts)
    .filter(month => !(month in doseLogs.months))
    .reduce(getLater, '');

/** The loaded months from `firstMonth` on, oldest first. Compare results with `shallowEqual`. */
export const selectMonthHistories = (
  { doseLogs }: RootState,
  medicineId: string,
  firstMonth: LocalMonth,
): MonthHistory[] =>
  sortBy(
    Object.entries(doseLogs.months).filter(([month]) => month >= firstMonth),
    ([month]) => month,
  ).map(([, doses]) => summariseMonth(doses, medicineId));

/** Lists the dose log of `months`, newest first, without the days after `today`. */
export const listLoggedDoses = (months: MonthHistory[], today: LocalDate): DoseLog[] => {
  const doses = [...months].reverse().flatMap(({ loggedDoses }) => loggedDoses);
  const firstIndex = doses.findIndex(({ scheduledAt }) => getDatePart(scheduledAt) <= today);
  return firstIndex < 0 ? [] : doses.slice(firstIndex);
};
