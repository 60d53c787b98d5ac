import { minutesInHour } from 'date-fns/constants';
import { type ReactElement, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { SPACING } from '../../shared/theme/tokens';
import type { LocalDate } from '../../shared/time/localDate';
import { joinDateAndTime, type LocalDateTime, toLocalTime } from '../../shared/time/localDateTime';
import { HOURS_PER_DAY } from './gridMetrics';

type EmptyHoursProps = {
  date: LocalDate;
  hourHeight: number;
  onPress: (start: LocalDateTime) => void;
};

/** Long enough that the start of a scroll or a swipe highlights nothing. */
const HIGHLIGHT_DELAY_MS = 120;

/**
 * One touch area behind a day's blocks, in place of 24 buttons. Screen readers skip it: the add
 * button is their way to a new event.
 */
export const EmptyHours = ({ date, hourHeight, onPress }: EmptyHoursProps): ReactElement => {
  const styles = useStyles();
  const pressedHour = useRef(0);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      unstable_pressDelay={HIGHLIGHT_DELAY_MS}
      onPressIn={({ nativeEvent }) => {
        pressedHour.current = Math.min(
          Math.floor(nativeEvent.locationY / hourHeight),
          HOURS_PER_DAY - 1,
        );
      }}
      onPress={() =>
        onPress(joinDateAndTime(date, toLocalTime(pressedHour.current * minutesInHour)))
      }
      style={StyleSheet.absoluteFill}
      testID={`calendar.hours.${date}`}
    >
      {({ pressed }) =>
        pressed && (
          <View
            style={[
              styles.highlight,
              { height: hourHeight, top: pressedHour.current * hourHeight },
            ]}
          />
        )
      }
    </Pressable>
  );
};

const useStyles = createThemedStyles(({ hues }) => ({
  highlight: { backgroundColor: hues.accent.tint, borderRadius: SPACING.sm, pointerEvents: 'none' },
}));
