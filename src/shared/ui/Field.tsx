import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '../theme/tokens';
import { FieldError } from './FieldError';
import { Text } from './Text';

export type FieldProps = {
  label: string;
  /** The control still announces `label`. */
  isLabelHidden?: boolean;
  /** Shown below the control while there is no `error`. */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
};

/** Puts a label above a control, and its hint or error below. */
export const Field = ({
  label,
  isLabelHidden = false,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement => (
  <View style={[styles.field, style]}>
    {!isLabelHidden && (
      <Text aria-hidden variant="secondary" tone="secondary" style={styles.inset}>
        {label}
      </Text>
    )}
    {children}
    {Boolean(error || hint) && (
      <View style={styles.inset}>
        {error ? (
          <FieldError message={error} />
        ) : (
          <Text variant="secondary" tone="secondary">
            {hint}
          </Text>
        )}
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: 6 },
  inset: { paddingHorizontal: SPACING.lg },
});
