import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshStore } from '../../features/persistence/runChange';
import { selectStorageStatus } from '../../features/persistence/storageStatusSlice';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { RecoveryLayout } from '../../widgets/recovery/RecoveryLayout';

export const StorageProblemScreen = (): ReactElement => {
  const { t } = useTranslation('recovery', { keyPrefix: 'storage' });
  const dispatch = useAppDispatch();
  const storageStatus = useAppSelector(selectStorageStatus);
  const [retryStatus, setRetryStatus] = useState<'idle' | 'running' | 'failed'>('idle');

  const retry = async (): Promise<void> => {
    setRetryStatus('running');
    const { isOk } = await dispatch(refreshStore());
    setRetryStatus(isOk ? 'idle' : 'failed');
  };

  if (storageStatus === 'newerVersion') {
    return (
      <RecoveryLayout
        icon={CircleArrowUp}
        title={t('newerVersion.title')}
        message={t('newerVersion.message')}
      />
    );
  }
  return (
    <RecoveryLayout
      icon={FolderLock}
      title={t('unreadable.title')}
      message={t('unreadable.message')}
    >
      {retryStatus === 'failed' && <Banner icon={TriangleAlert} message={t('retryFailed')} />}
      <Button
        icon={RotateCw}
        label={t('retry')}
        isLoading={retryStatus === 'running'}
        onPress={retry}
      />
    </RecoveryLayout>
  );
};
