import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';
import { useFormField } from './useFormField';

interface FormTextFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Input, Output>): ReactNode {
  const { value, onChange, error } = useFormField(control, name);
  return (
    <TextField
      value={value}
      onChangeText={(text) => onChange(text as typeof value)}
      error={error}
      {...textFieldProps}
    />
  );
}
