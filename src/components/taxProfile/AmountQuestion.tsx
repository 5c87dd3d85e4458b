import type {AnswerName} from '../../../domain/taxProfile/answers';
import {TextField} from '../form/TextField';
import type {StepProps} from './StepProps';

interface Props {
  step: StepProps;
  name: AnswerName;
  label: string;
  hint: string;
  placeholder?: string;
}

/** Renders only if `name` applies. Its return key moves to the step's next question. */
export function AmountQuestion({step: {form, questions}, name, ...texts}: Props) {
  if (!questions.includes(name)) {
    return null;
  }
  const nextName = questions[questions.indexOf(name) + 1];
  return (
    <TextField
      {...texts}
      {...(nextName && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      })}
      control={form.control}
      name={name}
      kind="amount"
    />
  );
}
