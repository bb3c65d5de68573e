import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '../api/apiError';
import { useAsyncAction } from './useAsyncAction';

/** Marks a field error whose message is already translated. A schema's message is a code. */
export const SERVER_ERROR_TYPE = 'server';

/** Creates a form that `schema` validates on each submission. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
) {
  return useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    reValidateMode: 'onSubmit',
  });
}

/**
 * Submits `form` once at a time. A refusal appears under the fields that the server names, or under
 * the field that `fieldsByErrorCode` gives for its code. Any other failure appears as a toast.
 */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submitValues: (values: Output) => unknown,
  fieldsByErrorCode: Partial<Record<ApiError['code'], FieldPath<Values>>> = {},
) {
  function getFieldMessages(error: unknown) {
    if (!(error instanceof ApiError)) return [];
    const codeField = fieldsByErrorCode[error.code];
    const messages = codeField ? { [codeField]: error.message } : (error.details.fields ?? {});
    const entries = Object.entries(messages) as [FieldPath<Values>, string][];
    return entries.filter(([name]) => form.getValues(name) !== undefined);
  }

  const { runAction, isRunning } = useAsyncAction(async () => {
    try {
      await form.handleSubmit((values) => submitValues(values))();
    } catch (error) {
      const fieldMessages = getFieldMessages(error);
      if (fieldMessages.length === 0) throw error;
      fieldMessages.forEach(([name, message], index) => {
        form.setError(name, { type: SERVER_ERROR_TYPE, message }, { shouldFocus: index === 0 });
      });
    }
  });

  return { submitForm: runAction, isSubmitting: isRunning };
}
