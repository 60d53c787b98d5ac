import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { selectDaySummaries } from '../../features/calendar/calendarSelectors';
import { extendToWeeks, includesDate, type Period } from '../../features/calendar/periods';
import { selectToday } from '../../features/clock/clockSlice';
import { useWeekStart } from '../../features/settings/useWeekStart';
import { useAppSelector } from '../../features/store/hooks';
import { ANIMATION_DURATION_MS } from '../../shared/theme/tokens';
import {
  countDaysBetween,
  type DateRange,
  DAYS_PER_WEEK,
  type LocalDate,
} from '../../shared/time/localDate';
import { DAY_CELL_HEIGHT, DayCell } from './DayCell';
import { PagerTrack } from './PagerTrack';
import { usePager } from './usePager';
import { WeekdayLabels } from './WeekdayLabels';

type MonthPageProps = DateRange & { onDayPress: (date: LocalDate) => void };

export type MonthGridProps = {
  period: Period;
  onPeriodChange: (period: Period) => void;
  onDayPress: (date: LocalDate) => void;
};

/** Leaves each cell 44 wide on a screen of 320. */
const SIDE_PADDING = 6;

const countWeeks = ({ from, to }: DateRange): number =>
  (countDaysBetween(from, to) + 1) / DAYS_PER_WEEK;

const MonthPage = memo(({ onDayPress, ...month }: MonthPageProps) => {
  const today = useAppSelector(selectToday);
  const range = extendToWeeks(month, useWeekStart());
  const days = useAppSelector(state => selectDaySummaries(state, range.from, range.to));
  return Array.from({ length: countWeeks(range) }, (_, weekIndex) => (
    <View key={weekIndex} style={styles.week}>
      {days.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK).map(day => (
        <DayCell
          key={day.date}
          day={day}
          isToday={day.date === today}
          isOutsideMonth={!includesDate(month, day.date)}
          hasDots
          onPress={onDayPress}
        />
      ))}
    </View>
  ));
});

export const MonthGrid = memo(({ period, onPeriodChange, onDayPress }: MonthGridProps) => {
  const pager = usePager(period, useWindowDimensions().width - 2 * SIDE_PADDING, onPeriodChange);
  const height = countWeeks(extendToWeeks(period, useWeekStart())) * DAY_CELL_HEIGHT;
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(height, { duration: ANIMATION_DURATION_MS }),
  }));
  return (
    <GestureDetector gesture={pager.gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.grid} testID="calendar.pager">
        <WeekdayLabels />
        <Animated.View style={[styles.viewport, heightStyle]}>
          <PagerTrack
            pager={pager}
            renderPage={({ from, to }) => <MonthPage from={from} to={to} onDayPress={onDayPress} />}
            style={styles.track}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SIDE_PADDING },
  viewport: { overflow: 'hidden' },
  track: { flexGrow: 1 },
  week: { flexDirection: 'row' },
});
