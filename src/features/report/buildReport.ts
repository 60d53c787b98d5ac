import { groupBy, sortBy } from '../../shared/lib/records';
import type { DateRange } from '../../shared/time/localDate';
import { getDatePart } from '../../shared/time/localDateTime';
import { countDosesByDay, type DayCounts, type DoseCounts, sumCounts } from '../doses/adherence';
import type { DoseLog } from '../doses/doseLogSchema';
import { getMedicinePhase, type MedicinePhase, sortMedicines } from '../medicines/medicinePhase';
import type { Medicine } from '../medicines/medicineSchema';
import type { Member } from '../members/memberSchema';

export const REPORT_DAY_COUNTS = [7, 30, 90] as const;

export type MedicineReport = {
  medicine: Medicine;
  phase: MedicinePhase;
  /** `days` and `counts` cover scheduled doses only. */
  days: DayCounts[];
  counts: DoseCounts;
  /** The scheduled doses that were taken in another amount than the current one. */
  otherAmountDoses: DoseLog[];
  /** Newest first. */
  asNeededDoses: DoseLog[];
};

export type Report = { member: Member; range: DateRange; medicines: MedicineReport[] };

const STOPPED_PHASES: MedicinePhase[] = ['finished', 'discontinued'];

const buildMedicineReport = (
  medicine: Medicine,
  doses: DoseLog[],
  range: DateRange,
): MedicineReport => {
  const days = countDosesByDay(doses);
  const takenDoses = sortBy(
    doses.filter(({ state }) => state === 'taken'),
    ({ scheduledAt }) => scheduledAt,
  );
  return {
    medicine,
    phase: getMedicinePhase(medicine, range.to),
    days,
    counts: sumCounts(days, range),
    otherAmountDoses: takenDoses.filter(
      ({ amount, unit, isAsNeeded }) =>
        !isAsNeeded && (amount !== medicine.doseAmount || unit !== medicine.doseUnit),
    ),
    asNeededDoses: takenDoses.filter(({ isAsNeeded }) => isAsNeeded).reverse(),
  };
};

/**
 * Covers the member's current medicines, and stopped ones that have a dose within `range`, which
 * ends today. `medicines` and `doses` may hold those of other members and dates.
 */
export const buildReport = (
  member: Member,
  medicines: Medicine[],
  doses: DoseLog[],
  range: DateRange,
): Report => {
  const dosesByMedicineId = groupBy(
    doses.filter(
      ({ scheduledAt }) => scheduledAt >= range.from && getDatePart(scheduledAt) <= range.to,
    ),
    ({ medicineId }) => medicineId,
  );
  const memberMedicines = medicines.filter(({ memberId }) => memberId === member.id);
  const reports = sortMedicines(memberMedicines, range.to)
    .map(medicine => buildMedicineReport(medicine, dosesByMedicineId.get(medicine.id) ?? [], range))
    .filter(
      ({ medicine, phase }) =>
        !STOPPED_PHASES.includes(phase) || dosesByMedicineId.has(medicine.id),
    );
  return { member, range, medicines: reports };
};
