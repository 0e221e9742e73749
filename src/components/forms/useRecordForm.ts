import { joiResolver } from '@hookform/resolvers/joi';
import type Joi from 'joi';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';

import { useFormSubmission, type FormSubmission } from './useFormSubmission';

interface RecordFormOptions<Input, Output> {
  /** Read once, so that a pulled change never overwrites what the user is typing. */
  defaultValues: DefaultValues<Input>;
  /** Converts the input to `Output`. Its messages are validation codes. */
  schema: Joi.ObjectSchema<Output>;
  savedMessage: string;
  /** Resolves to false when the user declined a confirmation. */
  save: (values: Output) => Promise<boolean | void>;
}

interface RecordForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  submission: FormSubmission;
}

/** Connects react-hook-form and a joi schema from `domain/` to `FormLayout`. */
export function useRecordForm<Input extends FieldValues, Output>({
  defaultValues,
  schema,
  savedMessage,
  save,
}: RecordFormOptions<Input, Output>): RecordForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: joiResolver(schema) as Resolver<Input, unknown, Output>,
    shouldFocusError: false,
  });
  const submission = useFormSubmission({
    isDirty: form.formState.isDirty,
    savedMessage,
    save: async () => {
      let isSaved = false;
      await form.handleSubmit(async (values) => {
        isSaved = (await save(values)) !== false;
      })();
      return isSaved;
    },
  });
  return { form, submission };
}
