import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectShouldAskPermission } from '../../features/notifications/reminderStatusSelectors';
import {
  fixReminderProblem,
  recordPermissionAsked,
} from '../../features/notifications/reminderStatusThunks';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { Dialog } from '../../shared/ui/Dialog';

/** Explains notifications once, before the system asks for them. */
export const PermissionPrompt = (): ReactElement => {
  const { t } = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const shouldAsk = useAppSelector(selectShouldAskPermission);
  // Keeps the dialog closed when the answer cannot be stored.
  const [isAnswerUnsaved, setIsAnswerUnsaved] = useState(false);

  const close = async (): Promise<void> => {
    setIsAnswerUnsaved(true);
    const { isOk } = await dispatch(recordPermissionAsked());
    setIsAnswerUnsaved(!isOk);
  };

  return (
    <Dialog
      isOpen={shouldAsk && !isAnswerUnsaved}
      onClose={close}
      title={t('prompt.title')}
      message={t('prompt.message')}
      buttons={[
        {
          label: t('prompt.allow'),
          variant: 'primary',
          onPress: () => dispatch(fixReminderProblem('permission')),
        },
        { label: t('prompt.later'), variant: 'text' },
      ]}
    />
  );
};
