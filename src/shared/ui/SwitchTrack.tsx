import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../theme/createThemedStyles';
import { ANIMATION_DURATION_MS, RADIUS } from '../theme/tokens';

type SwitchTrackProps = { isOn: boolean };

const TRACK_WIDTH = 48;
const THUMB_SIZE = 24;
const TRACK_PADDING = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** The drawing of a switch. The control around it handles presses and carries the role. */
export const SwitchTrack = ({ isOn }: SwitchTrackProps): ReactElement => {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
};

const useStyles = createThemedStyles(({ colours, shadows }) => ({
  track: {
    backgroundColor: colours.border,
    borderRadius: RADIUS.pill,
    padding: TRACK_PADDING,
    width: TRACK_WIDTH,
  },
  trackOn: { backgroundColor: colours.accent },
  thumb: {
    backgroundColor: colours.switchThumb,
    borderRadius: RADIUS.pill,
    boxShadow: shadows.raised,
    height: THUMB_SIZE,
    width: THUMB_SIZE,
  },
}));
