import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Pill from 'lucide-react-native/icons/pill';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Report } from '../../features/report/buildReport';
import { loadReportHistory } from '../../features/report/reportThunks';
import { useAppDispatch } from '../../features/store/hooks';
import { EmptyState } from '../../shared/ui/EmptyState';
import { LoadingState } from '../../shared/ui/LoadingState';
import { Text } from '../../shared/ui/Text';
import { MedicineReportCard } from './MedicineReportCard';

type ReportContentProps = {
  /** Undefined until the dose history of `dayCount` days is loaded. */
  report: Report | undefined;
  dayCount: number;
};

/** Loads the missing months while it is mounted. */
const HistoryLoader = ({ dayCount }: Pick<ReportContentProps, 'dayCount'>): ReactElement => {
  const { t } = useTranslation('report');
  const dispatch = useAppDispatch();
  const [hasFailed, setHasFailed] = useState(false);

  const loadHistory = useCallback(async () => {
    setHasFailed(false);
    setHasFailed(!(await dispatch(loadReportHistory(dayCount))).isOk);
  }, [dayCount, dispatch]);

  useEffect(() => {
    loadHistory();
  }, [loadHistory]);

  return hasFailed ? (
    <EmptyState
      icons={[CalendarDays, FileX, Pill]}
      title={t('failed.title')}
      message={t('failed.message')}
      action={{ label: t('failed.retry'), onPress: loadHistory }}
    />
  ) : (
    <LoadingState />
  );
};

export const ReportContent = ({ report, dayCount }: ReportContentProps): ReactElement => {
  const { t } = useTranslation('report');
  if (!report) {
    return <HistoryLoader dayCount={dayCount} />;
  }
  if (report.medicines.length === 0) {
    return (
      <EmptyState
        icons={[CalendarDays, FileText, Pill]}
        title={t('empty.title')}
        message={t('empty.message', { name: report.member.name })}
      />
    );
  }
  return (
    <>
      {report.medicines.map(entry => (
        <MedicineReportCard key={entry.medicine.id} report={entry} range={report.range} />
      ))}
      <Text variant="secondary" tone="secondary" isCentred>
        {t('source')}
      </Text>
    </>
  );
};
