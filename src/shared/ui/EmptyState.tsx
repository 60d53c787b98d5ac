import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { Button, type ButtonVariant } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

type EmptyStateProps = {
  /** The left, centre and right tiles of the illustration. */
  icons: readonly [LucideIcon, LucideIcon, LucideIcon];
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; icon?: LucideIcon; variant?: ButtonVariant };
  /** A smaller illustration, for use inside a card. */
  isCompact?: boolean;
};

const SIDE_TO_CENTRE_RATIO = 0.66;

export const EmptyState = ({
  icons: [leftIcon, centreIcon, rightIcon],
  title,
  message,
  action,
  isCompact = false,
}: EmptyStateProps): ReactElement => {
  const centreSize = isCompact ? 60 : 96;
  const sideSize = Math.round(centreSize * SIDE_TO_CENTRE_RATIO);
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <View style={[styles.illustration, !isCompact && styles.largeIllustration]}>
        <View style={styles.leftTile}>
          <IconTile icon={leftIcon} hue="teal" size={sideSize} />
        </View>
        <View style={styles.centreTile}>
          <IconTile icon={centreIcon} hue="indigo" size={centreSize} />
        </View>
        <View style={styles.rightTile}>
          <IconTile icon={rightIcon} hue="orange" size={sideSize} />
        </View>
      </View>
      <Text variant={isCompact ? 'rowTitle' : 'heading'} isCentred isHeader>
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant={isCompact ? 'body' : 'bodyLarge'} tone="secondary" isCentred>
          {message}
        </Text>
      )}
      {action && <Button isCompact={isCompact} {...action} style={styles.action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.sm,
    justifyContent: 'center',
    padding: SPACING.xl,
  },
  compact: { gap: SPACING.xs, padding: SPACING.lg },
  illustration: { alignItems: 'flex-end', flexDirection: 'row', marginBottom: SPACING.sm },
  largeIllustration: { marginBottom: SPACING.lg },
  leftTile: { transform: [{ rotate: '-12deg' }] },
  centreTile: { marginHorizontal: -SPACING.sm, zIndex: 1 },
  rightTile: { transform: [{ rotate: '12deg' }] },
  action: { marginTop: SPACING.md, minWidth: 200 },
});
