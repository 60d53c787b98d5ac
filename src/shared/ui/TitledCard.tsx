import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/tokens';
import { Card, type CardProps } from './Card';
import { Text } from './Text';

type TitledCardProps = Omit<CardProps, 'testID'> & {
  title: string;
  /** Follows the title in a lighter weight, such as "3 events". */
  detail?: string;
};

export const TitledCard = ({
  title,
  detail,
  variant = 'rows',
  style,
  children,
}: TitledCardProps): ReactElement => {
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      <Text variant="bodyStrong" isCentred isHeader style={styles.title}>
        {title}
        {Boolean(detail) && <Text tone="secondary"> · {detail}</Text>}
      </Text>
      <Card variant={variant}>{children}</Card>
    </View>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  container: { backgroundColor: colours.inputBackground, borderRadius: RADIUS.card },
  title: { paddingHorizontal: SPACING.lg, paddingVertical: 9 },
}));
