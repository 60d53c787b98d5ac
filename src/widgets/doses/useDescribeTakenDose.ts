import { useTranslation } from 'react-i18next';

import type { TakenDose } from '../../features/doses/doseSpacing';
import { formatAmount } from '../../features/localisation/formatAmount';
import { useFormatInstant } from '../../features/localisation/useFormatInstant';
import { selectMembers } from '../../features/members/memberSelectors';
import { useAppSelector } from '../../features/store/hooks';
import { findById } from '../../shared/lib/records';

/** Returns a formatter for "5 ml today at 08:04, logged by Priya". */
export const useDescribeTakenDose = (): ((takenDose: TakenDose) => string) => {
  const { t } = useTranslation('doses');
  const members = useAppSelector(selectMembers);
  const formatInstant = useFormatInstant();
  return ({ dose, takenAtMs }) => {
    const amount = formatAmount(dose.amount, dose.unit);
    const when = formatInstant(takenAtMs);
    const name = findById(members, dose.actedByMemberId)?.name;
    return name ? t('takenDoseBy', { amount, when, name }) : t('takenDose', { amount, when });
  };
};
