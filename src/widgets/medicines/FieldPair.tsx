import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../shared/theme/tokens';
import { useIsLargeText } from '../../shared/ui/useIsLargeText';

/** Two fields side by side, or stacked when the text is large. */
export const FieldPair = ({ children }: { children: ReactNode }): ReactElement => {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {Children.map(children, child => (
        <View style={!isLargeText && styles.half}>{child}</View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.sm },
  half: { flex: 1 },
});
