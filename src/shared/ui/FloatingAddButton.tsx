import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../theme/tokens';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';

type FloatingAddButtonProps = { label: string; onPress: () => void };

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZES.floatingButton + 2 * SPACING.lg;

/** Sits in the bottom right corner of a tab's screen, whose tab bar covers the bottom inset. */
export const FloatingAddButton = ({ label, onPress }: FloatingAddButtonProps): ReactElement => {
  const styles = useStyles();
  return (
    <ScalePressable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Gradient borderRadius={RADIUS.pill} />
      <Icon icon={Plus} tone="onGradient" size={28} />
    </ScalePressable>
  );
};

const useStyles = createThemedStyles(({ shadows }) => ({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    bottom: SPACING.lg,
    boxShadow: shadows.floating,
    height: SIZES.floatingButton,
    justifyContent: 'center',
    position: 'absolute',
    right: SPACING.lg,
    width: SIZES.floatingButton,
  },
}));
