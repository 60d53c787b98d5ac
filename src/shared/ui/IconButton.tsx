import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SIZES } from '../theme/tokens';
import type { Tone } from '../theme/tones';
import { Icon } from './Icon';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';

type IconButtonProps = Omit<ScalePressableProps, 'children' | 'onPress'> & {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain';
  tone?: Tone;
};

export const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'filled',
  tone,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement => {
  const styles = useStyles();
  return (
    <ScalePressable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, variant === 'filled' && styles.filled, style]}
      {...pressableProps}
    >
      <Icon icon={icon} tone={tone} />
    </ScalePressable>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    height: SIZES.touchTarget,
    justifyContent: 'center',
    width: SIZES.touchTarget,
  },
  filled: { backgroundColor: colours.inputBackground },
}));
