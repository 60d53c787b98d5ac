import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from '../../shared/ui/Button';
import { useRestoreFlow } from './useRestoreFlow';

type RestoreBackupButtonProps = { variant?: ButtonVariant };

export const RestoreBackupButton = ({
  variant = 'text',
}: RestoreBackupButtonProps): ReactElement => {
  const { t } = useTranslation('backup');
  const { startRestore, restoreOverlays } = useRestoreFlow();
  return (
    <>
      <Button label={t('restore.action')} variant={variant} onPress={startRestore} />
      {restoreOverlays}
    </>
  );
};
