import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';

type ChipGroupProps = {
  children: ReactNode;
  /** Keeps the chips on one line that scrolls from edge to edge, instead of wrapping them. */
  isScrollable?: boolean;
};

export const ChipGroup = ({ children, isScrollable = false }: ChipGroupProps): ReactElement =>
  isScrollable ? (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  ) : (
    <View style={styles.wrapping}>{children}</View>
  );

const CHIP_GAP = 6;

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  line: { columnGap: CHIP_GAP, paddingHorizontal: SPACING.lg },
  wrapping: { columnGap: CHIP_GAP, flexDirection: 'row', flexWrap: 'wrap' },
});
