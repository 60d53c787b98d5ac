import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/tokens';
import { Screen } from './Screen';
import { SCREEN_CONTENT_STYLE } from './ScreenBody';
import { StackHeader, type StackHeaderProps } from './StackHeader';

type FormScreenProps = StackHeaderProps & {
  children: ReactNode;
  /** The save button, which stays above the keyboard. */
  footer: ReactNode;
  /** Lets the form scroll to an error. */
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
};

export const FormScreen = ({
  children,
  footer,
  scrollRef,
  ...headerProps
}: FormScreenProps): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen>
      <StackHeader {...headerProps} />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + SPACING.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      {/* The keyboard covers the bottom inset, so the footer rises by that much less. */}
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </Screen>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  content: { ...SCREEN_CONTENT_STYLE, paddingBottom: SPACING.lg },
  footer: {
    backgroundColor: colours.surface,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    boxShadow: `0 -1px 0 ${colours.border}`,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
}));
