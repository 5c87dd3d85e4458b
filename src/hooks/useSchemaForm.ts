import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type DefaultValues, type FieldValues} from 'react-hook-form';
import type * as z from 'zod';
import {useAsyncAction} from './useAsyncAction';
import {useDiscardGuard} from './useDiscardGuard';

interface SchemaFormOptions<Values extends FieldValues, Output extends FieldValues> {
  /** Converts the typed values. Its issue messages are error codes. */
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** May navigate away. A rejection becomes `submitError`, and the form keeps its values. */
  onSubmit: (output: NoInfer<Output>) => unknown;
  /** Whether leaving with edits asks first. Default: true. */
  confirmsDiscard?: boolean;
}

export function useSchemaForm<Values extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  confirmsDiscard = true,
}: SchemaFormOptions<Values, Output>) {
  const form = useForm<Values, unknown, Output>({resolver: zodResolver(schema), defaultValues});
  const runUnguarded = useDiscardGuard(confirmsDiscard && form.formState.isDirty);
  const submission = useAsyncAction(() =>
    form.handleSubmit(output => runUnguarded(() => onSubmit(output)))(),
  );
  return {
    ...form,
    submitForm: submission.run,
    isSubmitting: submission.isRunning,
    submitError: submission.error,
    runUnguarded,
  };
}
