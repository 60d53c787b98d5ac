import { type ReactElement, useState } from 'react';

import type { DateTimePickerProps } from '../../shared/services/Services';
import type { LocalDateTime } from '../../shared/time/localDateTime';
import { DateTimeSheet } from '../../shared/ui/DateTimeSheet';
import type { FieldProps } from '../../shared/ui/Field';
import { PickerField } from '../../shared/ui/PickerField';

type DateTimeFieldProps = FieldProps & {
  mode: DateTimePickerProps['mode'];
  value: LocalDateTime;
  /** How the field shows `value`. */
  text: string;
  onChange: (value: LocalDateTime) => void;
};

/** A field that opens a wheel picker. */
export const DateTimeField = ({
  mode,
  value,
  text,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField {...fieldProps} value={text} onPress={() => setIsOpen(true)} />
      <DateTimeSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        mode={mode}
        value={value}
        onConfirm={onChange}
      />
    </>
  );
};
