import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

type TilePickerProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string; icon: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Halved at large text sizes. */
  columnCount?: number;
};

const TILE_MARGIN = 3;

/** A grid of icon tiles, of which one is selected. */
export const TilePicker = <Value extends string>({
  label,
  options,
  value,
  onChange,
  columnCount = 4,
}: TilePickerProps<Value>): ReactElement => {
  const styles = useStyles();
  const widthPercent = 100 / (useIsLargeText() ? Math.ceil(columnCount / 2) : columnCount);
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(option => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'onAccent' : 'secondary';
        return (
          <ScalePressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.cell, { width: `${widthPercent}%` }]}
          >
            <View style={[styles.tile, isSelected && styles.selected]}>
              <Icon icon={option.icon} tone={tone} />
              <Text variant="captionStrong" tone={tone} adjustsFontSizeToFit numberOfLines={1}>
                {option.label}
              </Text>
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN },
  cell: { padding: TILE_MARGIN },
  tile: {
    alignItems: 'center',
    backgroundColor: colours.inputBackground,
    borderRadius: RADIUS.tile,
    gap: SPACING.xs,
    paddingVertical: 10,
  },
  selected: { backgroundColor: colours.accent },
}));
