import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { SPACING } from '../../shared/theme/tokens';
import { Icon } from '../../shared/ui/Icon';
import { Text } from '../../shared/ui/Text';
import { useIsShortWindow } from '../../shared/ui/useIsShortWindow';

const TILE_SIZE = 96;
const MAX_TITLE_FONT_SCALE = 1.3;

/** Drawn on the primary gradient. On a short screen it gives up its picture to the form. */
export const WelcomeHero = (): ReactElement => {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.hero}>
      {!isShortWindow && (
        <View style={styles.tile}>
          <Icon icon={CalendarHeart} tone="onGradient" size={52} />
        </View>
      )}
      <Text
        variant="display"
        tone="onGradient"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        isHeader
      >
        {t('appName')}
      </Text>
      <Text variant="bodyLarge" tone="onGradient" isCentred style={styles.tagline}>
        {t('tagline')}
      </Text>
    </View>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  hero: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.xs,
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  tile: {
    alignItems: 'center',
    backgroundColor: colours.gradientHighlight,
    borderRadius: TILE_SIZE / 3,
    height: TILE_SIZE,
    justifyContent: 'center',
    marginBottom: SPACING.lg,
    width: TILE_SIZE,
  },
  tagline: { maxWidth: 270 },
}));
