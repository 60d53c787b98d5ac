import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useIsLargeText } from './useIsLargeText';

type ToastProps = {
  icon: LucideIcon;
  message: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
};

/** The pill only. Its owner positions it and decides how long it stays. */
export const Toast = ({ icon, message, action, style }: ToastProps): ReactElement => {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  useAnnouncement(message);
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.toast, isLargeText && styles.stacked, style]}
    >
      {!isLargeText && <Icon icon={icon} tone="onInverseSurface" size={20} />}
      <Text tone="onInverseSurface" style={[styles.message, !isLargeText && styles.messageInRow]}>
        {message}
      </Text>
      {action && (
        <ScalePressable
          aria-label={action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Text variant="bodyStrong" tone="onInverseSurface">
            {action.label}
          </Text>
        </ScalePressable>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colours, shadows }) => ({
  toast: {
    alignItems: 'center',
    backgroundColor: colours.inverseSurface,
    borderRadius: RADIUS.control,
    boxShadow: shadows.raised,
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.lg,
  },
  stacked: { alignItems: 'stretch', flexDirection: 'column', gap: 0 },
  message: { paddingVertical: SPACING.md },
  messageInRow: { flex: 1, minWidth: 0 },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
  },
}));
