import { memo } from 'react';
import { Pressable, View } from 'react-native';

import type { DaySummary } from '../../features/calendar/daySummaries';
import { i18n } from '../../features/localisation/i18n';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { getHue, HUE_FILLS } from '../../shared/theme/memberColours';
import { RADIUS } from '../../shared/theme/tokens';
import { formatDate } from '../../shared/time/format';
import type { LocalDate } from '../../shared/time/localDate';
import { joinLabels } from '../../shared/ui/joinLabels';
import { Text } from '../../shared/ui/Text';
import { MAX_GRID_FONT_SCALE } from './gridMetrics';

type DayCellProps = {
  day: DaySummary;
  isToday: boolean;
  isOutsideMonth?: boolean;
  hasDots?: boolean;
  onPress: (date: LocalDate) => void;
};

export const DAY_CELL_HEIGHT = 44;
const MAX_DOT_COUNT = 5;
const DOT_SIZE = 6;

const describeEvents = ({ eventCount, members }: DaySummary): string | undefined =>
  eventCount === 0
    ? undefined
    : i18n.t('calendar:eventsFor', {
        events: i18n.t('calendar:eventCount', { count: eventCount }),
        names: joinLabels(...members.map(({ name }) => name)),
      });

/** Up to 126 cells are mounted, so a cell has no animated value and no store subscription. */
export const DayCell = memo(
  ({ day, isToday, isOutsideMonth = false, hasDots = false, onPress }: DayCellProps) => {
    const styles = useStyles();
    const numberTone = isOutsideMonth ? 'secondary' : 'primary';
    return (
      <Pressable
        role="button"
        aria-label={joinLabels(
          formatDate(day.date, 'full'),
          isToday ? i18n.t('calendar:today') : undefined,
          describeEvents(day),
        )}
        onPress={() => onPress(day.date)}
        style={({ pressed }) => [styles.cell, pressed && styles.pressedCell]}
      >
        <View
          style={[
            styles.content,
            hasDots ? styles.withDots : styles.withoutDots,
            isToday && styles.today,
          ]}
        >
          <Text
            variant={isOutsideMonth ? 'bodyLarge' : 'rowTitle'}
            tone={isToday ? 'onAccent' : numberTone}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          >
            {Number(day.date.slice(8))}
          </Text>
          {hasDots && day.members.length > 0 && (
            <View style={[styles.dots, isOutsideMonth && styles.fadedDots]}>
              {day.members.slice(0, MAX_DOT_COUNT).map(({ id, colour }) => (
                <View
                  key={id}
                  style={[
                    styles.dot,
                    isToday ? styles.todayDot : { backgroundColor: HUE_FILLS[getHue(colour)] },
                  ]}
                />
              ))}
            </View>
          )}
        </View>
      </Pressable>
    );
  },
);

const useStyles = createThemedStyles(({ colours }) => ({
  cell: {
    alignItems: 'center',
    borderRadius: RADIUS.cell,
    flex: 1,
    height: DAY_CELL_HEIGHT,
    justifyContent: 'center',
  },
  pressedCell: { backgroundColor: colours.inputBackground },
  content: { alignItems: 'center', borderRadius: RADIUS.cell },
  withDots: { height: DAY_CELL_HEIGHT, maxWidth: '100%', paddingTop: 7, width: 48 },
  withoutDots: { height: 38, justifyContent: 'center', maxWidth: '100%', width: 40 },
  today: { backgroundColor: colours.accent },
  dots: { bottom: 6, flexDirection: 'row', gap: 2, position: 'absolute' },
  todayDot: { backgroundColor: colours.onAccent },
  fadedDots: { opacity: 0.45 },
  dot: { borderRadius: RADIUS.pill, height: DOT_SIZE, width: DOT_SIZE },
}));
