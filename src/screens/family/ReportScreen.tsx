import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { selectToday } from '../../features/clock/clockSlice';
import { getTrailingRange } from '../../features/doses/adherence';
import { selectMember } from '../../features/members/memberSelectors';
import type { RootScreenProps } from '../../features/navigation/routes';
import { REPORT_DAY_COUNTS } from '../../features/report/buildReport';
import { selectReport } from '../../features/report/reportSelectors';
import { formatReportRange } from '../../features/report/reportText';
import { shareReport } from '../../features/report/reportThunks';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { SPACING } from '../../shared/theme/tokens';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { FormScreen } from '../../shared/ui/FormScreen';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { MemberRow } from '../../widgets/members/MemberRow';
import { MissingMember } from '../../widgets/members/MissingMember';
import { ReportContent } from '../../widgets/report/ReportContent';

const DEFAULT_DAY_COUNT = 30;

export const ReportScreen = ({ route }: RootScreenProps<'Report'>): ReactElement => {
  const { memberId } = route.params;
  const { t } = useTranslation('report');
  const dispatch = useAppDispatch();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const [isSharing, setIsSharing] = useState(false);
  const today = useAppSelector(selectToday);
  const member = useAppSelector(state => selectMember(state, memberId));
  const report = useAppSelector(state => selectReport(state, memberId, dayCount));

  if (!member) {
    return <MissingMember />;
  }

  const openShareSheet = async (): Promise<void> => {
    setIsSharing(true);
    await dispatch(shareReport(memberId, dayCount));
    setIsSharing(false);
  };

  return (
    <FormScreen
      title={t('title')}
      footer={
        <Button
          icon={Share}
          label={t('share')}
          isDisabled={!report?.medicines.length}
          isLoading={isSharing}
          onPress={openShareSheet}
        />
      }
    >
      <Card variant="rows" style={styles.selection}>
        <MemberRow
          member={member}
          description={formatReportRange(getTrailingRange(today, dayCount))}
        />
        <SegmentedControl
          label={t('period')}
          options={REPORT_DAY_COUNTS.map(count => ({
            value: count,
            label: t('dayCount', { count }),
          }))}
          value={dayCount}
          onChange={setDayCount}
        />
      </Card>
      <ReportContent report={report} dayCount={dayCount} />
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  selection: { paddingBottom: SPACING.lg },
});
