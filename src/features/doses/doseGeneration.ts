import { millisecondsInHour } from 'date-fns/constants';

import { hasSameJson } from '../../shared/lib/records';
import type { Clock } from '../../shared/services/Clock';
import { convertToInstant } from '../../shared/time/instant';
import {
  addDaysToDate,
  type DateRange,
  getLater,
  type LocalDate,
} from '../../shared/time/localDate';
import { getDatePart } from '../../shared/time/localDateTime';
import type { Now } from '../../shared/time/now';
import type { Medicine } from '../medicines/medicineSchema';
import { findNextDoseTime, listScheduledTimes } from '../medicines/schedule';
import { createPendingDose } from './doseLog';
import type { DoseLog } from './doseLogSchema';

const MISSED_AFTER_MS = 12 * millisecondsInHour;

/** A medicine with its recent doses. The rules in this file map one of these to the next. */
export type MedicineWithDoses = { medicine: Medicine; doses: DoseLog[] };

export const listScheduledDoses = (medicine: Medicine, range: DateRange): DoseLog[] =>
  listScheduledTimes(medicine, range).map(scheduledAt => createPendingDose(medicine, scheduledAt));

/** Lists the doses from yesterday to `lastDate` that the schedule gives and the log still lacks. */
export const listUngeneratedDoses = (
  medicine: Medicine,
  today: LocalDate,
  lastDate: LocalDate,
): DoseLog[] => {
  const from = getLater(addDaysToDate(medicine.generatedThrough, 1), addDaysToDate(today, -1));
  return listScheduledDoses(medicine, { from, to: lastDate });
};

const omitExisting = (newDoses: DoseLog[], doses: DoseLog[]): DoseLog[] => {
  const existingIds = new Set(doses.map(({ id }) => id));
  return newDoses.filter(({ id }) => !existingIds.has(id));
};

/** A dose from before the medicine was added stays on offer until the day ends or the next is due. */
const isStillOffered = (dose: DoseLog, medicine: Medicine, now: Now): boolean =>
  getDatePart(dose.scheduledAt) === now.date &&
  now.dateTime < (findNextDoseTime(medicine, medicine.addedAt) ?? now.dateTime);

/** Returns the pending dose, the dose as missed, or nothing if it is dropped. */
const expirePendingDose = (
  dose: DoseLog,
  medicine: Medicine,
  now: Now,
  clock: Clock,
): DoseLog[] => {
  const isActive = medicine.status === 'active';
  if (dose.scheduledAt > now.dateTime) {
    return isActive ? [dose] : [];
  }
  if (isActive && now.instantMs - convertToInstant(dose.scheduledAt, clock) <= MISSED_AFTER_MS) {
    return [dose];
  }
  if (dose.scheduledAt < medicine.addedAt) {
    return isActive && isStillOffered(dose, medicine, now) ? [dose] : [];
  }
  return [{ ...dose, state: 'missed' }];
};

/**
 * Adds the doses of every day up to tomorrow that has none yet, and expires pending doses. A
 * missed dose whose time is ahead again, after the clock was set back, returns to pending.
 */
export const advanceDoses = (
  { medicine, doses }: MedicineWithDoses,
  now: Now,
  clock: Clock,
): MedicineWithDoses => {
  const tomorrow = addDaysToDate(now.date, 1);
  const isActive = medicine.status === 'active';
  const isBehind = isActive && medicine.generatedThrough < tomorrow;
  const range = { from: addDaysToDate(medicine.generatedThrough, 1), to: tomorrow };
  const newDoses = isBehind ? omitExisting(listScheduledDoses(medicine, range), doses) : [];

  const updateDose = (dose: DoseLog): DoseLog | DoseLog[] => {
    if (dose.state === 'pending') {
      return expirePendingDose(dose, medicine, now, clock);
    }
    const isAhead = dose.scheduledAt > now.dateTime && getDatePart(dose.scheduledAt) <= tomorrow;
    return isActive && isAhead && dose.state === 'missed'
      ? createPendingDose(medicine, dose.scheduledAt)
      : dose;
  };

  return {
    medicine: isBehind ? { ...medicine, generatedThrough: tomorrow } : medicine,
    doses: [...doses, ...newDoses].flatMap(updateDose),
  };
};

/** A missed dose is ahead only after travel west or a clock change, and it is offered again. */
const isOutstanding = ({ state, scheduledAt }: DoseLog, now: Now): boolean =>
  state === 'pending' || (state === 'missed' && scheduledAt > now.dateTime);

/**
 * Returns the pending doses of `date` under a new schedule: the latest of its times, up to the
 * daily count less the doses already logged. A time that has passed is used only in place of a
 * dose that was pending, so an edit neither loses a dose nor creates an extra overdue one.
 */
const listReplacementDoses = (
  { medicine, doses }: MedicineWithDoses,
  date: LocalDate,
  now: Now,
): DoseLog[] => {
  const isPast = ({ scheduledAt }: DoseLog): boolean => scheduledAt < now.dateTime;
  const dayDoses = doses.filter(({ scheduledAt }) => getDatePart(scheduledAt) === date);
  const pendingDoses = dayDoses.filter(dose => isOutstanding(dose, now));
  const loggedDoses = dayDoses.filter(dose => !isOutstanding(dose, now));
  const candidates = omitExisting(
    listScheduledDoses(medicine, { from: date, to: date }),
    loggedDoses,
  );

  const unloggedCount = medicine.times.length - loggedDoses.filter(dose => !dose.isAsNeeded).length;
  const upcomingCount = candidates.filter(dose => !isPast(dose)).length;
  const overdueCount = pendingDoses.filter(isPast).length;
  const count = Math.min(
    unloggedCount,
    Math.max(upcomingCount + overdueCount, pendingDoses.length),
  );
  return count > 0 ? candidates.slice(-count) : [];
};

const rescheduleDoses = ({ medicine, doses }: MedicineWithDoses, now: Now): MedicineWithDoses => {
  const tomorrow = addDaysToDate(now.date, 1);
  const isKept = (dose: DoseLog): boolean =>
    !isOutstanding(dose, now) || getDatePart(dose.scheduledAt) < now.date;
  return {
    medicine: { ...medicine, generatedThrough: tomorrow },
    doses: [
      ...doses.filter(isKept),
      ...[now.date, tomorrow].flatMap(date => listReplacementDoses({ medicine, doses }, date, now)),
    ],
  };
};

const listTimingFields = ({ schedule, times, startDate, endDate, status }: Medicine): unknown[] => [
  schedule,
  times,
  startDate,
  endDate,
  status,
];

/** Brings pending doses in line with an edit, pause or resume. Logged doses stay as they are. */
export const applyMedicineEdit = (
  previous: MedicineWithDoses,
  medicine: Medicine,
  now: Now,
  clock: Clock,
): MedicineWithDoses => {
  const doses = previous.doses.map(dose =>
    isOutstanding(dose, now)
      ? { ...dose, amount: medicine.doseAmount, unit: medicine.doseUnit }
      : dose,
  );
  const shouldReschedule =
    medicine.status === 'active' &&
    !hasSameJson(listTimingFields(previous.medicine), listTimingFields(medicine));
  const edited = { medicine, doses };
  return advanceDoses(shouldReschedule ? rescheduleDoses(edited, now) : edited, now, clock);
};
