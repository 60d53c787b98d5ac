import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type TextVariant, TYPOGRAPHY } from '../theme/tokens';
import { getToneColour, type Tone } from '../theme/tones';
import { useTheme } from '../theme/useTheme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: Tone;
  isCentred?: boolean;
  /** Lets a screen reader jump to this text. */
  isHeader?: boolean;
};

export const MAX_FONT_SCALE = 2;

export const Text = ({
  variant = 'body',
  tone = 'primary',
  isCentred = false,
  isHeader = false,
  style,
  ...textProps
}: TextProps): ReactElement => {
  const color = getToneColour(useTheme(), tone);
  return (
    <NativeText
      role={isHeader ? 'heading' : undefined}
      aria-level={isHeader ? 1 : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, TYPOGRAPHY[variant], { color }, isCentred && styles.centred, style]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
