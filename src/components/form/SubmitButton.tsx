import type {ErrorDetails} from '../../../domain/errors/AppError';
import {Button} from '../common/Button';
import type {IconName} from '../common/Icon';
import {ErrorMessage} from '../feedback/ErrorMessage';

interface Props {
  form: {submitForm: () => void; isSubmitting: boolean; submitError: ErrorDetails | null};
  label: string;
  icon?: IconName;
}

/** The footer of a `useSchemaForm` form: its failure, if any, above its button. */
export function SubmitButton({form, label, icon}: Props) {
  return (
    <>
      <ErrorMessage error={form.submitError} />
      <Button label={label} icon={icon} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
