import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';

type DiscardDialogProps = { isOpen: boolean; onClose: () => void; onDiscard: () => void };

export const DiscardDialog = ({ isOpen, onClose, onDiscard }: DiscardDialogProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <Dialog
      isOpen={isOpen}
      onClose={onClose}
      title={t('discardPrompt.title')}
      message={t('discardPrompt.message')}
      buttons={[
        { label: t('discardPrompt.discard'), variant: 'danger', onPress: onDiscard },
        { label: t('discardPrompt.keepEditing') },
      ]}
    />
  );
};
