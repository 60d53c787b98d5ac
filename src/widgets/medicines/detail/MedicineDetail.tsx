import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoseLog } from '../../../features/doses/doseLogSchema';
import { isOfferedAsNeeded } from '../../../features/medicines/medicinePhase';
import type { Medicine } from '../../../features/medicines/medicineSchema';
import { selectCanManageFamily } from '../../../features/members/memberSelectors';
import { useAppSelector } from '../../../features/store/hooks';
import { Card } from '../../../shared/ui/Card';
import { IconButton } from '../../../shared/ui/IconButton';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { AsNeededSummary } from '../../doses/AsNeededSummary';
import { CorrectionSheet } from '../../doses/CorrectionSheet';
import { DueDoses } from './DueDoses';
import { MedicineHeading } from './MedicineHeading';
import { MedicineHistory } from './MedicineHistory';
import { PickupSheet } from './PickupSheet';
import { StockCard } from './StockCard';
import { useMedicineActions } from './useMedicineActions';

type MedicineDetailProps = {
  medicine: Medicine;
  isPickupOpen: boolean;
  onPickupOpenChange: (isOpen: boolean) => void;
};

export const MedicineDetail = ({
  medicine,
  isPickupOpen,
  onPickupOpenChange,
}: MedicineDetailProps): ReactElement => {
  const { t } = useTranslation('medicines');
  const navigation = useNavigation();
  const canManageFamily = useAppSelector(selectCanManageFamily);
  const canEdit = canManageFamily && medicine.status !== 'discontinued';
  const { openMenu, resumeMedicine, overlays } = useMedicineActions(medicine);
  const [correction, setCorrection] = useState<{ dose: DoseLog; isOpen: boolean }>();
  const openCorrection = useCallback((dose: DoseLog) => setCorrection({ dose, isOpen: true }), []);

  const openEditor = (): void =>
    navigation.navigate('MedicineEditor', { mode: 'edit', medicineId: medicine.id });

  const headerButtons = canManageFamily && (
    <>
      {canEdit && <IconButton icon={SquarePen} label={t('detail.edit')} onPress={openEditor} />}
      <IconButton icon={Ellipsis} label={t('detail.more')} onPress={openMenu} />
    </>
  );

  return (
    <Screen>
      <StackHeader right={headerButtons} />
      <MedicineHistory medicine={medicine} onCorrect={canEdit ? openCorrection : undefined}>
        <MedicineHeading medicine={medicine} onResume={canEdit ? resumeMedicine : undefined} />
        <DueDoses medicine={medicine} />
        {isOfferedAsNeeded(medicine) && (
          <Card>
            <AsNeededSummary medicine={medicine} buttonVariant="primary" />
          </Card>
        )}
        <StockCard
          medicine={medicine}
          canEdit={canEdit}
          onOpenPickup={() => onPickupOpenChange(true)}
        />
      </MedicineHistory>
      <PickupSheet
        medicine={medicine}
        isOpen={isPickupOpen && canEdit}
        onClose={() => onPickupOpenChange(false)}
      />
      {correction && (
        <CorrectionSheet
          {...correction}
          medicine={medicine}
          onClose={() => setCorrection({ ...correction, isOpen: false })}
        />
      )}
      {overlays}
    </Screen>
  );
};
