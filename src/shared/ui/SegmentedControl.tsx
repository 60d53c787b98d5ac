import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../theme/createThemedStyles';
import { ANIMATION_DURATION_MS, RADIUS, SIZES, SPACING } from '../theme/tokens';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const THUMB_INSET = 3;

/** The largest scale at which the labels fit side by side on the narrowest phone. */
const MAX_FONT_SCALES_BY_OPTION_COUNT: Record<number, number> = { 2: 1.75, 3: 1.4, 4: 1.15 };

export const SegmentedControl = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled,
  style,
}: SegmentedControlProps<Value>): ReactElement => {
  const styles = useStyles();
  const selectedIndex = options.findIndex(option => option.value === value);
  const segmentPercent = 100 / options.length;
  const thumbStyle = useAnimatedStyle(() => ({
    left: withTiming(`${selectedIndex * segmentPercent}%` as const, {
      duration: ANIMATION_DURATION_MS,
    }),
  }));

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {selectedIndex >= 0 && (
        <Animated.View style={[styles.thumbFrame, { width: `${segmentPercent}%` }, thumbStyle]}>
          <View style={styles.thumb} />
        </Animated.View>
      )}
      {options.map(option => (
        <ScalePressable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          isDisabled={isDisabled}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <Text
            variant="label"
            tone={option.value === value ? 'primary' : 'secondary'}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FONT_SCALES_BY_OPTION_COUNT[options.length] ?? 1}
            numberOfLines={1}
          >
            {option.label}
          </Text>
        </ScalePressable>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  track: { backgroundColor: colours.border, borderRadius: RADIUS.pill, flexDirection: 'row' },
  thumbFrame: { bottom: 0, padding: THUMB_INSET, position: 'absolute', top: 0 },
  thumb: { backgroundColor: colours.surface, borderRadius: RADIUS.pill, flex: 1 },
  segment: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.sm,
  },
}));
