import {useFormContext, useWatch} from 'react-hook-form';
import type {Invoice} from '../../../../domain/invoices/invoice';
import {applyFormValues, type InvoiceFormValues} from '../../../../domain/invoices/invoiceForm';
import type {InvoiceContext} from '../../../../domain/invoices/invoiceTerms';

export interface DraftProps {
  draft: Invoice;
  context: InvoiceContext;
}

/** Derives a value from the invoice as typed, and re-renders only when that value changes. */
export function useEditedInvoice<Selection>(
  {draft, context}: DraftProps,
  select: (invoice: Invoice, context: InvoiceContext) => Selection,
): Selection {
  const {control, getValues} = useFormContext<InvoiceFormValues>();
  const computeSelection = (values: InvoiceFormValues) =>
    select(applyFormValues(draft, values), context);
  // useWatch only triggers the render: its own result is stale after a change of `context`.
  useWatch({control, compute: computeSelection});
  return computeSelection(getValues());
}
