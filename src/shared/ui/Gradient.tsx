import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { GradientColours } from '../theme/themes';
import { useTheme } from '../theme/useTheme';

const DIRECTIONS = {
  horizontal: { x1: '0', y1: '0', x2: '1', y2: '0' },
  descending: { x1: '0', y1: '0', x2: '1', y2: '1' },
  ascending: { x1: '0', y1: '1', x2: '1', y2: '0' },
};

type GradientProps = {
  /** Defaults to the primary gradient. */
  colours?: GradientColours;
  direction?: keyof typeof DIRECTIONS;
  borderRadius?: number;
};

/** Fills its parent. Render it as the first child, so that the other children lie above it. */
export const Gradient = ({
  colours,
  direction = 'descending',
  borderRadius,
}: GradientProps): ReactElement => {
  const { primaryGradient } = useTheme();
  const [startColour, endColour] = colours ?? primaryGradient;
  // A shared id could resolve to the definition on a hidden screen, which paints nothing.
  const gradientId = useId();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container, { borderRadius }]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} {...DIRECTIONS[direction]}>
            <Stop offset="0" stopColor={startColour} />
            <Stop offset="1" stopColor={endColour} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
});
