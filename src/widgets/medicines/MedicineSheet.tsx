import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Medicine } from '../../features/medicines/medicineSchema';
import { useMemberName } from '../../features/members/useMemberName';
import { joinDetails } from '../../shared/lib/joinDetails';
import { Sheet, type SheetProps } from '../../shared/ui/Sheet';
import { useIsLargeText } from '../../shared/ui/useIsLargeText';
import { MedicineTile } from './MedicineTile';

export type MedicineSheetProps = { medicine: Medicine; isOpen: boolean; onClose: () => void };

/** A sheet whose header names the medicine and who takes it, followed by `subtitle`. */
export const MedicineSheet = ({
  medicine,
  subtitle,
  ...sheetProps
}: MedicineSheetProps & Omit<SheetProps, 'leading'>): ReactElement => {
  const { t } = useTranslation('medicines');
  const member = useMemberName(medicine.memberId);
  const isLargeText = useIsLargeText();
  return (
    <Sheet
      {...sheetProps}
      leading={!isLargeText && <MedicineTile medicine={medicine} size={48} />}
      subtitle={joinDetails(t('forMember', { medicine: medicine.name, member }), subtitle)}
    />
  );
};
