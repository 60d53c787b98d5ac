import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { Text } from './Text';

type SectionHeadingProps = { title: string; leading?: ReactNode; trailing?: ReactNode };

export const SectionHeading = ({ title, leading, trailing }: SectionHeadingProps): ReactElement => (
  <View style={styles.row}>
    {leading}
    <Text variant="subheading" isHeader style={styles.title}>
      {title}
    </Text>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
  },
  title: { flex: 1 },
});
