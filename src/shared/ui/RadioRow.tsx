import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SIZES } from '../theme/tokens';
import { Icon } from './Icon';
import { joinLabels } from './joinLabels';
import { RowContent, type RowContentProps } from './RowContent';
import { ScalePressable } from './ScalePressable';

type RadioRowProps = Omit<RowContentProps, 'trailing'> & {
  isSelected: boolean;
  onPress: () => void;
};

const INDICATOR_SIZE = 24;

export const RadioRow = ({ isSelected, onPress, ...content }: RadioRowProps): ReactElement => {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.indicator, isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} tone="onAccent" size={SIZES.smallIcon} />}
    </View>
  );
  return (
    <ScalePressable
      role="radio"
      aria-label={joinLabels(content.label, content.value, content.description)}
      aria-checked={isSelected}
      onPress={() => onPress()}
    >
      <RowContent {...content} trailing={indicator} />
    </ScalePressable>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  indicator: {
    alignItems: 'center',
    borderColor: colours.iconDecorative,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    height: INDICATOR_SIZE,
    justifyContent: 'center',
    width: INDICATOR_SIZE,
  },
  selected: { backgroundColor: colours.accent, borderColor: colours.accent },
}));
