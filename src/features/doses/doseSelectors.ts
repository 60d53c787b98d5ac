import type { RootState } from '../../app/store';
import { findById, groupBy } from '../../shared/lib/records';
import { addDaysToDate, getEarlier, getMonth, type LocalMonth } from '../../shared/time/localDate';
import { selectToday } from '../clock/clockSlice';
import { selectMedicines } from '../medicines/medicineSelectors';
import { createAppSelector } from '../store/createAppSelector';
import { parseDoseId } from './doseLog';
import type { DoseLog } from './doseLogSchema';
import type { DoseLogsState } from './doseLogsSlice';
import { findLastTakenDose } from './doseSpacing';

/** Covers the previous dose of a weekly medicine, and the longest as-needed interval. */
const MINIMUM_RECENT_DAY_COUNT = 8;

const NO_DOSES: DoseLog[] = [];

export const selectDoseLogs = (state: RootState): DoseLogsState => state.doseLogs;

/** The earliest month that holds a medicine's previous dose, or a day that awaits generation. */
const selectFirstRecentMonth = createAppSelector(
  [selectMedicines, selectToday],
  (medicines, today) => {
    const activeMedicines = medicines.filter(({ status }) => status === 'active');
    const dayCount = Math.max(
      MINIMUM_RECENT_DAY_COUNT,
      ...activeMedicines.map(({ schedule }) =>
        schedule.type === 'interval' ? schedule.intervalDays : 0,
      ),
    );
    const generatedDates = activeMedicines.map(({ generatedThrough }) => generatedThrough);
    return getMonth(generatedDates.reduce(getEarlier, addDaysToDate(today, -dayCount)));
  },
);

/** The stored months that are loaded before every change: recent ones, and any with a pending dose. */
export const selectRecentMonths = createAppSelector(
  [(state: RootState) => state.doseLogs.pendingCounts, selectFirstRecentMonth],
  (pendingCounts, firstMonth): LocalMonth[] =>
    Object.keys(pendingCounts).filter(month => month >= firstMonth || pendingCounts[month] !== 0),
);

export const selectRecentDosesByMedicineId = createAppSelector(
  [(state: RootState) => state.doseLogs.months, selectRecentMonths],
  (months, recentMonths) =>
    groupBy(
      recentMonths.flatMap(month => months[month] ?? []),
      ({ medicineId }) => medicineId,
    ),
);

/** A medicine's doses in the recent months, in no defined order. */
export const selectRecentDoses = (state: RootState, medicineId: string): DoseLog[] =>
  selectRecentDosesByMedicineId(state).get(medicineId) ?? NO_DOSES;

export const selectLastTakenDose = createAppSelector([selectRecentDoses], findLastTakenDose);

/** Counts today's scheduled doses that are no longer pending, and so need no more stock. */
export const selectLoggedTodayCount = (state: RootState, medicineId: string): number =>
  selectRecentDoses(state, medicineId).filter(
    dose =>
      dose.scheduledAt.startsWith(state.clock.date) && dose.state !== 'pending' && !dose.isAsNeeded,
  ).length;

/** Searches the loaded months only. */
export const selectDose = (state: RootState, doseId: string): DoseLog | undefined =>
  findById(state.doseLogs.months[getMonth(parseDoseId(doseId).scheduledAt)] ?? NO_DOSES, doseId);
