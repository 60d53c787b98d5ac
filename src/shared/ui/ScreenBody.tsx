import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER, SPACING } from '../theme/tokens';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingAddButton';

type ScreenBodyProps = ScrollViewProps & {
  /** Ends the content clear of a `FloatingAddButton`. */
  hasFloatingButton?: boolean;
  ref?: Ref<ScrollView>;
};

/** The padding and spacing of a column of cards. */
export const SCREEN_CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  gap: 10,
  paddingHorizontal: SCREEN_GUTTER,
  paddingTop: SPACING.xs,
};

export const ScreenBody = ({
  hasFloatingButton = false,
  contentContainerStyle,
  ...scrollViewProps
}: ScreenBodyProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const paddingBottom = hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : insets.bottom + SPACING.lg;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[SCREEN_CONTENT_STYLE, { paddingBottom }, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
};
