import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../../shared/theme/tokens';
import { Icon } from '../../shared/ui/Icon';
import { ScalePressable } from '../../shared/ui/ScalePressable';
import { Text } from '../../shared/ui/Text';
import { useIsShortWindow } from '../../shared/ui/useIsShortWindow';

type DigitPadProps = {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  isDisabled?: boolean;
};

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const KEY_HEIGHT = 68;
const MAX_DIGIT_FONT_SCALE = 1.4;

export const DigitPad = ({ onDigit, onDelete, isDisabled }: DigitPadProps): ReactElement => {
  const { t } = useTranslation('pins');
  const styles = useStyles();
  const rowStyle = [styles.row, { height: useIsShortWindow() ? SIZES.control : KEY_HEIGHT }];

  const renderKey = (digit: string): ReactElement => (
    <ScalePressable
      key={digit}
      aria-label={digit}
      isDisabled={isDisabled}
      onPress={() => onDigit(digit)}
      style={[styles.key, styles.digitKey]}
    >
      <Text variant="title" maxFontSizeMultiplier={MAX_DIGIT_FONT_SCALE} style={styles.digit}>
        {digit}
      </Text>
    </ScalePressable>
  );

  return (
    <View style={styles.pad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits[0]} style={rowStyle}>
          {digits.map(renderKey)}
        </View>
      ))}
      <View style={rowStyle}>
        <View style={styles.key} />
        {renderKey('0')}
        <ScalePressable
          aria-label={t('pad.delete')}
          isDisabled={isDisabled}
          onPress={() => onDelete()}
          style={styles.key}
        >
          <Icon icon={Delete} size={26} />
        </ScalePressable>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  pad: { alignSelf: 'center', gap: SPACING.sm, maxWidth: 360, width: '100%' },
  row: { flexDirection: 'row', gap: SPACING.sm },
  key: { alignItems: 'center', borderRadius: RADIUS.control, flex: 1, justifyContent: 'center' },
  digitKey: { backgroundColor: colours.inputBackground },
  digit: { fontWeight: '500' },
}));
