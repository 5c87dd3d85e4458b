import {useEffect, useMemo} from 'react';
import type {IsoDate} from '../../../domain/dates/isoDate';
import {getRomeDate} from '../../../domain/dates/romeTime';
import type {Receipt} from '../../../domain/receipts/receipt';
import {isAwaitingRecognition} from '../../../domain/receipts/receiptStatus';
import type {TaxPosition} from '../../../domain/tax/computeTaxPosition';
import {DEFAULT_CATEGORIES, type ExpenseCategory} from '../../../domain/transactions/categories';
import type {TransactionDraft} from '../../../domain/transactions/transactionDraft';
import {buildBlankValues} from '../../../domain/transactions/transactionFormValues';
import {useFormatters} from '../../hooks/useFormatters';
import {useTransactionForm} from '../transactions/useTransactionForm';

const RECOGNIZED_FIELDS = ['amount', 'date', 'counterparty', 'expenseCategory'] as const;

export interface ReceiptFormOptions {
  receipt: Receipt;
  suggestedCategory: ExpenseCategory | null;
  position: TaxPosition;
  onSubmit: (draft: TransactionDraft) => Promise<void>;
}

/** The capture day applies only until recognition ends. An unread date is then left blank. */
function getDefaultDate(receipt: Receipt): IsoDate | '' {
  return isAwaitingRecognition(receipt)
    ? getRomeDate(Date.parse(receipt.capturedAt))
    : (receipt.parsedDate ?? '');
}

/** An expense form that takes each recognized value, unless the user has edited that field. */
export function useReceiptForm({
  receipt,
  suggestedCategory,
  position,
  onSubmit,
}: ReceiptFormOptions) {
  const {formatAmountInput} = useFormatters();
  const {parsedSupplier, parsedTotalCents} = receipt;
  const date = getDefaultDate(receipt);
  const recognizedValues = useMemo(
    () => ({
      amount: formatAmountInput(parsedTotalCents),
      date,
      counterparty: parsedSupplier ?? '',
      expenseCategory: suggestedCategory ?? DEFAULT_CATEGORIES.expense,
    }),
    [date, formatAmountInput, parsedSupplier, parsedTotalCents, suggestedCategory],
  );
  const form = useTransactionForm({
    context: {position, savedTransaction: null},
    defaultValues: {
      ...buildBlankValues({type: 'expense', date}),
      ...recognizedValues,
      hasInvoice: false,
    },
    onSubmit,
  });

  const {getFieldState, resetField} = form;
  useEffect(() => {
    for (const name of RECOGNIZED_FIELDS) {
      if (!getFieldState(name).isDirty) {
        resetField(name, {defaultValue: recognizedValues[name]});
      }
    }
  }, [recognizedValues, getFieldState, resetField]);

  return form;
}
