import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectToday } from '../../../features/clock/clockSlice';
import { getHeatmapStart } from '../../../features/doses/adherence';
import type { DoseLog } from '../../../features/doses/doseLogSchema';
import { useDoseHistory } from '../../../features/doses/useDoseHistory';
import type { Medicine } from '../../../features/medicines/medicineSchema';
import { isAsNeeded } from '../../../features/medicines/schedule';
import { useWeekStart } from '../../../features/settings/useWeekStart';
import { useAppSelector } from '../../../features/store/hooks';
import { Banner } from '../../../shared/ui/Banner';
import { AdherenceSection } from '../../doses/AdherenceSection';
import { DoseLogList } from '../../doses/DoseLogList';
import { PrescriptionDetails } from './PrescriptionDetails';

type MedicineHistoryProps = {
  medicine: Medicine;
  onCorrect?: (dose: DoseLog) => void;
  /** The cards above the history, which do not render again as its months load. */
  children: ReactNode;
};

/** The scrolling body of Medicine Detail: adherence, the prescription and the dose log. */
export const MedicineHistory = ({
  medicine,
  onCorrect,
  children,
}: MedicineHistoryProps): ReactElement => {
  const { t } = useTranslation('doses');
  const today = useAppSelector(selectToday);
  const heatmapFrom = getHeatmapStart(today, useWeekStart());
  const { months, hasRecentMonths, status, retryLoading } = useDoseHistory(
    medicine.id,
    heatmapFrom,
  );

  return (
    <DoseLogList months={months} status={status} today={today} onCorrect={onCorrect}>
      {children}
      {status === 'failed' && (
        <Banner
          icon={CircleAlert}
          message={t('log.failed')}
          action={{ label: t('log.retry'), onPress: retryLoading }}
        />
      )}
      {!isAsNeeded(medicine) && (
        <AdherenceSection
          months={months}
          hasRecentMonths={hasRecentMonths}
          status={status}
          heatmapFrom={heatmapFrom}
          today={today}
        />
      )}
      <PrescriptionDetails medicine={medicine} />
    </DoseLogList>
  );
};
