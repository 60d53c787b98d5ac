import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ThemeHue } from '../theme/themes';
import { RADIUS, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

type BadgeProps = {
  label: string;
  /** Grey when absent. */
  hue?: ThemeHue;
  icon?: LucideIcon;
};

export const Badge = ({ label, hue, icon }: BadgeProps): ReactElement => {
  const { colours, hues } = useTheme();
  const backgroundColor = hue ? hues[hue].tint : colours.inputBackground;
  const tone = hue ?? 'secondary';
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon icon={icon} tone={tone} size={14} />}
        <Text variant="captionStrong" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // Keeps the pill as narrow as its text in a column, without overriding alignment in a row.
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    alignItems: 'center',
    borderRadius: RADIUS.cell,
    flexDirection: 'row',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
  },
});
