import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hourglass from 'lucide-react-native/icons/hourglass';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectToday } from '../../../features/clock/clockSlice';
import { formatAmount } from '../../../features/localisation/formatAmount';
import { describeLimits } from '../../../features/medicines/describeMedicine';
import type { Medicine } from '../../../features/medicines/medicineSchema';
import { useAppSelector } from '../../../features/store/hooks';
import { formatShortDate } from '../../../shared/time/format';
import { Card } from '../../../shared/ui/Card';
import { Row } from '../../../shared/ui/Row';

/** The fields that the heading has no room for. */
export const PrescriptionDetails = ({ medicine }: { medicine: Medicine }): ReactElement => {
  const { t } = useTranslation('medicines');
  const today = useAppSelector(selectToday);
  const { startDate, endDate, notes, lowStockThreshold, doseUnit } = medicine;
  const limits = describeLimits(medicine.schedule);
  const start = formatShortDate(startDate, today);
  const dates = endDate
    ? t('detail.fromTo', { start, end: formatShortDate(endDate, today) })
    : t('detail.from', { start });

  return (
    <Card variant="divided">
      {notes !== null && <Row icon={NotebookText} label={t('detail.notes')} value={notes} />}
      {limits !== '' && <Row icon={Hourglass} label={t('detail.limits')} value={limits} />}
      <Row icon={CalendarDays} label={t('detail.dates')} value={dates} />
      <Row
        icon={BellRing}
        label={t('editor.threshold')}
        value={formatAmount(lowStockThreshold, doseUnit)}
      />
    </Card>
  );
};
