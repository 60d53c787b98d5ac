import KeyRound from 'lucide-react-native/icons/key-round';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRecoveryCode } from '../../features/pins/recoveryCode';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { RADIUS, SPACING } from '../../shared/theme/tokens';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { SwitchRow } from '../../shared/ui/SwitchRow';
import { Text } from '../../shared/ui/Text';
import { PinHeading } from './PinHeading';

type RecoveryCodeNoticeProps = { code: string; onConfirm: () => Promise<void> | void };

export const RecoveryCodeNotice = ({ code, onConfirm }: RecoveryCodeNoticeProps): ReactElement => {
  const { t } = useTranslation('pins');
  const styles = useStyles();
  // The button appears where the digit pad was, so a stray tap must not dismiss the code unseen.
  const [isWritten, setIsWritten] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  const confirmCode = async (): Promise<void> => {
    setIsSaving(true);
    await onConfirm();
    setIsSaving(false);
  };

  return (
    <>
      <PinHeading picture={{ icon: KeyRound }} title={t('code.title')} message={t('code.message')}>
        <View
          accessible
          role="group"
          aria-label={t('code.label', { characters: [...code].join(' ') })}
          style={styles.frame}
        >
          <Text variant="title" isCentred selectable style={styles.code} testID="recoveryCode">
            {formatRecoveryCode(code)}
          </Text>
        </View>
        <Banner icon={PenLine} title={t('code.warningTitle')} message={t('code.warning')} />
      </PinHeading>
      <SwitchRow label={t('code.written')} isOn={isWritten} onChange={setIsWritten} />
      <Button
        label={t('continue')}
        isDisabled={!isWritten}
        isLoading={isSaving}
        onPress={confirmCode}
      />
    </>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  frame: {
    backgroundColor: colours.inputBackground,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  code: { letterSpacing: 1.5 },
}));
