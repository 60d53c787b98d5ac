import type { LocalDate } from '../../shared/time/localDate';
import type { Medicine } from './medicineSchema';
import { isCourseFinished } from './schedule';

/** In the order that a member's medicines are listed. */
export const MEDICINE_PHASES = [
  'active',
  'upcoming',
  'paused',
  'finished',
  'discontinued',
] as const;

export type MedicinePhase = (typeof MEDICINE_PHASES)[number];

/** The stored status, refined by the start and end dates. */
export const getMedicinePhase = (medicine: Medicine, today: LocalDate): MedicinePhase => {
  if (medicine.status !== 'discontinued' && isCourseFinished(medicine, today)) {
    return 'finished';
  }
  return medicine.status === 'active' && medicine.startDate > today ? 'upcoming' : medicine.status;
};
