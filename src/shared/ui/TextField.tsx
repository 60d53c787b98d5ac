import { type ReactElement, type Ref, useContext, useRef, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { createThemedStyles } from '../theme/createThemedStyles';
import { SIZES, SPACING, TYPOGRAPHY } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Field, type FieldProps } from './Field';
import { SheetContext } from './SheetContext';
import { MAX_FONT_SCALE, Text } from './Text';
import { useInputStyles } from './useInputStyles';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style'> & {
    /** Shown after the text, such as a unit. */
    suffix?: string;
    ref?: Ref<TextInput>;
  };

export const TextField = ({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement => {
  const { colours, scheme } = useTheme();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { SheetTextInput } = useServices();
  const sheet = useContext(SheetContext);
  const Input = sheet ? SheetTextInput : TextInput;
  const frameRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <View
        ref={frameRef}
        style={[
          inputStyles.frame,
          isFocused && inputStyles.focused,
          Boolean(error) && inputStyles.invalid,
        ]}
      >
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          cursorColor={colours.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colours.textSecondary}
          onFocus={event => {
            setIsFocused(true);
            sheet?.setFocusedField(frameRef.current);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            sheet?.setFocusedField(null);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <Text variant="bodyLarge" tone="secondary" style={styles.suffix}>
            {suffix}
          </Text>
        )}
      </View>
    </Field>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  input: {
    color: colours.textPrimary,
    flex: 1,
    fontSize: TYPOGRAPHY.bodyLarge.fontSize,
    minHeight: SIZES.touchTarget,
    minWidth: 0,
    // The frame draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
  },
  multiline: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  suffix: { maxWidth: '50%' },
}));
