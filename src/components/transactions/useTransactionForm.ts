import {
  evaluateTransactionForm,
  type TransactionDraft,
  type TransactionFormContext,
} from '../../../domain/transactions/transactionDraft';
import {createTransactionFormSchema} from '../../../domain/transactions/transactionFormSchema';
import type {TransactionFormValues} from '../../../domain/transactions/transactionFormValues';
import {useSchemaForm} from '../../hooks/useSchemaForm';

interface Options {
  context: TransactionFormContext;
  defaultValues: TransactionFormValues;
  onSubmit: (draft: TransactionDraft) => unknown;
}

/** The form's state, with the transaction that its values describe after each keystroke. */
export function useTransactionForm({context, defaultValues, onSubmit}: Options) {
  const schema = createTransactionFormSchema(context);
  const form = useSchemaForm({schema, defaultValues, onSubmit});
  const values = form.watch();
  return {...form, ...evaluateTransactionForm(values, context), context, values};
}

export type TransactionForm = ReturnType<typeof useTransactionForm>;
