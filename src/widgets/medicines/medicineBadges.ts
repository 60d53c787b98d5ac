import { formatAmount } from '../../features/localisation/formatAmount';
import { formatDay } from '../../features/localisation/formatDay';
import { i18n } from '../../features/localisation/i18n';
import { getMedicinePhase, type MedicinePhase } from '../../features/medicines/medicinePhase';
import type { Medicine } from '../../features/medicines/medicineSchema';
import { isLowStock, type Supply } from '../../features/medicines/stock';
import { joinDetails } from '../../shared/lib/joinDetails';
import type { ThemeHue } from '../../shared/theme/themes';
import type { LocalDate } from '../../shared/time/localDate';

type MedicineBadge = { label: string; hue?: ThemeHue };

const t = i18n.getFixedT(null, 'medicines');

const PHASE_HUES: Partial<Record<MedicinePhase, ThemeHue>> = {
  active: 'success',
  upcoming: 'accent',
  paused: 'indigo',
};

export const getStatusBadge = (medicine: Medicine, today: LocalDate): MedicineBadge => {
  const phase = getMedicinePhase(medicine, today);
  const day = formatDay(medicine.startDate, today, 'inline');
  return { label: t(`phases.${phase}`, { day }), hue: PHASE_HUES[phase] };
};

const describeSupply = (medicine: Medicine, supply: Supply | null): string => {
  if (!supply || supply.daysLeft === 0) {
    return t('stock.amountLeft', { amount: formatAmount(medicine.stock, medicine.doseUnit) });
  }
  return supply.depletionDate === null && !isLowStock(medicine)
    ? t('stock.coversCourse')
    : t('stock.daysLeft', { count: supply.daysLeft });
};

/** Returns undefined for a medicine that needs no more stock. */
export const getStockBadge = (
  medicine: Medicine,
  supply: Supply | null,
  today: LocalDate,
): MedicineBadge | undefined => {
  if (['finished', 'discontinued'].includes(getMedicinePhase(medicine, today))) {
    return undefined;
  }
  if (medicine.stock === 0) {
    return { label: t('stock.empty'), hue: 'danger' };
  }
  return isLowStock(medicine)
    ? { label: joinDetails(t('stock.low'), describeSupply(medicine, supply)), hue: 'warning' }
    : { label: describeSupply(medicine, supply) };
};
