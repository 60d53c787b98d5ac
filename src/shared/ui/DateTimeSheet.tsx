import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateTimePickerProps } from '../services/Services';
import { useServices } from '../services/ServicesContext';
import type { LocalDateTime } from '../time/localDateTime';
import { Button } from './Button';
import { Sheet } from './Sheet';

type DateTimeSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  mode: DateTimePickerProps['mode'];
  /** The position of the wheels when the sheet opens. */
  value: LocalDateTime;
  /** Runs after `onClose`, for Done only. */
  onConfirm: (value: LocalDateTime) => void;
  /** A button below Done, such as "No end date". It runs after `onClose`. */
  secondaryAction?: { label: string; onPress: () => void };
};

const DateTimeForm = ({
  onClose,
  title,
  mode,
  value,
  onConfirm,
  secondaryAction,
}: DateTimeSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const [draft, setDraft] = useState(value);
  const closeThen = (callback: () => void) => () => {
    onClose();
    callback();
  };

  return (
    <>
      <DateTimePicker mode={mode} value={draft} onChange={setDraft} accessibilityLabel={title} />
      <Button label={t('done')} onPress={closeThen(() => onConfirm(draft))} />
      {secondaryAction && (
        <Button
          variant="text"
          label={secondaryAction.label}
          onPress={closeThen(secondaryAction.onPress)}
        />
      )}
    </>
  );
};

export const DateTimeSheet = (props: DateTimeSheetProps): ReactElement => (
  <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title} hasOwnGestures>
    <DateTimeForm {...props} />
  </Sheet>
);
