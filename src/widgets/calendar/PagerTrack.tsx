import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { getPeriodIndex, type Period, shiftPeriod } from '../../features/calendar/periods';
import type { Pager } from './usePager';

type PagerTrackProps = {
  pager: Pager;
  /** Should return a memoised page with primitive props, so that a turn renders one new page. */
  renderPage: (period: Period) => ReactNode;
  style?: StyleProp<ViewStyle>;
};

type PageProps = { pager: Pager; offset: number; children: ReactNode };

const Page = ({ pager: { period, position }, offset, children }: PageProps) => {
  const isMotionReduced = useReducedMotion();
  const currentIndex = getPeriodIndex(period);
  const isCurrent = offset === 0;
  const animatedStyle = useAnimatedStyle(() => {
    const progress = isMotionReduced ? 0 : clamp(position.get() - currentIndex, -1, 1);
    const distance = offset - progress;
    return {
      display: isCurrent || Math.abs(distance) < 1 ? 'flex' : 'none',
      transform: [{ translateX: `${distance * 100}%` }],
    };
  });
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[animatedStyle, isCurrent ? styles.currentPage : styles.adjacentPage]}
    >
      {children}
    </Animated.View>
  );
};

/** The current page, which sets the height, between its neighbours. Tracks can share a pager. */
export const PagerTrack = ({ pager, renderPage, style }: PagerTrackProps): ReactElement => (
  <View style={[styles.track, style]}>
    {[-1, 0, 1].map(offset => {
      const period = shiftPeriod(pager.period, offset);
      return (
        <Page key={period.from} pager={pager} offset={offset}>
          {renderPage(period)}
        </Page>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: { overflow: 'hidden' },
  currentPage: { display: 'flex' },
  adjacentPage: { left: 0, position: 'absolute', right: 0, top: 0 },
});
