import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** In react-native-web, `Text` and `TextInput` are `forwardRef` objects. */
type ForwardRefComponent = { render: (props: TextProps, ref: unknown) => ReactNode };

const scaleTextProps = (props: TextProps, fontScale: number): TextProps => {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier || Infinity;
  const scale = Math.min(fontScale, maxScale);
  return {
    ...props,
    style: [
      props.style,
      fontSize !== undefined && { fontSize: fontSize * scale },
      lineHeight !== undefined && { lineHeight: lineHeight * scale },
    ],
  };
};

/**
 * Emulates the phone's text size setting, which react-native-web lacks: it always reports a
 * `fontScale` of 1, and ignores `maxFontSizeMultiplier`. Call it once, before the first render.
 */
export const applyFontScale = (fontScale: number): void => {
  if (fontScale === 1) {
    return;
  }
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  ([Text, TextInput] as unknown as ForwardRefComponent[]).forEach(component => {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  });
};
