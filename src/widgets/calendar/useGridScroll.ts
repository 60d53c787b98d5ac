import { minutesInHour } from 'date-fns/constants';
import { type RefObject, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import { selectInitialHour, selectMainBlocks } from '../../features/calendar/calendarSelectors';
import type { Period } from '../../features/calendar/periods';
import { areAllBlocksHidden } from '../../features/calendar/scrollPosition';
import { useAppSelector } from '../../features/store/hooks';

type GridScrollProps = ScrollViewProps & { ref: RefObject<ScrollView | null> };

/**
 * Scrolls to the relevant hour at first and whenever `resetCount` changes. A page turn keeps the
 * hours in place, unless that would hide everything on the new page.
 */
export const useGridScroll = (
  { from, to }: Period,
  hourHeight: number,
  resetCount: number,
): GridScrollProps => {
  const ref = useRef<ScrollView>(null);
  const blocks = useAppSelector(state => selectMainBlocks(state, from, to));
  const relevantY = useAppSelector(state => selectInitialHour(state, from, to)) * hourHeight;
  const [contentOffset] = useState({ x: 0, y: relevantY });
  const viewport = useRef({ y: relevantY, height: 0 });

  const scrollToRelevantHour = useEffectEvent(() => {
    ref.current?.scrollTo({ y: relevantY, animated: viewport.current.height > 0 });
  });
  const revealBlocks = useEffectEvent(() => {
    const { y, height } = viewport.current;
    const minuteHeight = hourHeight / minutesInHour;
    if (areAllBlocksHidden(blocks, { start: y / minuteHeight, end: (y + height) / minuteHeight })) {
      scrollToRelevantHour();
    }
  });
  useLayoutEffect(() => scrollToRelevantHour(), [resetCount]);
  useLayoutEffect(() => revealBlocks(), [from]);

  return {
    ref,
    contentOffset,
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent }) => {
      viewport.current.y = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      viewport.current.height = nativeEvent.layout.height;
    },
  };
};
