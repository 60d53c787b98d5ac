import { roundQuantity, toThousandths } from '../../shared/lib/quantity';
import { countDaysBetween, type LocalDate } from '../../shared/time/localDate';
import type { Medicine } from './medicineSchema';
import { getDoseDate, isAsNeeded } from './schedule';

/** Keeps the depletion date within four-digit years. */
const MAX_DOSE_DAY_COUNT = 9999;

export type Supply = {
  daysLeft: number;
  /** The first dose date that the stock cannot cover in full, or null if the course ends first. */
  depletionDate: LocalDate | null;
};

export const isLowStock = ({ stock, lowStockThreshold }: Medicine): boolean =>
  stock <= lowStockThreshold;

/** `quantity` may be negative. Stock never falls below zero. */
export const addStock = (medicine: Medicine, quantity: number): Medicine => ({
  ...medicine,
  stock: Math.max(0, roundQuantity(medicine.stock + quantity)),
});

/** Sets `lowStockNotified` for an active medicine that is low, and clears it once it is not. */
export const updateLowStockFlag = (medicine: Medicine): Medicine => ({
  ...medicine,
  lowStockNotified:
    isLowStock(medicine) && (medicine.lowStockNotified || medicine.status === 'active'),
});

/**
 * Returns null for an as-needed medicine, whose use cannot be predicted. `loggedTodayCount` doses of
 * today need no more stock, which can move the depletion date but not `daysLeft`.
 */
export const getSupply = (
  medicine: Medicine,
  today: LocalDate,
  loggedTodayCount = 0,
): Supply | null => {
  if (isAsNeeded(medicine)) {
    return null;
  }
  const doseCount = Math.floor(toThousandths(medicine.stock) / toThousandths(medicine.doseAmount));
  const getDateAfter = (count: number): LocalDate => {
    const doseDayCount = Math.floor(count / medicine.times.length);
    return getDoseDate(medicine, today, Math.min(doseDayCount, MAX_DOSE_DAY_COUNT));
  };
  const depletionDate = getDateAfter(doseCount + Math.min(loggedTodayCount, medicine.times.length));
  const outlastsCourse = medicine.endDate !== null && depletionDate > medicine.endDate;
  return {
    daysLeft: countDaysBetween(getDateAfter(0), getDateAfter(doseCount)),
    depletionDate: outlastsCourse ? null : depletionDate,
  };
};
