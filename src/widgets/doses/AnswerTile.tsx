import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { RADIUS, SIZES } from '../../shared/theme/tokens';
import { Icon } from '../../shared/ui/Icon';
import { ScalePressable } from '../../shared/ui/ScalePressable';
import { Text } from '../../shared/ui/Text';

type AnswerTileProps = {
  icon: LucideIcon;
  label: string;
  'aria-label': string;
  tone: 'accent' | 'secondary';
  onPress: () => void;
};

/** Take or Skip as a square button, which fits beside the text of a dose. */
export const AnswerTile = ({
  icon,
  label,
  'aria-label': ariaLabel,
  tone,
  onPress,
}: AnswerTileProps): ReactElement => {
  const styles = useStyles();
  return (
    <ScalePressable aria-label={ariaLabel} onPress={onPress} style={[styles.tile, styles[tone]]}>
      <Icon icon={icon} tone={tone} size={SIZES.smallIcon} />
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </ScalePressable>
  );
};

const useStyles = createThemedStyles(({ colours, hues }) => ({
  tile: {
    alignItems: 'center',
    borderRadius: RADIUS.cell,
    flex: 1,
    justifyContent: 'center',
    minHeight: SIZES.control,
  },
  accent: { backgroundColor: hues.accent.tint },
  secondary: { backgroundColor: colours.inputBackground },
}));
