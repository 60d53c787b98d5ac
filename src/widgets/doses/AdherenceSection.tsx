import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ADHERENCE_DAY_COUNT,
  getAdherencePercent,
  getStreaks,
  getTrailingRange,
  sumCounts,
} from '../../features/doses/adherence';
import { describeCounts } from '../../features/doses/describeCounts';
import type { DoseHistory } from '../../features/doses/useDoseHistory';
import type { LocalDate } from '../../shared/time/localDate';
import { Card } from '../../shared/ui/Card';
import { Text } from '../../shared/ui/Text';
import { AdherenceChart } from './AdherenceChart';
import { AdherenceStats } from './AdherenceStats';
import { HeatmapCard } from './HeatmapCard';

type AdherenceSectionProps = DoseHistory & {
  heatmapFrom: LocalDate;
  today: LocalDate;
};

/** Streaks, the heatmap and the weekly chart. Each appears only once its history is loaded. */
export const AdherenceSection = memo(
  ({
    months,
    hasRecentMonths,
    status,
    heatmapFrom,
    today,
  }: AdherenceSectionProps): ReactElement => {
    const { t } = useTranslation('doses');
    const days = months.flatMap(month => month.days);
    const range = getTrailingRange(today, ADHERENCE_DAY_COUNT);
    const recentDays = days.filter(({ date }) => date >= heatmapFrom);
    const counts = sumCounts(recentDays, range);
    const percent = hasRecentMonths ? getAdherencePercent(counts) : undefined;
    return (
      <>
        <AdherenceStats
          streaks={status === 'complete' ? getStreaks(days, today) : undefined}
          percent={percent}
          isLoading={status === 'loading'}
        />
        {hasRecentMonths && (
          <HeatmapCard days={recentDays} range={{ from: heatmapFrom, to: today }} />
        )}
        {typeof percent === 'number' && (
          <Card>
            <View>
              <Text variant="rowTitle" isHeader>
                {t('chart.title')}
              </Text>
              <Text variant="secondary" tone="secondary">
                {t('chart.summary', {
                  counts: describeCounts(counts, ['taken', 'skipped', 'missed']),
                })}
              </Text>
            </View>
            <AdherenceChart days={recentDays} range={range} />
          </Card>
        )}
      </>
    );
  },
);
