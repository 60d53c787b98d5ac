import { useCallback, useLayoutEffect, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getPeriodIndex, type Period, shiftPeriod } from '../../features/calendar/periods';

export type Pager = {
  period: Period;
  /** The index of the period on screen. It has a fraction while the pages move. */
  position: SharedValue<number>;
  gesture: PanGesture;
};

const SWIPE_SLOP = 12;
const SETTLE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
/** A flick counts as the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.15;
/** The fraction of its width by which a page must move to turn. */
const TURN_THRESHOLD = 0.25;

/**
 * Turns horizontal swipes into changes of period. Every period has a fixed index, so a page turn
 * never has to recentre the pages, which would show the wrong one for a frame.
 */
export const usePager = (
  period: Period,
  pageWidth: number,
  onPeriodChange: (period: Period) => void,
): Pager => {
  const index = getPeriodIndex(period);
  const isMotionReduced = useReducedMotion();
  const position = useSharedValue(index);
  const targetIndex = useSharedValue(index);
  const dragOrigin = useSharedValue(index);

  // A period that was chosen without a swipe slides in from its side.
  useLayoutEffect(() => {
    if (targetIndex.get() !== index) {
      targetIndex.set(index);
      position.set(clamp(position.get(), index - 1, index + 1));
      position.set(withTiming(index, SETTLE_TIMING));
    }
  }, [index, position, targetIndex]);

  const showPage = useCallback(
    (pageIndex: number) => onPeriodChange(shiftPeriod(period, pageIndex - index)),
    [index, onPeriodChange, period],
  );

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
        .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
        .onStart(() => dragOrigin.set(position.get()))
        .onUpdate(({ translationX }) => {
          if (!isMotionReduced) {
            position.set(dragOrigin.get() - translationX / pageWidth);
          }
        })
        .onEnd(({ translationX, velocityX }, isSuccessful) => {
          const distance = -(translationX + velocityX * PROJECTION_SECONDS) / pageWidth;
          if (isSuccessful && Math.abs(distance) > TURN_THRESHOLD) {
            targetIndex.set(targetIndex.get() + Math.sign(distance));
            scheduleOnRN(showPage, targetIndex.get());
          }
          position.set(withTiming(targetIndex.get(), SETTLE_TIMING));
        }),
    [dragOrigin, isMotionReduced, pageWidth, position, showPage, targetIndex],
  );

  return { period, position, gesture };
};
