import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PIN_LENGTH } from '../../features/pins/pinCredentials';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { RADIUS, SPACING } from '../../shared/theme/tokens';
import { FieldError } from '../../shared/ui/FieldError';

type PinDotsProps = { digitCount: number; error?: string };

const DOT_SIZE = 18;
const ERROR_HEIGHT = 36;

export const PinDots = ({ digitCount, error }: PinDotsProps): ReactElement => {
  const { t } = useTranslation('pins');
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={t('pad.progress', { entered: digitCount, total: PIN_LENGTH })}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              index < digitCount && styles.filled,
              Boolean(error) && styles.invalid,
            ]}
          />
        ))}
      </View>
      <View style={styles.error}>
        <FieldError message={error} />
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colours, hues }) => ({
  container: { alignItems: 'center', gap: SPACING.sm },
  dots: { flexDirection: 'row', gap: SPACING.xl },
  dot: {
    borderColor: colours.iconDecorative,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    height: DOT_SIZE,
    width: DOT_SIZE,
  },
  filled: { backgroundColor: colours.accent, borderColor: colours.accent },
  invalid: { borderColor: hues.danger.text },
  // Reserved, so that the dots do not move when an error appears.
  error: { justifyContent: 'center', maxWidth: '100%', minHeight: ERROR_HEIGHT },
}));
