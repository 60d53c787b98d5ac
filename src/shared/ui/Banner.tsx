import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ThemeHue } from '../theme/themes';
import { RADIUS, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

type BannerProps = {
  icon: LucideIcon;
  message: string;
  title?: string;
  hue?: ThemeHue;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
};

export const Banner = ({
  icon,
  message,
  title,
  hue = 'warning',
  action,
  style,
}: BannerProps): ReactElement => {
  const backgroundColor = useTheme().hues[hue].tint;
  const isLargeText = useIsLargeText();
  const button = action && <Button variant="text" isCompact {...action} style={styles.action} />;
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor }, style]}>
      {!isLargeText && <Icon icon={icon} tone={hue} />}
      <View style={styles.texts}>
        {Boolean(title) && <Text variant="bodyStrong">{title}</Text>}
        <Text variant="secondary">{message}</Text>
        {isLargeText && button}
      </View>
      {!isLargeText && button}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  texts: { alignItems: 'flex-start', flex: 1, paddingVertical: SPACING.md },
  action: { marginHorizontal: -SPACING.md },
});
