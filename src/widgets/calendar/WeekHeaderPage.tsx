import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { AllDayBar } from '../../features/calendar/allDayLayout';
import { selectAllDayLayout, selectDaySummaries } from '../../features/calendar/calendarSelectors';
import { countLanes } from '../../features/calendar/lanes';
import { selectToday } from '../../features/clock/clockSlice';
import { getOccurrenceId } from '../../features/events/occurrences';
import { useAppSelector } from '../../features/store/hooks';
import { SPACING } from '../../shared/theme/tokens';
import { formatDate } from '../../shared/time/format';
import { type DateRange, DAYS_PER_WEEK, type LocalDate } from '../../shared/time/localDate';
import { Text } from '../../shared/ui/Text';
import { useEventMembers } from '../events/useEventMembers';
import { DayCell } from './DayCell';
import { EventSurface, EventTitle } from './EventSurface';
import { GRID_END_PADDING, MAX_GRID_FONT_SCALE } from './gridMetrics';
import { WeekdayLabels } from './WeekdayLabels';

type WeekHeaderPageProps = DateRange & { onDayPress: (date: LocalDate) => void };

const LANE_HEIGHT = 26;

const toPercent = (dayCount: number) => `${(100 * dayCount) / DAYS_PER_WEEK}%` as const;

/** A square end shows that the event goes on beyond the week. */
const Bar = ({ occurrence, start, end, lane, startsEarlier, endsLater }: AllDayBar) => {
  const { hue } = useEventMembers(occurrence.memberIds);
  const frame = { left: toPercent(start), top: lane * LANE_HEIGHT, width: toPercent(end - start) };
  return (
    <View style={[styles.barFrame, frame]}>
      <EventSurface
        occurrence={occurrence}
        style={[styles.bar, startsEarlier && styles.openStart, endsLater && styles.openEnd]}
      >
        <EventTitle
          status={occurrence.status}
          variant="small"
          tone={hue}
          ellipsizeMode="clip"
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {occurrence.title}
        </EventTitle>
      </EventSurface>
    </View>
  );
};

/** The dates of a week, over its all-day and multi-day events. */
export const WeekHeaderPage = memo(({ from, to, onDayPress }: WeekHeaderPageProps) => {
  const { t } = useTranslation('calendar');
  const today = useAppSelector(selectToday);
  const days = useAppSelector(state => selectDaySummaries(state, from, to));
  const { bars, hiddenCounts } = useAppSelector(state => selectAllDayLayout(state, from, to));

  const renderHiddenCount = (date: LocalDate, count = 0) =>
    count === 0 ? (
      <View key={date} style={styles.hiddenCount} />
    ) : (
      <Pressable
        key={date}
        role="button"
        aria-label={t('hiddenEvents', { count, date: formatDate(date, 'short') })}
        onPress={() => onDayPress(date)}
        style={styles.hiddenCount}
      >
        <Text variant="captionStrong" tone="accent" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
          {t('hiddenCount', { count })}
        </Text>
      </Pressable>
    );

  return (
    <View style={styles.page}>
      <WeekdayLabels />
      <View style={styles.row}>
        {days.map(day => (
          <DayCell key={day.date} day={day} isToday={day.date === today} onPress={onDayPress} />
        ))}
      </View>
      <View style={{ height: countLanes(bars) * LANE_HEIGHT }}>
        {bars.map(bar => (
          <Bar key={getOccurrenceId(bar.occurrence)} {...bar} />
        ))}
      </View>
      {hiddenCounts.some(count => count > 0) && (
        <View style={styles.row}>
          {days.map(({ date }, index) => renderHiddenCount(date, hiddenCounts[index]))}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  page: { paddingRight: GRID_END_PADDING },
  row: { flexDirection: 'row' },
  barFrame: { height: LANE_HEIGHT, paddingBottom: 2, paddingRight: 2, position: 'absolute' },
  bar: { borderRadius: SPACING.sm, flex: 1, justifyContent: 'center', paddingLeft: 5 },
  openStart: { borderBottomLeftRadius: 0, borderTopLeftRadius: 0 },
  openEnd: { borderBottomRightRadius: 0, borderTopRightRadius: 0 },
  hiddenCount: { alignItems: 'center', flex: 1, height: LANE_HEIGHT, justifyContent: 'center' },
});
