import { useTranslation } from 'react-i18next';

import { selectToday } from '../../../features/clock/clockSlice';
import { formatDay } from '../../../features/localisation/formatDay';
import type { Medicine } from '../../../features/medicines/medicineSchema';
import { useSupply } from '../../../features/medicines/useSupply';
import { useAppSelector } from '../../../features/store/hooks';

/** Returns "Runs out Sat 16 Jan", or undefined when no such date can be predicted. */
export const useDepletionText = (medicine: Medicine): string | undefined => {
  const { t } = useTranslation('medicines');
  const today = useAppSelector(selectToday);
  const depletionDate = useSupply(medicine)?.depletionDate;
  return depletionDate && medicine.status === 'active' && medicine.stock > 0
    ? t('stock.runsOut', { day: formatDay(depletionDate, today, 'inline') })
    : undefined;
};
