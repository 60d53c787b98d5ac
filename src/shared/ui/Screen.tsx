import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';

type ScreenProps = { children: ReactNode };

/** The root of a screen: a header, then a body. */
export const Screen = ({ children }: ScreenProps): ReactElement => {
  const styles = useStyles();
  return <View style={styles.screen}>{children}</View>;
};

const useStyles = createThemedStyles(({ colours }) => ({
  screen: { backgroundColor: colours.background, flex: 1 },
}));
