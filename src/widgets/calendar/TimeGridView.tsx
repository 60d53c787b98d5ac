import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { selectEmptyReason } from '../../features/calendar/calendarSelectors';
import type { Period } from '../../features/calendar/periods';
import { loadDoseHistory } from '../../features/doses/loadDoseHistory';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { SCREEN_GUTTER, SPACING } from '../../shared/theme/tokens';
import { getMonth, type LocalDate } from '../../shared/time/localDate';
import type { LocalDateTime } from '../../shared/time/localDateTime';
import { FLOATING_BUTTON_CLEARANCE } from '../../shared/ui/FloatingAddButton';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { CalendarPanel } from './CalendarPanel';
import { DayHeaderPage } from './DayHeaderPage';
import { EmptyNotice } from './EmptyNotice';
import { useGridMetrics } from './gridMetrics';
import { GridPage } from './GridPage';
import { HourLines } from './HourLines';
import { PagerTrack } from './PagerTrack';
import { useGridScroll } from './useGridScroll';
import { usePager } from './usePager';
import { WeekHeaderPage } from './WeekHeaderPage';

type TimeGridViewProps = {
  /** A week or a day. */
  period: Period;
  /** A change scrolls back to the relevant hour. */
  scrollResetCount: number;
  onPeriodChange: (period: Period) => void;
  onDayPress: (date: LocalDate) => void;
  onAddEvent?: () => void;
  onHourPress?: (start: LocalDateTime) => void;
};

export const TimeGridView = ({
  period,
  scrollResetCount,
  onPeriodChange,
  onDayPress,
  onAddEvent,
  onHourPress,
}: TimeGridViewProps): ReactElement => {
  const isWeek = period.view === 'week';
  const { hourHeight, hourLabelWidth, daysWidth } = useGridMetrics(isWeek ? 'week' : 'day');
  const pager = usePager(period, daysWidth, onPeriodChange);
  const scrollProps = useGridScroll(period, hourHeight, scrollResetCount);
  const emptyReason = useAppSelector(state => selectEmptyReason(state, period.from, period.to));
  const besideHourLabels = { marginLeft: hourLabelWidth };

  const dispatch = useAppDispatch();
  const month = getMonth(period.from);
  // Restoring a backup unloads older months.
  const isMonthLoaded = useAppSelector(state => month in state.doseLogs.months);
  useEffect(() => {
    if (!isWeek && !isMonthLoaded) {
      dispatch(loadDoseHistory(month, month));
    }
  }, [dispatch, isMonthLoaded, isWeek, month]);

  return (
    <GestureDetector gesture={pager.gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.view} testID="calendar.pager">
        <CalendarPanel>
          <PagerTrack
            pager={pager}
            renderPage={({ from, to }) =>
              isWeek ? (
                <WeekHeaderPage from={from} to={to} onDayPress={onDayPress} />
              ) : (
                <DayHeaderPage date={from} />
              )
            }
            style={isWeek && besideHourLabels}
          />
        </CalendarPanel>
        <View style={styles.notices}>
          <ReminderBanner />
          {emptyReason && (
            <EmptyNotice reason={emptyReason} variant="banner" onAddEvent={onAddEvent} />
          )}
        </View>
        <ScrollView {...scrollProps} contentContainerStyle={styles.hours}>
          <View>
            <HourLines hourHeight={hourHeight} hourLabelWidth={hourLabelWidth} />
            <PagerTrack
              pager={pager}
              renderPage={({ from, to }) => (
                <GridPage from={from} to={to} onHourPress={onHourPress} />
              )}
              style={besideHourLabels}
            />
          </View>
        </ScrollView>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  view: { flex: 1 },
  notices: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.sm },
  hours: { paddingBottom: FLOATING_BUTTON_CLEARANCE, paddingTop: SPACING.lg },
});
