import type { ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../../shared/theme/tokens';
import { Gradient } from '../../shared/ui/Gradient';
import { RestoreBackupButton } from '../../widgets/backup/RestoreBackupButton';
import { FirstParentForm } from '../../widgets/onboarding/FirstParentForm';
import { WelcomeHero } from '../../widgets/onboarding/WelcomeHero';

/** Keeps the error below the name, and the first row of colours, above the keyboard. */
const KEYBOARD_OFFSET = 2 * SIZES.control + SPACING.lg;

export const OnboardingScreen = (): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar barStyle="light-content" />
      <Gradient />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <WelcomeHero />
        <View style={[styles.panel, { paddingBottom: insets.bottom + SPACING.sm }]}>
          <FirstParentForm />
          <RestoreBackupButton />
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
};

const useStyles = createThemedStyles(({ colours, primaryGradient }) => ({
  screen: { backgroundColor: primaryGradient[0], flex: 1 },
  content: { flexGrow: 1 },
  panel: {
    backgroundColor: colours.surface,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xl,
  },
}));
