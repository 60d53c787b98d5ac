import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/tokens';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { joinLabels } from './joinLabels';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';
import { useInputStyles } from './useInputStyles';

type PickerFieldProps = FieldProps & {
  /** Shows `placeholder` when absent. */
  value?: string;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
};

/** Looks like a text field, and opens a picker. */
export const PickerField = ({
  value,
  placeholder,
  icon,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement => {
  const inputStyles = useInputStyles();
  const text = value || placeholder;
  return (
    <Field {...fieldProps}>
      <ScalePressable
        aria-label={joinLabels(fieldProps.label, text)}
        onPress={() => onPress()}
        style={[inputStyles.frame, Boolean(fieldProps.error) && inputStyles.invalid]}
      >
        <Text variant="bodyLarge" tone={value ? 'primary' : 'secondary'} style={styles.value}>
          {text}
        </Text>
        {icon && <Icon icon={icon} tone="secondary" size={18} />}
      </ScalePressable>
    </Field>
  );
};

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: SPACING.sm },
});
