import { sortBy } from '../../shared/lib/records';
import type { LocalDate } from '../../shared/time/localDate';
import type { Medicine } from './medicineSchema';
import { isAsNeeded, isCourseFinished } from './schedule';

/** In the order that a member's medicines are listed. */
const MEDICINE_PHASES = ['active', 'upcoming', 'paused', 'finished', 'discontinued'] as const;

export type MedicinePhase = (typeof MEDICINE_PHASES)[number];

/** The stored status, refined by the start and end dates. */
export const getMedicinePhase = (medicine: Medicine, today: LocalDate): MedicinePhase => {
  if (medicine.status !== 'discontinued' && isCourseFinished(medicine, today)) {
    return 'finished';
  }
  return medicine.status === 'active' && medicine.startDate > today ? 'upcoming' : medicine.status;
};

/** An as-needed medicine that is in use offers "Log dose". */
export const isOfferedAsNeeded = (medicine: Medicine): boolean =>
  medicine.status === 'active' && isAsNeeded(medicine);

/** Medicines in use come first, and each phase is in order of name. */
export const sortMedicines = (medicines: Medicine[], today: LocalDate): Medicine[] =>
  sortBy(medicines, medicine => {
    const phaseIndex = MEDICINE_PHASES.indexOf(getMedicinePhase(medicine, today));
    return `${phaseIndex} ${medicine.name.toLowerCase()}`;
  });
