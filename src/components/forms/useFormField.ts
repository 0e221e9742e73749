import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

import type { ValidationCode } from '@/domain/validation';

export interface FormField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: ValidationCode | undefined;
}

/** The value, setter and error of one field, in the shape that the picker fields take as props. */
export function useFormField<Input extends FieldValues, Name extends FieldPath<Input>, Output>(
  control: Control<Input, unknown, Output>,
  name: Name,
): FormField<FieldPathValue<Input, Name>> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message as ValidationCode | undefined,
  };
}
