import { shallowEqual } from 'react-redux';

import type { RootState } from '../../app/store';
import { findById, sortBy } from '../../shared/lib/records';
import { getMonth, type LocalDate } from '../../shared/time/localDate';
import { getDatePart, type LocalDateTime } from '../../shared/time/localDateTime';
import type { Now } from '../../shared/time/now';
import { selectNow } from '../clock/clockSlice';
import type { Medicine } from '../medicines/medicineSchema';
import { selectMedicines } from '../medicines/medicineSelectors';
import { createAppSelector } from '../store/createAppSelector';
import { listScheduledDoses } from './doseGeneration';
import { isDoseOpen } from './doseLog';
import type { DoseLog } from './doseLogSchema';
import { selectRecentDosesByMedicineId } from './doseSelectors';

/** In the order that Today lists them. */
const DOSE_GROUPS = ['due', 'missedButOpen', 'later', 'completed'] as const;

type DoseGroup = (typeof DOSE_GROUPS)[number];

export type DoseProgress = {
  totalCount: number;
  takenCount: number;
  skippedCount: number;
  missedCount: number;
  dueCount: number;
  /** The earliest dose that is not due yet. */
  nextDose: DoseLog | undefined;
};

/** Keeps the previous list when its doses are the same, so that a clock tick renders nothing. */
const STABLE_LIST_OPTIONS = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

/** Every group except `completed` accepts Take and Skip. */
const getDoseGroup = (dose: DoseLog, medicine: Medicine, now: LocalDateTime): DoseGroup => {
  if (!isDoseOpen(dose, medicine, now)) {
    return 'completed';
  }
  if (dose.state === 'missed') {
    return 'missedButOpen';
  }
  return dose.scheduledAt <= now ? 'due' : 'later';
};

const isListed = (dose: DoseLog, medicine: Medicine | undefined): boolean =>
  medicine !== undefined && (dose.state !== 'pending' || medicine.status === 'active');

/** A dose of another day belongs to Today while it awaits an answer, or if it was answered today. */
const belongsToToday = (dose: DoseLog, medicine: Medicine, now: Now): boolean => {
  const date = getDatePart(dose.scheduledAt);
  if (date === now.date) {
    return true;
  }
  return dose.actedAt
    ? Date.parse(dose.actedAt) >= now.startOfDayMs
    : date < now.date && isDoseOpen(dose, medicine, now.dateTime);
};

/** The whole family's doses for Today, ordered by `DoseGroup` and then by time. */
export const selectTodayDoses = createAppSelector(
  [selectMedicines, selectRecentDosesByMedicineId, selectNow],
  (medicines, dosesByMedicineId, now): DoseLog[] => {
    const entries = medicines.flatMap(medicine =>
      (dosesByMedicineId.get(medicine.id) ?? [])
        .filter(dose => isListed(dose, medicine) && belongsToToday(dose, medicine, now))
        .map(dose => ({ dose, group: getDoseGroup(dose, medicine, now.dateTime) })),
    );
    return sortBy(
      entries,
      ({ dose, group }) => `${DOSE_GROUPS.indexOf(group)} ${dose.scheduledAt} ${dose.id}`,
    ).map(({ dose }) => dose);
  },
  STABLE_LIST_OPTIONS,
);

/**
 * The doses of `date` in order of time. Those that are not generated yet come from the schedule.
 * The doses of an old month appear once `loadDoseHistory` has loaded it.
 */
export const selectDosesOnDate = createAppSelector(
  [
    selectMedicines,
    (state: RootState, date: LocalDate) => state.doseLogs.months[getMonth(date)],
    (_state: RootState, date: LocalDate) => date,
  ],
  (medicines, monthDoses, date): DoseLog[] => {
    const storedDoses = (monthDoses ?? []).filter(
      dose =>
        getDatePart(dose.scheduledAt) === date &&
        isListed(dose, findById(medicines, dose.medicineId)),
    );
    const projectedDoses = medicines
      .filter(({ status, generatedThrough }) => status === 'active' && generatedThrough < date)
      .flatMap(medicine => listScheduledDoses(medicine, { from: date, to: date }))
      .filter(({ id }) => !findById(storedDoses, id));
    return sortBy([...storedDoses, ...projectedDoses], dose => `${dose.scheduledAt} ${dose.id}`);
  },
);

/** Counts the scheduled doses among `doses`. As-needed ones are not part of a day's plan. */
export const getDoseProgress = (doses: DoseLog[], now: LocalDateTime): DoseProgress => {
  const scheduledDoses = sortBy(
    doses.filter(dose => !dose.isAsNeeded),
    dose => dose.scheduledAt,
  );
  const listByState = (state: DoseLog['state']): DoseLog[] =>
    scheduledDoses.filter(dose => dose.state === state);
  return {
    totalCount: scheduledDoses.length,
    takenCount: listByState('taken').length,
    skippedCount: listByState('skipped').length,
    missedCount: listByState('missed').length,
    dueCount: listByState('pending').filter(dose => dose.scheduledAt <= now).length,
    nextDose: listByState('pending').find(dose => dose.scheduledAt > now),
  };
};
