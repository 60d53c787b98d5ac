import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../shared/ui/Dialog';

export type ConfirmedAction = 'pause' | 'discontinue' | 'delete';

type MedicineActionDialogProps = {
  /** The dialog is closed while this is null. */
  action: ConfirmedAction | null;
  medicineName: string;
  onConfirm: (action: ConfirmedAction) => void;
  onClose: () => void;
};

export const MedicineActionDialog = ({
  action: openAction,
  medicineName,
  onConfirm,
  onClose,
}: MedicineActionDialogProps): ReactElement => {
  const { t } = useTranslation(['medicines', 'common']);
  // A closed dialog shows no text, so any action serves.
  const action = openAction ?? 'pause';
  return (
    <Dialog
      isOpen={openAction !== null}
      onClose={onClose}
      title={t(`actions.${action}.title`, { medicine: medicineName })}
      message={t(`actions.${action}.message`)}
      buttons={[
        {
          label: t(`actions.${action}.label`),
          variant: action === 'pause' ? 'primary' : 'danger',
          onPress: () => onConfirm(action),
        },
        { label: t('common:cancel') },
      ]}
    />
  );
};
