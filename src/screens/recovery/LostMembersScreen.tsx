import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../shared/ui/Button';
import { RestoreBackupButton } from '../../widgets/backup/RestoreBackupButton';
import { RecoveryLayout } from '../../widgets/recovery/RecoveryLayout';
import { RecreateMembersSheet } from '../../widgets/recovery/RecreateMembersSheet';

export const LostMembersScreen = (): ReactElement => {
  const { t } = useTranslation('recovery', { keyPrefix: 'lostMembers' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <RecoveryLayout icon={Users} title={t('title')} message={t('message')}>
      <Button label={t('enterNames')} onPress={() => setIsSheetOpen(true)} />
      <RestoreBackupButton variant="secondary" />
      <RecreateMembersSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </RecoveryLayout>
  );
};
