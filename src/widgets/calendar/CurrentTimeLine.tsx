import { minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { selectCurrentMinute } from '../../features/calendar/calendarSelectors';
import { useAppSelector } from '../../features/store/hooks';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { RADIUS } from '../../shared/theme/tokens';

const DOT_SIZE = 8;

export const CurrentTimeLine = ({ hourHeight }: { hourHeight: number }): ReactElement => {
  const styles = useStyles();
  const top = (useAppSelector(selectCurrentMinute) / minutesInHour) * hourHeight - DOT_SIZE / 2;
  return (
    <View style={[styles.marker, { top }]} testID="calendar.currentTime">
      <View style={styles.dot} />
      <View style={styles.line} />
    </View>
  );
};

const useStyles = createThemedStyles(({ hues }) => ({
  marker: {
    alignItems: 'center',
    flexDirection: 'row',
    pointerEvents: 'none',
    position: 'absolute',
    width: '100%',
  },
  dot: {
    backgroundColor: hues.danger.text,
    borderRadius: RADIUS.pill,
    height: DOT_SIZE,
    width: DOT_SIZE,
  },
  line: { backgroundColor: hues.danger.text, flex: 1, height: 2 },
}));
