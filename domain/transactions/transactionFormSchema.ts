import * as z from 'zod';
import {withErrorCode} from '../errors/AppError';
import {
  amountInputSchema,
  percentInputSchema,
  positiveAmountInputSchema,
} from '../records/inputSchemas';
import {findAmountsError} from './transactionAmounts';
import {evaluateTransactionForm, type TransactionFormContext} from './transactionDraft';
import {transactionFormValuesSchema, type TransactionFormValues} from './transactionFormValues';

const depreciationRateInputSchema = percentInputSchema.pipe(
  z.number().positive(withErrorCode('percentInvalid')),
);

const AMOUNTS_ERROR_FIELDS = {
  vatExceedsAmount: 'customVat',
  withholdingExceedsAmount: 'customWithholding',
} as const;

function listErrors(values: TransactionFormValues, context: TransactionFormContext) {
  const {draft, applicableFields} = evaluateTransactionForm(values, context);
  const errors: {field: keyof TransactionFormValues; code: string}[] = [];

  function checkField(field: keyof TransactionFormValues, schema: z.ZodType) {
    const issue = schema.safeParse(values[field]).error?.issues[0];
    if (issue) {
      errors.push({field, code: issue.message});
    }
  }

  checkField('amount', positiveAmountInputSchema);
  if (applicableFields.vat && values.vatRate === 'custom') {
    checkField('customVat', amountInputSchema);
  }
  if (applicableFields.withholding && values.withholding === 'custom') {
    checkField('customWithholding', amountInputSchema);
  }
  const amountsError = errors.length === 0 ? findAmountsError(draft) : null;
  if (amountsError) {
    errors.push({field: AMOUNTS_ERROR_FIELDS[amountsError], code: amountsError});
  }
  if (applicableFields.depreciationRate && values.depreciationRate.trim() !== '') {
    checkField('depreciationRate', depreciationRateInputSchema);
  }
  if (values.date > context.position.context.today) {
    errors.push({field: 'date', code: 'dateInFuture'});
  }
  return errors;
}

/** Checks only the fields that apply, so that a hidden field never blocks saving. */
export function createTransactionFormSchema(context: TransactionFormContext) {
  return transactionFormValuesSchema
    .superRefine((values, refinement) => {
      for (const {field, code} of listErrors(values, context)) {
        refinement.addIssue({code: 'custom', path: [field], message: code});
      }
    })
    .transform(values => evaluateTransactionForm(values, context).draft);
}
