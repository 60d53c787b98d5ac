import { minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { selectCurrentMinute } from '../../features/calendar/calendarSelectors';
import { useAppSelector } from '../../features/store/hooks';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { RADIUS } from '../../shared/theme/tokens';

const DOT_SIZE = 8;
const LINE_HEIGHT = 2;

/** Only the dot is above the blocks: a line through a title would read as done or cancelled. */
export const CurrentTimeLine = ({ hourHeight }: { hourHeight: number }): ReactElement => {
  const styles = useStyles();
  const y = (useAppSelector(selectCurrentMinute) / minutesInHour) * hourHeight;
  return (
    <>
      <View style={[styles.mark, styles.line, { top: y - LINE_HEIGHT / 2 }]} />
      <View style={[styles.mark, styles.dot, { top: y - DOT_SIZE / 2 }]} />
    </>
  );
};

const useStyles = createThemedStyles(({ hues }) => ({
  mark: { backgroundColor: hues.danger.text, pointerEvents: 'none', position: 'absolute' },
  line: { height: LINE_HEIGHT, width: '100%' },
  dot: { borderRadius: RADIUS.pill, height: DOT_SIZE, width: DOT_SIZE, zIndex: 1 },
}));
