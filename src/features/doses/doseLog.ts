import type { Instant } from '../../shared/time/instant';
import type { LocalDateTime } from '../../shared/time/localDateTime';
import type { Medicine } from '../medicines/medicineSchema';
import { findNextDoseTime, isAsNeeded } from '../medicines/schedule';
import { addStock } from '../medicines/stock';
import type { DoseLog, DoseState } from './doseLogSchema';

export type DoseAnswer = {
  state: DoseState;
  actedAt: Instant | null;
  actedByMemberId: string | null;
};

export const getDoseId = (medicineId: string, scheduledAt: LocalDateTime): string =>
  `${medicineId}@${scheduledAt}`;

export const parseDoseId = (doseId: string): { medicineId: string; scheduledAt: LocalDateTime } => {
  const separatorIndex = doseId.lastIndexOf('@');
  return {
    medicineId: doseId.slice(0, separatorIndex),
    scheduledAt: doseId.slice(separatorIndex + 1),
  };
};

export const createPendingDose = (medicine: Medicine, scheduledAt: LocalDateTime): DoseLog => ({
  id: getDoseId(medicine.id, scheduledAt),
  medicineId: medicine.id,
  scheduledAt,
  state: 'pending',
  actedAt: null,
  actedByMemberId: null,
  amount: medicine.doseAmount,
  unit: medicine.doseUnit,
  stockDeducted: 0,
  isAsNeeded: isAsNeeded(medicine),
});

export const isAnswered = ({ state }: DoseLog): boolean => state === 'taken' || state === 'skipped';

/** A pending dose accepts Take and Skip, and so does a missed one until the next dose is due. */
export const isDoseOpen = (dose: DoseLog, medicine: Medicine, now: LocalDateTime): boolean => {
  if (medicine.status !== 'active' || isAnswered(dose)) {
    return false;
  }
  return dose.state === 'pending' || now < (findNextDoseTime(medicine, dose.scheduledAt) ?? now);
};

/** Returns the dose with its new answer, and the medicine with its stock moved by the difference. */
export const applyAnswer = (
  dose: DoseLog,
  medicine: Medicine,
  answer: DoseAnswer,
): { dose: DoseLog; medicine: Medicine } => {
  if (dose.state === answer.state) {
    return { dose: { ...dose, ...answer }, medicine };
  }
  const stockDeducted = answer.state === 'taken' ? Math.min(dose.amount, medicine.stock) : 0;
  return {
    dose: { ...dose, ...answer, stockDeducted },
    medicine: addStock(medicine, dose.stockDeducted - stockDeducted),
  };
};
