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

type AdherenceSectionProps = Pick<DoseHistory, 'days' | 'hasRecentDays' | 'status'> & {
  heatmapFrom: LocalDate;
  today: LocalDate;
};

/** Streaks, the heatmap and the weekly chart. Each appears only once its history is loaded. */
export const AdherenceSection = memo(
  ({ days, hasRecentDays, status, heatmapFrom, today }: AdherenceSectionProps): ReactElement => {
    const { t } = useTranslation('doses');
    const range = getTrailingRange(today, ADHERENCE_DAY_COUNT);
    const counts = sumCounts(days, range);
    const percent = hasRecentDays ? getAdherencePercent(counts) : undefined;
    return (
      <>
        <AdherenceStats
          streaks={status === 'complete' ? getStreaks(days, today) : undefined}
          percent={percent}
          isLoading={status === 'loading'}
        />
        {hasRecentDays && <HeatmapCard days={days} range={{ from: heatmapFrom, to: today }} />}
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
            <AdherenceChart days={days} range={range} />
          </Card>
        )}
      </>
    );
  },
);
