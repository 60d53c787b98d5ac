import Archive from 'lucide-react-native/icons/archive';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { exportBackup } from '../../features/backup/exportBackup';
import { useFormatInstant } from '../../features/localisation/useFormatInstant';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { SPACING } from '../../shared/theme/tokens';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { IconTile } from '../../shared/ui/IconTile';
import { Row } from '../../shared/ui/Row';
import { Text } from '../../shared/ui/Text';
import { RestoreBackupButton } from '../backup/RestoreBackupButton';

export const BackupCard = (): ReactElement => {
  const { t } = useTranslation('settings', { keyPrefix: 'backup' });
  const dispatch = useAppDispatch();
  const formatInstant = useFormatInstant();
  const lastBackupAt = useAppSelector(state => state.settings.lastBackupAt);
  const [progress, setProgress] = useState<number>();
  const isExporting = progress !== undefined;

  const startExport = async (): Promise<void> => {
    setProgress(0);
    await dispatch(exportBackup(setProgress));
    setProgress(undefined);
  };

  return (
    <Card variant="rows">
      <Row
        leading={<IconTile icon={Archive} hue={lastBackupAt ? 'indigo' : 'warning'} />}
        label={t('last')}
        value={
          lastBackupAt ? t('madeAt', { when: formatInstant(Date.parse(lastBackupAt)) }) : t('never')
        }
      />
      <Text variant="secondary" tone="secondary">
        {t('note')}
      </Text>
      <View style={styles.buttons}>
        <Button
          icon={Share}
          label={
            isExporting ? t('preparing', { percent: Math.round(progress * 100) }) : t('export')
          }
          isLoading={isExporting}
          onPress={startExport}
        />
        <RestoreBackupButton />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  buttons: { gap: SPACING.xs, paddingTop: SPACING.lg },
});
