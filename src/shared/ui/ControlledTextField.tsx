import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type ControlledTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  'onBlur' | 'onChangeText' | 'ref' | 'value'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A `TextField` bound to a string field of a react-hook-form form. */
export const ControlledTextField = <Values extends FieldValues, Output = Values>({
  control,
  name,
  ...textFieldProps
}: ControlledTextFieldProps<Values, Output>): ReactElement => {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
};
