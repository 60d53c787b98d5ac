import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';

type ProgressRingProps = {
  /** From 0 to 1. */
  progress: number;
  size?: number;
  isOnGradient?: boolean;
  /** Centred inside the ring. */
  children?: ReactNode;
};

const STROKE_WIDTH = 5;

/** Hidden from screen readers: the text beside it states the progress. */
export const ProgressRing = ({
  progress,
  size = 52,
  isOnGradient = false,
  children,
}: ProgressRingProps): ReactElement => {
  const { colours } = useTheme();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <View aria-hidden style={[styles.container, { height: size, width: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={isOnGradient ? colours.gradientHighlight : colours.border} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={isOnGradient ? colours.onGradient : colours.accent}
              strokeDasharray={[circumference * progress, circumference]}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
