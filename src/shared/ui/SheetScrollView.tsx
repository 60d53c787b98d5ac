import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { type LayoutChangeEvent, type StyleProp, View, type ViewStyle } from 'react-native';

import { SPACING } from '../theme/tokens';
import { SheetContext, type SheetFieldTracker } from './SheetContext';

type SheetScrollViewProps = { children: ReactNode; contentStyle: StyleProp<ViewStyle> };

/** Leaves room for the field's hint or error. */
const SPACE_BELOW_FIELD = SPACING.xxl;

/** A tall sheet shrinks above the keyboard, and iOS does not then scroll to the focused field. */
export const SheetScrollView = ({ children, contentStyle }: SheetScrollViewProps): ReactElement => {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<View>(null);
  const [tracker] = useState<SheetFieldTracker>({
    setFocusedField: field => {
      focusedField.current = field;
    },
  });

  const revealFocusedField = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (!contentRef.current) {
      return;
    }
    focusedField.current?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const overflow = y + height + SPACE_BELOW_FIELD - nativeEvent.layout.height;
      if (overflow > 0) {
        scrollRef.current?.scrollTo({ y: overflow, animated: false });
      }
    });
  };

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
    >
      <View ref={contentRef} style={contentStyle}>
        <SheetContext value={tracker}>{children}</SheetContext>
      </View>
    </BottomSheetScrollView>
  );
};
