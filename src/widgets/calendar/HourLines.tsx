import { minutesInHour } from 'date-fns/constants';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { SPACING } from '../../shared/theme/tokens';
import { toLocalTime } from '../../shared/time/localDateTime';
import { useFormatTime } from '../../shared/time/useFormatTime';
import { Text } from '../../shared/ui/Text';
import { type GridMetrics, HOURS_PER_DAY, MAX_GRID_FONT_SCALE } from './gridMetrics';

type HourLinesProps = Pick<GridMetrics, 'hourHeight' | 'hourLabelWidth'>;

/** Shortens "9:00 am" to "9 am", and leaves "09:00". */
const shortenHourLabel = (time: string): string => time.replace(/:00(?=\s)/, '');

/** The labelled lines behind the pages. Hidden from screen readers: each block names its time. */
export const HourLines = memo(({ hourHeight, hourLabelWidth }: HourLinesProps) => {
  const styles = useStyles();
  const formatTime = useFormatTime();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { top: -hourHeight / 2 }]}>
      {Array.from({ length: HOURS_PER_DAY }, (_, hour) => (
        <View key={hour} style={[styles.row, { height: hourHeight }]}>
          <Text
            variant="small"
            tone="secondary"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={[styles.label, { width: hourLabelWidth }]}
          >
            {shortenHourLabel(formatTime(toLocalTime(hour * minutesInHour)))}
          </Text>
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colours }) => ({
  row: { alignItems: 'center', flexDirection: 'row' },
  label: { fontVariant: ['tabular-nums'], paddingRight: SPACING.sm, textAlign: 'right' },
  line: { backgroundColor: colours.border, flex: 1, height: 1 },
}));
