import type { ReactElement, ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

export type ScalePressableProps = Omit<
  PressableProps,
  'children' | 'disabled' | 'onPressIn' | 'onPressOut' | 'style'
> & {
  children?: ReactNode;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_TIMING = { duration: 100 };
const PRESSED_SCALE_REDUCTION = 0.03;
const PRESSED_OPACITY_REDUCTION = 0.25;
const DISABLED_OPACITY = 0.45;

/** The base of every control. Under Reduce Motion it dims without scaling. */
export const ScalePressable = ({
  isDisabled = false,
  style,
  ...pressableProps
}: ScalePressableProps): ReactElement => {
  const scaleReduction = useReducedMotion() ? 0 : PRESSED_SCALE_REDUCTION;
  const pressProgress = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: isDisabled ? DISABLED_OPACITY : 1 - pressProgress.get() * PRESSED_OPACITY_REDUCTION,
    transform: [{ scale: 1 - pressProgress.get() * scaleReduction }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={isDisabled}
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
      style={[style, feedbackStyle]}
      {...pressableProps}
    />
  );
};
