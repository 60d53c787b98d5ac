import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectToday } from '../../features/clock/clockSlice';
import { selectCanManageFamily } from '../../features/members/memberSelectors';
import { useAppSelector } from '../../features/store/hooks';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { joinDateAndTime, type LocalDateTime } from '../../shared/time/localDateTime';
import { FloatingAddButton } from '../../shared/ui/FloatingAddButton';
import { Screen } from '../../shared/ui/Screen';
import { TabHeader } from '../../shared/ui/TabHeader';
import { FilterChips } from '../../widgets/calendar/FilterChips';
import { MonthView } from '../../widgets/calendar/MonthView';
import { PeriodTitle } from '../../widgets/calendar/PeriodTitle';
import { TimeGridView } from '../../widgets/calendar/TimeGridView';
import { useCalendarPeriod } from '../../widgets/calendar/useCalendarPeriod';
import { ViewControls } from '../../widgets/calendar/ViewControls';
import { MemberSwitcher } from '../../widgets/members/MemberSwitcher';

/** For a new event on another day. For today, the editor chooses a time that is still ahead. */
const DEFAULT_START_TIME = '09:00';

/** One element for every render, so that a page turn skips the switcher and its overlays. */
const MEMBER_SWITCHER = <MemberSwitcher />;

export const CalendarScreen = (): ReactElement => {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const canAddEvents = useAppSelector(selectCanManageFamily);
  const { period, focusedDate, showView, showPeriod, showDate, showDay } = useCalendarPeriod();
  const [todayPressCount, setTodayPressCount] = useState(0);

  const showToday = useCallback(() => {
    showDate(today);
    setTodayPressCount(count => count + 1);
  }, [showDate, today]);

  const addEventAt = useCallback(
    (start?: LocalDateTime) => navigation.navigate('EventEditor', { mode: 'create', start }),
    [navigation],
  );
  const addEvent = (): void =>
    addEventAt(
      focusedDate === today ? undefined : joinDateAndTime(focusedDate, DEFAULT_START_TIME),
    );

  const viewProps = {
    period,
    onPeriodChange: showPeriod,
    onDayPress: showDay,
    onAddEvent: canAddEvents ? addEvent : undefined,
  };

  return (
    <Screen>
      <View style={styles.header}>
        <TabHeader
          title={
            <PeriodTitle period={period} onPeriodChange={showPeriod} onDateChange={showDate} />
          }
          right={MEMBER_SWITCHER}
        />
        <ViewControls view={period.view} onViewChange={showView} onTodayPress={showToday} />
        <FilterChips />
      </View>
      {period.view === 'month' ? (
        <MonthView {...viewProps} />
      ) : (
        <TimeGridView
          key={period.view}
          {...viewProps}
          scrollResetCount={todayPressCount}
          onHourPress={canAddEvents ? addEventAt : undefined}
        />
      )}
      {canAddEvents && <FloatingAddButton label={t('addEvent')} onPress={addEvent} />}
    </Screen>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  header: { backgroundColor: colours.surface },
}));
