import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getAdherencePercent } from '../../features/doses/adherence';
import { describeSchedule, formatMedicineName } from '../../features/medicines/describeMedicine';
import type { MedicineReport } from '../../features/report/buildReport';
import {
  describeOtherAmounts,
  hasAsNeededSection,
  hasScheduledSection,
} from '../../features/report/reportText';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { RADIUS, SPACING } from '../../shared/theme/tokens';
import type { Tone } from '../../shared/theme/tones';
import type { DateRange } from '../../shared/time/localDate';
import { useFormatTime } from '../../shared/time/useFormatTime';
import { Badge } from '../../shared/ui/Badge';
import { Card } from '../../shared/ui/Card';
import { joinLabels } from '../../shared/ui/joinLabels';
import { Text } from '../../shared/ui/Text';
import { useIsLargeText } from '../../shared/ui/useIsLargeText';
import { AdherenceChart } from '../doses/AdherenceChart';
import { getStatusBadge } from '../medicines/medicineBadges';
import { MedicineTile } from '../medicines/MedicineTile';
import { AsNeededDoseList } from './AsNeededDoseList';

type MedicineReportCardProps = { report: MedicineReport; range: DateRange };

type FigureProps = { label: string; value: string; tone?: Tone };

const Figure = ({ label, value, tone }: FigureProps): ReactElement => {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={joinLabels(label, value)}
      style={[styles.figure, useIsLargeText() && styles.wideFigure]}
    >
      <Text variant="heading" tone={tone}>
        {value}
      </Text>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
    </View>
  );
};

const ScheduledDoses = ({ report, range }: MedicineReportCardProps): ReactElement => {
  const { t } = useTranslation(['report', 'doses']);
  const styles = useStyles();
  const { taken, skipped, missed } = report.counts;
  const percent = getAdherencePercent(report.counts);
  if (percent === null) {
    return <Text tone="secondary">{t('noDoses')}</Text>;
  }
  return (
    <>
      <View style={styles.figures}>
        <Figure label={t('doses:states.taken')} value={String(taken)} tone="success" />
        <Figure label={t('doses:states.skipped')} value={String(skipped)} />
        <Figure
          label={t('doses:states.missed')}
          value={String(missed)}
          tone={missed > 0 ? 'danger' : undefined}
        />
        <Figure label={t('overall')} value={t('doses:percent', { percent })} tone="accent" />
      </View>
      <AdherenceChart days={report.days} range={range} />
      {describeOtherAmounts(report).map(line => (
        <Text key={line} variant="secondary" tone="secondary">
          {line}
        </Text>
      ))}
    </>
  );
};

export const MedicineReportCard = ({ report, range }: MedicineReportCardProps): ReactElement => {
  const styles = useStyles();
  const formatTime = useFormatTime();
  const isLargeText = useIsLargeText();
  const { medicine, phase, asNeededDoses } = report;
  return (
    <Card>
      <View style={styles.heading}>
        {!isLargeText && <MedicineTile medicine={medicine} />}
        <View style={styles.texts}>
          <Text variant="rowTitle" isHeader>
            {formatMedicineName(medicine)}
          </Text>
          <Text variant="secondary" tone="secondary">
            {describeSchedule(medicine, formatTime)}
          </Text>
          {phase !== 'active' && <Badge {...getStatusBadge(medicine, range.to)} />}
        </View>
      </View>
      {hasScheduledSection(report) && <ScheduledDoses report={report} range={range} />}
      {hasAsNeededSection(report) && <AsNeededDoseList doses={asNeededDoses} />}
    </Card>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  heading: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  figures: {
    backgroundColor: colours.background,
    borderRadius: RADIUS.tile,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: SPACING.xs,
  },
  figure: { alignItems: 'center', paddingVertical: 6, width: '25%' },
  wideFigure: { width: '50%' },
}));
