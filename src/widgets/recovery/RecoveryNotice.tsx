import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectCanRestoreBackup } from '../../features/backup/restoreBackup';
import {
  describeRecoveredKeys,
  dismissRecoveryNotice,
  mayHaveLostDoses,
} from '../../features/persistence/recoveryNotice';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { SPACING } from '../../shared/theme/tokens';
import { Banner } from '../../shared/ui/Banner';
import { Dialog, type DialogButton } from '../../shared/ui/Dialog';
import { Text } from '../../shared/ui/Text';
import { useRestoreFlow } from '../backup/useRestoreFlow';

/**
 * Says which stored data was corrupt. Only a parent's Continue, or a restore, ends the notice:
 * closed in any other way, it returns on the next launch and when a parent takes over from a child.
 */
export const RecoveryNotice = (): ReactElement => {
  const { t } = useTranslation(['recovery', 'backup']);
  const dispatch = useAppDispatch();
  const recoveredKeys = useAppSelector(state => state.device.recoveredKeys);
  const canRestore = useAppSelector(selectCanRestoreBackup);
  const { startRestore, restoreOverlays } = useRestoreFlow();
  const [closedNoticeIds, setClosedNoticeIds] = useState<string[]>([]);
  const noticeId = [canRestore, ...recoveredKeys].join();

  const parentButtons: DialogButton[] = [
    { label: t('backup:restore.action'), variant: 'primary', onPress: startRestore },
    { label: t('notice.continue'), onPress: () => dispatch(dismissRecoveryNotice(recoveredKeys)) },
  ];

  return (
    <>
      <Dialog
        isOpen={recoveredKeys.length > 0 && !closedNoticeIds.includes(noticeId)}
        onClose={() => setClosedNoticeIds([...closedNoticeIds, noticeId])}
        title={t('notice.title')}
        message={t('notice.message')}
        buttons={canRestore ? parentButtons : [{ label: t('notice.continue') }]}
      >
        <View style={styles.list}>
          {describeRecoveredKeys(recoveredKeys).map(description => (
            <Text key={description} variant="rowTitle" isCentred>
              {description}
            </Text>
          ))}
        </View>
        {mayHaveLostDoses(recoveredKeys) && (
          <Banner
            icon={TriangleAlert}
            title={t('notice.doseWarningTitle')}
            message={t('notice.doseWarning')}
          />
        )}
        {!canRestore && (
          <Text tone="secondary" isCentred>
            {t('notice.askParent')}
          </Text>
        )}
      </Dialog>
      {restoreOverlays}
    </>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACING.xs, paddingVertical: SPACING.xs },
});
