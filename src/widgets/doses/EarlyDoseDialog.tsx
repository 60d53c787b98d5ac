import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDelayedValue } from '../../shared/lib/useDelayedValue';
import { Dialog } from '../../shared/ui/Dialog';
import { DOUBLE_TAP_MS } from './tapTiming';

type EarlyDoseDialogProps = {
  title: string;
  /** The dialog is closed while this is undefined. */
  message: string | undefined;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
};

/** Asks before a dose that follows another too soon. A double tap cannot confirm it unread. */
export const EarlyDoseDialog = ({
  confirmLabel,
  onConfirm,
  ...dialogProps
}: EarlyDoseDialogProps): ReactElement => {
  const { t } = useTranslation();
  const isOpen = dialogProps.message !== undefined;
  const canConfirm = useDelayedValue(isOpen, DOUBLE_TAP_MS);
  return (
    <Dialog
      {...dialogProps}
      isOpen={isOpen}
      buttons={[
        { label: confirmLabel, variant: 'danger', isDisabled: !canConfirm, onPress: onConfirm },
        { label: t('cancel') },
      ]}
    />
  );
};
