import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import type { Tone } from '../theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';

export type RowContentProps = {
  label: string;
  /** When present it is the main line, and `label` becomes the small line above it. */
  value?: string;
  /** A small line below the main line. */
  description?: string;
  icon?: LucideIcon;
  /** An avatar or a tile, in place of `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Colours the main line and the icon. */
  tone?: Tone;
};

/** The layout that `Row`, `SwitchRow` and `RadioRow` share. */
export const RowContent = ({
  label,
  value,
  description,
  icon,
  leading,
  trailing,
  tone,
}: RowContentProps): ReactElement => (
  <View style={styles.row}>
    {icon ? <Icon icon={icon} tone={tone ?? 'secondary'} /> : leading}
    <View style={styles.texts}>
      {Boolean(value) && (
        <Text variant="secondary" tone="secondary">
          {label}
        </Text>
      )}
      <Text variant="rowTitle" tone={tone}>
        {value || label}
      </Text>
      {Boolean(description) && (
        <Text variant="secondary" tone="secondary">
          {description}
        </Text>
      )}
    </View>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
