import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { sortBy } from '../../shared/lib/records';
import type { Medicine } from '../medicines/medicineSchema';
import { getShortestIntervalMinutes } from '../medicines/schedule';
import type { DoseLog } from './doseLogSchema';

export type TakenDose = { dose: DoseLog; takenAtMs: number };

export type AsNeededSummary = {
  lastDose: TakenDose | undefined;
  countIn24Hours: number;
  /** Null when the limits that a parent entered allow a dose now. */
  nextAllowedAtMs: number | null;
};

/** Lists the taken doses among `doses`, the most recently taken last. */
const listTakenDoses = (doses: DoseLog[]): TakenDose[] =>
  sortBy(
    doses.flatMap(dose =>
      dose.state === 'taken' && dose.actedAt ? { dose, takenAtMs: Date.parse(dose.actedAt) } : [],
    ),
    ({ takenAtMs }) => takenAtMs,
  );

/** Returns the most recently taken dose among `doses`. */
export const findLastTakenDose = (doses: DoseLog[]): TakenDose | undefined => {
  let lastDose: DoseLog | undefined;
  for (const dose of doses) {
    if (dose.state === 'taken' && (dose.actedAt ?? '') > (lastDose?.actedAt ?? '')) {
      lastDose = dose;
    }
  }
  return listTakenDoses(lastDose ? [lastDose] : [])[0];
};

/** A dose of a scheduled medicine is recent for half of its shortest interval. */
export const isRecentAt = ({ takenAtMs }: TakenDose, medicine: Medicine, atMs: number): boolean =>
  atMs - takenAtMs < (getShortestIntervalMinutes(medicine) * millisecondsInMinute) / 2;

/**
 * Applies the limits of an as-needed medicine to a dose at `atMs`. When `atMs` is in the past,
 * later doses count only if they are within the minimum interval of it.
 */
export const summariseAsNeededDoses = (
  { schedule }: Medicine,
  doses: DoseLog[],
  atMs: number,
): AsNeededSummary => {
  const limits = schedule.type === 'asNeeded' ? schedule : undefined;
  const minimumIntervalMs = (limits?.minimumIntervalHours ?? 0) * millisecondsInHour;
  const takenDoses = listTakenDoses(doses).filter(
    ({ takenAtMs }) => takenAtMs <= atMs + minimumIntervalMs,
  );
  const dosesIn24Hours = takenDoses.filter(({ takenAtMs }) => takenAtMs > atMs - millisecondsInDay);
  const lastDose = takenDoses.at(-1);
  const limitingDose = limits?.dailyMaximumCount
    ? dosesIn24Hours.at(-limits.dailyMaximumCount)
    : undefined;
  const nextAllowedAtMs = Math.max(
    lastDose ? lastDose.takenAtMs + minimumIntervalMs : 0,
    limitingDose ? limitingDose.takenAtMs + millisecondsInDay : 0,
  );
  return {
    lastDose,
    countIn24Hours: dosesIn24Hours.length,
    nextAllowedAtMs: nextAllowedAtMs > atMs ? nextAllowedAtMs : null,
  };
};
