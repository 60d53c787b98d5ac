import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import { Platform } from 'react-native';

import { formatUnit } from '../../features/localisation/formatAmount';
import { parseQuantity } from '../../shared/lib/quantity';
import { ControlledTextField } from '../../shared/ui/ControlledTextField';
import type { TextFieldProps } from '../../shared/ui/TextField';

type QuantityFieldProps<Values extends FieldValues, Output> = Pick<
  TextFieldProps,
  'hint' | 'label' | 'placeholder'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown after the text, inflected to agree with it. */
  unit?: string;
};

/**
 * A decimal pad has no slash, so it cannot type `1 1/2`. Android's phone pad has the point and the
 * space, with the comma and the slash on its symbols page.
 */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

/** A form field for text that `quantityTextSchema` reads. */
export const QuantityField = <Values extends FieldValues, Output>({
  unit,
  ...fieldProps
}: QuantityFieldProps<Values, Output>): ReactElement => {
  const text = useWatch({ control: fieldProps.control, name: fieldProps.name });
  return (
    <ControlledTextField
      {...fieldProps}
      suffix={unit && formatUnit(unit, parseQuantity(text) ?? 0)}
      keyboardType={KEYBOARD_TYPE}
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
};
