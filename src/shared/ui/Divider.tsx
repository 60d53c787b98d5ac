import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';

type DividerProps = { style?: StyleProp<ViewStyle> };

export const Divider = ({ style }: DividerProps): ReactElement => {
  const styles = useStyles();
  return <View style={[styles.line, style]} />;
};

const useStyles = createThemedStyles(({ colours }) => ({
  line: { backgroundColor: colours.border, height: 1 },
}));
