import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWeekStart } from '../../features/settings/useWeekStart';
import { SPACING } from '../../shared/theme/tokens';
import { formatWeekday } from '../../shared/time/format';
import { listWeekdays } from '../../shared/time/localDate';
import { Text } from '../../shared/ui/Text';
import { MAX_GRID_FONT_SCALE } from './gridMetrics';

/** Hidden from screen readers: each day names its weekday. */
export const WeekdayLabels = memo(() => (
  <View aria-hidden style={styles.row}>
    {listWeekdays(useWeekStart()).map(weekday => (
      <Text
        key={weekday}
        variant="caption"
        tone="secondary"
        isCentred
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={styles.label}
      >
        {formatWeekday(weekday, 'shortWeekday')}
      </Text>
    ))}
  </View>
));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: SPACING.xs },
  label: { flex: 1 },
});
