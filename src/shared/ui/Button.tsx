import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../theme/tokens';
import { getToneColour, type Tone } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';
import { Text } from './Text';

const LABEL_TONES = {
  primary: 'onGradient',
  secondary: 'primary',
  outlined: 'secondary',
  danger: 'danger',
  text: 'accent',
} as const satisfies Record<string, Tone>;

export type ButtonVariant = keyof typeof LABEL_TONES;

type ButtonProps = Omit<ScalePressableProps, 'children' | 'onPress'> & {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** For buttons inside a row. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
};

const ICON_SIZE = 18;

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}: ButtonProps): ReactElement => {
  const theme = useTheme();
  const styles = useStyles();
  const tone = LABEL_TONES[variant];

  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...pressableProps}
    >
      {variant === 'primary' && <Gradient direction="horizontal" borderRadius={RADIUS.control} />}
      {isLoading && <ActivityIndicator aria-hidden color={getToneColour(theme, tone)} />}
      {icon && !isLoading && <Icon icon={icon} tone={tone} size={ICON_SIZE} />}
      <Text variant="subheading" tone={tone} isCentred>
        {label}
      </Text>
    </ScalePressable>
  );
};

const useStyles = createThemedStyles(({ colours, hues, primaryGradient }) => ({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md },
  primary: { backgroundColor: primaryGradient[0] },
  secondary: { backgroundColor: colours.border },
  outlined: { borderColor: colours.border, borderWidth: 1 },
  danger: { backgroundColor: hues.danger.tint },
  text: { paddingHorizontal: SPACING.md },
}));
