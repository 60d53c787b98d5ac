import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export const ReminderBanner = (_props: { style?: StyleProp<ViewStyle> }): ReactElement | null =>
  null;
