import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import type {ErrorDetails} from '../../../domain/errors/AppError';
import {toErrorCode} from '../../i18n/errors';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** Binds a field to its form, and converts its zod issue to an error code. */
export function useField<Values extends FieldValues, Output>({
  control,
  name,
}: Pick<FieldProps<Values, Output>, 'control' | 'name'>) {
  const {field, fieldState} = useController({control, name});
  const error: ErrorDetails | null = fieldState.error
    ? {code: toErrorCode(fieldState.error.message, 'invalidInput')}
    : null;
  return {...field, error};
}
