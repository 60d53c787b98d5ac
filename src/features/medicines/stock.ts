import { roundQuantity, toThousandths } from '../../shared/lib/quantity';
import { countDaysBetween, type LocalDate } from '../../shared/time/localDate';
import type { Medicine } from './medicineSchema';
import { getDoseDate, isAsNeeded } from './schedule';

/** Keeps the depletion date within four-digit years. */
const MAX_DOSE_DAY_COUNT = 9999;

type Supply = {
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

/** Returns null for an as-needed medicine, whose use cannot be predicted. */
export const getSupply = (medicine: Medicine, today: LocalDate): Supply | null => {
  if (isAsNeeded(medicine)) {
    return null;
  }
  const dailyThousandths = toThousandths(medicine.doseAmount) * medicine.times.length;
  const doseDayCount = Math.floor(toThousandths(medicine.stock) / dailyThousandths);
  const depletionDate = getDoseDate(medicine, today, Math.min(doseDayCount, MAX_DOSE_DAY_COUNT));
  const outlastsCourse = medicine.endDate !== null && depletionDate > medicine.endDate;
  return {
    daysLeft: countDaysBetween(getDoseDate(medicine, today, 0), depletionDate),
    depletionDate: outlastsCourse ? null : depletionDate,
  };
};
