import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { RADIUS, SPACING } from '../../shared/theme/tokens';

/** Continues the header's surface and ends it with a rounded edge. */
export const CalendarPanel = ({ children }: { children: ReactNode }): ReactElement => {
  const styles = useStyles();
  return <View style={styles.panel}>{children}</View>;
};

const useStyles = createThemedStyles(({ colours }) => ({
  panel: {
    backgroundColor: colours.surface,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    minHeight: SPACING.lg,
    paddingBottom: SPACING.md,
  },
}));
