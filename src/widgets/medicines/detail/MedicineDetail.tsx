import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectToday } from '../../../features/clock/clockSlice';
import { getHeatmapStart } from '../../../features/doses/adherence';
import type { DoseLog } from '../../../features/doses/doseLogSchema';
import { useDoseHistory } from '../../../features/doses/useDoseHistory';
import { isOfferedAsNeeded } from '../../../features/medicines/medicinePhase';
import type { Medicine } from '../../../features/medicines/medicineSchema';
import { isAsNeeded } from '../../../features/medicines/schedule';
import { selectCanManageFamily } from '../../../features/members/memberSelectors';
import { useWeekStart } from '../../../features/settings/useWeekStart';
import { useAppSelector } from '../../../features/store/hooks';
import { Banner } from '../../../shared/ui/Banner';
import { Card } from '../../../shared/ui/Card';
import { IconButton } from '../../../shared/ui/IconButton';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { AdherenceSection } from '../../doses/AdherenceSection';
import { AsNeededSummary } from '../../doses/AsNeededSummary';
import { CorrectionSheet } from '../../doses/CorrectionSheet';
import { DoseLogList } from '../../doses/DoseLogList';
import { DueDoses } from './DueDoses';
import { MedicineHeading } from './MedicineHeading';
import { PickupSheet } from './PickupSheet';
import { PrescriptionDetails } from './PrescriptionDetails';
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
  const { t } = useTranslation(['medicines', 'doses']);
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const canManageFamily = useAppSelector(selectCanManageFamily);
  const canEdit = canManageFamily && medicine.status !== 'discontinued';
  const heatmapFrom = getHeatmapStart(today, useWeekStart());
  const history = useDoseHistory(medicine.id, heatmapFrom);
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
      <DoseLogList history={history} onCorrect={canEdit ? openCorrection : undefined}>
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
        {history.status === 'failed' && (
          <Banner
            icon={CircleAlert}
            message={t('doses:log.failed')}
            action={{ label: t('doses:log.retry'), onPress: history.retry }}
          />
        )}
        {!isAsNeeded(medicine) && (
          <AdherenceSection
            days={history.days}
            hasRecentDays={history.hasRecentDays}
            status={history.status}
            heatmapFrom={heatmapFrom}
            today={today}
          />
        )}
        <PrescriptionDetails medicine={medicine} />
      </DoseLogList>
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
