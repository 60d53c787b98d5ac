import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../theme/tokens';

const BORDER_WIDTH = 2;

/** The pill that text fields and picker fields share. */
export const useInputStyles = createThemedStyles(({ colours, hues }) => ({
  frame: {
    alignItems: 'center',
    backgroundColor: colours.inputBackground,
    borderColor: colours.inputBackground,
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH,
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.lg - BORDER_WIDTH,
  },
  focused: { borderColor: colours.accent },
  invalid: { borderColor: hues.danger.text },
}));
