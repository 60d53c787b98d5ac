import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../theme/tokens';
import { formatWeekday } from '../time/format';
import { listWeekdays, type Weekday } from '../time/localDate';
import { Field } from './Field';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';
import { toggleItem } from './toggleItem';

type WeekdayPickerProps = {
  label: string;
  value: readonly Weekday[];
  /** Receives the weekdays in ascending order, from Sunday. */
  onChange: (weekdays: Weekday[]) => void;
  weekStart: Weekday;
  error?: string;
};

export const WeekdayPicker = ({
  label,
  value,
  onChange,
  weekStart,
  error,
}: WeekdayPickerProps): ReactElement => {
  const styles = useStyles();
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
              style={styles.target}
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
  target: { flexGrow: 1, minWidth: SIZES.touchTarget, padding: 2 },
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
