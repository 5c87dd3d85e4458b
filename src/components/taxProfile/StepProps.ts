import type {UseFormReturn} from 'react-hook-form';
import type {AnswerName, Answers, ParsedAnswers} from '../../../domain/taxProfile/answers';
import type {Questionnaire} from '../../../domain/taxProfile/questionnaire';

export interface StepProps {
  questionnaire: Questionnaire;
  form: UseFormReturn<Answers, unknown, ParsedAnswers>;
  /** The current values of `form`. */
  answers: Answers;
  /** The questions of this step that apply. */
  questions: readonly AnswerName[];
}
