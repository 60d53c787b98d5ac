import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { selectEmptyReason } from '../../features/calendar/calendarSelectors';
import { useAppSelector } from '../../features/store/hooks';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { SCREEN_GUTTER, SPACING } from '../../shared/theme/tokens';
import { FLOATING_BUTTON_CLEARANCE } from '../../shared/ui/FloatingAddButton';
import { SCREEN_CONTENT_STYLE } from '../../shared/ui/ScreenBody';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { CalendarPanel } from './CalendarPanel';
import { EmptyNotice } from './EmptyNotice';
import { MonthGrid, type MonthGridProps } from './MonthGrid';
import { TodayAgenda } from './TodayAgenda';
import { useIsHeaderCompact } from './useIsHeaderCompact';

type MonthViewProps = MonthGridProps & { onAddEvent?: () => void };

export const MonthView = ({ onAddEvent, ...gridProps }: MonthViewProps): ReactElement => {
  const styles = useStyles();
  // Below the month, the banner would be out of view or under the add button.
  const isBannerFirst = useIsHeaderCompact();
  const { from, to } = gridProps.period;
  const emptyReason = useAppSelector(state => selectEmptyReason(state, from, to));
  return (
    <ScrollView>
      <View style={styles.overscrollSurface} />
      <CalendarPanel>
        {isBannerFirst && (
          <View style={styles.banner}>
            <ReminderBanner />
          </View>
        )}
        <MonthGrid {...gridProps} />
      </CalendarPanel>
      <View style={[SCREEN_CONTENT_STYLE, styles.cards]}>
        {!isBannerFirst && <ReminderBanner />}
        <TodayAgenda isHiddenWhenEmpty={emptyReason !== null} />
        {emptyReason && <EmptyNotice reason={emptyReason} variant="card" onAddEvent={onAddEvent} />}
      </View>
    </ScrollView>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  // Keeps the panel joined to the header while iOS bounces the content down.
  overscrollSurface: {
    backgroundColor: colours.surface,
    bottom: '100%',
    height: '100%',
    position: 'absolute',
    width: '100%',
  },
  banner: { paddingHorizontal: SCREEN_GUTTER },
  cards: { paddingBottom: FLOATING_BUTTON_CLEARANCE, paddingTop: SPACING.md },
}));
