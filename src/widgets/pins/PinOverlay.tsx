import X from 'lucide-react-native/icons/x';
import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { SIZES, SPACING } from '../../shared/theme/tokens';
import { useTheme } from '../../shared/theme/useTheme';
import { IconButton } from '../../shared/ui/IconButton';
import { Overlay } from '../../shared/ui/Overlay';
import {
  OverlayOpenContext,
  type OverlayProps,
  useOverlayFade,
} from '../../shared/ui/OverlayLayer';

/** Leaves room for a field's error and the button below it. */
const KEYBOARD_OFFSET = 2 * SIZES.control + SPACING.lg;

const PinPanel = ({ onClose, children }: OverlayProps): ReactElement => {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const fadeStyle = useOverlayFade(useContext(OverlayOpenContext));

  return (
    <Animated.View style={[styles.panel, { paddingTop: insets.top }, fadeStyle]}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <KeyboardAwareScrollView
        alwaysBounceVertical={false}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        {children}
      </KeyboardAwareScrollView>
      <View style={[styles.cancel, { top: insets.top + SPACING.xs }]}>
        <IconButton icon={X} label={t('cancel')} onPress={onClose} />
      </View>
    </Animated.View>
  );
};

/** Covers the whole screen. Closing it unmounts its content, and with that any typed secret. */
export const PinOverlay = (props: OverlayProps): ReactElement => (
  <Overlay {...props}>
    <PinPanel {...props} />
  </Overlay>
);

const useStyles = createThemedStyles(({ colours }) => ({
  panel: { backgroundColor: colours.surface, flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg },
  cancel: { left: SPACING.md, position: 'absolute' },
}));
