import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../shared/theme/tokens';
import { Dialog } from '../../shared/ui/Dialog';
import { ProgressRing } from '../../shared/ui/ProgressRing';
import { Text } from '../../shared/ui/Text';

type BackupProgressDialogProps = {
  /** From 0 to 1. The dialog is closed while it is undefined. */
  progress: number | undefined;
  onCancel: () => void;
};

const RING_SIZE = 88;

export const BackupProgressDialog = ({
  progress,
  onCancel,
}: BackupProgressDialogProps): ReactElement => {
  const { t } = useTranslation(['backup', 'common']);
  const percent = Math.round((progress ?? 0) * 100);
  return (
    <Dialog
      isOpen={progress !== undefined}
      onClose={onCancel}
      title={t('restore.checking')}
      buttons={[{ label: t('common:cancel') }]}
    >
      <View
        accessible
        role="progressbar"
        aria-label={t('restore.checking')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.ring}
      >
        <ProgressRing progress={progress ?? 0} size={RING_SIZE}>
          <Text variant="heading" maxFontSizeMultiplier={1.3}>
            {t('restore.percent', { percent })}
          </Text>
        </ProgressRing>
      </View>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  ring: { alignItems: 'center', paddingTop: SPACING.md },
});
