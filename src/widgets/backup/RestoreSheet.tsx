import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import type { RootState } from '../../app/store';
import type { Backup } from '../../features/backup/backupFormat';
import { restoreBackup } from '../../features/backup/restoreBackup';
import { useFormatInstant } from '../../features/localisation/useFormatInstant';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { IconTile } from '../../shared/ui/IconTile';
import { Sheet } from '../../shared/ui/Sheet';
import { Text } from '../../shared/ui/Text';
import { BackupContents } from './BackupContents';

type RestoreSheetProps = { backup: Backup | undefined; onClose: () => void };

const selectRecordCounts = ({ members, medicines, events }: RootState) => ({
  memberCount: members.length,
  medicineCount: medicines.length,
  eventCount: events.length,
});

/** Shows what `backup` holds and what it replaces, and restores it after confirmation. */
export const RestoreSheet = ({ backup, onClose }: RestoreSheetProps): ReactElement => {
  const { t } = useTranslation(['backup', 'common']);
  const dispatch = useAppDispatch();
  const formatInstant = useFormatInstant();
  const [isRestoring, setIsRestoring] = useState(false);
  // During the write the store already holds the backup, so the earlier counts are kept.
  const { memberCount, medicineCount, eventCount } = useAppSelector(
    selectRecordCounts,
    (previous, next) => isRestoring || shallowEqual(previous, next),
  );
  const hasData = memberCount + medicineCount + eventCount > 0;

  const restore = async (confirmedBackup: Backup): Promise<void> => {
    setIsRestoring(true);
    const { isOk } = await dispatch(restoreBackup(confirmedBackup));
    setIsRestoring(false);
    if (isOk) {
      onClose();
    }
  };

  return (
    <Sheet
      isOpen={backup !== undefined}
      onClose={onClose}
      title={t('restore.title')}
      subtitle={
        backup && t('restore.madeAt', { when: formatInstant(Date.parse(backup.exportedAt)) })
      }
      leading={<IconTile icon={ArchiveRestore} hue="indigo" />}
      footer={
        <>
          <Button
            label={t(hasData ? 'restore.confirmReplace' : 'restore.confirm')}
            variant={hasData ? 'danger' : 'primary'}
            isLoading={isRestoring}
            onPress={() => backup && restore(backup)}
          />
          <Button
            label={t('common:cancel')}
            variant="text"
            isDisabled={isRestoring}
            onPress={onClose}
          />
        </>
      }
    >
      {backup && <BackupContents backup={backup} />}
      {hasData && (
        <Banner
          icon={TriangleAlert}
          title={t('restore.replaceTitle')}
          message={t('restore.replaceMessage', {
            members: t('restore.memberCount', { count: memberCount }),
            medicines: t('restore.medicineCount', { count: medicineCount }),
            events: t('restore.eventCount', { count: eventCount }),
          })}
        />
      )}
      <Text variant="secondary" tone="secondary">
        {Boolean(backup?.medicines.length) && `${t('restore.doseNote')} `}
        {t('restore.pinNote')}
      </Text>
    </Sheet>
  );
};
