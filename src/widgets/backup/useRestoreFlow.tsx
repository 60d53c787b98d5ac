import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeBackupProblem } from '../../features/backup/BackupError';
import { pickBackup, type PickResult } from '../../features/backup/pickBackup';
import { useAppDispatch } from '../../features/store/hooks';
import { Dialog } from '../../shared/ui/Dialog';
import { Text } from '../../shared/ui/Text';
import { BackupProgressDialog } from './BackupProgressDialog';
import { RestoreSheet } from './RestoreSheet';

type RestoreStep = PickResult | { status: 'checking'; progress: number };

type RestoreFlow = {
  /** Opens the file picker. */
  startRestore: () => void;
  /** The flow's dialogs and sheet, which the caller renders. */
  restoreOverlays: ReactElement;
};

export const useRestoreFlow = (): RestoreFlow => {
  const { t } = useTranslation(['backup', 'common']);
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<RestoreStep>();
  /** Identifies the file that is being picked or checked. Closing the flow abandons it. */
  const activeAttempt = useRef<symbol>(undefined);

  const close = (): void => {
    activeAttempt.current = undefined;
    setStep(undefined);
  };

  const startRestore = async (): Promise<void> => {
    if (activeAttempt.current) {
      return;
    }
    const attempt = Symbol('restore attempt');
    activeAttempt.current = attempt;
    const result = await dispatch(
      pickBackup(progress => {
        if (activeAttempt.current === attempt) {
          setStep({ status: 'checking', progress });
        }
      }),
    );
    if (activeAttempt.current === attempt) {
      activeAttempt.current = undefined;
      setStep(result);
    }
  };

  const restoreOverlays = (
    <>
      <BackupProgressDialog
        progress={step?.status === 'checking' ? step.progress : undefined}
        onCancel={close}
      />
      <RestoreSheet backup={step?.status === 'valid' ? step.backup : undefined} onClose={close} />
      <Dialog
        isOpen={step?.status === 'refused'}
        onClose={close}
        title={t('unreadable.title')}
        message={step?.status === 'refused' ? describeBackupProblem(step.problem) : undefined}
        buttons={[
          { label: t('unreadable.chooseAnother'), variant: 'primary', onPress: startRestore },
          { label: t('common:cancel'), variant: 'text' },
        ]}
      >
        <Text tone="secondary" isCentred>
          {t('unreadable.unchanged')}
        </Text>
      </Dialog>
    </>
  );
  return { startRestore, restoreOverlays };
};
