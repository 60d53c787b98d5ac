import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SCREEN_GUTTER, SIZES, SPACING } from '../theme/tokens';
import { formatWeekday } from '../time/format';
import { DAYS_PER_WEEK, listWeekdays, type Weekday } from '../time/localDate';
import { Field } from './Field';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';
import { toggleItem } from './toggleItem';
import { useIsLargeText } from './useIsLargeText';

type WeekdayPickerProps = {
  label: string;
  value: readonly Weekday[];
  /** Receives the weekdays in ascending order, from Sunday. */
  onChange: (weekdays: Weekday[]) => void;
  weekStart: Weekday;
  error?: string;
};

/** Seven touch targets inside a card. */
const MIN_SINGLE_ROW_SCREEN_WIDTH =
  DAYS_PER_WEEK * SIZES.touchTarget + 2 * (SCREEN_GUTTER + SPACING.lg);

export const WeekdayPicker = ({
  label,
  value,
  onChange,
  weekStart,
  error,
}: WeekdayPickerProps): ReactElement => {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < MIN_SINGLE_ROW_SCREEN_WIDTH || isLargeText;
  return (
    <Field label={label} error={error}>
      <View role="group" aria-label={label} style={styles.group}>
        {listWeekdays(weekStart).map(weekday => {
          const isSelected = value.includes(weekday);
          return (
            <ScalePressable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday, 'weekday')}
              aria-checked={isSelected}
              onPress={() => onChange(toggleItem(value, weekday).sort())}
              style={[styles.target, isNarrow && styles.targetInTwoRows]}
            >
              <View style={[styles.day, isSelected && styles.selected]}>
                <Text variant="captionStrong" tone={isSelected ? 'onAccent' : 'secondary'}>
                  {formatWeekday(weekday, 'shortWeekday')}
                </Text>
              </View>
            </ScalePressable>
          );
        })}
      </View>
    </Field>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { padding: 2, width: '14.28%' },
  targetInTwoRows: { width: '25%' },
  day: {
    alignItems: 'center',
    backgroundColor: colours.inputBackground,
    borderRadius: RADIUS.cell,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    padding: SPACING.xs,
  },
  selected: { backgroundColor: colours.accent },
}));
