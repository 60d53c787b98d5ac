import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../theme/tokens';
import { Avatar, type AvatarProps } from './Avatar';
import { Icon } from './Icon';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';
import { Text } from './Text';

type ChipProps = Omit<ScalePressableProps, 'children' | 'onPress' | 'style'> & {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'accent';
  icon?: LucideIcon;
  avatar?: Pick<AvatarProps, 'colour' | 'name'>;
  /** When given, the chip is a checkbox. */
  isSelected?: boolean;
  /** Shows a cross, and announces that a press removes the item. */
  isRemovable?: boolean;
};

const VARIANT_TONES = { filled: 'primary', outlined: 'secondary', accent: 'accent' } as const;

/** The pill is shorter than its touch target, so rows of chips need no vertical gap. */
export const Chip = ({
  label,
  onPress,
  variant = 'filled',
  icon,
  avatar,
  isSelected,
  isRemovable = false,
  ...pressableProps
}: ChipProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = isSelected ? 'onInverseSurface' : VARIANT_TONES[variant];

  return (
    <ScalePressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={isRemovable ? t('remove', { label }) : label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
      {...pressableProps}
    >
      <View
        style={[
          styles.pill,
          variant === 'outlined' && styles.outlined,
          isSelected && styles.selected,
          icon && styles.withIcon,
          avatar && styles.withAvatar,
        ]}
      >
        {avatar && <Avatar name={avatar.name} colour={avatar.colour} size={24} />}
        {icon && <Icon icon={icon} tone={tone} size={SIZES.smallIcon} />}
        <Text variant="secondary" tone={tone} numberOfLines={avatar && 1} style={styles.label}>
          {label}
        </Text>
        {isRemovable && <Icon icon={X} tone={tone} size={SIZES.smallIcon} />}
      </View>
    </ScalePressable>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    paddingVertical: SPACING.xs,
  },
  pill: {
    alignItems: 'center',
    backgroundColor: colours.inputBackground,
    borderColor: colours.inputBackground,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: 34,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  outlined: { backgroundColor: colours.surface, borderColor: colours.border },
  selected: { backgroundColor: colours.inverseSurface, borderColor: colours.inverseSurface },
  withIcon: { gap: SPACING.xs, paddingHorizontal: 10 },
  // A long name is cut, so that it does not push the other members out of view.
  withAvatar: { maxWidth: 180, paddingLeft: SPACING.xs },
  label: { fontWeight: '500' },
}));
