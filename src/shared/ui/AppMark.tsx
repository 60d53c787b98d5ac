import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gradient } from './Gradient';
import { Icon } from './Icon';

type AppMarkProps = { size: number };

const RADIUS_TO_SIZE_RATIO = 0.29;
const ICON_TO_SIZE_RATIO = 0.6;

/** The app's icon, in the proportions of the native launch screens. */
export const AppMark = ({ size }: AppMarkProps): ReactElement => (
  <View style={[styles.mark, { height: size, width: size }]}>
    <Gradient borderRadius={size * RADIUS_TO_SIZE_RATIO} />
    <Icon icon={CalendarHeart} tone="onGradient" size={size * ICON_TO_SIZE_RATIO} />
  </View>
);

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
});
