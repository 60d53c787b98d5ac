import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import {
  type DayCounts,
  getAdherencePercent,
  splitIntoWeeks,
  sumCounts,
} from '../../features/doses/adherence';
import { useWeekStart } from '../../features/settings/useWeekStart';
import { SPACING } from '../../shared/theme/tokens';
import { useTheme } from '../../shared/theme/useTheme';
import { formatDate } from '../../shared/time/format';
import { type DateRange, DAYS_PER_WEEK, listDates } from '../../shared/time/localDate';
import { Text } from '../../shared/ui/Text';

type AdherenceChartProps = { days: DayCounts[]; range: DateRange };

const BAR_HEIGHT = 84;
const BAR_TO_COLUMN_RATIO = 0.5;
/** A period without doses is a short bar, so that it differs from one with every dose missed. */
const NO_DOSES_BAR_PERCENT = 5;
const MAX_LABEL_COUNT = 7;
const MAX_LABEL_FONT_SCALE = 1.2;

/** The share of doses taken: a bar for each week of `range`, or for each day of a single week. */
export const AdherenceChart = ({ days, range }: AdherenceChartProps): ReactElement => {
  const { t } = useTranslation('doses');
  const { colours, heatmapLevels } = useTheme();
  const weekStart = useWeekStart();
  const [width, setWidth] = useState(0);

  const dates = listDates(range);
  const isDaily = dates.length <= DAYS_PER_WEEK;
  const periods = isDaily
    ? dates.map(date => ({ from: date, to: date }))
    : splitIntoWeeks(range, weekStart);
  const bars = periods.map(period => ({
    label: formatDate(period.from, isDaily ? 'shortWeekday' : 'dayAndShortMonth'),
    percent: getAdherencePercent(sumCounts(days, period)),
  }));
  const descriptions = bars.map(({ label, percent }) =>
    t(isDaily ? 'chart.day' : 'chart.week', {
      label,
      value: percent === null ? t('chart.noDoses') : t('percent', { percent }),
    }),
  );

  const columnWidth = width / bars.length;
  const barWidth = columnWidth * BAR_TO_COLUMN_RATIO;
  const hasRoomForLabels = bars.length <= MAX_LABEL_COUNT;
  const renderLabels = (labels: string[], tone: 'primary' | 'secondary'): ReactElement => (
    <View style={styles.labels}>
      {labels.map((label, index) => (
        <Text
          key={index}
          variant="small"
          tone={tone}
          isCentred
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={hasRoomForLabels && styles.column}
        >
          {label}
        </Text>
      ))}
    </View>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('chart.label', { bars: descriptions.join('; ') })}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {hasRoomForLabels &&
        renderLabels(
          bars.map(({ percent }) => (percent === null ? t('noValue') : t('percent', { percent }))),
          'primary',
        )}
      <View style={[styles.plot, { marginLeft: (columnWidth - barWidth) / 2 }]}>
        {width > 0 && (
          <BarChart
            stackData={bars.map(({ percent }) => ({
              stacks: [
                { value: percent ?? 0, color: heatmapLevels[4] },
                {
                  value: percent === null ? NO_DOSES_BAR_PERCENT : 100 - percent,
                  color: colours.border,
                },
              ],
            }))}
            maxValue={100}
            height={BAR_HEIGHT}
            width={width}
            barWidth={barWidth}
            spacing={columnWidth - barWidth}
            initialSpacing={0}
            endSpacing={0}
            stackBorderRadius={Math.min(SPACING.md, barWidth / 3)}
            yAxisLabelWidth={0}
            yAxisExtraHeight={0}
            xAxisLabelsHeight={0}
            hideAxesAndRules
            hideYAxisText
            xAxisThickness={0}
            yAxisThickness={0}
            disablePress
            disableScroll
          />
        )}
      </View>
      {renderLabels(
        hasRoomForLabels
          ? bars.map(({ label }) => label)
          : [range.from, range.to].map(date => formatDate(date, 'dayAndShortMonth')),
        'secondary',
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: 6 },
  plot: { height: BAR_HEIGHT, overflow: 'hidden', pointerEvents: 'none' },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  column: { flex: 1 },
});
